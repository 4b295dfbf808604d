// Metro does no tree shaking, and `zod` and `zod/mini` each include every locale: five times the bytecode.
import { z } from 'zod/v3';

import { resolvePresetConflicts } from '@/stores/presetsStore';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import {
  ADAPTIVE_MODES,
  MAX_LIFT_LIMIT_DB,
  MAX_TIMER_MINUTES,
  MAX_TONE,
  MIN_TIMER_MINUTES,
  NOISE_COLOURS,
  RESPONSE_SPEEDS,
  SCHEMA_VERSION,
  type Preset,
  type Settings,
} from '@/types/settings';
import { findPresetNameError, normalisePresetName } from '@/utils/presetName';

export interface StoredDocument {
  settings: Settings;
  presets: readonly Preset[];
}

export interface ParseResult {
  document: StoredDocument;
  /** Whether `document` holds every value of the text unchanged. */
  isLossless: boolean;
}

const DEFAULT_DOCUMENT: StoredDocument = { settings: DEFAULT_SETTINGS, presets: [] };

const presetFields = {
  colour: z.enum(NOISE_COLOURS),
  tone: z.number().int().min(0).max(MAX_TONE),
  volume: z.number().min(0).max(1),
  adaptiveOn: z.boolean(),
  adaptiveMode: z.enum(ADAPTIVE_MODES),
  response: z.enum(RESPONSE_SPEEDS),
  maxLiftDb: z.number().int().min(0).max(MAX_LIFT_LIMIT_DB),
};

// `z.string().datetime()` would compile its pattern again for each value, on the launch path.
const timestampSchema = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/);

const presetSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .transform(normalisePresetName)
    .refine((name) => findPresetNameError(name, []) === null),
  ...presetFields,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const overlaysSchema = z.object({
  room: z.boolean().catch(DEFAULT_SETTINGS.showOverlays.room),
  noise: z.boolean().catch(DEFAULT_SETTINGS.showOverlays.noise),
  change: z.boolean().catch(DEFAULT_SETTINGS.showOverlays.change),
});

const timerMinutesSchema = z.number().int().min(MIN_TIMER_MINUTES).max(MAX_TIMER_MINUTES);
const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

const settingsSchema = z
  .object({
    colour: presetFields.colour.catch(DEFAULT_SETTINGS.colour),
    tone: presetFields.tone.catch(DEFAULT_SETTINGS.tone),
    volume: presetFields.volume.catch(DEFAULT_SETTINGS.volume),
    adaptiveOn: presetFields.adaptiveOn.catch(DEFAULT_SETTINGS.adaptiveOn),
    adaptiveMode: presetFields.adaptiveMode.catch(DEFAULT_SETTINGS.adaptiveMode),
    response: presetFields.response.catch(DEFAULT_SETTINGS.response),
    maxLiftDb: presetFields.maxLiftDb.catch(DEFAULT_SETTINGS.maxLiftDb),
    timerMinutes: timerMinutesSchema.nullable().catch(DEFAULT_SETTINGS.timerMinutes),
    timerClockTime: clockTimeSchema.nullable().catch(DEFAULT_SETTINGS.timerClockTime),
    showOverlays: overlaysSchema.catch(DEFAULT_SETTINGS.showOverlays),
    micExplained: z.boolean().catch(DEFAULT_SETTINGS.micExplained),
    schemaVersion: z.literal(SCHEMA_VERSION).catch(SCHEMA_VERSION),
  })
  .transform((settings): Settings =>
    settings.timerMinutes === null ? settings : { ...settings, timerClockTime: null },
  );

const presetListSchema = z
  .array(presetSchema.nullable().catch(null))
  .transform((presets) => resolvePresetConflicts(presets.filter((preset) => preset !== null)));

const documentSchema = z.object({
  settings: settingsSchema.catch(DEFAULT_SETTINGS),
  presets: presetListSchema.catch([]),
});

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Returns whether every value in `source` is at the same path in `result`. */
function isPreserved(source: unknown, result: unknown): boolean {
  if (!isObject(source) || !isObject(result)) return source === result;
  return Object.keys(source).every((key) => isPreserved(source[key], result[key]));
}

/** Keeps every valid setting and preset of `text`. A null `text` means that nothing is stored yet. */
export function parseDocument(text: string | null, reportError: (error: unknown) => void): ParseResult {
  if (text === null) return { document: DEFAULT_DOCUMENT, isLossless: true };

  try {
    const json: unknown = JSON.parse(text);
    const document = documentSchema.parse(json);
    return { document, isLossless: isPreserved(json, document) };
  } catch (error) {
    reportError(error);
    return { document: DEFAULT_DOCUMENT, isLossless: false };
  }
}
