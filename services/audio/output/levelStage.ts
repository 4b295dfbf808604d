import { convertDbToAmplitude } from '@/dsp/decibels';
import {
  DECLICK_SECONDS,
  getFadeInCurve,
  getFadeOutCurve,
  getGradualCurve,
  getTimerFadeCurve,
} from '@/dsp/synthesis/gainCurves';
import { createLimiterCurve } from '@/dsp/synthesis/limiterCurve';
import type { VolumeTransition } from '@/types/audioEngine';
import { BLOCK_SECONDS } from '@/types/audioFormat';
import type { GraphNode, OutputContext } from '@/types/audioOutput';
import type { NoiseOutput } from '@/types/noiseOutput';

import { connectInSeries, createAutomatedGain, MONO } from './monoNodes';

/** The broadband gains and the limiter. Each gain has its own node, so that no change cancels another. */
export interface LevelStage extends Pick<
  NoiseOutput,
  'fadeIn' | 'fadeOut' | 'hasFadedOut' | 'isFadingOut' | 'setTimerFade' | 'setProbeGainDb'
> {
  readonly input: GraphNode;
  setVolumeGain(gain: number, transition: VolumeTransition): void;
  /** Returns the higher of the volume gain's present value and its target. */
  getPeakVolumeGain(): number;
  /** Returns the product of the volume, the start and stop fade and the timer fade. */
  getGain(now: number): number;
}

export function createLevelStage(context: OutputContext, initialVolumeGain: number): LevelStage {
  const [volume, probe, timerFade, stopFade] = [initialVolumeGain, 1, 1, 0].map((gain) =>
    createAutomatedGain(context, gain),
  );
  const limiter = context.createWaveShaper({ ...MONO, curve: createLimiterCurve() });
  connectInSeries([volume.node, probe.node, timerFade.node, stopFade.node, limiter, context.destination]);
  let state: 'unstarted' | 'playing' | 'stopping' = 'unstarted';
  let gradualEndTime = 0;

  /** Before the first fade-in nothing is audible, so changes apply at once. */
  const getRampSeconds = (seconds: number): number => (state === 'unstarted' ? 0 : seconds);
  const isTimerFading = (): boolean => timerFade.gain.getTarget() === 0;

  return {
    input: volume.node,
    setVolumeGain(gain, transition) {
      const now = context.getCurrentTime();
      if (gain === volume.gain.getTarget()) return;
      const presentGain = volume.gain.getValue(now);
      // During a gradual rise the control is ahead of the output, so following it directly would be a jump.
      const isGradual = state !== 'unstarted' && (transition === 'gradual' || now < gradualEndTime);
      if (isGradual && gain > presentGain) {
        volume.gain.followCurve(getGradualCurve(presentGain, gain), now);
        gradualEndTime = volume.gain.getEndTime();
      } else {
        volume.gain.rampTo(gain, getRampSeconds(DECLICK_SECONDS), now);
        gradualEndTime = 0;
      }
    },
    getPeakVolumeGain: () =>
      Math.max(volume.gain.getValue(context.getCurrentTime()), volume.gain.getTarget()),
    setProbeGainDb(gainDb, rampSeconds) {
      probe.gain.rampTo(convertDbToAmplitude(gainDb), getRampSeconds(rampSeconds), context.getCurrentTime());
    },
    setTimerFade(remainingSeconds) {
      const now = context.getCurrentTime();
      const presentGain = timerFade.gain.getValue(now);
      if (remainingSeconds === null) {
        if (isTimerFading()) timerFade.gain.followCurve(getGradualCurve(presentGain, 1), now);
        return;
      }
      const isScheduled =
        isTimerFading() && Math.abs(now + remainingSeconds - timerFade.gain.getEndTime()) < BLOCK_SECONDS;
      if (isScheduled) return;
      timerFade.gain.followCurve(
        getTimerFadeCurve(presentGain, remainingSeconds, getRampSeconds(DECLICK_SECONDS)),
        now,
      );
    },
    fadeIn() {
      if (state === 'playing') return;
      state = 'playing';
      const now = context.getCurrentTime();
      stopFade.gain.followCurve(getFadeInCurve(stopFade.gain.getValue(now)), now);
    },
    fadeOut() {
      if (state === 'stopping') return;
      state = 'stopping';
      const now = context.getCurrentTime();
      stopFade.gain.followCurve(getFadeOutCurve(stopFade.gain.getValue(now)), now);
    },
    hasFadedOut: () => state === 'stopping' && context.getCurrentTime() >= stopFade.gain.getEndTime(),
    isFadingOut: () => state === 'stopping' || isTimerFading(),
    getGain: (now) => volume.gain.getValue(now) * timerFade.gain.getValue(now) * stopFade.gain.getValue(now),
  };
}
