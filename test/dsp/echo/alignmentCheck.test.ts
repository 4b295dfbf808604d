import { createAlignmentCheckTrigger } from '@/dsp/echo/alignmentCheck';
import { fillBands } from '@/test/support/signals';

/** Returns the indices of the blocks to check, for a total power of 100. */
function findCheckedBlocks(residualPowers: number[]) {
  const isCheckDue = createAlignmentCheckTrigger();
  return residualPowers.flatMap((power, index) =>
    isCheckDue(fillBands(100), fillBands(power)) ? [index] : [],
  );
}

it('checks the first block, and then one a second', () => {
  expect(findCheckedBlocks([1, 1, 1, 1, 1, 1, 1, 1])).toEqual([0, 3, 7]);
});

it.each([
  ['a strong echo is cancelled less', [1, 2]],
  ['a weak echo disappears', [85, 99]],
  ['there is no reference', [1, NaN]],
])('checks at once when %s', (_, residualPowers) => {
  expect(findCheckedBlocks(residualPowers)).toEqual([0, 1]);
});
