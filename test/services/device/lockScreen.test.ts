import { describeOn, isIos, launchApp, launchPlayingApp } from './launchApp';

const MINUTE_SECONDS = 60;

describe('a locked phone', () => {
  it('acceptance check 3: a 15 min timer shows its clock time, fades from 14:00 and is silent at 15:00', async () => {
    const app = await launchPlayingApp();
    const steadyGain = app.getOutputGain();

    app.playback.setTimer({ timerMinutes: 15, timerClockTime: null });
    await app.setLocked(true);
    expect(app.notifications.getNotification('playback')).toMatchObject({ artist: 'Stops at 23:15' });

    await app.advanceSeconds(14 * MINUTE_SECONDS);
    expect(app.getOutputGain()).toBeCloseTo(steadyGain, 6);
    await app.advanceSeconds(30);
    expect(app.getOutputGain()).toBeLessThan(steadyGain * 0.75);
    await app.advanceSeconds(29.75);
    expect(app.getOutputGain()).toBeLessThan(steadyGain * 0.01);
    expect(app.getSession().state).toBe('playing');
    await app.advanceSeconds(0.25);
    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'timer' } });
    expect(app.getHeldResources()).toEqual([]);
  });

  it('acceptance check 4: sound and analysis continue for 5 min, and the lock-screen control stops them', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    const onFrame = jest.fn();
    app.engine.on('frame', onFrame);

    await app.setLocked(true);
    await app.advanceSeconds(5 * MINUTE_SECONDS);
    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'granted' });
    expect(app.getOutputGain()).toBeGreaterThan(0);
    expect(onFrame).toHaveBeenCalledTimes(5 * MINUTE_SECONDS * 4);

    await app.pressControl('pause');
    await app.advanceSeconds(2.5);
    expect(app.getSession().state).toBe('stopped');
    // On Android the library runs its service for as long as the controls are shown.
    expect(app.getHeldResources()).toEqual(isIos ? ['controls'] : ['controls', 'foregroundService']);
  });

  it('plays and listens again after a lock-screen stop and Play', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);
    await app.pressControl('pause');
    await app.advanceSeconds(5);

    await app.pressControl('play');
    await app.advanceSeconds(10);

    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'granted' });
    expect(app.getOutputGain()).toBeGreaterThan(0);
  });

  it('releases the paused controls when the app returns to the foreground', async () => {
    const app = await launchPlayingApp();
    await app.setLocked(true);
    await app.pressControl('pause');
    await app.advanceSeconds(5);

    await app.setLocked(false);

    expect(app.getHeldResources()).toEqual([]);
  });

  it('plays on through 8 s of a busy JavaScript thread', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);
    await app.advanceSeconds(20);

    await app.blockJavaScript(8);
    await app.advanceSeconds(5);

    expect(app.contexts).toHaveLength(1);
    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'granted' });
  });

  it('rebuilds an output that stalls while it listens', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);

    app.contexts[0].stall();
    await app.advanceSeconds(10);

    expect(app.contexts.map((context) => context.isClosed())).toEqual([true, false]);
    expect(app.getOutputGain()).toBeGreaterThan(0);
  });
});

describe('the lock-screen controls', () => {
  it('name the colour and the missing timer', async () => {
    const app = await launchPlayingApp({ colour: 'deepBrown' });

    expect(app.notifications.getNotification('playback')).toEqual({
      title: 'Deep Brown noise',
      artist: 'No timer',
      state: 'playing',
      speed: 1,
    });
  });

  it('offer only Play and Pause, also in a second run', async () => {
    const app = await launchPlayingApp();
    app.playback.stop();
    await app.advanceSeconds(3);

    app.playback.play();
    await app.advanceSeconds(1);

    expect(app.notifications.getControls()).toEqual(['play', 'pause']);
  });

  it('follow the 24-hour switch when the app returns to the foreground', async () => {
    const app = await launchPlayingApp({ timerMinutes: 30 });
    expect(app.notifications.getNotification('playback')).toMatchObject({ artist: 'Stops at 23:30' });

    await app.setLocked(true);
    app.phone.is24HourClock = false;
    await app.setLocked(false);

    expect(app.notifications.getNotification('playback')).toMatchObject({ artist: 'Stops at 11:30\u00a0pm' });
  });

  it('can be hidden before they were ever shown', async () => {
    const app = await launchApp();

    await expect(app.adapters.mediaSession.hide()).resolves.toBeUndefined();
  });

  it('apply overlapping calls in order', async () => {
    const { adapters, notifications } = await launchApp();
    const nowPlaying = { isPlaying: true, colour: 'pink', stopAt: null, is24HourClock: true } as const;

    await Promise.all([adapters.mediaSession.show(nowPlaying), adapters.mediaSession.hide()]);

    expect(notifications.getNotification('playback')).toBeNull();
  });

  describeOn('android', () => {
    it('release the service when the paused notification is dismissed', async () => {
      const app = await launchPlayingApp();
      await app.setLocked(true);
      await app.pressControl('pause');
      await app.advanceSeconds(3);

      app.phone.events.dispatch('playbackNotificationDismissed');
      await app.advanceSeconds(0);

      expect(app.getHeldResources()).toEqual([]);
    });
  });
});
