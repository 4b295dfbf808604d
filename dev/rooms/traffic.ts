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

/** An engine whose pitch falls as it passes, road rumble, and tyre noise that is loudest at the nearest point. */
function createPassingVehicle(getRandom: RandomSource): Segment {
  const engineHz = getRandomBetween(getRandom, 45, 75);
  const amplitude = getRandomBetween(getRandom, 0.8, 1.2);
  const getEngine = createSawtooth();
  const getNoise = createWhiteNoise(getRandom);
  const filterEngine = createResonator(110, 1.5);
  const filterRumble = createResonator(160, 0.8);
  const filterTyres = createResonator(getRandomBetween(getRandom, 700, 1000), 1.5);
  return {
    durationSeconds: getRandomBetween(getRandom, 6, 9),
    getSample(progress) {
      const proximity = getSineEnvelope(progress) ** 2;
      const engine = filterEngine(getEngine(engineHz * (1.06 - 0.12 * progress)));
      const sample = 0.2 * engine + 2 * filterRumble(getNoise()) + proximity * filterTyres(getNoise());
      return amplitude * proximity * sample;
    },
  };
}

/** One vehicle about every 11 s, with a silent street in between. */
export function createTraffic(getRandom: RandomSource): SampleSource {
  return createSequence(() => [
    createPassingVehicle(getRandom),
    createSilence(getRandomBetween(getRandom, 2, 5)),
  ]);
}
