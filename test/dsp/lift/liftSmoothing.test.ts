import { smoothLiftDb } from '@/dsp/lift/liftSmoothing';

function followTarget(startDb, targetDb, response, durationSeconds) {
  let liftDb = startDb;
  for (let index = 0; index < 4 * durationSeconds; index++) liftDb = smoothLiftDb(liftDb, targetDb, response);
  return liftDb;
}

describe.each([
  ['gentle', 4, 12],
  ['balanced', 1.5, 6],
  ['fast', 0.5, 2],
])('%s', (response, attackSeconds, releaseSeconds) => {
  it(`attacks with a time constant of ${attackSeconds} s`, () => {
    expect(followTarget(0, 10, response, attackSeconds)).toBeCloseTo(10 * (1 - 1 / Math.E), 9);
  });

  it(`releases with a time constant of ${releaseSeconds} s`, () => {
    expect(followTarget(10, 0, response, releaseSeconds)).toBeCloseTo(10 / Math.E, 9);
  });

  it('ends its release at exactly 0', () => {
    expect(followTarget(12, 0, response, 6 * releaseSeconds)).toBe(0);
  });
});
