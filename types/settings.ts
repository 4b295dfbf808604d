export const NOISE_COLOURS = ['white', 'pink', 'warmPink', 'brown', 'deepBrown', 'fan'] as const;
export const ADAPTIVE_MODES = ['changes', 'all'] as const;
export const RESPONSE_SPEEDS = ['gentle', 'balanced', 'fast'] as const;

export type NoiseColour = (typeof NOISE_COLOURS)[number];
export type AdaptiveMode = (typeof ADAPTIVE_MODES)[number];
export type ResponseSpeed = (typeof RESPONSE_SPEEDS)[number];

export const MAX_TONE = 100;
export const MAX_LIFT_LIMIT_DB = 12;
export const MIN_TIMER_MINUTES = 5;
export const MAX_TIMER_MINUTES = 12 * 60;
export const SCHEMA_VERSION = 1;

export interface SoundSettings {
  colour: NoiseColour;
  /** Integer from 0 (airy) to MAX_TONE (dark). */
  tone: number;
  /** From 0 to 1. The output gain is its square. */
  volume: number;
}

export interface AdaptiveSettings {
  adaptiveOn: boolean;
  adaptiveMode: AdaptiveMode;
  response: ResponseSpeed;
  /** Integer from 0 to MAX_LIFT_LIMIT_DB. */
  maxLiftDb: number;
}

/** At most one of the two fields is set. */
export interface TimerSettings {
  timerMinutes: number | null;
  /** Local time as `HH:mm`. */
  timerClockTime: string | null;
}

export interface OverlayVisibility {
  room: boolean;
  noise: boolean;
  change: boolean;
}

export interface Settings extends SoundSettings, AdaptiveSettings, TimerSettings {
  showOverlays: OverlayVisibility;
  micExplained: boolean;
  schemaVersion: number;
}

/** The settings that a preset stores and applies. */
export type PresetSettings = SoundSettings & AdaptiveSettings;

export interface Preset extends PresetSettings {
  id: string;
  name: string;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}
