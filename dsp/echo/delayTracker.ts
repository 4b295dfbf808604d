import { getBlockCount } from '@/dsp/analysis/analysisFormat';

import type { PeakFinder } from './delayCorrelation';

/** One correlation resolves lags of +-37.5 ms, so ten candidates cover delays from 0 to 750 ms. */
const MAX_LAG = 600;
const CANDIDATE_COUNT = 10;
const CANDIDATES_PER_BLOCK = 2;

/** Unrelated signals reach the first less than once in 10^9 lags. Staying locked needs only the second. */
const MIN_LOCK_STRENGTH = 6.5;
const MIN_TRACKING_STRENGTH = 4.5;

/** Clock drift moves the peak by less than this between two checks. */
const MAX_DRIFT_LAG = 3;

/** The tracked peak is kept while it has this share of the highest, so that two paths do not alternate. */
const MIN_TRACKED_PEAK_RATIO = 0.6;

const FIRST_RETRY_SECONDS = 1;
const MAX_RETRY_SECONDS = 60;

/** An echo that was heard on this route is likely to return. */
const MAX_RETRY_SECONDS_AFTER_LOCK = 3;

/** Positions of the start of a microphone block, in samples at 16 kHz. */
export interface BlockPosition {
  microphoneIndex: number;
  /** The source sample that was being rendered then, which the microphone would hold with no delay. */
  renderedIndex: number;
}

/** Correlates the microphone block with the source from `sourceIndex` on. */
export type Correlate = (sourceIndex: number) => PeakFinder;

export interface DelayTracker {
  /** Returns the source index that the start of the block holds, or `null` if the delay is not known. */
  getSourceIndex(position: BlockPosition): number | null;
  /** Continues the search. Called once for each block while the delay is not known. */
  search(position: BlockPosition, correlate: Correlate): void;
  /** Takes the correlation at `getSourceIndex`, corrects the delay, and returns whether the block was aligned. */
  track(findPeak: PeakFinder): boolean;
  /** Ends any wait between searches. */
  retrySearch(): void;
}

/** Finds and follows the source position that the microphone hears. Failed searches back off to one a minute. */
export function createDelayTracker(): DelayTracker {
  /** The source index minus the microphone index, while locked. */
  let offset: number | null = null;
  let candidateIndex = 0;
  let retrySeconds = FIRST_RETRY_SECONDS;
  let maxRetrySeconds = MAX_RETRY_SECONDS;
  let blocksUntilSearch = 0;

  function resetSearch(nextMaxRetrySeconds: number): void {
    maxRetrySeconds = nextMaxRetrySeconds;
    candidateIndex = 0;
    retrySeconds = FIRST_RETRY_SECONDS;
    blocksUntilSearch = 0;
  }

  function search({ microphoneIndex, renderedIndex }: BlockPosition, correlate: Correlate): void {
    if (blocksUntilSearch-- > 0) return;
    for (let count = 0; count < CANDIDATES_PER_BLOCK; count++) {
      const sourceIndex = renderedIndex - (2 * candidateIndex++ + 1) * MAX_LAG;
      const peak = correlate(sourceIndex)(MAX_LAG);
      if (peak.strength < MIN_LOCK_STRENGTH) continue;
      offset = sourceIndex - peak.lag - microphoneIndex;
      return resetSearch(MAX_RETRY_SECONDS_AFTER_LOCK);
    }
    if (candidateIndex < CANDIDATE_COUNT) return;
    candidateIndex = 0;
    blocksUntilSearch = getBlockCount(retrySeconds);
    retrySeconds = Math.min(maxRetrySeconds, 3 * retrySeconds);
  }

  return {
    getSourceIndex: ({ microphoneIndex }) => (offset === null ? null : microphoneIndex + offset),
    search,
    track(findPeak) {
      if (offset === null) return false;
      const trackedPeak = findPeak(MAX_DRIFT_LAG);
      const highestPeak = findPeak(MAX_LAG);
      const minStrength = Math.max(MIN_TRACKING_STRENGTH, MIN_TRACKED_PEAK_RATIO * highestPeak.strength);
      const isAligned = trackedPeak.strength >= minStrength;
      if (isAligned) offset -= trackedPeak.lag;
      else offset = highestPeak.strength >= MIN_LOCK_STRENGTH ? offset - highestPeak.lag : null;
      return isAligned;
    },
    retrySearch: () => resetSearch(MAX_RETRY_SECONDS),
  };
}
