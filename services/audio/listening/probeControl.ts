import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { createProbeSchedule, PROBE_GAIN_DB } from '@/dsp/analysis/probeSchedule';
import type { BlockUse } from '@/dsp/analysis/roomEstimator';
import { convertDbToPower } from '@/dsp/decibels';
import { BLOCK_SECONDS } from '@/types/audioFormat';
import type { OutputMonitor } from '@/types/noiseOutput';
import type { AdaptiveSettings } from '@/types/settings';
import { clamp } from '@/utils/clamp';

import type { RoomLevels } from './roomModel';

const RAMP_SECONDS = 1;
const RAMP_DB_PER_BLOCK = (Math.abs(PROBE_GAIN_DB) * BLOCK_SECONDS) / RAMP_SECONDS;

/** Steady sound that has moved by this much since a probe could be our own noise, wrongly attributed. */
const MAX_STEADY_CHANGE_RATIO = convertDbToPower(3);

export interface ProbeControl {
  isActive(): boolean;
  setSettings(settings: AdaptiveSettings): void;
  /** Moves on by one block, and returns the gain that the ramp has reached. */
  advanceGainDb(): number;
  /** Moves a probe on by one block, and returns the use of that block. */
  advanceSchedule(isSettled: boolean): BlockUse;
  /** Starts a probe if `levels` call for one and the schedule allows it. */
  review(levels: Pick<RoomLevels, 'baselinePowers' | 'noisePowers' | 'isProbed'>): void;
  /** Restores the level, and starts no probe while the user is adjusting the sound. */
  postpone(): void;
  /** `isReported`: the system reported the change, so the user is awake and the route may be another one. */
  handlePathChange(isReported: boolean): void;
}

/**
 * At a constant level, steady room sound cannot be told from our own noise. All sound mode needs to, so it
 * lowers the noise for a few seconds and measures how far the microphone follows.
 */
export function createProbeControl(
  output: Pick<OutputMonitor, 'isFadingOut' | 'setProbeGainDb'>,
  settings: AdaptiveSettings,
): ProbeControl {
  const schedule = createProbeSchedule();
  let isEnabled = false;
  let targetGainDb = 0;
  let gainDb = 0;
  let isCouplingRequired = true;
  /** Whether the last probed estimate had no steady sound, so that the apparent gain is the coupling. */
  let isKnownQuiet = false;
  /** The steady sound that the last probe confirmed; `null` until the first estimate after it. */
  let confirmedPowers: BandValues | null = ZERO_BANDS;

  function setGainDb(nextGainDb: number): void {
    if (nextGainDb !== targetGainDb) output.setProbeGainDb(nextGainDb, RAMP_SECONDS);
    targetGainDb = nextGainDb;
  }

  function startProbe(): void {
    if (isEnabled && !output.isFadingOut() && schedule.start()) setGainDb(PROBE_GAIN_DB);
  }

  function postpone(): void {
    isCouplingRequired = !isKnownQuiet;
    schedule.postpone();
    setGainDb(0);
  }

  function setSettings({ adaptiveMode, maxLiftDb }: AdaptiveSettings): void {
    isEnabled = adaptiveMode === 'all' && maxLiftDb > 0;
    if (isEnabled) return;
    isKnownQuiet = false;
    isCouplingRequired = true;
    if (schedule.isActive()) postpone();
  }

  setSettings(settings);
  // A probe that starts with the output is heard as a longer fade-in.
  startProbe();

  return {
    isActive: schedule.isActive,
    setSettings,
    advanceGainDb() {
      gainDb = clamp(targetGainDb, gainDb - RAMP_DB_PER_BLOCK, gainDb + RAMP_DB_PER_BLOCK);
      return gainDb;
    },
    advanceSchedule(isSettled) {
      // Restoring the level would be a rise during the fade, so the gain stays until the fade is reversed.
      if (output.isFadingOut()) {
        schedule.cancel();
        return 'none';
      }
      const step = schedule.advance(isSettled);
      setGainDb(step?.gainDb ?? 0);
      if (step?.use === 'probeHigh') confirmedPowers = null;
      return isSettled ? (step?.use ?? 'history') : 'none';
    },
    review({ baselinePowers, noisePowers, isProbed }) {
      if (!isEnabled) return;
      const previousPowers = (confirmedPowers ??= baselinePowers);
      const hasSteadySound = baselinePowers.some((power, bandIndex) => power > noisePowers[bandIndex]);
      const hasMoved = noisePowers.some((noisePower, bandIndex) => {
        const power = Math.max(noisePower, baselinePowers[bandIndex]);
        const ratio = power / Math.max(noisePower, previousPowers[bandIndex]);
        return ratio > MAX_STEADY_CHANGE_RATIO || ratio < 1 / MAX_STEADY_CHANGE_RATIO;
      });
      const isCouplingMissing = isCouplingRequired && !isProbed;
      isKnownQuiet = !isCouplingMissing && !hasSteadySound;
      if (isCouplingMissing || (hasSteadySound && hasMoved)) startProbe();
    },
    postpone,
    handlePathChange(isReported) {
      if (isReported) isKnownQuiet = false;
      isCouplingRequired = !isKnownQuiet;
      if (isReported) schedule.postpone();
      else schedule.cancel();
      if (!output.isFadingOut()) setGainDb(0);
    },
  };
}
