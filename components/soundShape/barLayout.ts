import { BAND_COUNT } from '@/dsp/bands';

import { getArcInnerRadius, getArcPoint, type Point } from './arcGeometry';

/** Paths use tenths of a pixel, because integers are quicker to format and parse than decimals. */
export const UNITS_PER_PIXEL = 10;

/** Where a bar starts and where it ends at height 1, in path units. */
export interface BarAxis {
  start: Point;
  end: Point;
}

export interface BarLayout {
  /** Props for the `Svg` element. */
  canvas: { width: number; height: number; viewBox: string };
  /** In path units. */
  barWidth: number;
  /** The width of a bar as a fraction of its full length. */
  barAspectRatio: number;
  axes: BarAxis[];
  /** The room outline is left out below this height. */
  minOutlineHeight: number;
}

function convertToUnits({ x, y }: Point): Point {
  return { x: x * UNITS_PER_PIXEL, y: y * UNITS_PER_PIXEL };
}

function createLayout(width: number, height: number, barWidthPx: number, axesPx: BarAxis[]): BarLayout {
  const [{ start, end }] = axesPx;
  // At least 1, because a canvas has size 0 until it is measured, and a path with NaN does not parse.
  const barLengthPx = Math.max(1, Math.hypot(end.x - start.x, end.y - start.y));
  return {
    canvas: { width, height, viewBox: `0 0 ${width * UNITS_PER_PIXEL} ${height * UNITS_PER_PIXEL}` },
    barWidth: barWidthPx * UNITS_PER_PIXEL,
    barAspectRatio: barWidthPx / barLengthPx,
    minOutlineHeight: 0,
    axes: axesPx.map((axis) => ({ start: convertToUnits(axis.start), end: convertToUnits(axis.end) })),
  };
}

/** Lays out one bar per band around the arc, with the bass on the left. */
export function createArcLayout(size: number): BarLayout {
  const barWidth = 0.0085 * size;
  const axes = Array.from({ length: BAND_COUNT }, (_, barIndex) => {
    const fraction = barIndex / (BAND_COUNT - 1);
    return {
      start: getArcPoint(size, getArcInnerRadius(size), fraction),
      end: getArcPoint(size, size / 2 - barWidth, fraction),
    };
  });
  // The outline of a silent room would be a second ring around the countdown.
  return { ...createLayout(size, size, barWidth, axes), minOutlineHeight: 0.08 };
}

/** Lays out upright bars from left to right, leaving room for their round caps. */
export function createLinearLayout(width: number, height: number, barCount: number): BarLayout {
  const barPitch = width / barCount;
  const barWidth = 0.66 * barPitch;
  const axes = Array.from({ length: barCount }, (_, barIndex) => {
    const x = (barIndex + 0.5) * barPitch;
    return { start: { x, y: height - barWidth / 2 }, end: { x, y: barWidth / 2 } };
  });
  return createLayout(width, height, barWidth, axes);
}
