import { describeOn, isIos, launchApp, launchPlayingApp } from './launchApp';

import { convertAmplitudeToDb } from '@/dsp/decibels';

describe('an interruption', () => {
  it.each([false, true])(
    'by a call and then an alarm pauses, and the level returns within 0.5 dB (adaptive: %s)',
    async (adaptiveOn) => {
      const app = await launchPlayingApp({ adaptiveOn });
      await app.setLocked(true);
      await app.advanceSeconds(20);
      const steadyGain = app.getOutputGain();

      for (const durationSeconds of [120, 15]) {
        await app.beginInterruption();
        await app.advanceSeconds(durationSeconds);
        expect(app.getSession().state).toBe('interrupted');
        expect(app.getOutputGain()).toBe(0);
        expect(app.recorder.getState()).toBe('idle');
        expect(app.notifications.getNotification('playback')).toMatchObject({ artist: 'Paused', speed: 0 });

        await app.endInterruption();
        await app.advanceSeconds(30);
        expect(app.getSession()).toMatchObject({
          state: 'playing',
          micState: adaptiveOn ? 'granted' : 'off',
        });
        expect(Math.abs(convertAmplitudeToDb(app.getOutputGain() / steadyGain))).toBeLessThan(0.5);
      }
    },
  );

  it('that outlasts the timer ends the session', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true, timerMinutes: 5 });
    await app.setLocked(true);
    await app.beginInterruption();
    await app.advanceSeconds(300);

    await app.endInterruption();

    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'timer' } });
    expect(app.getHeldResources()).toEqual([]);
  });

  it('after which the system asks for silence releases everything', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });
    await app.setLocked(true);
    await app.beginInterruption();

    await app.endInterruption(false);

    expect(app.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'otherAudio' } });
    expect(app.getHeldResources()).toEqual([]);
  });

  it('whose end is not reported keeps the noise silent when the app is opened', async () => {
    const app = await launchPlayingApp();
    await app.setLocked(true);
    await app.beginInterruption();
    await app.endInterruption(null);

    await app.setLocked(false);
    await app.advanceSeconds(3);

    expect(app.getSession().state).toBe('interrupted');
    expect(app.getOutputGain()).toBe(0);
  });

  it('keeps a Play during a call silent', async () => {
    const app = await launchApp();
    await app.beginInterruption();

    app.playback.play();
    await app.advanceSeconds(3);

    expect(app.getSession().state).toBe(isIos ? 'idle' : 'interrupted');
    expect(app.getOutputGain()).toBe(0);
    expect(app.takeLoggedErrors()).toHaveLength(isIos ? 1 : 0);
  });

  describeOn('ios', () => {
    it('resumes although the first activation after it is refused', async () => {
      const app = await launchPlayingApp();
      await app.setLocked(true);
      await app.beginInterruption();
      jest.spyOn(app.audioModule, 'setAudioSessionActivity').mockRejectedValueOnce(new Error('refused'));

      await app.endInterruption();
      await app.advanceSeconds(1);

      expect(app.getOutputGain()).toBeGreaterThan(0);
      expect(app.takeLoggedErrors()).toHaveLength(1);
    });
  });

  describeOn('android', () => {
    it('resumes on the returned focus, with no request that could take it from a later holder', async () => {
      const app = await launchPlayingApp();
      await app.beginInterruption();
      const requestFocus = jest.spyOn(app.audioModule, 'observeAudioInterruptions');

      await app.endInterruption();
      await app.advanceSeconds(1);

      expect(app.getSession().state).toBe('playing');
      expect(requestFocus).not.toHaveBeenCalled();
    });
  });
});

describe('Stop', () => {
  it('fades for 2 s and then releases everything', async () => {
    const app = await launchPlayingApp({ adaptiveOn: true });

    app.playback.stop();
    await app.advanceSeconds(1.5);
    expect(app.getOutputGain()).toBeGreaterThan(0);
    await app.advanceSeconds(1);

    expect(app.getHeldResources()).toEqual([]);
  });

  it('releases everything after 20 rapid presses of Play and Stop', async () => {
    const app = await launchApp({ adaptiveOn: true });

    for (let pressIndex = 0; pressIndex < 20; pressIndex++) {
      app.playback.play();
      await app.advanceSeconds((pressIndex % 3) * 0.25);
      app.playback.stop();
      await app.advanceSeconds((pressIndex % 4) * 0.75);
    }
    await app.advanceSeconds(3);

    expect(app.getHeldResources()).toEqual([]);
  });
});
