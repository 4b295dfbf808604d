import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { createProbeSchedule, PROBE_GAIN_DB, PROBE_RAMP_SECONDS } from '@/dsp/analysis/probeSchedule';
import type { BlockUse } from '@/dsp/analysis/roomEstimator';
import { convertDbToPower } from '@/dsp/decibels';
import type { OutputMonitor } from '@/types/noiseOutput';
import type { AdaptiveSettings } from '@/types/settings';

import type { RoomLevels } from './roomModel';

/** Steady sound that rises by this much after a probe could be our own noise on a louder path. */
const MAX_STEADY_RISE_RATIO = convertDbToPower(3);

export interface ProbeControl {
  getGainDb(): number;
  isActive(): boolean;
  setSettings(settings: AdaptiveSettings): void;
  /** Advances a probe by one block, and returns the use of that block. */
  advance(isSettled: boolean): BlockUse;
  /** Starts a probe if `levels` call for one and the schedule allows it. */
  review(levels: RoomLevels): void;
  /** Ends any probe and restores the level. */
  cancel(): void;
  handleSoundChange(): void;
  /** `isReported`: the system reported the change, so the user is awake and the route may be another one. */
  handlePathChange(isReported: boolean): void;
}

/**
 * At a constant level, steady room sound cannot be told from our own noise. All sound mode needs to, so it
 * lowers the noise for a few seconds and measures how far the microphone follows.
 */
export function createProbeControl(output: OutputMonitor, settings: AdaptiveSettings): ProbeControl {
  const schedule = createProbeSchedule();
  let isEnabled = false;
  let gainDb = 0;
  let isCouplingRequired = true;
  let hasSteadySound = false;
  /** The steady sound that probes have confirmed; `null` until the first estimate after a probe. */
  let confirmedPowers: BandValues | null = ZERO_BANDS;

  function setGainDb(nextGainDb: number): void {
    if (nextGainDb !== gainDb) output.setProbeGainDb(nextGainDb, PROBE_RAMP_SECONDS);
    gainDb = nextGainDb;
  }

  function start(): void {
    if (!isEnabled || output.isFadingOut() || !schedule.start()) return;
    confirmedPowers = null;
    setGainDb(PROBE_GAIN_DB);
  }

  function cancel(): void {
    schedule.cancel();
    setGainDb(0);
  }

  function setSettings({ adaptiveMode, maxLiftDb }: AdaptiveSettings): void {
    isEnabled = adaptiveMode === 'all' && maxLiftDb > 0;
    if (!isEnabled) cancel();
  }

  setSettings(settings);
  // A probe that starts with the output is heard as a longer fade-in.
  start();

  return {
    getGainDb: () => gainDb,
    isActive: schedule.isActive,
    setSettings,
    advance(isSettled) {
      // Restoring the level would be a rise during the fade, so the gain stays until the fade is reversed.
      if (output.isFadingOut()) {
        schedule.cancel();
        return 'none';
      }
      const step = schedule.advance(isSettled);
      setGainDb(step?.gainDb ?? 0);
      return isSettled ? (step?.use ?? 'history') : 'none';
    },
    review({ baselinePowers, noisePowers, isProbed }) {
      if (!isEnabled || schedule.isActive()) return;
      const limits = (confirmedPowers ??= baselinePowers);
      const isAudible = (power: number, bandIndex: number): boolean => power > noisePowers[bandIndex];
      hasSteadySound = baselinePowers.some(isAudible);
      const hasRisen = baselinePowers.some(
        (power, bandIndex) =>
          isAudible(power, bandIndex) && power > MAX_STEADY_RISE_RATIO * limits[bandIndex],
      );
      if (hasRisen || (isCouplingRequired && !isProbed)) start();
    },
    cancel,
    handleSoundChange() {
      schedule.postpone();
      cancel();
    },
    handlePathChange(isReported) {
      isCouplingRequired = isReported || hasSteadySound || schedule.isActive();
      cancel();
    },
  };
}
