import { describeOn, EARBUDS, isIos, launchApp, launchPlayingApp } from './launchApp';

async function launchLockedWithOutput(output, settings = {}) {
  const app = await launchApp(settings);
  await app.connectOutput(output);
  app.playback.play();
  await app.advanceSeconds(3);
  await app.setLocked(true);
  return app;
}

const EXTERNAL_CATEGORIES = isIos
  ? ['Headphones', 'BluetoothA2DPOutput', 'AirPlay']
  : ['Wired Headphones', 'Bluetooth A2DP', 'Other (22)', 'Other (26)'];

describe('losing an output', () => {
  it.each(EXTERNAL_CATEGORIES)('of category %s stops within one tick, with no fade', async (category) => {
    const output = { ...EARBUDS, category };
    const app = await launchLockedWithOutput(output, { adaptiveOn: true });

    await app.disconnectOutput(output);
    await app.advanceSeconds(isIos ? 0 : 0.25);

    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'headphonesLost' } });
    expect(app.getHeldResources()).toEqual([]);
  });

  it('starts nothing on reconnection', async () => {
    const app = await launchLockedWithOutput(EARBUDS);
    await app.disconnectOutput(EARBUDS);
    await app.advanceSeconds(1);

    await app.connectOutput(EARBUDS);
    await app.advanceSeconds(5);

    expect(app.getHeldResources()).toEqual([]);
  });

  it('does not block the next Play on the speaker', async () => {
    const app = await launchLockedWithOutput(EARBUDS);
    await app.disconnectOutput(EARBUDS);
    await app.advanceSeconds(1);
    await app.setLocked(false);

    app.playback.play();
    await app.advanceSeconds(3);

    expect(app.getOutputGain()).toBeGreaterThan(0);
  });

  it('during a call prevents the resume, also for earbuds connected after Play', async () => {
    const app = await launchPlayingApp();
    await app.connectOutput(EARBUDS);
    await app.advanceSeconds(1);
    await app.setLocked(true);
    await app.beginInterruption();
    await app.disconnectOutput(EARBUDS);

    await app.endInterruption();

    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'headphonesLost' } });
    expect(app.contexts).toHaveLength(1);
  });
});

describe('other path changes', () => {
  it('keep playing, and reach the room analysis, when earbuds connect', async () => {
    const app = await launchPlayingApp();
    const onPathChange = jest.fn();
    app.adapters.audioSession.on('outputPathChanged', onPathChange);

    await app.connectOutput(EARBUDS);
    await app.advanceSeconds(2);

    expect(onPathChange).toHaveBeenCalledTimes(1);
    expect(app.getSession().state).toBe('playing');
  });

  it('include the hardware volume', async () => {
    const app = await launchPlayingApp();
    const onPathChange = jest.fn();
    app.adapters.audioSession.on('outputPathChanged', onPathChange);

    expect(app.phone.isObservingVolume).toBe(true);
    app.phone.events.dispatch('volumeChange', { value: 0.5 });
    await app.advanceSeconds(0);

    expect(onPathChange).toHaveBeenCalledTimes(1);
  });

  describeOn('android', () => {
    it('ignore a watch that disconnects', async () => {
      const watch = { id: '52', name: 'Watch', category: 'Bluetooth SCO' };
      const app = await launchLockedWithOutput(watch);

      await app.disconnectOutput(watch);
      await app.advanceSeconds(1);

      expect(app.getSession().state).toBe('playing');
    });
  });

  describeOn('ios', () => {
    it('resume on earbuds that are still in their call profile', async () => {
      const app = await launchLockedWithOutput(EARBUDS);
      await app.beginInterruption();
      await app.changeRoute([{ ...EARBUDS, id: '42', category: 'BluetoothHFP' }], 'CategoryChange');

      await app.endInterruption();

      expect(app.getSession().state).toBe('playing');
    });

    it('do not resume on the speaker after a call moved the route there', async () => {
      const app = await launchLockedWithOutput(EARBUDS);
      await app.setLocked(false);
      await app.beginInterruption();
      await app.changeRoute([], 'Override');

      await app.endInterruption();

      expect(app.getSession().state).toBe('stopped');
    });
  });
});

describeOn('ios', () => {
  it('stops when a change of category moves the sound from earbuds to the speaker', async () => {
    const app = await launchLockedWithOutput(EARBUDS);

    await app.changeRoute([], 'CategoryChange');

    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'headphonesLost' } });
  });
});
