import type { AnalysisFrame } from './analysisFrame';
import type { Subscribable } from './events';
import type { MicState } from './session';
import type { AdaptiveSettings, NoiseColour, PresetSettings } from './settings';

/** `direct` follows a drag or a button press. `gradual` limits a rise to 6 dB per second. */
export type VolumeTransition = 'direct' | 'gradual';

export interface AudioEngineEvents {
  frame(frame: AnalysisFrame): void;
  /** Every 250 ms of rendered audio. Unlike JavaScript timers, it continues on a locked Android phone. */
  tick(): void;
  /** The system took the output. Nothing plays or ticks until the next `start`. */
  interrupted(): void;
  /** The interruption ended. `isPlaybackAllowed` is false if the system asks the app to stay silent. */
  resumed(isPlaybackAllowed: boolean): void;
  /** Headphones or a Bluetooth speaker disconnected. The engine has stopped. */
  routeLost(): void;
  /** The output stopped rendering and was closed. Nothing plays or ticks until the next `start`. */
  stalled(): void;
  micState(state: MicState): void;
}

/** Of several overlapping `start` and `stop` calls, the last one decides the outcome. */
export interface AudioEngine extends Subscribable<AudioEngineEvents> {
  /**
   * Fades in, also out of a fade-out. If the output cannot start, it rejects and leaves the engine as an
   * interruption does: silent, and holding the audio session until a stop.
   */
  start(settings: PresetSettings): Promise<void>;
  /** Fades out over 2 s, then releases everything. Resolves when that is done or superseded. */
  stop(): Promise<void>;
  /** Releases everything without a fade. */
  stopImmediately(): Promise<void>;
  setColour(colour: NoiseColour): void;
  setTone(tone: number): void;
  setVolume(volume: number, transition: VolumeTransition): void;
  setAdaptiveSettings(settings: AdaptiveSettings): void;
  /** Takes one value per band, from 0 to `maxLiftDb`. */
  setLift(liftDb: Float64Array): void;
  /** Follows the 60 s timer fade to silence in `remainingSeconds`. `null` restores the level gradually. */
  setTimerFade(remainingSeconds: number | null): void;
}
