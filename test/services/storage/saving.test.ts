import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import { buildDocumentText, buildPreset, getNames } from '@/test/fixtures/presets';
import { flushPromises } from '@/test/support/flushPromises';

import { DOCUMENT_KEY, launchPersistence, launchWithDocument } from './launchPersistence';

describe('writes', () => {
  it('restores the settings and presets at the next launch', async () => {
    const firstLaunch = await launchPersistence();
    firstLaunch.updateSettings({ colour: 'fan', timerMinutes: 45 });
    await firstLaunch.savePreset('Rain');

    const secondLaunch = await launchPersistence({ items: Object.fromEntries(firstLaunch.items) });

    expect(secondLaunch.getSettings()).toEqual({ ...DEFAULT_SETTINGS, colour: 'fan', timerMinutes: 45 });
    expect(secondLaunch.getPresets()).toEqual(firstLaunch.getPresets());
  });

  it('writes nothing at launch when the document is unchanged', async () => {
    const app = await launchWithDocument(buildDocumentText([buildPreset('Rain')]));

    expect(app.setItem).not.toHaveBeenCalled();
  });

  it('writes twice for a one-second drag of 50 steps', async () => {
    const app = await launchWithDocument(buildDocumentText([]));

    for (let tone = 51; tone <= 100; tone += 1) {
      app.updateSettings({ tone });
      await app.advanceClock(20);
    }

    expect(app.setItem).toHaveBeenCalledTimes(2);
    expect(app.getStoredDocument().settings.tone).toBe(100);
  });

  it('writes a new preset without a timer', async () => {
    const app = await launchPersistence();

    await app.savePreset('Rain');

    expect(getNames(app.getStoredDocument().presets)).toEqual(['Rain']);
  });

  it('flushes a scheduled write when the app leaves the foreground', async () => {
    const app = await launchPersistence();
    app.updateSettings({ tone: 10 });

    await app.setForeground(false);

    expect(app.getStoredDocument().settings.tone).toBe(10);
    expect(app.clock.getTimerCount()).toBe(0);
  });

  it('writes a change made in the background without a timer', async () => {
    const app = await launchPersistence();
    await app.setForeground(false);

    app.updateSettings({ tone: 10 });
    await flushPromises();

    expect(app.getStoredDocument().settings.tone).toBe(10);
  });

  it('stores the latest change when an earlier write is slow', async () => {
    const app = await launchPersistence();
    let finishWrite = () => {};
    app.setItem.mockImplementationOnce(async (key, value) => {
      await new Promise<void>((resolve) => (finishWrite = resolve));
      app.items.set(key, value);
    });
    await app.savePreset('First');
    await app.savePreset('Second');

    finishWrite();
    await flushPromises();

    expect(getNames(app.getStoredDocument().presets)).toEqual(['First', 'Second']);
  });
});

describe('a failed write', () => {
  async function launchAndFailWrite() {
    const app = await launchPersistence();
    app.unwritableKeys.add(DOCUMENT_KEY);
    await app.savePreset('Rain');
    app.unwritableKeys.clear();
    return app;
  }

  it('shows a notice and reports the error', async () => {
    const app = await launchAndFailWrite();

    expect(app.getNotices()).toEqual(['storageWriteFailed']);
    expect(app.reportedErrors).toEqual([new Error('Write of evenhush.document failed')]);
  });

  it('is retried on the next change, which clears the notice', async () => {
    const app = await launchAndFailWrite();

    await app.savePreset('Nap');

    expect(getNames(app.getStoredDocument().presets)).toEqual(['Rain', 'Nap']);
    expect(app.getNotices()).toEqual([]);
  });

  it('is retried when the app leaves the foreground', async () => {
    const app = await launchAndFailWrite();

    await app.setForeground(false);

    expect(getNames(app.getStoredDocument().presets)).toEqual(['Rain']);
  });
});

describe('a failed read', () => {
  const storedText = buildDocumentText([buildPreset('Rain')], { colour: 'fan', tone: 80, timerMinutes: 30 });
  const launchUnreadable = () => launchWithDocument(storedText, { unreadableKeys: [DOCUMENT_KEY] });

  it('leaves the defaults in memory and shows a notice', async () => {
    const app = await launchUnreadable();

    expect(app.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(app.getNotices()).toEqual(['storageReadFailed']);
  });

  it('blocks every write', async () => {
    const app = await launchUnreadable();

    await app.savePreset('Nap');
    await app.setForeground(false);

    expect(app.setItem).not.toHaveBeenCalled();
  });

  it('is retried before a write, keeping the stored presets and those saved since', async () => {
    const app = await launchUnreadable();
    await app.savePreset('rain');
    app.unreadableKeys.clear();

    await app.savePreset('Nap');

    expect(getNames(app.getStoredDocument().presets)).toEqual(['Rain', 'rain (2)', 'Nap']);
    expect(app.getNotices()).toEqual([]);
  });

  it('merges the stored settings with those changed since', async () => {
    const app = await launchUnreadable();
    app.unreadableKeys.clear();

    app.updateSettings({ tone: 10 });
    await app.advanceClock(500);

    expect(app.getStoredDocument().settings).toMatchObject({ colour: 'fan', tone: 10, timerMinutes: 30 });
  });

  it('prefers a stop time chosen since to the stored duration', async () => {
    const app = await launchUnreadable();
    app.unreadableKeys.clear();

    app.updateSettings({ timerClockTime: '06:30' });
    await app.advanceClock(500);

    expect(app.getSettings()).toMatchObject({ timerMinutes: null, timerClockTime: '06:30' });
  });

  describe('when the retry succeeds during playback', () => {
    async function retryDuringPlayback() {
      const app = await launchUnreadable();
      app.stores.session.setState({ state: 'playing' });
      app.unreadableKeys.clear();
      await app.setForeground(false);
      return app;
    }

    it('loads the presets but leaves the sound unchanged', async () => {
      const app = await retryDuringPlayback();

      expect(getNames(app.getPresets())).toEqual(['Rain']);
      expect(app.getSettings()).toEqual(DEFAULT_SETTINGS);
    });

    it('keeps the stored settings in the document', async () => {
      const app = await retryDuringPlayback();

      expect(app.getStoredDocument().settings).toMatchObject({ colour: 'fan', tone: 80, timerMinutes: 30 });
    });

    it('applies the stored settings once playback has stopped', async () => {
      const app = await retryDuringPlayback();

      app.stores.session.setState({ state: 'stopped' });

      expect(app.getSettings()).toMatchObject({ colour: 'fan', tone: 80, timerMinutes: 30 });
    });
  });
});
