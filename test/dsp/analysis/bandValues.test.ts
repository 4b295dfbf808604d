import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import {
  BANDWIDTHS_HZ,
  getBandMaxima,
  getBandMeans,
  getBandMinima,
  groupBinsIntoBands,
  smoothBands,
} from '@/dsp/analysis/bandValues';
import { sumRange } from '@/dsp/sum';
import { getBandIndex } from '@/test/support/signals';

describe('smoothBands', () => {
  it('spreads a value evenly over +-2 bands', () => {
    expect(smoothBands([0, 0, 0, 0, 5, 0, 0, 0, 0])).toEqual([0, 0, 1, 1, 1, 1, 1, 0, 0]);
  });

  it('keeps a constant up to both ends', () => {
    expect(smoothBands([6, 6, 6, 6, 6, 6])).toEqual([6, 6, 6, 6, 6, 6]);
  });
});

describe('groupBinsIntoBands', () => {
  it('gives every band of a flat spectrum its bandwidth, even a band narrower than a bin', () => {
    const onePerHertz = new Float64Array(ANALYSED_BIN_COUNT).fill(16_000 / 2048);

    expect(groupBinsIntoBands(onePerHertz)).toEqual(
      BANDWIDTHS_HZ.map((widthHz) => expect.closeTo(widthHz, 9)),
    );
  });

  it('puts a bin in the band of its frequency, once', () => {
    const binPowers = new Float64Array(ANALYSED_BIN_COUNT);
    binPowers[128] = 1;

    const bandPowers = groupBinsIntoBands(binPowers);

    expect(bandPowers[getBandIndex(1000)]).toBe(1);
    expect(sumRange(bandPowers)).toBe(1);
  });
});

it('combines rows band by band', () => {
  const rows = [
    [1, 8],
    [3, 2],
  ];

  expect([getBandMinima(rows), getBandMeans(rows), getBandMaxima(rows)]).toEqual([
    [1, 2],
    [2, 5],
    [3, 8],
  ]);
});
