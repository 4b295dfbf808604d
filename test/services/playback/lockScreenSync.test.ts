import { createTestApp } from '@/test/fakes/createTestApp';
import { flushPromises } from '@/test/support/flushPromises';

async function createPlayingApp() {
  const app = createTestApp();
  await app.services.ready;
  app.services.playback.play();
  await flushPromises();
  const { mediaSession } = app.adapters;
  return {
    ...app,
    mediaSession,
    async pressControl(control) {
      mediaSession.pressControl(control);
      await flushPromises();
    },
  };
}

describe('the lock-screen controls', () => {
  it('show the colour and the stop time', async () => {
    const { services, stores, mediaSession } = await createPlayingApp();

    stores.settings.getState().updateSettings({ colour: 'brown', timerMinutes: 15 });

    expect(mediaSession.getNowPlaying()).toEqual({
      isPlaying: true,
      colour: 'brown',
      stopAt: services.clock.getTime() + 15 * 60_000,
      is24HourClock: true,
    });
  });

  it('are not updated by a volume change', async () => {
    const { stores, mediaSession } = await createPlayingApp();

    stores.settings.getState().setVolume(0.7);

    expect(mediaSession.show).toHaveBeenCalledTimes(1);
  });

  it('show a pause during an interruption', async () => {
    const { engine, mediaSession } = await createPlayingApp();

    engine.emit('interrupted');

    expect(mediaSession.getNowPlaying().isPlaying).toBe(false);
  });

  it('stop the sound', async () => {
    const { stores, pressControl } = await createPlayingApp();

    await pressControl('stop');

    expect(stores.session.getState().state).toBe('stopped');
  });

  it('can start the sound again after they stopped it', async () => {
    const { stores, pressControl } = await createPlayingApp();
    await pressControl('stop');

    await pressControl('play');

    expect(stores.session.getState().state).toBe('playing');
  });

  it('are hidden when dismissed after a stop', async () => {
    const { mediaSession, pressControl } = await createPlayingApp();
    await pressControl('stop');

    await pressControl('dismissed');

    expect(mediaSession.getNowPlaying()).toBeNull();
  });

  it('are hidden when the app is opened after they stopped the sound', async () => {
    const { adapters, mediaSession, pressControl } = await createPlayingApp();
    adapters.system.setStatus({ isForeground: false });
    await pressControl('stop');

    adapters.system.setStatus({ isForeground: true });

    expect(mediaSession.getNowPlaying()).toBeNull();
  });

  it('turn adaptive off from the listening notification', async () => {
    const { stores, pressControl } = await createPlayingApp();
    stores.settings.getState().updateSettings({ adaptiveOn: true });

    await pressControl('stopListening');

    expect(stores.settings.getState().settings.adaptiveOn).toBe(false);
  });
});
