import { ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { getCouplingWithout, getInitialRoomPowers } from '@/dsp/analysis/initialRoomSound';
import { fillBands } from '@/test/support/signals';

const measure = (power, outputPower, overrides = {}) => ({
  powers: fillBands(power, overrides),
  outputPowers: fillBands(outputPower),
});

describe('getInitialRoomPowers', () => {
  it('finds a sound that was there before the output', () => {
    expect(getInitialRoomPowers(measure(9, 0), measure(10, 1))).toEqual(fillBands(9));
  });

  it('does not count the echo of the fade-in', () => {
    expect(getInitialRoomPowers(measure(0.5, 0.05), measure(10, 1))).toEqual(ZERO_BANDS);
  });

  it('finds nothing if listening started during playback', () => {
    expect(getInitialRoomPowers(measure(12, 1), measure(10, 1))).toEqual(ZERO_BANDS);
  });

  it('finds nothing if any band was much louder at first', () => {
    expect(getInitialRoomPowers(measure(9, 0, { 70: 50 }), measure(10, 1))).toEqual(ZERO_BANDS);
  });
});

describe('getCouplingWithout', () => {
  it.each([
    ['the rest of the power where the room dominates', 8, 1],
    ['no bound where our noise dominates', 4, Infinity],
    ['no bound where the sound has ended', 100, Infinity],
  ])('gives %s', (_, roomPower, expectedGain) => {
    expect(getCouplingWithout(fillBands(roomPower), measure(10, 2))[60]).toBe(expectedGain);
  });
});
