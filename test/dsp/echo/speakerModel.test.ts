import { createBandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { getFitErrorPowers } from '@/dsp/echo/fitError';
import { createSpeakerModel } from '@/dsp/echo/speakerModel';
import { createOutputLevels, fillBands, getBandIndex } from '@/test/support/signals';

const MIDRANGE = getBandIndex(800);

/** Pink noise at -31 dBFS. */
const BAND_POWER = 10 ** -3.1 / 83;
const UNLIFTED_POWERS = fillBands(BAND_POWER);

/** The echo is so loud that the whole residual may be distortion. */
const GAINS = { totalGains: fillBands(1000), residualGains: fillBands(1) };

const createOutput = (liftRatio) => createOutputLevels(fillBands(liftRatio * BAND_POWER), UNLIFTED_POWERS);

function updateModel(model, gains, liftRatio = 1, residualRatio = 1) {
  const powers = fillBands(residualRatio * BAND_POWER);
  model.update(gains, { powers, output: createOutput(liftRatio), unmodelledPowers: ZERO_BANDS });
  return model;
}

const getMidrangeRatio = (model, liftRatio) =>
  model.getUnmodelledPowers(createOutput(liftRatio))[MIDRANGE] / BAND_POWER;

const HEADROOM_AT_RATIO_3 = 1 + 0.12 * 2;
const EXPECTED_AT_RATIO_3 = HEADROOM_AT_RATIO_3 * (0.92 * 3 ** 2 + 0.08 * 3 ** 3) - 3;

describe('distortion', () => {
  it('is nothing extra without lift', () => {
    expect(getMidrangeRatio(updateModel(createSpeakerModel(), GAINS), 1)).toBeCloseTo(0);
  });

  it('grows with the square of the lift and partly its cube, with headroom, less the linear growth', () => {
    expect(getMidrangeRatio(updateModel(createSpeakerModel(), GAINS), 3)).toBeCloseTo(EXPECTED_AT_RATIO_3);
  });

  it('is negligible where the residual is as loud as the echo', () => {
    const model = updateModel(createSpeakerModel(), { ...GAINS, totalGains: fillBands(1) });

    expect(getMidrangeRatio(model, 3)).toBeLessThan(0.1);
  });

  it('is bounded lower once a lifted window has grown only linearly', () => {
    const model = updateModel(createSpeakerModel(), GAINS, 16, 16);

    expect(getMidrangeRatio(model, 4)).toBeLessThan(1);
  });

  it('keeps its bound after a lifted window that has grown with the square', () => {
    const model = updateModel(createSpeakerModel(), GAINS, 16, 2 * 16 ** 2);

    expect(getMidrangeRatio(model, 3)).toBeCloseTo(EXPECTED_AT_RATIO_3);
  });
});

describe('the distortion share', () => {
  it('is 1 where the whole residual may be distortion', () => {
    expect(updateModel(createSpeakerModel(), GAINS).getDistortionShare()).toBe(1);
  });

  it('is negligible where the residual is as loud as the echo', () => {
    const model = updateModel(createSpeakerModel(), { ...GAINS, totalGains: fillBands(1) });

    expect(model.getDistortionShare()).toBeLessThan(0.01);
  });
});

describe('the playable range', () => {
  const smallSpeakerGains = createBandValues((bandIndex) => (bandIndex < getBandIndex(300) ? 1 : 1000));

  it('is every band before an echo is heard', () => {
    expect(createSpeakerModel().getFirstPlayableBandIndex()).toBe(0);
  });

  it('starts at 80 Hz on a full-range speaker', () => {
    expect(updateModel(createSpeakerModel(), GAINS).getFirstPlayableBandIndex()).toBe(getBandIndex(80));
  });

  it('starts where a small speaker does, also after a hum fills its bass', () => {
    const model = updateModel(createSpeakerModel(), { ...GAINS, totalGains: smallSpeakerGains });

    expect(updateModel(model, GAINS).getFirstPlayableBandIndex()).toBe(getBandIndex(300));
  });
});

describe('the fit error', () => {
  function getErrorPowers(edgeHz) {
    const powers = createBandValues((bandIndex) => (bandIndex < getBandIndex(edgeHz) ? 1 : 16));
    return getFitErrorPowers(fillBands(1), createOutputLevels(powers, fillBands(1)));
  }

  it('is expected only around the edge of a lift in the bass', () => {
    const bandIndices = getErrorPowers(120).flatMap((power, bandIndex) => (power > 0 ? [bandIndex] : []));

    expect([bandIndices[0], bandIndices.at(-1)]).toEqual([getBandIndex(120) - 5, getBandIndex(120) + 4]);
  });

  it('is not expected around an edge in the midrange', () => {
    expect(getErrorPowers(1000)).toEqual(ZERO_BANDS);
  });
});
