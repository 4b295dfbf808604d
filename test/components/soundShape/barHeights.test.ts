import { getLiftHeights, getNoiseHeights, getRoomHeights } from '@/components/soundShape/barHeights';
import { BAND_COUNT } from '@/dsp/bands';
import { SILENCE_DB } from '@/dsp/decibels';
import { createAnalysisFrame } from '@/test/fakes/fakeAudioEngine';
import { NOISE_COLOURS } from '@/types/settings';

const fillBands = (value) => new Float64Array(BAND_COUNT).fill(value);
const NOISE_HEIGHTS = [...fillBands(0.5)];

const getRoomHeightsAt = (roomDb, noiseDb = -60) =>
  getRoomHeights(
    createAnalysisFrame({ roomBandsDb: fillBands(roomDb), noiseBandsDb: fillBands(noiseDb) }),
    NOISE_HEIGHTS,
  );

describe('noise bars', () => {
  it.each(NOISE_COLOURS)('leave room for 12 dB of lift in %s at every tone', (colour) => {
    const [maxLiftHeight] = getLiftHeights(createAnalysisFrame({ gainDb: fillBands(12) }));

    const heights = [0, 50, 100].flatMap((tone) => getNoiseHeights(colour, tone));

    expect(Math.min(...heights)).toBeGreaterThan(0);
    expect(Math.max(...heights) + maxLiftHeight).toBeLessThanOrEqual(1);
  });

  it('rise with frequency for White and fall for Brown', () => {
    const [white, brown] = [getNoiseHeights('white', 50), getNoiseHeights('brown', 50)];

    expect(white[80]).toBeGreaterThan(white[15]);
    expect(brown[80]).toBeLessThan(brown[15]);
  });
});

describe('the room outline', () => {
  it('covers the 83 analysed bands only', () => {
    expect(getRoomHeightsAt(-60)).toHaveLength(83);
  });

  it.each([-80, -30])('meets the end of the noise bar when both are at %i dB', (levelDb) => {
    expect(getRoomHeightsAt(levelDb, levelDb)[40]).toBeCloseTo(0.5);
  });

  it('meets the end of a lift that is as large as its excess', () => {
    const [liftHeight] = getLiftHeights(createAnalysisFrame({ gainDb: fillBands(6) }));

    expect(getRoomHeightsAt(-54)[40]).toBeCloseTo(0.5 + liftHeight);
  });

  it('lies on the baseline in silence', () => {
    expect(getRoomHeightsAt(SILENCE_DB)[40]).toBeCloseTo(0);
  });

  it('stays on the canvas in a very loud room', () => {
    expect(Math.max(...getRoomHeightsAt(0))).toBeLessThanOrEqual(1);
  });
});
