// The median, which outliers cannot move.

/** Returns the lower middle value when the count is even. */
export function getMedian(values: number[]): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)];
}
