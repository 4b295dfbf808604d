import type { BarAxis, BarLayout } from './barLayout';

/** One value per bar, as a fraction of the bar's full length. */
export type BarHeights = readonly number[];

/** The distance from the end of a bar to the start of its tip, in bar widths: two round caps and a gap. */
const TIP_OFFSET_BAR_WIDTHS = 1.5;

function formatPoint({ start, end }: BarAxis, height: number): string {
  'worklet';
  const x = Math.round(start.x + (end.x - start.x) * height);
  const y = Math.round(start.y + (end.y - start.y) * height);
  return `${x} ${y}`;
}

/** Returns one line segment per bar. */
export function buildBarPath({ axes }: BarLayout, heights: BarHeights): string {
  'worklet';
  return axes.map((axis, index) => `M${formatPoint(axis, 0)}L${formatPoint(axis, heights[index])}`).join('');
}

/** Returns one line segment on top of each bar whose tip is long enough to draw. */
export function buildTipPath(layout: BarLayout, baseHeights: BarHeights, tipHeights: BarHeights): string {
  'worklet';
  const offset = TIP_OFFSET_BAR_WIDTHS * layout.barAspectRatio;
  let path = '';
  tipHeights.forEach((tipHeight, index) => {
    if (tipHeight < 0.015) return;
    const axis = layout.axes[index];
    const startHeight = baseHeights[index] + offset;
    const endHeight = baseHeights[index] + Math.max(offset, tipHeight);
    path += `M${formatPoint(axis, startHeight)}L${formatPoint(axis, endHeight)}`;
  });
  return path;
}

/** Returns a polyline across the first `heights.length` bars, with a gap wherever it is too low to draw. */
export function buildOutlinePath({ axes, minOutlineHeight }: BarLayout, heights: BarHeights): string {
  'worklet';
  let path = '';
  heights.forEach((height, index) => {
    if (height < minOutlineHeight) return;
    const isContinued = index > 0 && heights[index - 1] >= minOutlineHeight;
    path += `${isContinued ? 'L' : 'M'}${formatPoint(axes[index], height)}`;
  });
  return path;
}
