/** `settling`: the estimates were reset and are not valid yet. `probing`: the lift must not change. */
export type EstimatorState = 'settling' | 'probing' | 'ready';

/**
 * One result of the room analysis, emitted every 250 ms and never stored. Each array has one value per band.
 * Levels are measured at the microphone, so only their differences have a meaning at the ear. The bands above
 * 7.1 kHz are not analysed, and all their levels are SILENCE_DB.
 */
export interface AnalysisFrame {
  /** Capture time, in milliseconds since the output started. */
  t: number;
  /** Room sound, with the generated noise removed. SILENCE_DB where none is detected. */
  roomBandsDb: Float64Array;
  /** The generated noise without lift. */
  noiseBandsDb: Float64Array;
  /** The lift that the output is applying. */
  gainDb: Float64Array;
  /** The 20th percentile of the room sound over the last 30 s. */
  baselineDb: Float64Array;
  /** Whether room sound is detected in the band and the speaker can play that band. */
  isBandLiftable: readonly boolean[];
  estimatorState: EstimatorState;
  /** Whether the echo canceller removed our own noise from this frame's window. */
  isCancellingEcho: boolean;
  /** The share of the uncancelled bass that may be the speaker's distortion, from 0 to 1. */
  distortionShare: number;
}
