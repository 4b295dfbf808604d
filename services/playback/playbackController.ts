// The session state machine. Every change of `session.state` is made in this file.
//
//   idle, stopped, fadingOut  -- Play ----------------------------> starting
//   starting                  -- the engine confirms -------------> playing
//   starting                  -- the engine fails ----------------> idle (interrupted, if it was resuming)
//   starting, playing         -- Stop ----------------------------> fadingOut -> stopped
//   starting, playing         -- the system takes the output -----> interrupted
//   playing                   -- the output stalls ---------------> starting
//   interrupted               -- it ends, or Play ----------------> starting
//   interrupted               -- Stop, or told to stay silent ----> stopped
//   any running state         -- stopAt, or headphones lost ------> stopped

import type { AppStores } from '@/stores/appStores';
import type { Adapters } from '@/types/adapters';
import type { AudioEngine } from '@/types/audioEngine';
import type { StopReason } from '@/types/session';
import type { TimerSettings } from '@/types/settings';
import { createRequestTracker } from '@/utils/requestTracker';
import { isSessionActive } from '@/utils/sessionState';

import { createSleepCountdown } from './sleepCountdown';

/** An output that stalls this many times in a row, without one tick, is treated as failed. */
const MAX_CONSECUTIVE_STALL_COUNT = 3;

/** Just after a call or a reset of its audio service, the system can refuse the output for a moment. */
const RESTART_RETRY_DELAYS_MS = [0, 500, 1500, 3000];

export interface PlaybackController {
  /** Starts or resumes. During the timer's final fade it restarts the timer, which restores the level. */
  play: () => void;
  stop: () => void;
  /** Stores the timer. During playback it counts from now, even if it is the same timer. */
  setTimer: (timer: TimerSettings) => void;
  /** Adds 15 min to the present run only. */
  extendTimer: () => void;
  canExtendTimer: () => boolean;
}

export function createPlaybackController(
  engine: AudioEngine,
  stores: AppStores,
  { clock, reportError }: Pick<Adapters, 'clock' | 'reportError'>,
): PlaybackController {
  const { session, settings, notices } = stores;
  const countdown = createSleepCountdown(engine, stores, clock);
  const { beginRequest } = createRequestTracker();
  let consecutiveStallCount = 0;

  const isActive = (): boolean => isSessionActive(session.getState().state);
  const isInterrupted = (): boolean => session.getState().state === 'interrupted';

  /** Ends the session at once. `reason` is `null` if the user asked for the stop. */
  function endSession(reason: StopReason | null, state: 'stopped' | 'idle' = 'stopped'): void {
    beginRequest();
    engine.stopImmediately().catch(reportError);
    const stoppedAt = Math.min(clock.getTime(), session.getState().stopAt ?? Infinity);
    session.setState({
      state,
      startedAt: null,
      stopAt: null,
      timerStartedAt: null,
      isTimerFading: false,
      automaticStop: reason === null ? null : { reason, stoppedAt },
    });
  }

  function failSession(reason: 'outputFailed' | null): void {
    endSession(reason, 'idle');
    notices.getState().showNotice('outputFailed');
  }

  /** Ends the session if `stopAt` has passed, and otherwise keeps the final fade on schedule. */
  function enforceTimer(): void {
    if (countdown.getRemainingMs() > 0) countdown.updateFade();
    else endSession(isActive() ? 'timer' : null);
  }

  function startEngine(onFailure: (isLatest: () => boolean) => void): void {
    const isLatest = beginRequest();
    session.setState({ state: 'starting' });
    engine.start(settings.getState().settings).then(
      () => {
        if (!isLatest()) return;
        notices.getState().dismissNotice('outputFailed');
        session.setState({ state: 'playing' });
        enforceTimer();
      },
      (error: unknown) => {
        reportError(error);
        if (isLatest()) onFailure(isLatest);
      },
    );
  }

  function enterInterruption(): void {
    beginRequest();
    session.setState({ state: 'interrupted', isTimerFading: false });
  }

  /** Starts the engine again without the user, who is probably asleep and cannot retry. */
  function restartEngine(onFailure: () => void, retryIndex = 0): void {
    if (countdown.getRemainingMs() <= 0) return endSession('timer');
    startEngine((isLatest) => {
      const retry = (): void => {
        if (isLatest()) restartEngine(onFailure, retryIndex + 1);
      };
      const delayMs = RESTART_RETRY_DELAYS_MS[retryIndex];
      if (retryIndex === RESTART_RETRY_DELAYS_MS.length) onFailure();
      // The first retry uses no timer, so that a locked Android phone gets one too.
      else if (delayMs === 0) retry();
      else clock.setTimer(retry, delayMs);
    });
  }

  function play(): void {
    if (isInterrupted()) {
      if (countdown.getRemainingMs() <= 0) countdown.restart();
      startEngine(() => {
        enterInterruption();
        notices.getState().showNotice('outputFailed');
      });
    } else if (!isActive()) {
      consecutiveStallCount = 0;
      session.setState({ startedAt: clock.getTime(), automaticStop: null });
      countdown.restart();
      startEngine(() => failSession(null));
    } else if (session.getState().isTimerFading) {
      countdown.restart();
    }
  }

  function stop(): void {
    if (isInterrupted()) return endSession(null);
    if (!isActive()) return;
    const isLatest = beginRequest();
    session.setState({ state: 'fadingOut' });
    engine.stop().then(() => isLatest() && endSession(null), reportError);
  }

  function rebuildOutput(): void {
    if (++consecutiveStallCount >= MAX_CONSECUTIVE_STALL_COUNT) return failSession('outputFailed');
    session.setState({ isTimerFading: false });
    restartEngine(() => failSession('outputFailed'));
  }

  engine.on('tick', () => {
    consecutiveStallCount = 0;
    enforceTimer();
  });
  engine.on('stalled', rebuildOutput);
  engine.on('interrupted', enterInterruption);
  engine.on('resumed', (isPlaybackAllowed) => {
    if (!isInterrupted()) return;
    // If the system keeps refusing, it still holds the output, and may report another end.
    if (isPlaybackAllowed) restartEngine(enterInterruption);
    else endSession('otherAudio');
  });
  engine.on('routeLost', () => {
    if (isActive()) endSession('headphonesLost');
  });
  settings.subscribe(({ settings: next }, { settings: previous }) => {
    const hasTimerChanged =
      next.timerMinutes !== previous.timerMinutes || next.timerClockTime !== previous.timerClockTime;
    if (hasTimerChanged && isActive()) countdown.restart();
  });
  // Nothing ticks during an interruption, so a timer is the fallback where the system runs it.
  let cancelExpiryTimer: (() => void) | undefined;
  session.subscribe(({ state, stopAt }) => {
    cancelExpiryTimer?.();
    const isWaiting = state === 'interrupted' && stopAt !== null;
    cancelExpiryTimer = isWaiting ? clock.setTimer(enforceTimer, countdown.getRemainingMs()) : undefined;
  });

  return {
    play,
    stop,
    setTimer(timer) {
      settings.getState().updateSettings(timer);
      if (isActive()) countdown.restart();
    },
    extendTimer: countdown.extend,
    canExtendTimer: countdown.canExtend,
  };
}
