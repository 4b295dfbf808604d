import { createOutputHistory, createOutputWindow } from '@/dsp/analysis/outputHistory';
import { createOutputLevels, fillBands } from '@/test/support/signals';

const createSample = (power, liftDb = 0, probeGainDb = 0) => ({
  unliftedPowers: fillBands(power),
  liftDb: fillBands(liftDb),
  probeGainDb,
});

it('applies the lift and the probe gain to the bounds, but not to the unlifted power', () => {
  const levels = createOutputHistory()(createSample(2, 13, -3));

  expect(levels.maxPowers[40]).toBeCloseTo(20);
  expect(levels.unliftedPowers[40]).toBeCloseTo(2);
});

it('keeps the old level as a bound for 750 ms after a step', () => {
  const addSample = createOutputHistory();

  const minPowers = [1, 4, 4, 4, 4].map((power) => addSample(createSample(power)).minPowers[40]);

  expect(minPowers).toEqual([1, 1, 1, 1, 4]);
});

it('stays above zero at volume 0, so that a ratio to it is finite', () => {
  expect(createOutputHistory()(createSample(0)).minPowers[40]).toBeGreaterThan(0);
});

it('averages the last four blocks, each at its own path gain', () => {
  const addBlock = createOutputWindow();

  const windows = [100, 1, 1, 1, 5].map((pathGain) => addBlock(createOutputLevels(fillBands(2)), pathGain));

  expect(windows[4].maxPowers[40]).toBe((2 * (1 + 1 + 1 + 5)) / 4);
});
