import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

describe('Play and Stop', () => {
  it('shows starting until the engine confirms', async () => {
    const phone = await createSimulatedPhone();

    phone.playback.play();
    expect(phone.getSession().state).toBe('starting');

    await phone.advanceSeconds(0);
    expect(phone.getSession().state).toBe('playing');
  });

  it('stays audible in fadingOut until the 2 s fade ends', async () => {
    const phone = await createSimulatedPhone();
    await phone.startPlayback();

    phone.playback.stop();
    await phone.advanceSeconds(1.5);
    expect(phone.getSession().state).toBe('fadingOut');
    expect(phone.getOutputGain()).toBeGreaterThan(0);

    await phone.advanceSeconds(0.75);
    expect(phone.getSession().state).toBe('stopped');
  });

  it('releases the microphone, the context, the audio session and the controls after a stop', async () => {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
    await phone.startPlayback();
    expect(phone.getHeldResources()).toEqual(['context', 'audioSession', 'microphone', 'mediaSession']);

    phone.playback.stop();
    await phone.advanceSeconds(3);

    expect(phone.getHeldResources()).toEqual([]);
  });

  it('leaves no timer running after a stop', async () => {
    const phone = await createSimulatedPhone({ settings: { timerMinutes: 15 } });
    await phone.startPlayback();

    phone.playback.stop();
    await phone.advanceSeconds(3);

    expect(phone.adapters.clock.getTimerCount()).toBe(0);
  });

  it('releases the microphone even if closing the context fails', async () => {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
    await phone.startPlayback();
    phone.contexts[0].close = () => Promise.reject(new Error('close failed'));

    phone.playback.stop();
    await phone.advanceSeconds(3);

    expect(phone.adapters.microphone.getCaptureState()).toBe('stopped');
    expect(phone.adapters.reportedErrors).toEqual([new Error('close failed')]);
  });

  it('restores the level on the same context when Play reverses the stop fade', async () => {
    const phone = await createSimulatedPhone();
    await phone.startPlayback();
    const normalGain = phone.getOutputGain();
    phone.playback.stop();
    await phone.advanceSeconds(1);

    await phone.startPlayback();

    expect(phone.getOutputGain()).toBeCloseTo(normalGain);
    expect(phone.contexts).toHaveLength(1);
  });

  it('never opens the output when Stop follows Play at once', async () => {
    const phone = await createSimulatedPhone();

    phone.playback.play();
    phone.playback.stop();
    await phone.advanceSeconds(0);

    expect(phone.getSession().state).toBe('stopped');
    expect(phone.contexts).toHaveLength(0);
  });

  it('plays the volume that was set while starting', async () => {
    const phone = await createSimulatedPhone();

    phone.playback.play();
    phone.stores.settings.getState().setVolume(0);
    await phone.advanceSeconds(3);

    expect(phone.getSession().state).toBe('playing');
    expect(phone.getOutputGain()).toBe(0);
  });
});

describe('an output that cannot start', () => {
  async function createPhoneWithFailedStart() {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
    phone.faults.isOutputRefused = true;
    await phone.startPlayback();
    return phone;
  }

  it('returns to idle with a banner', async () => {
    const phone = await createPhoneWithFailedStart();

    expect(phone.getSession().state).toBe('idle');
    expect(phone.getNotices()).toEqual(['outputFailed']);
  });

  it('releases everything', async () => {
    const phone = await createPhoneWithFailedStart();

    expect(phone.getHeldResources()).toEqual([]);
  });

  it('loses its banner when a later Play succeeds', async () => {
    const phone = await createPhoneWithFailedStart();
    phone.faults.isOutputRefused = false;

    await phone.startPlayback();

    expect(phone.getNotices()).toEqual([]);
  });
});
