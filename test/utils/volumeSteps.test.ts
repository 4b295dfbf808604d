import * as fc from 'fast-check';

import { getDecreasedVolume, getIncreasedVolume } from '@/utils/volumeSteps';

const getLevelDb = (volume) => 20 * Math.log10(volume ** 2);

it('descends from full volume to -60 dB in steps of 1.5 dB, and then to silence', () => {
  const levelsDb: number[] = [];
  for (let volume = 1; volume > 0; volume = getDecreasedVolume(volume)) levelsDb.push(getLevelDb(volume));

  expect(levelsDb).toEqual(Array.from({ length: 41 }, (_, index) => expect.closeTo(-1.5 * index)));
});

it('rises from silence to -60 dB', () => {
  expect(getLevelDb(getIncreasedVolume(0))).toBeCloseTo(-60);
});

it('stays silent below silence', () => {
  expect(getDecreasedVolume(0)).toBe(0);
});

it('raises any audible volume by 1.5 dB, up to full volume', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 1, noNaN: true }), (volume) => {
      expect(getLevelDb(getIncreasedVolume(volume))).toBeCloseTo(Math.min(0, getLevelDb(volume) + 1.5));
    }),
    { seed: 1 },
  );
});
