import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import { computeBinPowers } from '@/dsp/analysis/blockSpectrum';
import { convertPowerToDb } from '@/dsp/decibels';
import { removeEcho, SECOND_TAP_DELAY } from '@/dsp/echo/echoFit';
import { sumRange } from '@/dsp/sum';
import { createNoise, getBlockSpectrum } from '@/test/support/signals';

const START_INDEX = 1500;
const SOURCE = createNoise(START_INDEX + 4000, 1);
const ROOM = createNoise(4000, 2);

const getEcho = (delayMs) => SOURCE.slice(START_INDEX - 16 * delayMs).subarray(0, 4000);

/** Returns the residual of `microphoneSamples`, relative to the power of `comparedSamples`. */
function measureResidualDb(microphoneSamples: Float64Array, comparedSamples = microphoneSamples) {
  const binPowers = new Float64Array(ANALYSED_BIN_COUNT);
  computeBinPowers(getBlockSpectrum(comparedSamples), binPowers);
  const comparedPower = sumRange(binPowers);
  const microphone = getBlockSpectrum(microphoneSamples);
  const firstTap = getBlockSpectrum(SOURCE, START_INDEX);
  const secondTap = getBlockSpectrum(SOURCE, START_INDEX - SECOND_TAP_DELAY);
  computeBinPowers(microphone, binPowers);
  removeEcho({ microphone, firstTap, secondTap }, binPowers);
  return convertPowerToDb(sumRange(binPowers) / comparedPower);
}

it('removes an aligned echo entirely', () => {
  expect(measureResidualDb(getEcho(0).map((sample) => -0.3 * sample))).toBeLessThan(-100);
});

it.each([1, 2, 4])('removes 25 dB of an echo with a group delay of %d ms', (delayMs) => {
  expect(measureResidualDb(getEcho(delayMs))).toBeLessThan(-25);
});

it('leaves late reverberation', () => {
  expect(measureResidualDb(getEcho(90))).toBeGreaterThan(-1);
});

it('measures room sound that is 20 dB under the echo within 0.2 dB', () => {
  const microphoneSamples = getEcho(0).map((sample, index) => 10 * sample + ROOM[index]);

  expect(Math.abs(measureResidualDb(microphoneSamples, ROOM))).toBeLessThan(0.2);
});
