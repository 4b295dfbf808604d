import { BAND_CENTERS_HZ } from '@/dsp/bands';
import {
  extendUpward,
  getAllSoundExcessDb,
  getAudibilityLimitDb,
  getBandLiftDb,
  getChangesExcessDb,
  getTargetLiftDb,
} from '@/dsp/lift/liftTarget';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import { fillBands, getBandIndex } from '@/test/support/signals';

it('Changes mode: excess = max(0, room - baseline - 3 dB)', () => {
  expect([getChangesExcessDb(-40, -50), getChangesExcessDb(-48, -50)]).toEqual([7, 0]);
});

it('All sound mode: excess = max(0, room - noise + 2 dB)', () => {
  expect([getAllSoundExcessDb(-40, -45), getAllSoundExcessDb(-48, -45)]).toEqual([7, 0]);
});

it('band lift = min(maxLiftDb, excess)', () => {
  expect([getBandLiftDb(9, 6), getBandLiftDb(4, 6)]).toEqual([6, 4]);
});

it('limits the lift to 0 for a sound 12 dB under the noise', () => {
  expect([getAudibilityLimitDb(-55, -45), getAudibilityLimitDb(-57, -45)]).toEqual([2, 0]);
});

it('lets a lift fall by 24 dB per kilohertz upward, and adds none downward', () => {
  const peakIndex = getBandIndex(200);
  const laterIndex = getBandIndex(450);

  const liftsDb = extendUpward(fillBands(0, { [peakIndex]: 12 }));

  expect(liftsDb[peakIndex - 1]).toBe(0);
  expect(liftsDb[laterIndex]).toBeCloseTo(
    12 - 0.024 * (BAND_CENTERS_HZ[laterIndex] - BAND_CENTERS_HZ[peakIndex]),
    0,
  );
  expect(liftsDb[getBandIndex(800)]).toBe(0);
});

describe('getTargetLiftDb', () => {
  /** So high that the lift does not extend to the next band. */
  const BAND = 78;

  function getTarget(adaptiveMode, { roomDb, baselineDb = -200, isLiftable = true, maxLiftDb = 5 }) {
    const frame = createAnalysisFrame({
      isBandLiftable: fillBands(0).map((_, index) => isLiftable && index === BAND),
    });
    frame.roomBandsDb.fill(roomDb);
    frame.noiseBandsDb.fill(-60);
    frame.baselineDb.fill(baselineDb);
    return getTargetLiftDb(frame, { adaptiveMode, maxLiftDb });
  }

  it('caps a band before smoothing it over +-2 bands', () => {
    expect(getTarget('changes', { roomDb: -20 }).slice(BAND - 3, BAND + 3)).toEqual([0, 1, 1, 1, 1, 1]);
  });

  it('lifts for a steady sound only in All sound mode', () => {
    const steadySound = { roomDb: -59, baselineDb: -59 };

    expect([getTarget('changes', steadySound)[BAND], getTarget('all', steadySound)[BAND]]).toEqual([
      0,
      3 / 5,
    ]);
  });

  it('does not lift for an inaudible change', () => {
    expect(getTarget('changes', { roomDb: -80 })).toEqual(fillBands(0));
  });

  it('does not lift a band that is not liftable', () => {
    expect(getTarget('changes', { roomDb: -20, isLiftable: false })).toEqual(fillBands(0));
  });
});
