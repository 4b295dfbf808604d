import type { AudioEngine } from './audioEngine';

/** What the room analysis knows about the generated noise, and its one control over it. */
export interface OutputMonitor {
  /** Returns the duration that the source has rendered since `start`; 0 before it. */
  getRenderedSeconds(): number;
  /**
   * Returns the white noise that the source renders from `blockIndex * BLOCK_SECONDS` on. Queued blocks and
   * those of the last 2 s are available; any other index gives `undefined`.
   */
  getSourceBlock(blockIndex: number): Float32Array | undefined;
  /**
   * Returns the present output power per band (full scale is 1) from colour, tone, volume, fades and Fan's
   * wobble, without lift and probe gain. The next call overwrites the array.
   */
  getUnliftedBandPowers(): Float64Array;
  /** Returns the lift per band that the filters apply, after the output ceiling. */
  getLiftDb(): Float64Array;
  /** Returns whether the stop fade or the timer fade is in progress. */
  isFadingOut(): boolean;
  /** Ramps a broadband gain that only the coupling probe uses. Before `start` it applies at once. */
  setProbeGainDb(gainDb: number, rampSeconds: number): void;
}

/** The noise source and audio graph of one playback run. */
export interface NoiseOutput
  extends
    OutputMonitor,
    Pick<AudioEngine, 'setColour' | 'setTone' | 'setVolume' | 'setLift' | 'setTimerFade'> {
  /** Starts the source and the 2 s fade-in. The context must be running. */
  start(): void;
  /** Starts the 2 s stop fade. */
  fadeOut(): void;
  /** Reverses the stop fade from its present level. */
  fadeIn(): void;
  /** Returns whether the stop fade has reached silence. */
  hasFadedOut(): boolean;
}
