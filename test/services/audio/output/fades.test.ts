import { expectWithin, getClickDb, getPeak, getTimes, sliceSeconds } from './measurements';
import { getLargestRiseDb, renderLevels } from './renderLevels';
import type { TimedAction } from './renderNoise';
import { createSine } from './testSignals';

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
