import type { OutputContext } from './audioOutput';
import type { Subscribable, Unsubscribe } from './events';
import type { NoiseColour } from './settings';

export interface AudioSessionEvents {
  interruptionBegan(): void;
  /** iOS does not always report the end. */
  interruptionEnded(shouldResume: boolean): void;
  /** Headphones or a Bluetooth speaker disconnected, so the sound would move to the phone's speaker. */
  routeLost(): void;
  /** The route or the hardware volume changed in any other way. */
  outputPathChanged(): void;
}

/** The system's audio session and audio focus. It emits events only between `activate` and `deactivate`. */
export interface AudioSession extends Subscribable<AudioSessionEvents> {
  /** Whether the system reports no route changes, so that `refreshRoute` must be called on each tick. */
  readonly isRoutePollingRequired: boolean;
  /** Also called on an active session, to resume after an interruption. Rejects if the system refuses. */
  activate(options: { isMicrophoneRequired: boolean }): Promise<void>;
  /** Does nothing on an inactive session. */
  deactivate(): Promise<void>;
  /**
   * Compares the connected outputs with those last seen, and emits the route event before it resolves. Does
   * nothing on an inactive session.
   */
  refreshRoute(): Promise<void>;
}

export interface Microphone {
  /** Whether `start` leaves a running output undisturbed, so that it may be retried while the user sleeps. */
  readonly isStartGapless: boolean;
  /**
   * Delivers mono chunks of any length at SAMPLE_RATE_HZ; a chunk is valid only during the call. Rejects if
   * capture cannot start, after which a running output context needs `resume`.
   */
  start(onSamples: (samples: Float32Array) => void): Promise<void>;
  /** Stops capture but keeps the right to restart it in the background (Android's listening notification). */
  suspend(): Promise<void>;
  /** Stops capture and gives up that right. Does nothing if already stopped. */
  stop(): Promise<void>;
}

export interface MicrophonePermission {
  isGranted(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one, and resolves to whether access is granted. */
  request(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export interface NowPlaying {
  isPlaying: boolean;
  colour: NoiseColour;
  stopAt: number | null;
  is24HourClock: boolean;
}

export interface MediaSessionEvents {
  play(): void;
  /** The Pause or Stop control. */
  stop(): void;
  dismissed(): void;
  /** The control on Android's listening notification. */
  stopListening(): void;
}

/** The lock-screen controls, which on Android also keep the foreground service running. Calls apply in order. */
export interface MediaSession extends Subscribable<MediaSessionEvents> {
  /** Shows the controls, or updates them if they are shown. */
  show(nowPlaying: NowPlaying): Promise<void>;
  hide(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  /** Returns milliseconds since the epoch. */
  getTime(): number;
  /** Runs `callback` after `delayMs`. A locked Android phone postpones it until the app is visible again. */
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface SystemStatus {
  isForeground: boolean;
  is24HourClock: boolean;
}

export interface SystemMonitor extends Subscribable<{ statusChanged(status: SystemStatus): void }> {
  getStatus(): SystemStatus;
}

/** Everything that differs between the phone, the preview, the simulation and the tests. */
export interface Adapters {
  createOutputContext(): OutputContext;
  audioSession: AudioSession;
  microphone: Microphone;
  microphonePermission: MicrophonePermission;
  mediaSession: MediaSession;
  storage: KeyValueStorage;
  clock: Clock;
  system: SystemMonitor;
  /** Has the contract of `Math.random`. Only the noise source calls it. */
  getRandom: () => number;
  /** Writes to the local log. */
  reportError: (error: unknown) => void;
}
