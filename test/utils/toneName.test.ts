import { getToneName } from '@/utils/toneName';

it.each([
  ['airy', 0, 25],
  ['soft', 26, 50],
  ['warm', 51, 75],
  ['dark', 76, 100],
])('names a tone %s from %d to %d', (expectedName, lowestTone, highestTone) => {
  expect([getToneName(lowestTone), getToneName(highestTone)]).toEqual([expectedName, expectedName]);
});
