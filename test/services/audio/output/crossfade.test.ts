import * as fc from 'fast-check';

import { NOISE_COLOURS } from '@/types/settings';

import { expectWithin, getClickDb, getPeak, getTimes, measureMultisine, SHORT_PERIOD } from './measurements';
import { renderNoise, renderSpectrum, type TimedAction } from './renderNoise';
import { createMultisine, createSine } from './testSignals';

const LEVEL_NAMES = ['rmsDb', 'aWeightedDb'];
/** Fan's wobble has a gain of 1 in the middle of a crossfade that starts here. */
const CHANGE_SECONDS = 3.2;

async function renderChanges(sound, actions: TimedAction[]) {
  const getRandom = createMultisine(SHORT_PERIOD);
  const { samples } = await renderNoise({ durationSeconds: 4.5, sound, actions, getRandom });
  return (seconds) => measureMultisine(samples, seconds, SHORT_PERIOD);
}

function expectLevelsBetween(measurements, bounds) {
  for (const name of LEVEL_NAMES) {
    const levelsDb = measurements.map((measurement) => measurement[name]);
    const boundsDb = bounds.map((measurement) => measurement[name]);
    expect(Math.max(...levelsDb)).toBeLessThan(Math.max(...boundsDb) + 1.5);
    expect(Math.min(...levelsDb)).toBeGreaterThan(Math.min(...boundsDb) - 1.5);
  }
}

function expectLevelTransition(measureAt) {
  const bounds = [measureAt(CHANGE_SECONDS - 0.03), measureAt(CHANGE_SECONDS + 0.35)];
  expectLevelsBetween(getTimes(CHANGE_SECONDS, CHANGE_SECONDS + 0.3, 0.02).map(measureAt), bounds);
}

const setTimbre = (colour, tone) => (output) => {
  output.setColour(colour);
  output.setTone(tone);
};

it('acceptance check 2: crossfades from Pink to Brown in 300 ms', async () => {
  const measureAt = await renderChanges({}, [[3, (output) => output.setColour('brown')]]);
  const getTrebleDb = (seconds) => measureAt(seconds).getDensityDb(8000);

  expect(getTrebleDb(3.15)).toBeLessThan(getTrebleDb(2.9) - 1);
  expect(getTrebleDb(3.15)).toBeGreaterThan(getTrebleDb(4) + 1);
  expectWithin(getTrebleDb(3.33), getTrebleDb(4), 0.1);
});

const colourPairs = NOISE_COLOURS.flatMap((from, index) =>
  NOISE_COLOURS.slice(index + 1).map((to) => [from, to]),
);

it.each(colourPairs)('keeps the level within 1.5 dB from %s to %s', async (from, to) => {
  expectLevelTransition(
    await renderChanges({ colour: from }, [[CHANGE_SECONDS, (output) => output.setColour(to)]]),
  );
});

it.each(NOISE_COLOURS)('keeps the level of %s within 1.5 dB from tone 0 to 100', async (colour) => {
  expectLevelTransition(
    await renderChanges({ colour, tone: 0 }, [[CHANGE_SECONDS, (output) => output.setTone(100)]]),
  );
});

it.each([
  ['pink', 100, 'white', 0],
  ['fan', 0, 'white', 100],
  ['white', 100, 'brown', 0],
])(
  'keeps the level within 1.5 dB from %s at tone %i to %s at tone %i',
  async (colour, tone, ...nextTimbre) => {
    expectLevelTransition(
      await renderChanges({ colour, tone }, [[CHANGE_SECONDS, setTimbre(...nextTimbre)]]),
    );
  },
);

describe('rapid changes', () => {
  const timbreArbitrary = fc.record({
    colour: fc.constantFrom(...NOISE_COLOURS),
    tone: fc.integer({ min: 0, max: 100 }),
  });
  const sequences = fc.sample(fc.array(timbreArbitrary, { minLength: 6, maxLength: 6 }), {
    seed: 1,
    numRuns: 4,
  });
  const createActions = (timbres) =>
    timbres.map(({ colour, tone }, index): TimedAction => [2.1 + 0.07 * index, setTimbre(colour, tone)]);

  it.each(sequences.map((timbres) => [timbres]))(
    'stay within 1.5 dB of the chosen sounds (sequence %#)',
    async (timbres) => {
      const measureAt = await renderChanges({}, createActions(timbres));

      const bounds = [measureAt(2.05)];
      for (const timbre of timbres) bounds.push((await renderChanges(timbre, []))(2.3));
      expectLevelsBetween(getTimes(2.1, 2.8, 0.02).map(measureAt), bounds);
    },
  );

  it('end on the last choice', async () => {
    const actions = createActions([...sequences[0], { colour: 'warmPink', tone: 70 }]);

    const changed = await renderSpectrum({}, actions);
    const expected = await renderSpectrum({ colour: 'warmPink', tone: 70 });

    changed.bandsDb.forEach((levelDb, index) => expectWithin(levelDb, expected.bandsDb[index], 0.01));
  });

  it('do not click', async () => {
    const actions = sequences.flat().map(({ colour, tone }, index): TimedAction => [
      2 + 0.03 * index,
      (output) => {
        setTimbre(colour, tone)(output);
        output.setVolume(index % 2 ? 1 : 0.3, index % 3 ? 'direct' : 'gradual');
      },
    ]);

    const { samples } = await renderNoise({ durationSeconds: 4, actions, getRandom: createSine(210) });

    expect(getClickDb(samples, 210)).toBeLessThan(-45);
  });
});

it('applies changes made before the start without a transition', async () => {
  const actions: TimedAction[] = [
    [-1, setTimbre('deepBrown', 80)],
    [-1, (output) => output.setVolume(1, 'gradual')],
  ];

  const changed = await renderNoise({ durationSeconds: 1, sound: { colour: 'white', volume: 0.1 }, actions });
  const expected = await renderNoise({ durationSeconds: 1, sound: { colour: 'deepBrown', tone: 80 } });

  const difference = changed.samples.map((sample, index) => sample - expected.samples[index]);
  expect(getPeak(difference)).toBeLessThan(1e-3);
});
