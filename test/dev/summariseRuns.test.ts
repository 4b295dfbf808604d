import { getMaxCallbackCost, summariseCosts } from '@/dev/benchmarks/summariseRuns';

const createRun = (overrides) => ({
  fftMs: 0.5,
  meanCosts: {},
  coldCosts: {},
  windowMaximaMs: [],
  ...overrides,
});

it('reports the median of a mean cost, and the minimum of a cold cost', () => {
  const runs = [3, 90, 2].map((cost) => createRun({ meanCosts: { mean: cost }, coldCosts: { cold: cost } }));

  expect(summariseCosts(runs)).toEqual({ mean: 3, cold: 2 });
});

it('reports the callback that is slow in every run, and not one that was preempted once', () => {
  const runs = [createRun({ windowMaximaMs: [2, 10, 40] }), createRun({ windowMaximaMs: [50, 11, 3] })];

  expect(getMaxCallbackCost(runs)).toBe(20);
});
