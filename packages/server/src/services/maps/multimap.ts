// Maps whose values are lists. Node 20 has no Map.groupBy.
export function appendToMultimap<Key, Value>(
  multimap: Map<Key, Value[]>,
  key: Key,
  value: Value
): void {
  const values = multimap.get(key);
  if (values) values.push(value);
  else multimap.set(key, [value]);
}

export function groupByKey<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) appendToMultimap(groups, getKey(value), value);
  return groups;
}
