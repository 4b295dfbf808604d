import { createProbeSchedule, type ProbeSchedule, type ProbeStep } from '@/dsp/analysis/probeSchedule';

function finishProbe(schedule: ProbeSchedule) {
  const steps: (ProbeStep | null)[] = [];
  while (schedule.isActive()) steps.push(schedule.advance(true));
  return steps;
}

function measureSecondsUntilStart(schedule: ProbeSchedule) {
  let seconds = 0;
  for (; !schedule.start(); seconds += 0.25) schedule.advance(true);
  return seconds;
}

function createStartedSchedule() {
  const schedule = createProbeSchedule();
  schedule.start();
  return schedule;
}

it('measures at -6 dB and then at the normal level, each after a pause', () => {
  const steps = finishProbe(createStartedSchedule());

  expect([...new Set(steps)]).toEqual([
    { gainDb: -6, use: 'none' },
    { gainDb: -6, use: 'probeLow' },
    { gainDb: 0, use: 'none' },
    { gainDb: 0, use: 'probeHigh' },
  ]);
  expect(steps.filter((step) => step?.gainDb === -6)).toHaveLength(4.5 * 4);
});

it('stays at the low level until the output has settled', () => {
  const schedule = createStartedSchedule();

  const steps = Array.from({ length: 100 }, () => schedule.advance(false));

  expect(steps.at(-1)).toEqual({ gainDb: -6, use: 'probeLow' });
});

it('doubles the wait between probes from 60 s up to 30 min', () => {
  const schedule = createStartedSchedule();

  const waitsSeconds = Array.from({ length: 7 }, () => {
    finishProbe(schedule);
    return measureSecondsUntilStart(schedule);
  });

  expect(waitsSeconds).toEqual([60, 120, 240, 480, 960, 1800, 1800]);
});

it('waits in full after a cancelled probe', () => {
  const schedule = createStartedSchedule();

  schedule.cancel();

  expect(measureSecondsUntilStart(schedule)).toBe(60);
});

it('repeats a postponed probe after 10 s', () => {
  const schedule = createStartedSchedule();

  schedule.postpone();

  expect(measureSecondsUntilStart(schedule)).toBe(10);
});

it('does not shorten the wait after a finished probe by postponing', () => {
  const schedule = createStartedSchedule();
  finishProbe(schedule);

  schedule.postpone();

  expect(measureSecondsUntilStart(schedule)).toBe(60);
});
