import * as fc from 'fast-check';

import { ANALYSED_BAND_COUNT, BAND_CENTERS_HZ, BAND_COUNT } from '@/dsp/bands';
import { applyBiquadPowerResponse, createResponseGrid } from '@/dsp/biquad';
import { getLiftScale } from '@/dsp/synthesis/liftCeiling';
import { createLiftSolver, LIFT_FILTERS } from '@/dsp/synthesis/liftSolver';
import { getNoiseBandPowers } from '@/dsp/synthesis/noiseSpectrum';
import { NOISE_COLOURS } from '@/types/settings';

const solveLift = createLiftSolver();

/** Up to four raised regions, limited to a cap and smoothed over 5 bands. */
const liftArbitrary = fc
  .record({
    capDb: fc.integer({ min: 1, max: 12 }),
    regions: fc.array(
      fc.record({
        start: fc.nat(ANALYSED_BAND_COUNT - 3),
        width: fc.integer({ min: 3, max: 50 }),
        liftDb: fc.integer({ min: 1, max: 12 }),
      }),
      { minLength: 1, maxLength: 4 },
    ),
  })
  .map(({ capDb, regions }) => {
    const getRawDb = (index) =>
      Math.max(
        0,
        ...regions
          .filter(
            ({ start, width }) => index >= start && index < Math.min(start + width, ANALYSED_BAND_COUNT),
          )
          .map(({ liftDb }) => Math.min(capDb, liftDb)),
      );
    return new Float64Array(BAND_COUNT).map((_, index) =>
      [-2, -1, 0, 1, 2].reduce((sum, offset) => sum + getRawDb(Math.max(0, index + offset)) / 5, 0),
    );
  });

function getExactResponseDb(filterGainsDb) {
  const powers = new Float64Array(BAND_COUNT).fill(1);
  const responseGrid = createResponseGrid(BAND_CENTERS_HZ);
  LIFT_FILTERS.forEach((filter, index) =>
    applyBiquadPowerResponse(powers, { ...filter, gain: filterGainsDb[index] }, responseGrid),
  );
  return powers.map((power) => 10 * Math.log10(power));
}

const assertProperty = (property) => fc.assert(property, { seed: 1, numRuns: 300 });

it('never predicts more than the highest requested lift', () => {
  assertProperty(
    fc.property(liftArbitrary, (liftDb) => {
      expect(Math.max(...solveLift(liftDb).responseDb)).toBeLessThanOrEqual(Math.max(...liftDb));
    }),
  );
});

it('predicts the exact response of the filters within 0.5 dB', () => {
  assertProperty(
    fc.property(liftArbitrary, (liftDb) => {
      const { filterGainsDb, responseDb } = solveLift(liftDb);

      const errorsDb = getExactResponseDb(filterGainsDb).map((exactDb, index) =>
        Math.abs(exactDb - responseDb[index]),
      );

      expect(Math.max(...errorsDb)).toBeLessThan(0.5);
    }),
  );
});

it('fits the requested lift within 0.6 dB RMS', () => {
  assertProperty(
    fc.property(liftArbitrary, (liftDb) => {
      const exactDb = getExactResponseDb(solveLift(liftDb).filterGainsDb);

      const squaredError = liftDb.reduce(
        (sum, requestedDb, index) => sum + (exactDb[index] - requestedDb) ** 2,
        0,
      );

      expect(Math.sqrt(squaredError / BAND_COUNT)).toBeLessThan(0.6);
    }),
  );
});

it('scales a lift down only as far as the -12 dBFS ceiling needs', () => {
  assertProperty(
    fc.property(liftArbitrary, fc.constantFrom(...NOISE_COLOURS), fc.nat(100), (liftDb, colour, tone) => {
      const bandPowers = getNoiseBandPowers(colour, tone);

      const scale = getLiftScale(bandPowers, liftDb);

      const levelDb =
        10 *
        Math.log10(
          bandPowers.reduce((sum, power, index) => sum + power * 10 ** ((scale * liftDb[index]) / 10), 0),
        );
      expect(levelDb).toBeLessThan(-12);
      expect(scale === 1 || levelDb > -12.5).toBe(true);
    }),
  );
});
