/** Returns the sum of `values` from `startIndex` up to, but excluding, `endIndex`. */
export function sumRange(values: ArrayLike<number>, startIndex = 0, endIndex = values.length): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += values[index];
  return sum;
}
