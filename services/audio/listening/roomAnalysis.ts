import { getBlockCount } from '@/dsp/analysis/analysisFormat';
import { createOutputHistory, type OutputLevels } from '@/dsp/analysis/outputHistory';
import { convertDbToPower } from '@/dsp/decibels';
import type { BlockPowers } from '@/dsp/echo/echoCanceller';
import { sumRange } from '@/dsp/sum';
import type { AnalysisFrame } from '@/types/analysisFrame';
import type { OutputMonitor } from '@/types/noiseOutput';

import { createAnalysisFrame } from './analysisFrame';
import type { ProbeControl } from './probeControl';
import { createRoomModel } from './roomModel';

/** After a change of the output, the latency and the 1 s window pass before the estimate restarts. */
const SETTLING_BLOCK_COUNT = getBlockCount(1.75);

/** The fade-in and a gradual volume change rise faster than this per block; Fan's wobble rises more slowly. */
const MAX_SETTLED_RISE_RATIO = convertDbToPower(1.2);

export interface RoomAnalysis {
  analyseBlock(block: BlockPowers): AnalysisFrame;
  handleSoundChange(): void;
  handlePathChange(): void;
}

/** Decides what each block may be used for, and when what was learned no longer holds. */
export function createRoomAnalysis(output: OutputMonitor, probe: ProbeControl): RoomAnalysis {
  const addOutputSample = createOutputHistory();
  let model = createRoomModel();
  let settlingBlockCount = SETTLING_BLOCK_COUNT;
  let previousUnliftedPower = Infinity;

  function restartAnalysis(): void {
    model.restart();
    settlingBlockCount = SETTLING_BLOCK_COUNT;
  }

  function replaceModel(isReported: boolean): void {
    model = createRoomModel();
    probe.handlePathChange(isReported);
    restartAnalysis();
  }

  function sampleOutput(): OutputLevels {
    const levels = addOutputSample({
      unliftedPowers: output.getUnliftedBandPowers(),
      liftDb: output.getLiftDb(),
      probeGainDb: probe.advanceGainDb(),
    });
    const unliftedPower = sumRange(levels.unliftedPowers);
    if (unliftedPower > MAX_SETTLED_RISE_RATIO * previousUnliftedPower) restartAnalysis();
    previousUnliftedPower = unliftedPower;
    return levels;
  }

  return {
    analyseBlock(block) {
      const outputLevels = sampleOutput();
      const use = probe.advanceSchedule(settlingBlockCount === 0);
      settlingBlockCount = Math.max(0, settlingBlockCount - 1);
      const result = model.addBlock(block, outputLevels, use);
      if (result === 'pathChanged') replaceModel(false);
      const levels = typeof result === 'string' ? null : result;
      if (levels !== null && use === 'history') probe.review(levels);
      return createAnalysisFrame(output, levels, probe.isActive());
    },
    handleSoundChange() {
      probe.postpone();
      restartAnalysis();
    },
    handlePathChange: () => replaceModel(true),
  };
}
