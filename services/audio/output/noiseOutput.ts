import { BAND_COUNT } from '@/dsp/bands';
import { selectBands } from '@/dsp/synthesis/levelGrid';
import { foldIntoBands } from '@/dsp/synthesis/liftCeiling';
import { COLOUR_DESCRIPTIONS } from '@/dsp/synthesis/noiseFilters';
import { getNoiseGridPowers } from '@/dsp/synthesis/noiseSpectrum';
import type { Timbre } from '@/dsp/synthesis/timbreTransition';
import { addScaledVector, scaleVector } from '@/dsp/synthesis/vectors';
import type { OutputContext } from '@/types/audioOutput';
import type { NoiseOutput } from '@/types/noiseOutput';
import type { SoundSettings } from '@/types/settings';

import { createLevelStage } from './levelStage';
import { createLiftStage } from './liftStage';
import { createNoiseSource } from './noiseSource';
import { createTimbreStage } from './timbreStage';

const CROSSFADE_SECONDS = 0.3;

export interface NoiseOutputOptions {
  context: OutputContext;
  sound: SoundSettings;
  /** Has the contract of `Math.random`. */
  getRandom: () => number;
  /** Called after each block has ended and the queue has been refilled. */
  onTick: () => void;
}

const getVolumeGain = (volume: number): number => volume ** 2;

/** Builds the graph of one playback run: white noise, colour and tone, lift, then level and limiter. */
export function createNoiseOutput({ context, sound, getRandom, onTick }: NoiseOutputOptions): NoiseOutput {
  let timbre: Timbre = { colour: sound.colour, tone: sound.tone };
  let gridPowers: Float64Array | undefined;
  let isStarted = false;
  const unliftedBandPowers = new Float64Array(BAND_COUNT);

  const source = createNoiseSource(context, getRandom, handleBlockEnded);
  const timbreStage = createTimbreStage(context, source.node, timbre);
  const levelStage = createLevelStage(context, getVolumeGain(sound.volume));
  const liftStage = createLiftStage(context, {
    input: timbreStage.output,
    output: levelStage.input,
    getPeakBandPowers,
  });

  function handleBlockEnded(): void {
    const now = context.getCurrentTime();
    timbreStage.handleTick(now);
    liftStage.handleTick(now);
    onTick();
  }

  function getGridPowers(): Float64Array {
    return (gridPowers ??= getNoiseGridPowers(timbre.colour, timbre.tone));
  }

  function getPeakBandPowers(): Float64Array {
    const peakGain = levelStage.getPeakVolumeGain() * (1 + COLOUR_DESCRIPTIONS[timbre.colour].wobbleDepth);
    return scaleVector(foldIntoBands(getGridPowers()), peakGain ** 2);
  }

  function setTimbre(nextTimbre: Timbre): void {
    if (nextTimbre.colour === timbre.colour && nextTimbre.tone === timbre.tone) return;
    timbre = nextTimbre;
    gridPowers = undefined;
    const now = context.getCurrentTime();
    liftStage.enforceCeiling(now);
    timbreStage.transitionTo(timbre, isStarted ? CROSSFADE_SECONDS : 0, now);
  }

  return {
    start() {
      isStarted = true;
      source.start();
      levelStage.fadeIn();
    },
    fadeIn: levelStage.fadeIn,
    fadeOut: levelStage.fadeOut,
    hasFadedOut: levelStage.hasFadedOut,
    isFadingOut: levelStage.isFadingOut,
    setTimerFade: levelStage.setTimerFade,
    setProbeGainDb: levelStage.setProbeGainDb,
    setColour: (colour) => setTimbre({ ...timbre, colour }),
    setTone: (tone) => setTimbre({ ...timbre, tone }),
    setVolume(volume, transition) {
      levelStage.setVolumeGain(getVolumeGain(volume), transition);
      liftStage.enforceCeiling(context.getCurrentTime());
    },
    setLift: (liftDb) => liftStage.setLift(liftDb, context.getCurrentTime()),
    getLiftDb: liftStage.getLiftDb,
    getRenderedSeconds: source.getRenderedSeconds,
    getSourceBlock: source.getSourceBlock,
    getUnliftedBandPowers() {
      const now = context.getCurrentTime();
      const gain = levelStage.getGain(now) * timbreStage.getWobbleGain(now);
      addScaledVector(unliftedBandPowers.fill(0), selectBands(getGridPowers()), gain ** 2);
      return unliftedBandPowers;
    },
  };
}
