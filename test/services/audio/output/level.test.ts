import {
  expectWithin,
  getPeak,
  getTimes,
  measureMultisine,
  SHORT_PERIOD,
  sliceSeconds,
} from './measurements';
import { getLargestRiseDb, renderLevels } from './renderLevels';
import type { TimedAction } from './renderNoise';

describe('volume', () => {
  it('renders steps of 1.5 dB over 60 dB, within 100 ms each', async () => {
    const stepIndices = getTimes(1, 40, 1);
    const actions = stepIndices.map((index): TimedAction => [
      2 + 0.15 * index,
      (output) => output.setVolume(10 ** ((-1.5 * index) / 40), 'direct'),
    ]);

    const { getGainDb } = await renderLevels(8.5, actions);

    for (const index of stepIndices) expectWithin(getGainDb(2.1 + 0.15 * index), -1.5 * index, 0.05);
  });

  it('is silent at 0', async () => {
    const { samples } = await renderLevels(3, [[2, (output) => output.setVolume(0, 'direct')]]);

    expect(getPeak(sliceSeconds(samples, 2.06))).toBe(0);
  });

  it('rises gradually at 6 dB per second, up to the full value', async () => {
    const actions: TimedAction[] = [[3, (output) => output.setVolume(1, 'gradual')]];

    const { getGainDb } = await renderLevels(8, actions, { sound: { volume: 0.25 } });

    for (const seconds of getTimes(3, 7.8, 0.2)) {
      expectWithin(getGainDb(seconds), Math.min(0, -24.08 + 6 * (seconds - 3)), 0.3);
    }
  });

  it('rises gradually from silence', async () => {
    const actions: TimedAction[] = [[2, (output) => output.setVolume(1, 'gradual')]];

    const { getGainDb } = await renderLevels(11, actions, { sound: { volume: 0 } });

    expect(getGainDb(2.5)).toBeLessThan(-45);
    expect(getLargestRiseDb(getGainDb, getTimes(2.5, 10.5, 1))).toBeLessThan(6.3);
    expectWithin(getGainDb(10.5), 0, 0.05);
  });

  it('does not jump when the volume is turned down a little during a gradual rise', async () => {
    const actions: TimedAction[] = [
      [2, (output) => output.setVolume(1, 'gradual')],
      [2.5, (output) => output.setVolume(0.9, 'direct')],
    ];

    const { getGainDb } = await renderLevels(6.5, actions, { sound: { volume: 0.25 } });

    expect(getLargestRiseDb(getGainDb, getTimes(2, 6, 0.5))).toBeLessThan(3.2);
    expectWithin(getGainDb(6), 40 * Math.log10(0.9), 0.05);
  });

  it('falls at once, also with the gradual transition', async () => {
    const { getGainDb } = await renderLevels(3, [[2.5, (output) => output.setVolume(0.5, 'gradual')]]);

    expectWithin(getGainDb(2.6), -12.04, 0.05);
  });

  it('does not undo a fade-out', async () => {
    const actions: TimedAction[] = [
      [2, (output) => output.fadeOut()],
      [3, (output) => output.setVolume(1, 'direct')],
    ];

    const { samples } = await renderLevels(5, actions, { sound: { volume: 0.5 } });

    expect(getPeak(sliceSeconds(samples, 4))).toBe(0);
  });
});

it('applies the probe gain at once before the start, and as a ramp after it', async () => {
  const { getGainDb } = await renderLevels(4.5, [
    [-1, (output) => output.setProbeGainDb(-6, 1)],
    [3, (output) => output.setProbeGainDb(0, 1)],
  ]);

  expect(getGainDb(0.08)).toBeLessThan(-24);
  expectWithin(getGainDb(2.5), -6, 0.05);
  expectWithin(getGainDb(3.5), -2.5, 0.2);
  expectWithin(getGainDb(4.1), 0, 0.05);
});

it("reports the rendered band powers through the fades, a volume change and Fan's wobble", async () => {
  const [bandIndex, reportedDb] = [70, new Map()];
  const onBlock = (output, endSeconds) =>
    reportedDb.set(endSeconds, 10 * Math.log10(output.getUnliftedBandPowers()[bandIndex]));
  const actions: TimedAction[] = [
    [2.1, (output) => output.setVolume(1, 'gradual')],
    [5.1, (output) => output.setTimerFade(40)],
    [6.1, (output) => output.fadeOut()],
  ];

  const { samples } = await renderLevels(8, actions, {
    sound: { colour: 'fan', tone: 0, volume: 0.5 },
    onBlock,
  });

  for (const seconds of getTimes(0.5, 7.5, 0.25)) {
    expectWithin(
      reportedDb.get(seconds),
      measureMultisine(samples, seconds, SHORT_PERIOD).bandsDb[bandIndex],
      0.7,
    );
  }
});
