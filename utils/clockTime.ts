export interface TimeOfDay {
  /** From 0 to 23. */
  hours: number;
  minutes: number;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Parses `HH:mm`, the format of `timerClockTime`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  const [hours, minutes] = text.split(':').map(Number);
  return { hours, minutes };
}

/** Returns `06:30`, which is also the format of `timerClockTime`, or `6:30 am` with a no-break space. */
export function formatTimeOfDay({ hours, minutes }: TimeOfDay, is24HourClock: boolean): string {
  if (is24HourClock) return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
  return `${hours % 12 || 12}:${padTwoDigits(minutes)}\u00a0${hours < 12 ? 'am' : 'pm'}`;
}

export function getLocalTimeOfDay(timestamp: number): TimeOfDay {
  const date = new Date(timestamp);
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

export function formatClockTime(timestamp: number, is24HourClock: boolean): string {
  return formatTimeOfDay(getLocalTimeOfDay(timestamp), is24HourClock);
}
