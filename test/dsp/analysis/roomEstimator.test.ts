import { ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { type BlockUse, createRoomEstimator, type RoomEstimator } from '@/dsp/analysis/roomEstimator';
import { createOutputLevels, fillBands } from '@/test/support/signals';

function addBlocks(estimator: RoomEstimator, powers: (number | null)[], use: BlockUse, outputPower = 1) {
  const output = createOutputLevels(fillBands(outputPower));
  const context = { use, output, unmodelledPowers: ZERO_BANDS, initialRoomPowers: null };
  return powers.map((power) => estimator.addBlock(power === null ? null : fillBands(power), context));
}

function probeHum(estimator: RoomEstimator) {
  addBlocks(estimator, [10, 10, 10], 'none');
  addBlocks(estimator, [10], 'probeLow', 0.25);
  addBlocks(estimator, [10], 'probeHigh');
}

it('measures a rolling window of 1 s at every block', () => {
  const measurements = addBlocks(createRoomEstimator(), [4, 4, 4, 4, 8, 8], 'history');

  expect(measurements.map((result) => result?.window.powers[0])).toEqual([
    undefined,
    undefined,
    undefined,
    4,
    5,
    6,
  ]);
});

it('needs a whole new window after an invalid block', () => {
  const measurements = addBlocks(createRoomEstimator(), [4, 4, 4, 4, null, 4, 4, 4, 4], 'history');

  expect(measurements.flatMap((result, index) => (result === null ? [] : [index]))).toEqual([3, 8]);
});

it('learns nothing from a changing output', () => {
  expect(addBlocks(createRoomEstimator(), [4, 4, 4, 4], 'none').at(-1)).toBeNull();
});

it('takes a level that did not follow the probe for room sound', () => {
  const estimator = createRoomEstimator();
  probeHum(estimator);

  const [measurement] = addBlocks(estimator, [10], 'history');

  expect(measurement).toMatchObject({ isProbed: true, estimate: { baselinePowers: fillBands(10) } });
});

it('discards a probe that a restart interrupts', () => {
  const estimator = createRoomEstimator();
  probeHum(estimator);

  estimator.restart();

  expect(addBlocks(estimator, [10], 'history')[0]?.isProbed).toBe(false);
});
