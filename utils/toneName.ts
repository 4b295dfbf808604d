import { MAX_TONE } from '@/types/settings';

export const TONE_NAMES = ['airy', 'soft', 'warm', 'dark'] as const;

export type ToneName = (typeof TONE_NAMES)[number];

/** Returns the label of `tone`: airy 0-25, soft 26-50, warm 51-75, dark 76-100. */
export function getToneName(tone: number): ToneName {
  return TONE_NAMES[Math.max(0, Math.ceil((tone / MAX_TONE) * TONE_NAMES.length) - 1)];
}
