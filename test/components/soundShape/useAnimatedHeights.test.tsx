import { act, render } from '@testing-library/react-native';
import { ReducedMotionConfig, ReduceMotion, useAnimatedReaction } from 'react-native-reanimated';

import { useAnimatedHeights } from '@/components/soundShape/useAnimatedHeights';

// The real animation engine, on Jest's timers: the mock finishes every animation at once.
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets'));
jest.useFakeTimers();

const advanceMs = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Mounts one bar at height 0, and records each height written afterwards. Each write costs a redraw. */
async function renderBar({ isMotionReduced = false } = {}) {
  const writtenHeights: number[] = [];
  function Bar({ height }) {
    const heights = useAnimatedHeights([height]);
    useAnimatedReaction(
      () => heights.get(),
      ([writtenHeight]) => writtenHeights.push(writtenHeight),
    );
    return isMotionReduced && <ReducedMotionConfig mode={ReduceMotion.Always} />;
  }
  const { rerender } = render(<Bar height={0} />);
  await advanceMs(1000);
  writtenHeights.length = 0;
  return { writtenHeights, setHeight: (height) => rerender(<Bar height={height} />) };
}

it('rises to a new height in at most 13 redraws', async () => {
  const { writtenHeights, setHeight } = await renderBar();

  setHeight(1);
  await advanceMs(2000);

  expect(writtenHeights).toEqual(writtenHeights.toSorted((a, b) => a - b));
  expect(writtenHeights).toContain(0.5);
  expect(writtenHeights.at(-1)).toBe(1);
  expect(writtenHeights.length).toBeLessThanOrEqual(13);
});

it('turns back from the height it has reached, without a jump', async () => {
  const { writtenHeights, setHeight } = await renderBar();
  setHeight(1);
  await advanceMs(250);

  setHeight(0);
  await advanceMs(2000);

  const steps = writtenHeights.slice(1).map((height, index) => Math.abs(height - writtenHeights[index]));
  expect(Math.max(...steps)).toBeLessThan(0.1);
  expect(writtenHeights.at(-1)).toBe(0);
});

it('does not redraw for a change too small to see', async () => {
  const { writtenHeights, setHeight } = await renderBar();

  setHeight(0.0005);
  await advanceMs(2000);

  expect(writtenHeights).toEqual([]);
});

it('jumps to the new height with reduced motion on', async () => {
  // Reanimated warns whenever the system setting is overridden.
  jest.spyOn(console, 'warn').mockImplementation();
  const { writtenHeights, setHeight } = await renderBar({ isMotionReduced: true });

  setHeight(1);
  await advanceMs(2000);

  expect(writtenHeights).toEqual([0, 1]);
});
