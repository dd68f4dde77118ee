/** Returns NaN when `values` is empty, so that every comparison with the result is false. */
export function getMedian(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}
