import { spreadLift } from '@/dsp/lift/liftSpread';
import { fillBands, getBandIndex } from '@/test/support/signals';

const createPeak = (liftDb) => fillBands(0, { [getBandIndex(800)]: liftDb });

describe('spreadLift', () => {
  it('leaves the lift unchanged while little of the bass is distortion', () => {
    expect(spreadLift(createPeak(12), 0.1)).toEqual(createPeak(12));
  });

  it.each([200, 3200])('falls by 2 dB per octave from a peak at 800 Hz to %i Hz', (frequencyHz) => {
    expect(spreadLift(createPeak(6), 1)[getBandIndex(frequencyHz)]).toBeCloseTo(2, 0);
  });

  it('does not spread below 80 Hz', () => {
    expect(spreadLift(createPeak(12), 1)[getBandIndex(60)]).toBe(0);
  });

  it('keeps a high peak, and lifts its neighbours by only 8 dB', () => {
    const peakIndex = getBandIndex(800);

    expect(spreadLift(createPeak(12), 1).slice(peakIndex - 1, peakIndex + 2)).toEqual([8, 12, 8]);
  });
});
