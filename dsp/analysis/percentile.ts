/** Returns the nearest-rank percentile: the smallest value that `percent` % of `values` do not exceed. */
export function getPercentile(values: readonly number[], percent: number): number {
  const rank = Math.max(1, Math.ceil((values.length * percent) / 100));
  return new Float64Array(values).sort()[rank - 1];
}
