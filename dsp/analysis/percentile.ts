/** Returns the nearest-rank percentile: the smallest value that `percent` % of `values` do not exceed. */
export function getPercentile(values: readonly number[], percent: number): number {
  const rank = Math.max(1, Math.ceil((values.length * percent) / 100));
  // Only the `rank` smallest values are kept in order, which is cheaper than a sort for a low percentile.
  const smallest = new Array<number>(rank).fill(Infinity);
  for (let valueIndex = 0; valueIndex < values.length; valueIndex++) {
    const value = values[valueIndex];
    let index = rank - 1;
    if (value >= smallest[index]) continue;
    for (; index > 0 && smallest[index - 1] > value; index--) smallest[index] = smallest[index - 1];
    smallest[index] = value;
  }
  return smallest[rank - 1];
}
