export function getDotProduct(first: Float64Array, second: Float64Array): number {
  const length = first.length;
  let sum = 0;
  for (let index = 0; index < length; index++) {
    sum += first[index] * second[index];
  }
  return sum;
}

/** Returns the element-wise product of `first` and `second`, times `scale`. */
export function multiplyVectors(first: Float64Array, second: Float64Array, scale = 1): Float64Array {
  const length = first.length;
  const product = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    product[index] = first[index] * second[index] * scale;
  }
  return product;
}

/** Adds `source` times `scale` to `target`, in place. */
export function addScaledVector(target: Float64Array, source: Float64Array, scale: number): void {
  const length = target.length;
  for (let index = 0; index < length; index++) {
    target[index] += source[index] * scale;
  }
}

export function scaleVector(vector: Float64Array, scale: number): Float64Array {
  const scaled = new Float64Array(vector.length);
  addScaledVector(scaled, vector, scale);
  return scaled;
}

export function getMaximum(vector: Float64Array): number {
  const length = vector.length;
  let maximum = -Infinity;
  for (let index = 0; index < length; index++) {
    if (vector[index] > maximum) maximum = vector[index];
  }
  return maximum;
}
