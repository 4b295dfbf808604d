import { ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { getNoisePowers } from '@/dsp/analysis/noiseLevel';
import { getRoomPowers } from '@/dsp/analysis/roomDetection';
import { createWindow, fillBands, getBandIndex } from '@/test/support/signals';

/** Here the detection margin is 1.55 and the steady margin 1.24. */
const TREBLE = getBandIndex(3000);
const BASS = getBandIndex(100);

const ESTIMATE = {
  apparentGains: fillBands(1),
  couplingGains: fillBands(1),
  baselinePowers: ZERO_BANDS,
  entryCount: 30,
};

const detect = (powers, estimate = {}) =>
  getRoomPowers(createWindow(fillBands(1, powers)), { ...ESTIMATE, ...estimate });

it('reports nothing within the detection margin', () => {
  expect(detect({ [TREBLE]: 1.5 })).toEqual(ZERO_BANDS);
});

it('reports what exceeds our own noise beyond the margin', () => {
  expect(detect({ [TREBLE]: 2 })).toEqual(fillBands(0, { [TREBLE]: 1 }));
});

it('needs more in the bass, where a window has fewer independent values', () => {
  expect(detect({ [BASS]: 2 })).toEqual(ZERO_BANDS);
});

it('needs more while the history is short', () => {
  expect(detect({ [TREBLE]: 1.75 }, { entryCount: 1 })).toEqual(ZERO_BANDS);
});

it('includes the raised bands on both sides of a detected one, up to the first gap', () => {
  const powers = { [TREBLE - 1]: 1.5, [TREBLE]: 2, [TREBLE + 1]: 1.5, [TREBLE + 3]: 1.5 };

  expect(detect(powers)).toEqual(fillBands(0, { [TREBLE - 1]: 0.5, [TREBLE]: 1, [TREBLE + 1]: 0.5 }));
});

it('reports a steady sound at its baseline, whatever the window measured', () => {
  const baselinePowers = fillBands(0, { [TREBLE]: 9 });

  expect(detect({ [TREBLE]: 11 }, { baselinePowers })).toEqual(baselinePowers);
});

it('does not report distortion that the speaker model expects', () => {
  const window = { ...createWindow(fillBands(5)), unmodelledPowers: fillBands(4) };

  expect(getRoomPowers(window, ESTIMATE)).toEqual(ZERO_BANDS);
});

it("does not report a change below the microphone's own noise", () => {
  const window = createWindow(fillBands(1e-13), fillBands(1e-15));

  expect(getRoomPowers(window, ESTIMATE)).toEqual(ZERO_BANDS);
});

it('compares room sound with a coupling of at least -35 dB', () => {
  const noisePowers = getNoisePowers(fillBands(1), fillBands(0, { [TREBLE]: 2 }));

  expect([noisePowers[BASS], noisePowers[TREBLE]]).toEqual([10 ** -3.5, 2]);
});
