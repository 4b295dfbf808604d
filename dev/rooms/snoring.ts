import {
  createResonator,
  createSawtooth,
  createSequence,
  createSilence,
  createWhiteNoise,
  getRandomBetween,
  getSineEnvelope,
  type RandomSource,
  type SampleSource,
  type Segment,
} from './signalSources';

/** The soft palate flutters at 35-55 Hz, and chops the airflow through three resonances of the throat. */
function createSnore(getRandom: RandomSource): Segment {
  const flutterHz = getRandomBetween(getRandom, 35, 55);
  const amplitude = getRandomBetween(getRandom, 0.8, 1.2);
  const getFlutter = createSawtooth();
  const getAirflow = createWhiteNoise(getRandom);
  const filterLow = createResonator(getRandomBetween(getRandom, 130, 170), 3);
  const filterMiddle = createResonator(getRandomBetween(getRandom, 330, 420), 4);
  const filterHigh = createResonator(getRandomBetween(getRandom, 1100, 1400), 5);
  return {
    durationSeconds: getRandomBetween(getRandom, 1.2, 1.6),
    getSample(progress) {
      const flutter = getFlutter(flutterHz * (0.85 + 0.3 * progress));
      const excitation = flutter + getAirflow() * (0.5 - 0.5 * flutter) ** 3;
      const sample = 0.5 * filterLow(excitation) + 1.6 * filterMiddle(excitation) + filterHigh(excitation);
      return amplitude * getSineEnvelope(progress) * sample;
    },
  };
}

function createExhalation(getRandom: RandomSource): Segment {
  const getAirflow = createWhiteNoise(getRandom);
  const filterAirflow = createResonator(800, 1.5);
  return {
    durationSeconds: getRandomBetween(getRandom, 1, 1.3),
    getSample: (progress) => 0.12 * getSineEnvelope(progress) * filterAirflow(getAirflow()),
  };
}

/** One breath about every 4 s: a snore, a soft exhalation and a pause. */
export function createSnoring(getRandom: RandomSource): SampleSource {
  return createSequence(() => [
    createSnore(getRandom),
    createSilence(0.2),
    createExhalation(getRandom),
    createSilence(getRandomBetween(getRandom, 1, 1.6)),
  ]);
}
