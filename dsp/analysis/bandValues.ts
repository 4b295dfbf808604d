import { ANALYSED_BAND_COUNT, BAND_EDGES_HZ } from '@/dsp/bands';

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

/** Returns the sum of `values` from `startIndex` up to, but excluding, `endIndex`. */
export function sumRange(values: readonly number[], startIndex = 0, endIndex = values.length): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += values[index];
  return sum;
}

/** Returns the mean over +-2 bands, or over as many as exist at either end. */
export function smoothBands(values: BandValues): number[] {
  return values.map((_, bandIndex) => {
    const startIndex = Math.max(0, bandIndex - SMOOTHING_RADIUS);
    const endIndex = Math.min(values.length, bandIndex + SMOOTHING_RADIUS + 1);
    return sumRange(values, startIndex, endIndex) / (endIndex - startIndex);
  });
}

/** Sums bins into bands. A bin on a band edge is split by overlap, so a band narrower than a bin has a value. */
export function groupBinsIntoBands(binPowers: readonly number[]): number[] {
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
  const sums = rows.reduce((total, row) => total.map((sum, bandIndex) => sum + row[bandIndex]));
  return sums.map((sum) => sum / rows.length);
}

export function getBandMaxima(rows: readonly BandValues[]): BandValues {
  return rows.reduce((maxima, row) => maxima.map((maximum, bandIndex) => Math.max(maximum, row[bandIndex])));
}

export function getBandMinima(rows: readonly BandValues[]): BandValues {
  return rows.reduce((minima, row) => minima.map((minimum, bandIndex) => Math.min(minimum, row[bandIndex])));
}

/** Appends `item` and removes the oldest items beyond `capacity`. */
export function pushBounded<Item>(items: Item[], item: Item, capacity: number): void {
  items.push(item);
  if (items.length > capacity) items.shift();
}
