import { getProbedCoupling } from '@/dsp/analysis/probeMeasurement';
import { createWindow, fillBands } from '@/test/support/signals';

/** The output power is 1 at the low level and 4 at the high level. */
function measureCoupling(lowPowers: number[], highPowers: number[], previousGain?: number) {
  return getProbedCoupling(
    lowPowers.map((power) => createWindow(fillBands(power), fillBands(1))),
    highPowers.map((power) => createWindow(fillBands(power), fillBands(4))),
    previousGain === undefined ? null : fillBands(previousGain),
  )[60];
}

it('finds the coupling under a steady sound', () => {
  expect(measureCoupling([2 * 1 + 50], [2 * 4 + 50])).toBe(2);
});

it('ignores a snore in part of either level', () => {
  expect(measureCoupling([90, 2], [8, 70])).toBe(2);
});

it('gives no bound where the low level was much louder', () => {
  expect(measureCoupling([90], [8])).toBe(Infinity);
});

it('gives 0 for a slope that is negative within the error', () => {
  expect(measureCoupling([51], [50])).toBe(0);
});

it('keeps a higher coupling from an earlier probe', () => {
  expect(measureCoupling([2], [8], 3)).toBe(3);
});

it('replaces a missing bound from an earlier probe', () => {
  expect(measureCoupling([2], [8], Infinity)).toBe(2);
});
