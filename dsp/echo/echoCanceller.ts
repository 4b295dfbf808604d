import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import { type BandValues, groupBinsIntoBands, smoothBands } from '@/dsp/analysis/bandValues';
import { allocateBlockSpectrum, computeBinPowers, createBlockTransform } from '@/dsp/analysis/blockSpectrum';
import type { BufferPool } from '@/dsp/analysis/bufferPool';

import { createAlignmentCheckTrigger } from './alignmentCheck';
import { createDelayCorrelator } from './delayCorrelation';
import { type BlockPosition, type Correlate, createDelayTracker } from './delayTracker';
import { removeEcho, SECOND_TAP_DELAY } from './echoFit';
import { createReferenceReader, type SourceBlockReader } from './referenceReader';

/** The band powers of one microphone block, smoothed over +-2 bands. */
export interface BlockPowers {
  totalPowers: BandValues;
  /** What remains without the direct echo of our noise; `null` unless the canceller is locked. */
  residualPowers: BandValues | null;
}

export interface EchoCanceller {
  measureBlock(block: Float64Array, position: BlockPosition): BlockPowers;
  /** Ends any wait between delay searches. */
  retrySearch(): void;
}

/** We generate the noise, so we know its waveform and can remove it wherever the microphone hears it directly. */
export function createEchoCanceller(pool: BufferPool, getSourceBlock: SourceBlockReader): EchoCanceller {
  const transformBlock = createBlockTransform(pool);
  const readReference = createReferenceReader(pool, getSourceBlock);
  const correlateSpectra = createDelayCorrelator(pool);
  const delayTracker = createDelayTracker();
  const isCheckDue = createAlignmentCheckTrigger();
  const microphone = allocateBlockSpectrum(pool);
  const firstTap = allocateBlockSpectrum(pool);
  const secondTap = allocateBlockSpectrum(pool);
  const binPowers = pool.allocate(ANALYSED_BIN_COUNT);

  const correlate: Correlate = (sourceIndex) => {
    transformBlock(readReference(sourceIndex), firstTap);
    return correlateSpectra(microphone, firstTap);
  };

  return {
    measureBlock(block, position) {
      transformBlock(block, microphone);
      computeBinPowers(microphone, binPowers);
      const totalPowers = smoothBands(groupBinsIntoBands(binPowers));
      const sourceIndex = delayTracker.getSourceIndex(position);
      if (sourceIndex === null) {
        delayTracker.search(position, correlate);
        return { totalPowers, residualPowers: null };
      }

      transformBlock(readReference(sourceIndex), firstTap);
      transformBlock(readReference(sourceIndex - SECOND_TAP_DELAY), secondTap);
      removeEcho({ microphone, firstTap, secondTap }, binPowers);
      const residualPowers = smoothBands(groupBinsIntoBands(binPowers));
      const isAligned =
        !isCheckDue(totalPowers, residualPowers) ||
        delayTracker.track(correlateSpectra(microphone, firstTap));
      return { totalPowers, residualPowers: isAligned ? residualPowers : null };
    },
    retrySearch: delayTracker.retrySearch,
  };
}
