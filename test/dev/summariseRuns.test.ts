import { getMaxCallbackCost, getMedianCosts } from '@/dev/benchmarks/summariseRuns';

const createRun = (overrides) => ({
  fftMs: 0.5,
  costs: {},
  windowMaximaMs: [],
  ...overrides,
});

it('reports the median of each cost, whatever one disturbed run measured', () => {
  const runs = [3, 90, 2].map((startupCost) => createRun({ costs: { startupCost } }));

  expect(getMedianCosts(runs)).toEqual({ startupCost: 3 });
});

it('reports the callback that is slow in every run, and not one that was preempted once', () => {
  const runs = [createRun({ windowMaximaMs: [2, 10, 40] }), createRun({ windowMaximaMs: [50, 11, 3] })];

  expect(getMaxCallbackCost(runs)).toBe(20);
});
