import { ANALYSED_BAND_COUNT, BAND_EDGES_HZ } from '@/dsp/bands';
import { sumRange } from '@/dsp/sum';

import { BIN_WIDTH_HZ } from './analysisFormat';

/** One value for each analysed band. */
export type BandValues = readonly number[];

const SMOOTHING_RADIUS = 2;

export function createBandValues<Value>(getValue: (bandIndex: number) => Value): Value[] {
  const values: Value[] = [];
  for (let bandIndex = 0; bandIndex < ANALYSED_BAND_COUNT; bandIndex++) values.push(getValue(bandIndex));
  return values;
}

export const ZERO_BANDS: BandValues = createBandValues(() => 0);

export const BANDWIDTHS_HZ: BandValues = createBandValues(
  (bandIndex) => BAND_EDGES_HZ[bandIndex + 1] - BAND_EDGES_HZ[bandIndex],
);

/** Returns the mean over +-2 bands, or over as many as exist at either end. */
export function smoothBands(values: BandValues): number[] {
  return values.map((_, bandIndex) => {
    const startIndex = Math.max(0, bandIndex - SMOOTHING_RADIUS);
    const endIndex = Math.min(values.length, bandIndex + SMOOTHING_RADIUS + 1);
    return sumRange(values, startIndex, endIndex) / (endIndex - startIndex);
  });
}

/** Sums bins into bands. A bin on a band edge is split by overlap, so a band narrower than a bin has a value. */
export function groupBinsIntoBands(binPowers: Float64Array): number[] {
  return createBandValues((bandIndex) => {
    // Bin k spans the positions k to k + 1.
    const startPosition = BAND_EDGES_HZ[bandIndex] / BIN_WIDTH_HZ + 0.5;
    const endPosition = BAND_EDGES_HZ[bandIndex + 1] / BIN_WIDTH_HZ + 0.5;
    const startBin = Math.floor(startPosition);
    const endBin = Math.floor(endPosition);
    const powerBelowStart = binPowers[startBin] * (startPosition - startBin);
    const powerInEndBin = binPowers[endBin] * (endPosition - endBin);
    return sumRange(binPowers, startBin, endBin) - powerBelowStart + powerInEndBin;
  });
}

export function getBandMeans(rows: readonly BandValues[]): number[] {
  const means = new Array<number>(rows[0].length).fill(0);
  for (const row of rows) {
    for (let index = 0; index < means.length; index++) means[index] += row[index] / rows.length;
  }
  return means;
}

/** Returns each band's maximum if `sign` is 1, and its minimum if it is -1. */
function getBandExtremes(rows: readonly BandValues[], sign: 1 | -1): number[] {
  const extremes = rows[0].slice();
  for (const row of rows.slice(1)) {
    for (let index = 0; index < extremes.length; index++) {
      if (sign * (row[index] - extremes[index]) > 0) extremes[index] = row[index];
    }
  }
  return extremes;
}

export function getBandMaxima(rows: readonly BandValues[]): number[] {
  return getBandExtremes(rows, 1);
}

export function getBandMinima(rows: readonly BandValues[]): number[] {
  return getBandExtremes(rows, -1);
}

/** Appends `item` and removes the oldest items beyond `capacity`. */
export function pushBounded<Item>(items: Item[], item: Item, capacity: number): void {
  items.push(item);
  if (items.length > capacity) items.shift();
}
