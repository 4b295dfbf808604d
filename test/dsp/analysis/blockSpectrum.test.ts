import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import { computeBinPowers } from '@/dsp/analysis/blockSpectrum';
import { sumRange } from '@/dsp/sum';
import { createSine, getBlockSpectrum } from '@/test/support/signals';

function getBinPowers(samples: Float64Array) {
  const binPowers = new Float64Array(ANALYSED_BIN_COUNT);
  computeBinPowers(getBlockSpectrum(samples), binPowers);
  return binPowers;
}

it('puts the mean square of a 1 kHz sine around bin 128 of 2048', () => {
  expect(sumRange(getBinPowers(createSine(1000)), 120, 137)).toBeCloseTo(0.5, 2);
});

it('leaks less than -60 dB of a 100 Hz sine above 500 Hz', () => {
  expect(sumRange(getBinPowers(createSine(100)), 64)).toBeLessThan(0.5e-6);
});

it('averages the two halves of a block', () => {
  const secondHalfOnly = createSine(1000).fill(0, 0, 2000);

  expect(sumRange(getBinPowers(secondHalfOnly))).toBeCloseTo(0.25, 2);
});
