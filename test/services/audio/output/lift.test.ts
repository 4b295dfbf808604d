import { BAND_COUNT } from '@/dsp/bands';

import {
  expectWithin,
  getClickDb,
  getLevelDb,
  getPeak,
  getRmsDb,
  getTimes,
  SHORT_PERIOD,
  sliceSeconds,
} from './measurements';
import { createLift, renderNoise, renderSpectrum, type TimedAction } from './renderNoise';
import { createMultisine, createSine } from './testSignals';

const QUIET_SOUND = { volume: 0.4 };
const FLAT_LIFT = new Float64Array(BAND_COUNT);
const PEAK_LIMIT = 10 ** (-1 / 20);

const liftAt = (seconds, liftDb): TimedAction => [seconds, (output) => output.setLift(liftDb)];

describe.each([
  ['a snore', 6, 80, 500],
  ['a voice', 12, 300, 3000],
  ['a hum', 9, 95, 130],
  ['every band', 12, 0, Infinity],
])('a lift over %s', (_, capDb, lowHz, highHz) => {
  const requestedDb = createLift(capDb, lowHz, highHz);
  let renderedDb;
  let displayedDb;

  beforeAll(async () => {
    const unlifted = await renderSpectrum(QUIET_SOUND);
    const lifted = await renderSpectrum(QUIET_SOUND, [liftAt(1, requestedDb)]);
    renderedDb = lifted.bandsDb.map((levelDb, index) => levelDb - unlifted.bandsDb[index]);
    displayedDb = lifted.output.getLiftDb();
  });

  it('is rendered within 1.5 dB of the request', () => {
    renderedDb.forEach((liftDb, index) => expectWithin(liftDb, requestedDb[index], 1.5));
  });

  it('is rendered within 1 dB of the display', () => {
    renderedDb.forEach((liftDb, index) => expectWithin(liftDb, displayedDb[index], 1));
  });

  it('does not exceed the cap', () => {
    expect(Math.max(...displayedDb)).toBeLessThanOrEqual(capDb);
    expect(Math.max(...renderedDb)).toBeLessThan(capDb + 0.3);
  });
});

describe('the ceiling of -12 dBFS RMS', () => {
  const fullLift = createLift(12);

  async function renderLevelsDb(sound, actions) {
    const getRandom = createMultisine(SHORT_PERIOD);
    const { samples } = await renderNoise({ durationSeconds: 5, sound, actions, getRandom });
    return getTimes(2, 4.9, 0.01).map((seconds) => getLevelDb(samples, seconds));
  }

  it.each([
    ['white', 0],
    ['pink', 100],
    ['warmPink', 0],
    ['brown', 50],
    ['deepBrown', 100],
    ['fan', 50],
  ])('limits the full lift of %s at tone %i, and no further than needed', async (colour, tone) => {
    const levelsDb = await renderLevelsDb({ colour, tone }, [liftAt(1, fullLift)]);

    expect(Math.max(...levelsDb)).toBeLessThan(-12);
    expect(Math.max(...levelsDb)).toBeGreaterThan(-13);
  });

  it.each(['direct', 'gradual'])('holds through a %s volume rise while lifted', async (transition) => {
    const actions = [liftAt(1, fullLift), [2.5, (output) => output.setVolume(1, transition)]];

    const levelsDb = await renderLevelsDb({ colour: 'deepBrown', volume: 0.5 }, actions);

    expect(Math.max(...levelsDb)).toBeLessThan(-12);
  });

  it('holds through a change to a colour that has its power in the lifted bands', async () => {
    const actions = [liftAt(1, createLift(12, 0, 300)), [2.5, (output) => output.setColour('deepBrown')]];

    const levelsDb = await renderLevelsDb({ colour: 'white' }, actions);

    expect(Math.max(...levelsDb)).toBeLessThan(-12);
  });

  it('leaves the limiter only the rare peaks of the loudest noise', async () => {
    const sound = { colour: 'pink', tone: 100 } as const;

    const { samples } = await renderNoise({ durationSeconds: 12, sound, actions: [liftAt(1, fullLift)] });

    const limitedCount = samples.filter((sample) => Math.abs(sample) > 0.78).length;
    expect(getRmsDb(sliceSeconds(samples, 2))).toBeLessThan(-12);
    expect(getPeak(samples)).toBeLessThanOrEqual(Math.fround(PEAK_LIMIT));
    expect(limitedCount / samples.length).toBeLessThan(0.002);
  });
});

it('limits an overload to -1 dBFS', async () => {
  const { samples } = await renderNoise({
    durationSeconds: 3,
    actions: [[-1, (output) => output.setProbeGainDb(20, 0)]],
  });

  expect(getPeak(samples)).toBeCloseTo(PEAK_LIMIT, 6);
});

describe('the lift filters entering and leaving the graph', () => {
  const actions = [
    liftAt(2, createLift(6, 80, 500)),
    liftAt(3, FLAT_LIFT),
    liftAt(10, createLift(6, 80, 500)),
  ];

  it('do not click', async () => {
    const { samples } = await renderNoise({
      durationSeconds: 11,
      sound: QUIET_SOUND,
      actions,
      getRandom: createSine(210),
    });

    expect(getClickDb(samples, 210)).toBeLessThan(-55);
  });

  it('leave the samples of an unlifted run while the lift is flat', async () => {
    const lifted = await renderNoise({ durationSeconds: 10, sound: QUIET_SOUND, actions });
    const unlifted = await renderNoise({ durationSeconds: 10, sound: QUIET_SOUND });

    const difference = lifted.samples.map((sample, index) => sample - unlifted.samples[index]);
    expect(getPeak(sliceSeconds(difference, 2.5, 3))).toBeGreaterThan(0.01);
    expect(getPeak(sliceSeconds(difference, 4))).toBeLessThan(1e-6);
  });
});
