import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import { type BandValues, groupBinsIntoBands, smoothBands } from '@/dsp/analysis/bandValues';
import { allocateBlockSpectrum, computeBinPowers, createBlockTransform } from '@/dsp/analysis/blockSpectrum';
import type { BufferPool } from '@/dsp/analysis/bufferPool';

import { computeCrossSpectrum } from './crossSpectrum';
import { createDelayCorrelator } from './delayCorrelation';
import { type BlockPosition, type Correlate, createDelayTracker } from './delayTracker';
import { computeResidualPowers } from './echoFit';
import { createReferenceReader, type SourceBlockReader } from './referenceReader';

/** The band powers of one microphone block, smoothed over +-2 bands. */
export interface BlockPowers {
  totalPowers: BandValues;
  /** What remains without the direct echo of our noise; `null` unless the canceller is locked. */
  residualPowers: BandValues | null;
}

export interface EchoCanceller {
  measureBlock(block: readonly number[], position: BlockPosition): BlockPowers;
  retrySearch(): void;
}

export function createEchoCanceller(pool: BufferPool, getSourceBlock: SourceBlockReader): EchoCanceller {
  const allocateBins = (): number[] => pool.allocate(ANALYSED_BIN_COUNT);
  const transformBlock = createBlockTransform(pool);
  const readReference = createReferenceReader(pool, getSourceBlock);
  const correlator = createDelayCorrelator(pool);
  const delayTracker = createDelayTracker();
  const microphoneSpectrum = allocateBlockSpectrum(pool);
  const referenceSpectrum = allocateBlockSpectrum(pool);
  const microphonePowers = allocateBins();
  const referencePowers = allocateBins();
  const residualPowers = allocateBins();
  const cross = { real: allocateBins(), imaginary: allocateBins() };

  const correlate: Correlate = (sourceIndex) => {
    transformBlock(readReference(sourceIndex), referenceSpectrum);
    computeCrossSpectrum(microphoneSpectrum, referenceSpectrum, cross);
    correlator.correlate(cross);
    return correlator;
  };

  return {
    measureBlock(block, position) {
      transformBlock(block, microphoneSpectrum);
      computeBinPowers(microphoneSpectrum, microphonePowers);
      const totalPowers = smoothBands(groupBinsIntoBands(microphonePowers));
      if (!delayTracker.alignBlock(position, correlate)) return { totalPowers, residualPowers: null };

      computeBinPowers(referenceSpectrum, referencePowers);
      computeResidualPowers({ microphonePowers, referencePowers, cross }, residualPowers);
      return { totalPowers, residualPowers: smoothBands(groupBinsIntoBands(residualPowers)) };
    },
    retrySearch: delayTracker.retrySearch,
  };
}
