import { ANALYSIS_BLOCK_LENGTH, ANALYSIS_RATE_HZ } from '@/dsp/analysis/analysisFormat';
import { createBufferPool } from '@/dsp/analysis/bufferPool';
import { createDecimator } from '@/dsp/analysis/decimator';
import { createEchoCanceller, type EchoCanceller } from '@/dsp/echo/echoCanceller';
import type { AnalysisFrame } from '@/types/analysisFrame';
import { BLOCK_SECONDS, SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { OutputMonitor } from '@/types/noiseOutput';
import type { AdaptiveSettings } from '@/types/settings';

import { createBacklogMeter } from './backlog';
import { createProbeControl } from './probeControl';
import { createRoomAnalysis } from './roomAnalysis';

/** A later block no longer describes the room, and gives no frame. */
const MAX_BACKLOG_SECONDS = 0.4;

/** Turns microphone samples into analysis frames, for one playback run. */
export interface RoomListener {
  /** Takes mono chunks of any length at SAMPLE_RATE_HZ, and keeps no reference to them. */
  processSamples(samples: Float32Array): void;
  setSettings(settings: AdaptiveSettings): void;
  /** The colour, tone or volume was set. */
  handleSoundChange(): void;
  /** The route or the hardware volume changed. */
  handlePathChange(): void;
  /** Erases the microphone samples and their transforms, and ends any probe. */
  dispose(): void;
}

interface RoomListenerOptions {
  output: OutputMonitor;
  settings: AdaptiveSettings;
  onFrame: (frame: AnalysisFrame) => void;
}

export function createRoomListener({ output, settings, onFrame }: RoomListenerOptions): RoomListener {
  const pool = createBufferPool();
  const probe = createProbeControl(output, settings);
  const analysis = createRoomAnalysis(output, probe);
  const measureBacklog = createBacklogMeter();
  // The buffers and FFT tables are created on first use, so that they do not delay the start of the sound.
  let decimate: ((samples: Float32Array) => void) | null = null;
  let canceller: EchoCanceller | null = null;
  let blockIndex = -1;
  let isDisposed = false;

  function handleBlock(block: Float64Array, pendingSampleCount: number): void {
    blockIndex++;
    const renderedSeconds = output.getRenderedSeconds();
    if (measureBacklog(renderedSeconds) > MAX_BACKLOG_SECONDS || renderedSeconds === 0 || isDisposed) return;

    const startSeconds = renderedSeconds - pendingSampleCount / SAMPLE_RATE_HZ - BLOCK_SECONDS;
    canceller ??= createEchoCanceller(pool, (sourceIndex) => output.getSourceBlock(sourceIndex));
    const blockPowers = canceller.measureBlock(block, {
      microphoneIndex: blockIndex * ANALYSIS_BLOCK_LENGTH,
      renderedIndex: Math.round(startSeconds * ANALYSIS_RATE_HZ),
    });
    onFrame(analysis.analyseBlock(blockPowers));
  }

  return {
    processSamples(samples) {
      decimate ??= createDecimator(pool, handleBlock);
      decimate(samples);
      // A frame's listener can dispose of this one part-way through a chunk.
      if (isDisposed) pool.clear();
    },
    setSettings: probe.setSettings,
    handleSoundChange() {
      canceller?.retrySearch();
      analysis.handleSoundChange();
    },
    handlePathChange() {
      canceller?.retrySearch();
      analysis.handlePathChange();
    },
    dispose() {
      isDisposed = true;
      pool.clear();
      probe.postpone();
    },
  };
}
