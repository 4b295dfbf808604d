export type SessionState = 'idle' | 'starting' | 'playing' | 'fadingOut' | 'stopped' | 'interrupted';

/** `granted` means that microphone samples are arriving; `off`, that the microphone is not in use. */
export type MicState = 'off' | 'granted' | 'denied' | 'unavailable';

/** The step of the microphone consent flow that is waiting for the user. */
export type MicPrompt = 'none' | 'explanation' | 'system';

export type StopReason = 'timer' | 'headphonesLost' | 'otherAudio' | 'outputFailed';

export interface AutomaticStop {
  reason: StopReason;
  stoppedAt: number;
}

/** Held in memory only. Timestamps are milliseconds since the epoch. */
export interface Session {
  state: SessionState;
  startedAt: number | null;
  stopAt: number | null;
  /** When the countdown to `stopAt` began. */
  timerStartedAt: number | null;
  isTimerFading: boolean;
  micState: MicState;
  micPrompt: MicPrompt;
  /** When and why the last run ended, if the user did not stop it. */
  automaticStop: AutomaticStop | null;
}

/** A problem that a banner reports. */
export type Notice =
  'outputFailed' | 'micDenied' | 'micUnavailable' | 'storageReadFailed' | 'storageWriteFailed';
