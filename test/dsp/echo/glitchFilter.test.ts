import { createGlitchFilter } from '@/dsp/echo/glitchFilter';
import { fillBands, getBandIndex } from '@/test/support/signals';

const BASS = getBandIndex(200);
const TOTAL_POWERS = fillBands(100);

/** Returns the last result, after a first block with a residual of 1. */
function filterBlocks(...blocks: number[][]) {
  const filterGlitches = createGlitchFilter();
  return [fillBands(1), ...blocks].map((powers) => filterGlitches(powers, TOTAL_POWERS)).at(-1)!;
}

it('withholds a rise in proportion to the echo', () => {
  expect(filterBlocks(fillBands(30))).toEqual({ powers: fillBands(1), isSuspect: true });
});

it('passes such a rise in its second block', () => {
  expect(filterBlocks(fillBands(30), fillBands(30))).toEqual({ powers: fillBands(30), isSuspect: false });
});

it('passes a snore without treble at once', () => {
  const powers = fillBands(1, { [BASS]: 50 });

  expect(filterBlocks(powers)).toEqual({ powers, isSuspect: false });
});

it('passes most of a snore with a little treble at once', () => {
  expect(filterBlocks(fillBands(2, { [BASS]: 50 })).powers[BASS]).toBeGreaterThan(40);
});
