import type { BandValues } from '@/dsp/analysis/bandValues';
import { MICROPHONE_FLOOR_POWERS } from '@/dsp/analysis/noiseLevel';
import { BAND_COUNT } from '@/dsp/bands';
import { convertPowerToDb, SILENCE_DB } from '@/dsp/decibels';
import type { AnalysisFrame, EstimatorState } from '@/types/analysisFrame';
import type { OutputMonitor } from '@/types/noiseOutput';

import type { RoomLevels } from './roomModel';

/** Bands beyond those of `powers` are silent. */
function convertToLevels(powers: BandValues = []): Float64Array {
  const levelsDb = new Float64Array(BAND_COUNT).fill(SILENCE_DB);
  levelsDb.set(powers.map(convertPowerToDb));
  return levelsDb;
}

function getEstimatorState(levels: RoomLevels | null, isProbing: boolean): EstimatorState {
  if (isProbing) return 'probing';
  return levels === null ? 'settling' : 'ready';
}

/** `levels` is `null` while there is no estimate. */
export function createAnalysisFrame(
  output: OutputMonitor,
  levels: RoomLevels | null,
  isProbing: boolean,
): AnalysisFrame {
  const isBandLiftable = new Array<boolean>(BAND_COUNT).fill(false);
  levels?.roomPowers.forEach((roomPower, bandIndex) => {
    isBandLiftable[bandIndex] = roomPower > 0 && bandIndex >= levels.firstPlayableBandIndex;
  });
  return {
    t: 1000 * output.getRenderedSeconds(),
    roomBandsDb: convertToLevels(levels?.roomPowers),
    noiseBandsDb: convertToLevels(levels?.noisePowers ?? MICROPHONE_FLOOR_POWERS),
    gainDb: output.getLiftDb().slice(),
    baselineDb: convertToLevels(levels?.baselinePowers),
    isBandLiftable,
    estimatorState: getEstimatorState(levels, isProbing),
    isCancellingEcho: levels?.isCancellingEcho ?? false,
    distortionShare: levels?.distortionShare ?? 0,
  };
}
