import {
  createResonator,
  createSawtooth,
  createSequence,
  createSilence,
  getRandomBetween,
  getSineEnvelope,
  type RandomSource,
  type SampleSource,
  type Segment,
} from './signalSources';

/** The first three formants of the vowels in "father", "bed", "see", "saw" and "boot". */
const VOWEL_FORMANTS_HZ = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [270, 2290, 3010],
  [570, 840, 2410],
  [300, 870, 2240],
];
const SPEAKER_PITCHES_HZ = [115, 205];

function createSyllable(getRandom: RandomSource, speakerPitchHz: number): Segment {
  const formantsHz = VOWEL_FORMANTS_HZ[Math.floor(getRandom() * VOWEL_FORMANTS_HZ.length)];
  const [filterFirst, filterSecond, filterThird] = formantsHz.map((centerHz) => createResonator(centerHz, 6));
  const pitchHz = speakerPitchHz * getRandomBetween(getRandom, 0.85, 1.2);
  const pitchGlide = getRandomBetween(getRandom, -0.2, 0.15);
  const getGlottalPulse = createSawtooth();
  return {
    durationSeconds: getRandomBetween(getRandom, 0.14, 0.32),
    getSample(progress) {
      const pulse = getGlottalPulse(pitchHz * (1 + pitchGlide * progress));
      return (
        getSineEnvelope(progress) * (filterFirst(pulse) + filterSecond(pulse) + 0.5 * filterThird(pulse))
      );
    },
  };
}

function createPhrase(getRandom: RandomSource, speakerPitchHz: number): Segment[] {
  const syllableCount = Math.round(getRandomBetween(getRandom, 7, 14));
  const syllables = Array.from({ length: syllableCount }, () => createSyllable(getRandom, speakerPitchHz));
  return [...syllables, createSilence(getRandomBetween(getRandom, 0.4, 1.2))];
}

/** Two speakers who take turns, in phrases of about 2.5 s at four syllables a second. */
export function createVoices(getRandom: RandomSource): SampleSource {
  return createSequence(() => SPEAKER_PITCHES_HZ.flatMap((pitchHz) => createPhrase(getRandom, pitchHz)));
}
