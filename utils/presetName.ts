import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes, so that an accented letter, a flag or a family emoji counts as one. */
export const MAX_PRESET_NAME_LENGTH = 40;

/** A grapheme can hold any number of combining marks. The longest emoji takes 15 UTF-16 code units. */
const MAX_CODE_UNIT_COUNT = MAX_PRESET_NAME_LENGTH * 16;

const WHITESPACE_AND_CONTROLS = /[\s\u0000-\u001f\u007f-\u009f]+/g;
/** These would reorder the sentence that quotes the name. */
const BIDIRECTIONAL_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;
/** Unicode's default-ignorable code points in current use, and the blank Braille pattern. */
const INVISIBLE_CHARACTERS =
  /[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0100}-\u{e01ef}]/gu;
/** Tag characters are invisible too, but after U+1F3F4 they distinguish the flags of England, Scotland and Wales. */
const BLANK_NAME = /^[ \u{e0000}-\u{e007f}]*$/u;

export type PresetNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns the name as it is stored: in NFC, trimmed, on one line, with single spaces. */
export function normalisePresetName(input: string): string {
  return input
    .replace(BIDIRECTIONAL_OVERRIDES, '')
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim()
    .normalize('NFC');
}

/** Returns a key that is equal for names differing only in case, normalisation form or invisible characters. */
function getComparisonKey(name: string): string {
  // Lower case then upper case also folds ß with ss and ς with σ. U+0307 is the dot of the Turkish İ.
  const foldedName = name.normalize('NFKD').toLowerCase().toUpperCase().replaceAll('I\u0307', 'I');
  return normalisePresetName(foldedName.replace(INVISIBLE_CHARACTERS, ''));
}

export function getPresetNameLength(input: string): number {
  return countGraphemes(normalisePresetName(input));
}

/** Returns the rule that `input` violates, or null if it is a valid name beside `otherNames`. */
export function findPresetNameError(input: string, otherNames: readonly string[]): PresetNameError | null {
  const name = normalisePresetName(input);
  if (name.length > MAX_CODE_UNIT_COUNT || countGraphemes(name) > MAX_PRESET_NAME_LENGTH) return 'tooLong';

  const key = getComparisonKey(name);
  if (BLANK_NAME.test(key)) return 'empty';
  return otherNames.some((otherName) => getComparisonKey(otherName) === key) ? 'duplicate' : null;
}

function appendNumber(name: string, number: number): string {
  const suffix = ` (${number})`;
  const graphemes = [...splitGraphemes(name)].slice(0, MAX_PRESET_NAME_LENGTH - suffix.length);
  while (graphemes.join('').length + suffix.length > MAX_CODE_UNIT_COUNT) graphemes.pop();
  return normalisePresetName(graphemes.join('') + suffix);
}

/** Returns a function that reserves and returns a name, numbered as in "Rain (2)" if it is already reserved. */
export function createNameAllocator(reservedNames: readonly string[] = []): (name: string) => string {
  const lastNumberByKey = new Map(reservedNames.map((name) => [getComparisonKey(name), 1]));

  return (name) => {
    const key = getComparisonKey(name);
    let number = lastNumberByKey.get(key) ?? 1;
    let uniqueName = name;
    let uniqueKey = key;
    while (lastNumberByKey.has(uniqueKey)) {
      number += 1;
      uniqueName = appendNumber(name, number);
      uniqueKey = getComparisonKey(uniqueName);
    }
    lastNumberByKey.set(uniqueKey, 1).set(key, number);
    return uniqueName;
  };
}
