import type { CorrelationPeak } from '@/dsp/echo/delayCorrelation';
import { createDelayTracker, type DelayTracker } from '@/dsp/echo/delayTracker';

const POSITION = { microphoneIndex: 40_000, renderedIndex: 100_000 };

/** Returns the peak finder of a correlation that holds `peaks` over a noise floor. */
const createPeakFinder =
  (...peaks: CorrelationPeak[]) =>
  (maxLag) =>
    peaks
      .filter(({ lag }) => Math.abs(lag) <= maxLag)
      .reduce((highest, peak) => (peak.strength > highest.strength ? peak : highest), {
        lag: 0,
        strength: 3,
      });

function createLockedTracker(delaySampleCount = 2000) {
  const tracker = createDelayTracker();
  const echoIndex = POSITION.renderedIndex - delaySampleCount;
  for (let index = 0; index < 5 && tracker.getSourceIndex(POSITION) === null; index++) {
    tracker.search(POSITION, (sourceIndex) =>
      createPeakFinder({ lag: sourceIndex - echoIndex, strength: 20 }),
    );
  }
  return tracker;
}

/** Returns the pauses between the searches of `durationSeconds` without an echo. */
function measurePausesSeconds(tracker: DelayTracker, durationSeconds) {
  const activity = Array.from({ length: 4 * durationSeconds }, () => {
    const correlate = jest.fn(() => createPeakFinder());
    tracker.search(POSITION, correlate);
    return correlate.mock.calls.length > 0 ? 'x' : '-';
  });
  return (activity.join('').match(/-+(?=x)/g) ?? []).map((pause) => pause.length / 4);
}

it.each([0, 20, 450, 750])('locks on a delay of %d ms within five blocks', (delayMs) => {
  expect(createLockedTracker(16 * delayMs).getSourceIndex(POSITION)).toBe(100_000 - 16 * delayMs);
});

it('follows the microphone count once locked, whatever the output clock says', () => {
  expect(createLockedTracker().getSourceIndex({ microphoneIndex: 44_000, renderedIndex: 0 })).toBe(102_000);
});

it('follows clock drift without losing a block', () => {
  const tracker = createLockedTracker();

  expect(tracker.track(createPeakFinder({ lag: 2, strength: 20 }))).toBe(true);
  expect(tracker.getSourceIndex(POSITION)).toBe(98_000 - 2);
});

it('rejects the block of a slip, and moves to the new delay', () => {
  const tracker = createLockedTracker();

  expect(tracker.track(createPeakFinder({ lag: -160, strength: 20 }))).toBe(false);
  expect(tracker.getSourceIndex(POSITION)).toBe(98_000 + 160);
});

it('stays on its path when a reflection is slightly stronger', () => {
  const tracker = createLockedTracker();

  expect(tracker.track(createPeakFinder({ lag: 0, strength: 15 }, { lag: 80, strength: 18 }))).toBe(true);
  expect(tracker.getSourceIndex(POSITION)).toBe(98_000);
});

it('backs off to one search a minute where it never heard an echo', () => {
  expect(measurePausesSeconds(createDelayTracker(), 180)).toEqual([1, 3, 9, 27, 60, 60]);
});

it('keeps searching every few seconds for an echo that it has lost', () => {
  const tracker = createLockedTracker();

  tracker.track(createPeakFinder());

  expect(measurePausesSeconds(tracker, 16)).toEqual([1, 3, 3, 3]);
});

it('searches at once when asked to retry', () => {
  const tracker = createDelayTracker();
  measurePausesSeconds(tracker, 60);

  tracker.retrySearch();

  expect(measurePausesSeconds(tracker, 3)).toEqual([1]);
});
