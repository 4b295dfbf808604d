import { BAND_CENTERS_HZ } from '@/dsp/bands';

import { type BandValues, createBandValues } from './bandValues';

const MIN_MARGIN = 1.55;
const MARGIN_AT_1_HZ = 27;

/**
 * The factor by which the measured power must exceed the expected power to count as room sound. In a
 * reverberant room, the power of noise over 1 s has a relative deviation of about 2.4 / sqrt(centerHz), with a
 * long upper tail. The minimum covers the errors of the model.
 */
export const DETECTION_MARGINS: BandValues = createBandValues((bandIndex) =>
  Math.max(MIN_MARGIN, 1 + MARGIN_AT_1_HZ / Math.sqrt(BAND_CENTERS_HZ[bandIndex])),
);

/** The same for a percentile of many windows, which varies less. */
export const STEADY_MARGINS: BandValues = DETECTION_MARGINS.map(Math.sqrt);
