import { getStopAt } from '@/utils/sleepTimer';

// The tests run in Europe/London, where the clocks go forward on 28 March 2027 and back on 31 October.
const getStopTime = (timer, now) =>
  new Date(getStopAt({ timerMinutes: null, timerClockTime: null, ...timer }, Date.parse(now)));

describe('getStopAt', () => {
  it('returns null without a timer', () => {
    expect(getStopAt({ timerMinutes: null, timerClockTime: null }, 0)).toBeNull();
  });

  it.each([
    ['across midnight', '2027-01-12T23:30Z', '2027-01-13T07:30Z'],
    ['when the clocks go forward', '2027-03-27T23:00Z', '2027-03-28T08:00+01:00'],
    ['when the clocks go back', '2027-10-30T23:00+01:00', '2027-10-31T06:00Z'],
  ])('counts a duration as elapsed time %s', (_, now, expected) => {
    expect(getStopTime({ timerMinutes: 480 }, now)).toEqual(new Date(expected));
  });

  it.each([
    ['later today', '2027-01-13T01:00Z', '2027-01-13T06:30Z'],
    ['tomorrow once it has passed', '2027-01-12T23:00Z', '2027-01-13T06:30Z'],
    ['today when exactly 1 min ahead', '2027-01-13T06:29Z', '2027-01-13T06:30Z'],
    ['tomorrow when under 1 min ahead', '2027-01-13T06:29:01Z', '2027-01-14T06:30Z'],
    ['in summer time when the clocks go forward', '2027-03-27T23:00Z', '2027-03-28T06:30+01:00'],
    ['in winter time when the clocks go back', '2027-10-30T23:00+01:00', '2027-10-31T06:30Z'],
  ])('finds a clock time %s', (_, now, expected) => {
    expect(getStopTime({ timerClockTime: '06:30' }, now)).toEqual(new Date(expected));
  });

  it('moves a clock time in the skipped hour forward by that hour', () => {
    const stopTime = getStopTime({ timerClockTime: '01:30' }, '2027-03-27T23:00Z');

    expect(stopTime).toEqual(new Date('2027-03-28T02:30+01:00'));
  });

  it('finds the second occurrence of a clock time in the repeated hour', () => {
    const stopTime = getStopTime({ timerClockTime: '01:30' }, '2027-10-31T01:10Z');

    expect(stopTime).toEqual(new Date('2027-10-31T01:30Z'));
  });
});
