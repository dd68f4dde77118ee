export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 when `values` is empty. */
export function getMean(values: readonly number[]): number {
  return getSum(values) / Math.max(1, values.length);
}

/** Returns the value below which `fraction` of `values` lie, or 0 when `values` is empty. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = new Float32Array(values).sort();
  return sorted[Math.round(fraction * (sorted.length - 1))] ?? 0;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
