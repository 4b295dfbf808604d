/** Fills `samples` with values that are uniform from -1 to 1. `getRandom` has the contract of `Math.random`. */
export function fillWithWhiteNoise(samples: Float32Array, getRandom: () => number): void {
  const sampleCount = samples.length;
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = 2 * getRandom() - 1;
  }
}
