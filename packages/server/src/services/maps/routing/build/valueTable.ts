// A list of distinct values, so that a tile stores equal facts once.
export interface ValueTable<Value> {
  values: Value[];
  /** Returns the index of an equal value, adding `value` if there is none. */
  internValue: (value: Value) => number;
}

export function createValueTable<Value>(): ValueTable<Value> {
  const values: Value[] = [];
  const indexesByJson = new Map<string, number>();
  const indexesByValue = new Map<Value, number>();
  function internValue(value: Value): number {
    const knownIndex = indexesByValue.get(value);
    if (knownIndex !== undefined) return knownIndex;
    const json = JSON.stringify(value);
    const index = indexesByJson.get(json) ?? values.push(value) - 1;
    indexesByJson.set(json, index);
    indexesByValue.set(value, index);
    return index;
  }
  return { values, internValue };
}
