import {
  expectWithin,
  getClickDb,
  getLevelDb,
  getPeak,
  getTimes,
  measureMultisine,
  SHORT_PERIOD,
  sliceSeconds,
} from './measurements';
import { renderNoise, type TimedAction } from './renderNoise';
import { createMultisine, createSine } from './testSignals';

let fullLevelDb;

/** `getGainDb` returns the level at a time, relative to the steady level at volume 1. */
async function renderLevels(durationSeconds, actions: TimedAction[], options = {}) {
  const result = await renderNoise({
    durationSeconds,
    actions,
    getRandom: createMultisine(SHORT_PERIOD),
    ...options,
  });
  return { ...result, getGainDb: (seconds) => getLevelDb(result.samples, seconds) - fullLevelDb };
}

function getLargestRiseDb(getGainDb, times) {
  const gainsDb = times.map(getGainDb);
  return Math.max(...gainsDb.slice(1).map((gainDb, index) => gainDb - gainsDb[index]));
}

beforeAll(async () => {
  fullLevelDb = getLevelDb((await renderLevels(3, [])).samples, 2.5);
});

describe('start and stop', () => {
  const fadeOutAt3: TimedAction = [3, (output) => output.fadeOut()];

  it('is audible within 100 ms and reaches the full level after 2 s', async () => {
    const { getGainDb } = await renderLevels(3, []);

    expectWithin(getGainDb(0.08), -19, 2);
    expectWithin(getGainDb(1), -6, 1);
    expectWithin(getGainDb(2.03), 0, 0.05);
  });

  it('fades out to silence in 2 s, and reports it then', async () => {
    const fadedOutTimes: number[] = [];
    const onBlock = (output, endSeconds) => output.hasFadedOut() && fadedOutTimes.push(endSeconds);

    const { getGainDb, samples } = await renderLevels(5.5, [fadeOutAt3], { onBlock });

    expectWithin(getGainDb(4), -12, 0.5);
    expect(getLargestRiseDb(getGainDb, getTimes(3, 4.9, 0.1))).toBeLessThan(0);
    expect(getPeak(sliceSeconds(samples, 5))).toBe(0);
    expect(fadedOutTimes).toEqual([5, 5.25, 5.5]);
  });

  it('fades out from the present level when stopped during the fade-in', async () => {
    const { getGainDb } = await renderLevels(3, [[0.5, (output) => output.fadeOut()]]);

    expect(getLargestRiseDb(getGainDb, getTimes(0.5, 2.4, 0.1))).toBeLessThan(0);
  });

  it('reverses a fade-out without a click', async () => {
    const actions: TimedAction[] = [fadeOutAt3, [4, (output) => output.fadeIn()]];

    const { getGainDb, output } = await renderLevels(6.5, actions);
    const { samples } = await renderLevels(6.5, actions, { getRandom: createSine(210) });

    expectWithin(getGainDb(4.05), -12, 1);
    expectWithin(getGainDb(6.1), 0, 0.05);
    expect(output.isFadingOut()).toBe(false);
    expect(getClickDb(samples, 210)).toBeLessThan(-60);
  });
});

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

describe('timer fade', () => {
  const getCurveDb = (remainingSeconds) => 40 * Math.log10(remainingSeconds / 60);
  const fadeAt = (seconds, remainingSeconds): TimedAction => [
    seconds,
    (output) => output.setTimerFade(remainingSeconds),
  ];

  it('falls for 60 s and is silent on time, with no further call', async () => {
    const { getGainDb, samples } = await renderLevels(63.5, [fadeAt(3, 60)]);

    for (const seconds of getTimes(3, 53, 5)) expectWithin(getGainDb(seconds), getCurveDb(63 - seconds), 0.5);
    expect(getPeak(sliceSeconds(samples, 62.5, 63))).toBeGreaterThan(0);
    expect(getPeak(sliceSeconds(samples, 63))).toBe(0);
  });

  it('joins the curve when playback resumes within the last minute', async () => {
    const { getGainDb, samples } = await renderLevels(10.5, [fadeAt(0, 10)]);

    for (const seconds of getTimes(0.05, 2, 0.05))
      expect(getGainDb(seconds)).toBeLessThan(getCurveDb(10) + 1);
    expectWithin(getGainDb(4), getCurveDb(6), 0.3);
    expect(getPeak(sliceSeconds(samples, 10))).toBe(0);
  });

  it('does not rise when the deadline moves later within the minute', async () => {
    const { getGainDb } = await renderLevels(6, [fadeAt(2, 10), fadeAt(4, 50)]);

    expect(getLargestRiseDb(getGainDb, getTimes(2, 5.8, 0.2))).toBeLessThan(0.01);
  });

  it('restores the level at 6 dB per second', async () => {
    const { getGainDb, output } = await renderLevels(9, [fadeAt(2, 16), fadeAt(3, null)]);

    expect(getLargestRiseDb(getGainDb, getTimes(3, 8, 0.5))).toBeLessThan(3.2);
    expectWithin(getGainDb(8), 0, 0.05);
    expect(output.isFadingOut()).toBe(false);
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
