import * as fc from 'fast-check';

import { createNameAllocator, findPresetNameError, normalisePresetName } from '@/utils/presetName';

describe('normalisePresetName', () => {
  it.each([
    ['trims spaces', '  Rain ', 'Rain'],
    ['trims no-break and ideographic spaces', '\u00a0Rain\u3000', 'Rain'],
    ['joins pasted lines with one space', 'Heavy\r\n\train\n', 'Heavy rain'],
    ['composes accents', 'Ho\u0302tel', 'H\u00f4tel'],
    ['removes a right-to-left override', 'Rain\u202e', 'Rain'],
    ['keeps an emoji sequence whole', '❤️‍🔥', '❤️‍🔥'],
    ['keeps markup as text', '<b>{{name}}</b>', '<b>{{name}}</b>'],
  ])('%s', (_, input, expectedName) => {
    expect(normalisePresetName(input)).toBe(expectedName);
  });
});

describe('findPresetNameError', () => {
  it.each([
    ['no characters', ''],
    ['whitespace', ' \n\t'],
    ['zero-width characters', '\u200b\u200d \u2060'],
    ['a Hangul filler', '\u3164'],
    ['a variation selector', '\ufe0f'],
    ['a tag character', '\u{e0067}'],
  ])('treats a name of %s as empty', (_, input) => {
    expect(findPresetNameError(input, [])).toBe('empty');
  });

  describe.each([
    ['Latin letters', 'a'],
    ['decomposed accents', 'e\u0301'],
    ['Devanagari syllables', 'कि'],
    ['flags', '🇯🇵'],
    ['family emoji', '👨‍👩‍👧‍👦'],
  ])('with %s', (_, grapheme) => {
    it('accepts 40', () => {
      expect(findPresetNameError(grapheme.repeat(40), [])).toBeNull();
    });

    it('rejects 41', () => {
      expect(findPresetNameError(grapheme.repeat(41), [])).toBe('tooLong');
    });
  });

  it('does not count surrounding spaces', () => {
    expect(findPresetNameError(` ${'a'.repeat(40)} `, [])).toBeNull();
  });

  it('rejects one letter with thousands of combining marks', () => {
    expect(findPresetNameError(`a${'\u0301'.repeat(5000)}`, [])).toBe('tooLong');
  });

  it.each([
    ['rain', 'Rain'],
    ['ДОЖДЬ', 'дождь'],
    ['STRASSE', 'Straße'],
    ['ΥΠΝΟΣ', 'υπνος'],
    ['İZMİR', 'izmir'],
    ['IŞIK', 'ışık'],
    ['Ho\u0302tel', 'H\u00f4tel'],
    ['Ｒａｉｎ', 'Rain'],
    ['Ra\u200bin', 'Rain'],
    ['Heavy  rain', 'Heavy rain'],
  ])('treats %s as a duplicate of %s', (input, existingName) => {
    expect(findPresetNameError(input, ['Other', existingName])).toBe('duplicate');
  });

  it.each([
    ['Hotel', 'Hôtel'],
    ['はは', 'ぱぱ'],
    ['🏴󠁧󠁢󠁳󠁣󠁴󠁿', '🏴󠁧󠁢󠁷󠁬󠁳󠁿'],
  ])('distinguishes %s from %s', (input, existingName) => {
    expect(findPresetNameError(input, [existingName])).toBeNull();
  });

  it('accepts again every name that it accepted and normalised', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 45 }), (input) => {
      fc.pre(findPresetNameError(input, []) === null);

      expect(findPresetNameError(normalisePresetName(input), [])).toBeNull();
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('createNameAllocator', () => {
  it('returns an unreserved name unchanged', () => {
    expect(createNameAllocator(['Nap'])('Rain')).toBe('Rain');
  });

  it('appends the first unused number to a reserved name', () => {
    expect(createNameAllocator(['rain', 'RAIN (2)'])('Rain')).toBe('Rain (3)');
  });

  it('shortens a name of 40 graphemes to fit the number', () => {
    const name = '🇯🇵'.repeat(40);

    expect(createNameAllocator([name])(name)).toBe(`${'🇯🇵'.repeat(36)} (2)`);
  });
});
