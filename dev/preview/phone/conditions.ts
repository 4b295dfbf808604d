import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ROOM_KINDS } from '@/dev/rooms';

import { PHONE_SIZES } from './phoneModels';

const flagSchema = z.stringbool().default(false);

const conditionsSchema = z.object({
  room: z.enum([...ROOM_KINDS, 'realMicrophone']).default('snoring'),
  permission: z.enum(['allow', 'deny', 'wait']).default('allow'),
  /** `hangs` never starts. `stalls` starts, but reports no finished blocks. */
  output: z.enum(['works', 'fails', 'hangs', 'stalls']).default('works'),
  phoneSize: z.enum(PHONE_SIZES).default('medium'),
  clockOffsetMs: z.coerce.number().default(0),
  isMicrophoneLost: flagSchema,
  isStorageReadFailing: flagSchema,
  isStorageWriteFailing: flagSchema,
  isInCall: flagSchema,
  isLocked: flagSchema,
  is12HourClock: flagSchema,
  isTextLarge: flagSchema,
  isKeyboardShown: flagSchema,
});

/** Everything about the simulated phone and its room that the control panel sets. */
export type Conditions = z.infer<typeof conditionsSchema>;
export type ConditionsStore = StoreApi<Conditions>;

const DEFAULT_CONDITIONS: Record<string, unknown> = conditionsSchema.parse({});

/** Returns the URL query for the conditions that differ from their defaults, with its `?`, or ''. */
export function formatConditionsQuery(conditions: Partial<Conditions>): string {
  const entries = Object.entries(conditions).filter(([name, value]) => value !== DEFAULT_CONDITIONS[name]);
  const query = new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
  return query === '' ? '' : `?${query}`;
}

/** The store is kept in the page's URL query, so that conditions apply from launch and survive a reload. */
export function createConditionsStore(): ConditionsStore {
  const query = Object.fromEntries(new URLSearchParams(location.search));
  const store = createStore<Conditions>(() => conditionsSchema.parse(query));
  store.subscribe((conditions) =>
    history.replaceState(null, '', location.pathname + formatConditionsQuery(conditions)),
  );
  return store;
}

/** Calls `listener` with the condition's present value, and again after each change of it. */
export function watchCondition<Name extends keyof Conditions>(
  store: ConditionsStore,
  name: Name,
  listener: (value: Conditions[Name]) => void,
): void {
  listener(store.getState()[name]);
  store.subscribe((conditions, previousConditions) => {
    if (conditions[name] !== previousConditions[name]) listener(conditions[name]);
  });
}
