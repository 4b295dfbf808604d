import type { BandValues } from '@/dsp/analysis/bandValues';
import { getNoisePower } from '@/dsp/analysis/noiseLevel';
import { BAND_COUNT } from '@/dsp/bands';
import { convertPowerToDb, SILENCE_DB } from '@/dsp/decibels';
import type { AnalysisFrame } from '@/types/analysisFrame';
import type { OutputMonitor } from '@/types/noiseOutput';

import type { RoomLevels } from './roomModel';

interface FrameInput {
  output: OutputMonitor;
  unliftedPowers: BandValues;
  /** `null` while there is no estimate. */
  levels: RoomLevels | null;
  isProbing: boolean;
}

/** Bands beyond those of `powers` are silent. */
function convertToLevels(powers: BandValues = []): Float64Array {
  const levelsDb = new Float64Array(BAND_COUNT).fill(SILENCE_DB);
  levelsDb.set(powers.map(convertPowerToDb));
  return levelsDb;
}

export function createAnalysisFrame({
  output,
  unliftedPowers,
  levels,
  isProbing,
}: FrameInput): AnalysisFrame {
  const noisePowers = unliftedPowers.map((power, bandIndex) =>
    getNoisePower(bandIndex, power, levels?.couplingGains[bandIndex] ?? 0),
  );
  const roomBandsDb = convertToLevels(levels?.roomPowers);
  const firstPlayableBandIndex = levels?.firstPlayableBandIndex ?? 0;
  const noiseBandsDb = convertToLevels(noisePowers);
  noiseBandsDb.fill(noiseBandsDb[noisePowers.length - 1], noisePowers.length);
  return {
    t: 1000 * output.getRenderedSeconds(),
    roomBandsDb,
    noiseBandsDb,
    gainDb: output.getLiftDb().slice(),
    baselineDb: convertToLevels(levels?.baselinePowers),
    isBandLiftable: Array.from(
      roomBandsDb,
      (roomDb, bandIndex) => roomDb > SILENCE_DB && bandIndex >= firstPlayableBandIndex,
    ),
    estimatorState: isProbing ? 'probing' : levels === null ? 'settling' : 'ready',
    isCancellingEcho: levels?.isCancellingEcho ?? false,
  };
}
