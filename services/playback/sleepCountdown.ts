import type { AppStores } from '@/stores/appStores';
import type { Clock } from '@/types/adapters';
import type { AudioEngine } from '@/types/audioEngine';
import { MAX_TIMER_MINUTES } from '@/types/settings';
import { getStopAt } from '@/utils/sleepTimer';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/timeUnits';

const FADE_DURATION_MS = MS_PER_MINUTE;
const EXTENSION_MS = 15 * MS_PER_MINUTE;

/** The deadline of the present run. It is wall-clock time, so an interruption does not move it. */
export interface SleepCountdown {
  /** Computes `stopAt` from the timer settings and the present time. */
  restart(): void;
  canExtend(): boolean;
  extend(): void;
  /** Returns `Infinity` without a timer. */
  getRemainingMs(): number;
  /** Starts the final fade when it is due, and undoes it when `stopAt` has moved away. */
  updateFade(): void;
}

export function createSleepCountdown(
  engine: AudioEngine,
  { session, settings }: Pick<AppStores, 'session' | 'settings'>,
  clock: Clock,
): SleepCountdown {
  function getRemainingMs(): number {
    return (session.getState().stopAt ?? Infinity) - clock.getTime();
  }

  function updateFade(): void {
    const { state, isTimerFading } = session.getState();
    const remainingMs = getRemainingMs();
    const isFadeDue = remainingMs <= FADE_DURATION_MS;
    if (state !== 'playing' || isFadeDue === isTimerFading) return;
    engine.setTimerFade(isFadeDue ? remainingMs / MS_PER_SECOND : null);
    session.setState({ isTimerFading: isFadeDue });
  }

  function canExtend(): boolean {
    return getRemainingMs() + EXTENSION_MS <= MAX_TIMER_MINUTES * MS_PER_MINUTE;
  }

  return {
    restart() {
      const now = clock.getTime();
      const stopAt = getStopAt(settings.getState().settings, now);
      session.setState({ stopAt, timerStartedAt: stopAt === null ? null : now });
      updateFade();
    },
    canExtend,
    extend() {
      const { stopAt } = session.getState();
      if (stopAt === null || !canExtend()) return;
      session.setState({ stopAt: stopAt + EXTENSION_MS });
      updateFade();
    },
    getRemainingMs,
    updateFade,
  };
}
