import { getNoiseBandPowers } from '@/dsp/synthesis/noiseSpectrum';
import { NOISE_COLOURS } from '@/types/settings';

import { expectWithin, getLevelDb, getRmsDb, getTimes, SHORT_PERIOD, sliceSeconds } from './measurements';
import { renderNoise, renderSpectrum } from './renderNoise';
import { createMultisine } from './testSignals';

/** The tone at which the tilt, from +4 dB at 0 to -9 dB at 100, is zero. */
const FLAT_TONE = 400 / 13;
const OCTAVES_HZ = [62.5, 125, 250, 500, 1000, 2000, 4000, 8000];

/** Returns a function for the power density at a frequency, relative to that at `referenceHz`. */
async function renderShape(sound, referenceHz = 1000) {
  const { getDensityDb } = await renderSpectrum({ tone: FLAT_TONE, ...sound });
  return (frequencyHz) => getDensityDb(frequencyHz) - getDensityDb(referenceHz);
}

describe('colours', () => {
  it('renders White flat', async () => {
    const getShapeDb = await renderShape({ colour: 'white' });

    for (const frequencyHz of [...OCTAVES_HZ, 16_000]) expectWithin(getShapeDb(frequencyHz), 0, 0.1);
  });

  it('renders Pink at -3 dB per octave', async () => {
    const getShapeDb = await renderShape({ colour: 'pink' });

    for (const frequencyHz of [...OCTAVES_HZ, 16_000]) {
      expectWithin(getShapeDb(frequencyHz), -10 * Math.log10(frequencyHz / 1000), 0.6);
    }
  });

  it('renders Warm Pink as Pink with a -3 dB shelf at 4 kHz', async () => {
    const getPinkDb = await renderShape({ colour: 'pink' }, 250);
    const getWarmDb = await renderShape({ colour: 'warmPink' }, 250);

    expectWithin(getWarmDb(1000) - getPinkDb(1000), 0, 0.1);
    expectWithin(getWarmDb(4000) - getPinkDb(4000), -1.5, 0.1);
    expectWithin(getWarmDb(16_000) - getPinkDb(16_000), -3, 0.1);
  });

  it('renders Brown as a one-pole low-pass at 150 Hz', async () => {
    const getShapeDb = await renderShape({ colour: 'brown' });
    const getExpectedDb = (frequencyHz) => -10 * Math.log10(1 + (frequencyHz / 150) ** 2);

    for (const frequencyHz of OCTAVES_HZ) {
      expectWithin(getShapeDb(frequencyHz), getExpectedDb(frequencyHz) - getExpectedDb(1000), 0.5);
    }
  });

  it('renders Deep Brown as Brown with a second-order low-pass at 250 Hz', async () => {
    const getBrownDb = await renderShape({ colour: 'brown' }, 50);
    const getDeepDb = await renderShape({ colour: 'deepBrown' }, 50);

    expectWithin(getDeepDb(250) - getBrownDb(250), -3, 0.2);
    expectWithin(getDeepDb(1000) - getBrownDb(1000), -24, 0.5);
  });

  it('renders Fan as Brown with a narrow resonance at 120 Hz', async () => {
    const getBrownDb = await renderShape({ colour: 'brown' });
    const getFanDb = await renderShape({ colour: 'fan' });

    expect(getFanDb(120) - getBrownDb(120)).toBeGreaterThan(6);
    for (const frequencyHz of [60, 240])
      expect(getFanDb(frequencyHz) - getBrownDb(frequencyHz)).toBeLessThan(1.5);
  });

  it('wobbles the amplitude of Fan by 10 % at 0.3 Hz', async () => {
    const getRandom = createMultisine(SHORT_PERIOD);
    const { samples } = await renderNoise({ durationSeconds: 16, sound: { colour: 'fan' }, getRandom });

    const meanDb = getLevelDb(samples, 1 / 0.3);
    for (const seconds of getTimes(2.5, 15.5, 0.2)) {
      const expectedDb = 20 * Math.log10(1 + 0.1 * Math.sin(2 * Math.PI * 0.3 * seconds));
      expectWithin(getLevelDb(samples, seconds) - meanDb, expectedDb, 0.1);
    }
  });

  it('removes subsonic bass with a high-pass at 20 Hz', async () => {
    const getShapeDb = await renderShape({ colour: 'white' });

    expectWithin(getShapeDb(20), -3, 0.5);
    expect(getShapeDb(5)).toBeLessThan(-20);
  });
});

describe('tone', () => {
  it.each([
    [0, 4],
    [50, -2.5],
    [100, -9],
  ])('at %i tilts Pink by %d dB at 8 kHz, about a pivot at 1 kHz', async (tone, tiltDb) => {
    const flat = await renderSpectrum({ tone: FLAT_TONE });
    const tilted = await renderSpectrum({ tone });
    const getChangeDb = (frequencyHz) => tilted.getDensityDb(frequencyHz) - flat.getDensityDb(frequencyHz);

    expectWithin(getChangeDb(8000), tiltDb, 0.2);
    expectWithin(getChangeDb(1000), 0, 0.05);
    expectWithin(getChangeDb(125), -tiltDb, 0.2);
  });
});

describe.each(NOISE_COLOURS)('%s', (colour) => {
  it('is at -24 dBFS A-weighted at tone 50, or lower where it reaches -15 dBFS RMS', async () => {
    const { aWeightedDb, rmsDb } = await renderSpectrum({ colour });

    expectWithin(Math.max(aWeightedDb + 24, rmsDb + 15), 0, 0.2);
  });

  it.each([0, 50, 100])(
    'at tone %i stays under -15 dBFS RMS and matches the displayed spectrum',
    async (tone) => {
      const { bandsDb, rmsDb } = await renderSpectrum({ colour, tone });

      expect(rmsDb).toBeLessThan(-14.8);
      getNoiseBandPowers(colour, tone).forEach((power, index) => {
        // Further down, the rendered spectrum is the rounding noise of float32.
        if (power > 1e-10) expectWithin(bandsDb[index], 10 * Math.log10(power), 0.7);
      });
    },
  );

  it('has the same level with the random source as with the multisine', async () => {
    const { rmsDb } = await renderSpectrum({ colour });
    const { samples } = await renderNoise({ durationSeconds: 12, sound: { colour } });

    expectWithin(getRmsDb(sliceSeconds(samples, 2)), rmsDb, 0.3);
  });
});
