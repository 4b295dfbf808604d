import { describeOn, isIos, launchApp, launchPlayingApp } from './launchApp';

describe('the microphone', () => {
  it('acceptance check 5: a denied permission reverts the toggle, shows the banner and keeps the noise playing', async () => {
    const app = await launchPlayingApp({ micExplained: false });
    app.phone.microphonePermission = 'undetermined';
    const steadyGain = app.getOutputGain();

    app.adaptive.setAdaptiveOn(true);
    app.adaptive.confirmExplanation();
    await app.advanceSeconds(1);

    expect(app.requestPermission).toHaveBeenCalledTimes(1);
    expect(app.getSettings().adaptiveOn).toBe(false);
    expect(app.getNotices()).toEqual(['micDenied']);
    expect(app.getOutputGain()).toBe(steadyGain);
    expect(app.recorder.getState()).toBe('idle');
  });

  it('opens when the permission is granted during playback', async () => {
    const app = await launchPlayingApp();
    app.phone.microphonePermission = 'undetermined';
    app.requestPermission.mockImplementation(async () => {
      app.phone.microphonePermission = 'granted';
      return { granted: true };
    });

    app.adaptive.setAdaptiveOn(true);
    await app.advanceSeconds(10);

    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'granted' });
    expect(app.stores.frame.getState().frame).not.toBeNull();
  });

  it("opens the system's settings from the banner", async () => {
    const app = await launchApp();

    app.adaptive.openSystemSettings();

    expect(app.openSettings).toHaveBeenCalledTimes(1);
  });

  it('closes when adaptive is switched off, and the noise plays on', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });

    app.adaptive.setAdaptiveOn(false);
    await app.advanceSeconds(1);

    expect(app.recorder.getState()).toBe('idle');
    expect(app.notifications.getNotification('recording')).toBeNull();
    expect(app.getOutputGain()).toBeGreaterThan(0);
  });

  it('leaves the noise playing when the recorder fails to start', async () => {
    const app = await launchPlayingApp();
    app.phone.isMicrophoneBusy = true;

    app.adaptive.setAdaptiveOn(true);
    await app.advanceSeconds(5);

    expect(app.takeLoggedErrors()).toEqual([expect.stringContaining('AudioRecorder.start failed')]);
    expect(app.getNotices()).toEqual(['micUnavailable']);
    expect(app.contexts).toHaveLength(1);
    expect(app.getOutputGain()).toBeGreaterThan(0);
  });

  it('is retried in the foreground after a resume during which it was refused', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);
    await app.beginInterruption();
    app.phone.isMicrophoneBusy = true;
    await app.endInterruption();
    await app.advanceSeconds(5);
    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'unavailable' });
    // iOS refuses the recording category for the session, and again for the recorder.
    expect(app.takeLoggedErrors()).toHaveLength(isIos ? 2 : 1);

    app.phone.isMicrophoneBusy = false;
    await app.setLocked(false);
    await app.advanceSeconds(5);

    expect(app.getSession()).toMatchObject({ state: 'playing', micState: 'granted' });
  });

  it("erases each of the library's chunks after the analysis has read it", async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });

    expect(app.getSession().micState).toBe('granted');
    expect(new Set(app.recorder.getLastChunk())).toEqual(new Set([0]));
  });
});

describeOn('android', () => {
  it('runs the service as media playback only, with adaptive off', async () => {
    const app = await launchPlayingApp();

    expect(app.phone.serviceTypes).toEqual(['mediaPlayback']);
  });

  it('adds the microphone type, with a notification that denies recording, when adaptive is switched on', async () => {
    const app = await launchPlayingApp();

    app.adaptive.setAdaptiveOn(true);
    await app.advanceSeconds(1);

    expect(app.phone.serviceTypes).toEqual(['mediaPlayback', 'microphone']);
    expect(app.notifications.getNotification('recording')).toEqual({
      title: 'Listening to the room',
      contentText: 'Nothing is recorded, and nothing leaves your phone.',
      pauseActionTitle: 'Stop listening',
    });
  });

  it('regains the microphone type in the foreground after a background start lacked it', async () => {
    const app = await launchPlayingApp();
    await app.setLocked(true);
    app.stores.settings.getState().updateSettings({ adaptiveOn: true });
    await app.advanceSeconds(5);
    expect(app.getSession().micState).toBe('unavailable');

    await app.setLocked(false);
    await app.setLocked(true);
    await app.advanceSeconds(5);

    expect(app.getSession().micState).toBe('granted');
  });

  it('listens again within 30 s, while still locked, after a resume during which the microphone was busy', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);
    await app.beginInterruption();
    app.phone.isMicrophoneBusy = true;
    await app.endInterruption();
    await app.advanceSeconds(4);
    expect(app.takeLoggedErrors()).toHaveLength(1);

    app.phone.isMicrophoneBusy = false;
    await app.advanceSeconds(30);

    expect(app.getSession().micState).toBe('granted');
  });

  it("switches adaptive off from the listening notification's action", async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);

    app.recorder.pause();
    app.phone.events.dispatch('recordingNotificationPause');
    await app.advanceSeconds(1);

    expect(app.getSettings().adaptiveOn).toBe(false);
    expect(app.recorder.getState()).toBe('idle');
    expect(app.notifications.getNotification('recording')).toBeNull();
    expect(app.getOutputGain()).toBeGreaterThan(0);
  });

  it("never calls expo-audio's setAudioModeAsync, which would switch the speakerphone on", async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });

    expect(app.setAudioModeAsync).not.toHaveBeenCalled();
  });
});

describeOn('ios', () => {
  it('uses the playback category with adaptive off', async () => {
    const app = await launchPlayingApp();

    expect(app.phone.ios).toMatchObject({ category: 'playback', categoryOptions: [], isSessionActive: true });
  });

  it('keeps the speaker, Bluetooth and AirPlay at full quality while it listens', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });

    expect(app.phone.ios).toMatchObject({
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
    });
  });

  it("sets expo-audio's background mode once, and without recording", async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    app.playback.stop();
    await app.advanceSeconds(3);

    app.playback.play();
    await app.advanceSeconds(1);

    expect(app.setAudioModeAsync.mock.calls).toEqual([
      [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }],
    ]);
  });
});
