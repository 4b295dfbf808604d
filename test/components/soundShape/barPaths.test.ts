import { createArcLayout, createLinearLayout } from '@/components/soundShape/barLayout';
import { buildBarPath, buildOutlinePath, buildTipPath } from '@/components/soundShape/barPaths';
import { BAND_COUNT } from '@/dsp/bands';

const HALF_HEIGHTS = new Array(BAND_COUNT).fill(0.5);

it('draws the bass on the left of the arc and the treble on the right', () => {
  const path = buildBarPath(createArcLayout(100), HALF_HEIGHTS);

  // In tenths of a pixel: the centre is at 500, and 300 * cos(45 degrees) = 212.
  expect(path).toMatch(/^M288 712L.*M712 712L\d+ \d+$/);
});

it('ends a tip at the sum of the two heights', () => {
  const layout = {
    ...createLinearLayout(1, 100, 1),
    axes: [{ start: { x: 5, y: 1000 }, end: { x: 5, y: 0 } }],
  };

  expect(buildTipPath(layout, [0.5], [0.25])).toMatch(/L5 250$/);
});

it('leaves a gap in the outline on the arc where the room is silent', () => {
  const path = buildOutlinePath(createArcLayout(100), [0.5, 0.5, 0, 0, 0.5, 0.5]);

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
});

it('draws a silent room along the baseline of the chart', () => {
  const path = buildOutlinePath(createLinearLayout(100, 100, 3), [0, 0, 0]);

  expect(path.match(/[ML]/g)).toEqual(['M', 'L', 'L']);
});

it.each([
  ['arc', createArcLayout(0)],
  ['chart', createLinearLayout(0, 0, BAND_COUNT)],
])('builds a valid path for an unmeasured %s', (_, layout) => {
  expect(buildTipPath(layout, HALF_HEIGHTS, HALF_HEIGHTS)).toMatch(/^(M0 0L0 0)+$/);
});
