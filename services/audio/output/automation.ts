import type { CurvePoint } from '@/dsp/synthesis/gainCurves';
import type { GraphParam } from '@/types/audioOutput';

/**
 * The only writer of one audio parameter. It keeps a copy of the schedule, because a native parameter
 * updates its value only while its node renders. All times are context times in seconds.
 */
export interface Automation {
  getValue(time: number): number;
  /** Returns the value at which the schedule ends. */
  getTarget(): number;
  getEndTime(): number;
  /** Replaces the schedule from `now` on. `points` are in ascending order; a native parameter holds at most 64. */
  followCurve(points: CurvePoint[], now: number): void;
  /** Ramps linearly from the present value. Writes nothing if `value` is already the target. */
  rampTo(value: number, durationSeconds: number, now: number): void;
}

export function createAutomation(param: GraphParam, initialValue: number): Automation {
  let startTime = 0;
  let startValue = initialValue;
  let curve: CurvePoint[] = [];
  let endTime = 0;
  let target = initialValue;

  function getValue(time: number): number {
    if (time >= endTime) return target;
    const offsetSeconds = time - startTime;
    const nextIndex = curve.findIndex((point) => startTime + point.offsetSeconds > time);
    const next = curve[nextIndex];
    const previous = nextIndex > 0 ? curve[nextIndex - 1] : { offsetSeconds: 0, value: startValue };
    const progress = (offsetSeconds - previous.offsetSeconds) / (next.offsetSeconds - previous.offsetSeconds);
    return previous.value + progress * (next.value - previous.value);
  }

  function followCurve(points: CurvePoint[], now: number): void {
    const presentValue = getValue(now);
    if (now < endTime) param.cancelAndHoldAtTime(now);
    curve = points.filter((point) => point.offsetSeconds > 0);
    // Points at offset 0 are a step, which replaces the present value.
    const stepCount = points.length - curve.length;
    startValue = stepCount > 0 ? points[stepCount - 1].value : presentValue;
    startTime = now;
    // A ramp starts at the previous event, however old, so each curve needs an event of its own at `now`.
    param.setValueAtTime(startValue, now);
    for (const { offsetSeconds, value } of curve) {
      param.linearRampToValueAtTime(value, now + offsetSeconds);
    }
    const lastPoint = points[points.length - 1];
    endTime = now + lastPoint.offsetSeconds;
    target = lastPoint.value;
  }

  return {
    getValue,
    getTarget: () => target,
    getEndTime: () => endTime,
    followCurve,
    rampTo(value, durationSeconds, now) {
      if (value !== target) followCurve([{ offsetSeconds: durationSeconds, value }], now);
    },
  };
}
