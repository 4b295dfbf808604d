/** AUDIO_PARAM_MAX_QUEUED_EVENTS in the library's Constants.h. */
export const MAX_PENDING_EVENT_COUNT = 64;

export type NativeParam = ReturnType<typeof createNativeParam>;

/** An AudioParam host object. Its events are consumed only by `render`, and `value` is the last rendered one. */
export function createNativeParam(initialValue: number, getTime: () => number, violations: Set<string>) {
  let lastEvent = { time: 0, value: initialValue, isRamp: false };
  let pendingEvents: (typeof lastEvent)[] = [];

  function getValueAt(time) {
    const start = pendingEvents.findLast((event) => event.time <= time) ?? lastEvent;
    const end = pendingEvents.find((event) => event.time > time);
    if (!end?.isRamp) return start.value;
    return start.value + ((end.value - start.value) * (time - start.time)) / (end.time - start.time);
  }

  function addEvent(event) {
    if (!Number.isFinite(event.value + event.time)) violations.add('A param event is not finite');
    if (pendingEvents.length < MAX_PENDING_EVENT_COUNT) pendingEvents.push(event);
    else violations.add(`A param dropped an event beyond ${MAX_PENDING_EVENT_COUNT} pending ones`);
    pendingEvents.sort((a, b) => a.time - b.time);
  }

  const param = {
    value: initialValue,
    checkCurveExclusion: () => ({ status: 'success' }),
    setValueAtTime: (value, time) => addEvent({ time, value, isRamp: false }),
    linearRampToValueAtTime(value, time) {
      const anchor = pendingEvents.at(-1) ?? lastEvent;
      if (anchor.time < getTime()) violations.add('A ramp starts from a past event, so the value jumps');
      addEvent({ time, value, isRamp: true });
    },
    cancelAndHoldAtTime(time) {
      const heldEvent = { time, value: getValueAt(time), isRamp: true };
      const isRamping = pendingEvents.find((event) => event.time > time)?.isRamp;
      pendingEvents = pendingEvents.filter((event) => event.time <= time);
      if (isRamping) pendingEvents.push(heldEvent);
    },
    render(time) {
      if (pendingEvents.length === 0) return;
      param.value = getValueAt(time);
      while (pendingEvents[0]?.time <= time) [lastEvent] = pendingEvents.splice(0, 1);
    },
    getPendingEventCount: () => pendingEvents.length,
  };
  return param;
}
