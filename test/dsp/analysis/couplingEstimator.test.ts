import { createCouplingEstimator, getBaseline, subtractEcho } from '@/dsp/analysis/couplingEstimator';
import { STEADY_MARGINS } from '@/dsp/analysis/detectionMargins';
import { createWindow, fillBands, getBandIndex } from '@/test/support/signals';

const BAND = getBandIndex(1000);

function createEstimator() {
  const estimator = createCouplingEstimator();
  return {
    ...estimator,
    /** Adds `durationSeconds` of windows, and returns the estimate in BAND. */
    listen(durationSeconds, power, outputPower = 1) {
      const window = createWindow(fillBands(power), fillBands(outputPower));
      for (let index = 0; index < 4 * durationSeconds; index++) estimator.addWindow(window);
      const { apparentGains, couplingGains, baselinePowers } = estimator.getEstimate()!;
      return { apparent: apparentGains[BAND], coupling: couplingGains[BAND], baseline: baselinePowers[BAND] };
    },
  };
}

it('takes the 20th percentile as the baseline: the sixth lowest of 30 values', () => {
  const thirtyDownToOne = Array.from({ length: 30 }, (_, index) => 30 - index);

  expect(getBaseline(thirtyDownToOne)).toBe(6);
});

it('subtracts the generated power times the coupling, down to zero', () => {
  expect(subtractEcho(10, 2, 3)).toBe(4);
  expect(subtractEcho(5, 2, 3)).toBe(0);
});

it('takes all of a constant level for our own noise', () => {
  expect(createEstimator().listen(10, 6, 2)).toEqual({ apparent: 3, coupling: 3, baseline: 0 });
});

it('has a new sound in the baseline once it fills more than 80 % of the last 30 s', () => {
  const estimator = createEstimator();
  estimator.listen(30, 1);

  expect(estimator.listen(24, 11).baseline).toBe(0);
  expect(estimator.listen(1, 11).baseline).toBeCloseTo(11 - STEADY_MARGINS[BAND]);
});

it('does not absorb a hum into the coupling, however long it lasts', () => {
  const estimator = createEstimator();
  estimator.listen(5, 1);

  expect(estimator.listen(120, 11)).toMatchObject({ apparent: 11, coupling: STEADY_MARGINS[BAND] });
});

it('reports no baseline for a rise within the estimation error', () => {
  const estimator = createEstimator();
  estimator.listen(5, 1);

  expect(estimator.listen(40, 1.4).baseline).toBe(0);
});

it('finds a hum that was there from the start once the coupling is measured', () => {
  const estimator = createEstimator();
  estimator.listen(5, 10);

  estimator.setCoupling(fillBands(0));

  expect(estimator.listen(1, 10).baseline).toBe(10);
});

describe('after a restart', () => {
  it('has no estimate', () => {
    const estimator = createEstimator();
    estimator.listen(5, 1);

    estimator.restart();

    expect(estimator.getEstimate()).toBeNull();
  });

  it('finds a hum that a lower volume uncovers', () => {
    const estimator = createEstimator();
    estimator.listen(5, 100 + 10, 100);

    estimator.restart();

    expect(estimator.listen(1, 1 + 10, 1).baseline).toBeCloseTo(11 - 1.1 * STEADY_MARGINS[BAND]);
  });

  it('does not trust a coupling measured under a hum at a much lower volume', () => {
    const estimator = createEstimator();
    estimator.setCoupling(fillBands(0));
    estimator.listen(5, 10 + 1, 1);

    estimator.restart();

    expect(estimator.listen(1, 10 + 100, 100).baseline).toBe(0);
  });

  it('takes the distortion of a higher volume for our own noise', () => {
    const estimator = createEstimator();
    estimator.listen(5, 1, 1);

    estimator.restart();

    expect(estimator.listen(1, 10 ** 2, 10).baseline).toBe(0);
  });
});
