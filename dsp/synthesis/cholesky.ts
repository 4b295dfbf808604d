/** Returns the lower triangular L, by rows, with L L' = `matrix`. Reads only the lower triangle of `matrix`. */
export function factoriseCholesky(matrix: Float64Array[]): Float64Array[] {
  const factor = matrix.map((row) => row.slice());
  factor.forEach((row, rowIndex) => {
    for (let columnIndex = 0; columnIndex <= rowIndex; columnIndex++) {
      const pivotRow = factor[columnIndex];
      let remainder = row[columnIndex];
      for (let index = 0; index < columnIndex; index++) {
        remainder -= row[index] * pivotRow[index];
      }
      row[columnIndex] = columnIndex === rowIndex ? Math.sqrt(remainder) : remainder / pivotRow[columnIndex];
    }
  });
  return factor;
}

/** Returns x with L L' x = `rightSide`, where L is `factor`. */
export function solveCholesky(factor: Float64Array[], rightSide: Float64Array): Float64Array {
  const solution = rightSide.slice();
  const size = solution.length;
  for (let rowIndex = 0; rowIndex < size; rowIndex++) {
    const row = factor[rowIndex];
    let remainder = solution[rowIndex];
    for (let index = 0; index < rowIndex; index++) {
      remainder -= row[index] * solution[index];
    }
    solution[rowIndex] = remainder / row[rowIndex];
  }
  for (let rowIndex = size - 1; rowIndex >= 0; rowIndex--) {
    const row = factor[rowIndex];
    const value = (solution[rowIndex] /= row[rowIndex]);
    for (let index = 0; index < rowIndex; index++) {
      solution[index] -= row[index] * value;
    }
  }
  return solution;
}
