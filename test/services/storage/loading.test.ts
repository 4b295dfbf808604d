import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import documentVersion1 from '@/test/fixtures/documentVersion1.json';
import { buildDocumentText, buildNumberedPresets, buildPreset, getNames } from '@/test/fixtures/presets';

import { BACKUP_KEY, DOCUMENT_KEY, launchWithDocument } from './launchPersistence';

const RAIN = buildPreset('Rain');
const NAP = buildPreset('Nap');

describe('a schema version 1 document', () => {
  const text = JSON.stringify(documentVersion1, null, 2);

  it('opens whole', async () => {
    const app = await launchWithDocument(text);

    expect({ settings: app.getSettings(), presets: app.getPresets() }).toEqual(documentVersion1);
  });

  it('needs no backup', async () => {
    const app = await launchWithDocument(text);

    expect([...app.items.keys()]).toEqual([DOCUMENT_KEY]);
  });
});

describe('settings', () => {
  it.each([
    ['colour', 'green'],
    ['tone', 101],
    ['tone', 12.5],
    ['volume', 1.01],
    ['volume', '0.9'],
    ['adaptiveOn', 1],
    ['adaptiveMode', null],
    ['maxLiftDb', 13],
    ['timerMinutes', 4],
    ['timerMinutes', 721],
    ['timerClockTime', '24:00'],
    ['showOverlays', []],
    ['micExplained', undefined],
  ])('replaces only %s when it is %j', async (key, value) => {
    const app = await launchWithDocument(buildDocumentText([], { response: 'fast', [key]: value }));

    expect(app.getSettings()).toEqual({ ...DEFAULT_SETTINGS, response: 'fast' });
  });

  it('keeps the valid overlays beside an invalid one', async () => {
    const showOverlays = { room: false, noise: 'no', change: false };

    const app = await launchWithDocument(buildDocumentText([], { showOverlays }));

    expect(app.getSettings().showOverlays).toEqual({ room: false, noise: true, change: false });
  });

  it('keeps the duration when both timers are set', async () => {
    const app = await launchWithDocument(
      buildDocumentText([], { timerMinutes: 30, timerClockTime: '06:30' }),
    );

    expect(app.getSettings()).toMatchObject({ timerMinutes: 30, timerClockTime: null });
  });
});

describe('presets', () => {
  it.each([
    ['null', null],
    ['an invisible name', buildPreset('\u200b')],
    ['a name of 41 characters', buildPreset('a'.repeat(41))],
    ['a volume above 1', buildPreset('Loud', { volume: 5 })],
    ['an invalid date', buildPreset('Old', { createdAt: 'yesterday' })],
  ])('leaves out only an entry with %s', async (_, invalidPreset) => {
    const app = await launchWithDocument(buildDocumentText([RAIN, invalidPreset, NAP]));

    expect(app.getPresets()).toEqual([RAIN, NAP]);
  });

  it('keeps the presets of a document with a newer schemaVersion', async () => {
    const app = await launchWithDocument(
      buildDocumentText([{ ...RAIN, icon: 'moon' }], { schemaVersion: 2 }),
    );

    expect(app.getPresets()).toEqual([RAIN]);
  });

  it('gives a new id to the second of two presets with one id', async () => {
    const app = await launchWithDocument(buildDocumentText([RAIN, { ...NAP, id: RAIN.id }]));

    expect(app.getPresets()).toEqual([RAIN, { ...NAP, id: expect.not.stringContaining(RAIN.id) }]);
  });

  it('numbers the later presets with one name', async () => {
    const app = await launchWithDocument(buildDocumentText([RAIN, buildPreset('rain'), buildPreset('RAIN')]));

    expect(getNames(app.getPresets())).toEqual(['Rain', 'rain (2)', 'RAIN (3)']);
  });

  it('keeps more than 500', async () => {
    const app = await launchWithDocument(buildDocumentText(buildNumberedPresets(600)));

    expect(app.getPresets()).toHaveLength(600);
  });
});

describe('backup', () => {
  it.each([
    ['truncated JSON', buildDocumentText([RAIN]).slice(0, -5)],
    ['an array', '[]'],
    ['an invalid setting', buildDocumentText([], { tone: -1 })],
    ['an invalid preset', buildDocumentText([{ ...RAIN, tone: -1 }])],
    ['an unknown field', buildDocumentText([{ ...RAIN, icon: 'moon' }])],
    ['a newer schemaVersion', buildDocumentText([RAIN], { schemaVersion: 2 })],
  ])('holds the raw text of a document with %s', async (_, text) => {
    const app = await launchWithDocument(text);

    expect(app.items.get(BACKUP_KEY)).toBe(text);
  });

  it('is followed by a write of the defaults', async () => {
    const app = await launchWithDocument('{');

    expect(app.getStoredDocument()).toEqual({ settings: DEFAULT_SETTINGS, presets: [] });
  });

  it('blocks the overwrite while it cannot be written', async () => {
    const app = await launchWithDocument('{', { unwritableKeys: [BACKUP_KEY] });

    await app.savePreset('New');

    expect(app.items.get(DOCUMENT_KEY)).toBe('{');
    expect(app.getNotices()).toEqual(['storageWriteFailed']);
  });

  it('is retried on the next change', async () => {
    const app = await launchWithDocument('{', { unwritableKeys: [BACKUP_KEY] });
    app.unwritableKeys.clear();

    await app.savePreset('New');

    expect(app.items.get(BACKUP_KEY)).toBe('{');
    expect(getNames(app.getStoredDocument().presets)).toEqual(['New']);
  });

  it('keeps every earlier backup', async () => {
    const items = { [`${BACKUP_KEY}.1`]: 'first', [BACKUP_KEY]: 'second' };

    const app = await launchWithDocument('third', { items });

    expect(Object.fromEntries(app.items)).toMatchObject({
      [`${BACKUP_KEY}.1`]: 'first',
      [`${BACKUP_KEY}.2`]: 'second',
      [BACKUP_KEY]: 'third',
    });
  });

  it('archives an earlier backup once, however often the new one fails', async () => {
    const options = { items: { [BACKUP_KEY]: 'first' }, unwritableKeys: [BACKUP_KEY] };
    const app = await launchWithDocument('second', options);

    await app.savePreset('New');

    expect(app.items.has(`${BACKUP_KEY}.2`)).toBe(false);
  });

  it('is not repeated for the same text', async () => {
    const app = await launchWithDocument('{', { items: { [BACKUP_KEY]: '{' } });

    expect(app.items.has(`${BACKUP_KEY}.1`)).toBe(false);
  });
});
