import { BLOCK_SECONDS } from '@/types/audioFormat';
import type { ResponseSpeed } from '@/types/settings';

const TIME_CONSTANTS: Record<ResponseSpeed, { attackSeconds: number; releaseSeconds: number }> = {
  gentle: { attackSeconds: 4, releaseSeconds: 12 },
  balanced: { attackSeconds: 1.5, releaseSeconds: 6 },
  fast: { attackSeconds: 0.5, releaseSeconds: 2 },
};

/** An exponential release never ends, so a lift below this counts as none. */
const NEGLIGIBLE_LIFT_DB = 0.05;

/** Returns the lift one frame later: lift + (target - lift) * (1 - exp(-0.25 s / time constant)). */
export function smoothLiftDb(liftDb: number, targetDb: number, response: ResponseSpeed): number {
  if (liftDb < NEGLIGIBLE_LIFT_DB && targetDb < NEGLIGIBLE_LIFT_DB) return 0;
  const { attackSeconds, releaseSeconds } = TIME_CONSTANTS[response];
  const timeConstantSeconds = targetDb > liftDb ? attackSeconds : releaseSeconds;
  return liftDb + (targetDb - liftDb) * (1 - Math.exp(-BLOCK_SECONDS / timeConstantSeconds));
}
