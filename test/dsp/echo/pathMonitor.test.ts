import { createBandValues } from '@/dsp/analysis/bandValues';
import { createPathMonitor } from '@/dsp/echo/pathMonitor';
import { createOutputLevels, fillBands, getBandIndex } from '@/test/support/signals';

function createBlock({ echoPowers = fillBands(100), residualPower = 1, outputPower = 1 } = {}) {
  return {
    totalPowers: echoPowers.map((power) => power + residualPower),
    residualPowers: fillBands(residualPower),
    output: createOutputLevels(fillBands(outputPower)),
  };
}

/** Returns a monitor that has learned an echo gain of 100 for 10 s. */
function createLearnedMonitor() {
  const monitor = createPathMonitor();
  for (let index = 0; index < 40; index++) monitor.addBlock(createBlock());
  return monitor;
}

it.each([
  ['our own lift', { echoPowers: fillBands(1600), outputPower: 16 }],
  ['a loud room, which makes the echo imprecise', { echoPowers: fillBands(140), residualPower: 2000 }],
])('sees no change in %s', (_, block) => {
  const monitor = createLearnedMonitor();

  expect(monitor.addBlock(createBlock(block))).toBe(true);
  expect(monitor.getPathGain()).toBe(1);
});

it('follows gain control down by 10 dB and back, on the same path', () => {
  const monitor = createLearnedMonitor();

  const results = [10, 10, 100, 100].map((echoPower) => ({
    isSamePath: monitor.addBlock(
      createBlock({ echoPowers: fillBands(echoPower), residualPower: echoPower / 100 }),
    ),
    pathGainDb: Math.round(10 * Math.log10(monitor.getPathGain())),
  }));

  expect(results.every(({ isSamePath }) => isSamePath)).toBe(true);
  expect([results[1].pathGainDb, results[3].pathGainDb]).toEqual([-10, expect.closeTo(0)]);
});

it('reports another path when the echo rises by 6 dB', () => {
  expect(createLearnedMonitor().addBlock(createBlock({ echoPowers: fillBands(400) }))).toBe(false);
});

it('reports another path when the frequency response changes', () => {
  const echoPowers = createBandValues((bandIndex) => (bandIndex < getBandIndex(2000) ? 300 : 70));

  expect(createLearnedMonitor().addBlock(createBlock({ echoPowers }))).toBe(false);
});

it('accepts any echo after a restart, and keeps the path gain', () => {
  const monitor = createLearnedMonitor();
  monitor.addBlock(createBlock({ echoPowers: fillBands(50) }));
  const pathGain = monitor.getPathGain();

  monitor.restart();

  expect(monitor.addBlock(createBlock({ echoPowers: fillBands(900) }))).toBe(true);
  expect(monitor.getPathGain()).toBe(pathGain);
});
