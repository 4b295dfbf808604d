import { createRepetitionHold } from '@/dsp/lift/repetitionHold';
import { fillBands } from '@/test/support/signals';

/** Takes one flat target a second, and returns the held targets. */
function holdTargets(targetsDb: number[], response = 'fast' as const) {
  const holdTarget = createRepetitionHold(response);
  return targetsDb.map((targetDb, seconds) => holdTarget(fillBands(targetDb), seconds)[0]);
}

const createPause = (durationSeconds) => new Array(durationSeconds).fill(0);

it('passes a single sound unchanged, with its rise and fall', () => {
  const targetsDb = [0, 2, 6, 9, 8, 3, 0, 0];

  expect(holdTargets(targetsDb)).toEqual(targetsDb);
});

it('holds a repeated sound at its maximum over the last 6 s', () => {
  expect(holdTargets([9, 0, 0, 6, ...createPause(7)])).toEqual([9, 0, 0, 9, 9, 9, 6, 6, 6, 0, 0]);
});

it('takes a sound that falls and rises again for a repetition, even if it never stops', () => {
  expect(holdTargets([9, 3, 9, 3])).toEqual([9, 3, 9, 9]);
});

it('takes sounds more than 20 s apart for single ones', () => {
  expect(holdTargets([9, ...createPause(20), 9, 0]).at(-1)).toBe(0);
});

it('holds each band separately', () => {
  const holdTarget = createRepetitionHold('balanced');
  holdTarget(fillBands(0, { 10: 6 }), 0);
  holdTarget(fillBands(0), 1);

  expect(holdTarget(fillBands(0, { 50: 9 }), 2)).toEqual(fillBands(0, { 10: 6, 50: 9 }));
});
