import { formatClockTime } from '@/utils/clockTime';

describe('formatClockTime', () => {
  it.each([
    [0, 5, true, '00:05'],
    [18, 30, true, '18:30'],
    [0, 5, false, '12:05\u00a0am'],
    [6, 30, false, '6:30\u00a0am'],
    [12, 0, false, '12:00\u00a0pm'],
    [23, 59, false, '11:59\u00a0pm'],
  ])('formats %i h %i min with is24HourClock %s as %s', (hours, minutes, is24HourClock, expected) => {
    const timestamp = new Date(2027, 6, 1, hours, minutes).getTime();

    expect(formatClockTime(timestamp, is24HourClock)).toBe(expected);
  });
});
