import { convertAmplitudeToDb, convertDbToAmplitude } from '@/dsp/decibels';

/** The end of one linear segment of a curve. The first segment starts from the parameter's present value. */
export interface CurvePoint {
  offsetSeconds: number;
  value: number;
}

/** Short enough to follow a finger, and long enough not to click. */
export const DECLICK_SECONDS = 0.05;

const FADE_SECONDS = 2;
/** -20 dB. A fade-in reaches it at once, so that Play is heard immediately. */
const FADE_IN_ONSET_GAIN = 0.1;
const TIMER_FADE_SECONDS = 60;
const FADE_OUT_SEGMENT_COUNT = 16;

const RISE_DB_PER_SECOND = 6;
const RISE_SEGMENT_SECONDS = 0.5;
/** A rise from silence starts here, since no finite rate in decibels leaves a gain of zero. */
const RISE_FLOOR_DB = -50;

/** Returns `segmentCount` evenly spaced points. `getValue` takes the progress, from 0 to 1. */
export function sampleCurve(
  durationSeconds: number,
  segmentCount: number,
  getValue: (progress: number) => number,
): CurvePoint[] {
  return Array.from({ length: segmentCount }, (_, index) => {
    const progress = (index + 1) / segmentCount;
    return { offsetSeconds: progress * durationSeconds, value: getValue(progress) };
  });
}

export function getFadeInCurve(startGain: number): CurvePoint[] {
  return [
    { offsetSeconds: DECLICK_SECONDS, value: Math.max(startGain, FADE_IN_ONSET_GAIN) },
    { offsetSeconds: FADE_SECONDS, value: 1 },
  ];
}

/** The gain is quadratic in the remaining time: a linear one seems to hold its level and then cut off. */
export function getFadeOutCurve(startGain: number, durationSeconds = FADE_SECONDS): CurvePoint[] {
  return sampleCurve(durationSeconds, FADE_OUT_SEGMENT_COUNT, (progress) => startGain * (1 - progress) ** 2);
}

/** Joins the 60 s timer fade within `joinSeconds`, and never rises above `presentGain`. */
export function getTimerFadeCurve(
  presentGain: number,
  remainingSeconds: number,
  joinSeconds: number,
): CurvePoint[] {
  const fadeSeconds = Math.min(TIMER_FADE_SECONDS, Math.max(0, remainingSeconds - joinSeconds));
  const fadeStartSeconds = Math.max(joinSeconds, remainingSeconds - fadeSeconds);
  const startGain = Math.min(presentGain, (fadeSeconds / TIMER_FADE_SECONDS) ** 2);
  return [{ offsetSeconds: 0, value: startGain }, ...getFadeOutCurve(startGain, fadeSeconds)].map(
    ({ offsetSeconds, value }) => ({ offsetSeconds: fadeStartSeconds + offsetSeconds, value }),
  );
}

/** Rises at 6 dB per second. */
export function getGradualCurve(startGain: number, endGain: number): CurvePoint[] {
  const riseDb = convertAmplitudeToDb(endGain) - Math.max(RISE_FLOOR_DB, convertAmplitudeToDb(startGain));
  const durationSeconds = Math.max(DECLICK_SECONDS, riseDb / RISE_DB_PER_SECOND);
  return sampleCurve(
    durationSeconds,
    Math.ceil(durationSeconds / RISE_SEGMENT_SECONDS),
    (progress) => endGain * convertDbToAmplitude((progress - 1) * riseDb),
  );
}
