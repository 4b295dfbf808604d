import { createBandValues, smoothBands } from '@/dsp/analysis/bandValues';
import { createDistortionSpectrum, getDistortionPeakFactor } from '@/dsp/echo/distortionSpectrum';
import { sumRange } from '@/dsp/sum';
import { fillBands, getBandIndex } from '@/test/support/signals';

const getSpectrum = createDistortionSpectrum();
const PINK_POWERS = fillBands(1);
const sumBetween = (powers, lowHz, highHz) => sumRange(powers, getBandIndex(lowHz), getBandIndex(highHz));

it('sums to about the square of the power', () => {
  const ratio = sumRange(getSpectrum(PINK_POWERS)) / sumRange(PINK_POWERS) ** 2;

  expect(ratio).toBeGreaterThan(0.85);
  expect(ratio).toBeLessThan(1.1);
});

it('puts the distortion of a band at 1 kHz in the bass and at 2 kHz, but not at 1 kHz', () => {
  const spectrum = getSpectrum(smoothBands(smoothBands(fillBands(0, { [getBandIndex(1000)]: 1 }))));

  expect(sumBetween(spectrum, 40, 600)).toBeGreaterThan(0.2);
  expect(sumBetween(spectrum, 1400, 2800)).toBeGreaterThan(0.2);
  expect(sumBetween(spectrum, 700, 1300)).toBe(0);
});

it('expects higher peaks from a narrow spectrum than from a wide one', () => {
  const bassPowers = createBandValues((bandIndex) => (bandIndex < getBandIndex(200) ? 1 : 0));

  expect(getDistortionPeakFactor(bassPowers)).toBeGreaterThan(2 * getDistortionPeakFactor(PINK_POWERS));
});
