import * as fc from 'fast-check';

import documentVersion1 from '@/test/fixtures/documentVersion1.json';

import { BACKUP_KEY, launchPersistence, launchWithDocument } from './launchPersistence';

const RUN_OPTIONS = { seed: 20270112, numRuns: 300 };
const { settings, presets } = documentVersion1;
const VALID_TEXT = JSON.stringify(documentVersion1);

/** The valid text with one range replaced by arbitrary characters. */
const splicedText = fc
  .tuple(fc.nat(VALID_TEXT.length), fc.nat({ max: 400 }), fc.string({ unit: 'binary', maxLength: 3 }))
  .map(
    ([start, length, insertion]) => VALID_TEXT.slice(0, start) + insertion + VALID_TEXT.slice(start + length),
  );

function replaceOneField(record: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(record)), fc.jsonValue())
    .map(([key, value]) => ({ ...record, [key]: value }));
}

/** JSON that holds the valid presets, with arbitrary or damaged settings and extra preset entries. */
const damagedJson = fc
  .record({
    damagedSettings: fc.oneof(fc.jsonValue(), replaceOneField(settings)),
    entries: fc.array(
      fc.oneof(fc.jsonValue(), replaceOneField({ ...presets[0], id: 'extra', name: 'Extra' })),
    ),
    index: fc.nat(presets.length),
  })
  .map(({ damagedSettings, entries, index }) =>
    JSON.stringify({
      settings: damagedSettings,
      presets: [...presets.slice(0, index), ...entries, ...presets.slice(index)],
    }),
  );

function isJson(text: string) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

it('repairs any stored text into a document that the next launch opens unchanged', async () => {
  const property = fc.asyncProperty(
    fc.oneof(splicedText, damagedJson, fc.json(), fc.string()),
    async (text) => {
      const firstLaunch = await launchWithDocument(text);

      const secondLaunch = await launchPersistence({ items: Object.fromEntries(firstLaunch.items) });

      expect(firstLaunch.getNotices()).toEqual([]);
      expect(secondLaunch.setItem).not.toHaveBeenCalled();
      expect(secondLaunch.getPresets()).toEqual(firstLaunch.getPresets());
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});

it('keeps every valid preset while the text is still JSON', async () => {
  const property = fc.asyncProperty(damagedJson, async (text) => {
    const app = await launchWithDocument(text);

    expect(app.getPresets()).toEqual(expect.arrayContaining(presets));
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('backs up the raw text when it is no longer JSON', async () => {
  const invalidText = splicedText.filter((text) => !isJson(text));
  const property = fc.asyncProperty(invalidText, async (text) => {
    const app = await launchWithDocument(text);

    expect(app.items.get(BACKUP_KEY)).toBe(text);
  });

  await fc.assert(property, RUN_OPTIONS);
});
