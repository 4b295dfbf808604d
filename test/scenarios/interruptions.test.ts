import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

describe.each(['ios', 'android'])('on a locked %s phone', (platform) => {
  async function createLockedPhone(settings = {}) {
    const phone = await createSimulatedPhone({ platform, settings });
    await phone.startPlayback();
    phone.setLocked(true);
    return { phone, audioSession: phone.adapters.audioSession, normalGain: phone.getOutputGain() };
  }

  async function createInterruptedPhone(settings = {}) {
    const fixture = await createLockedPhone(settings);
    fixture.audioSession.beginInterruption();
    await fixture.phone.advanceSeconds(10);
    return fixture;
  }

  describe('an interruption', () => {
    it('silences the output and shows interrupted', async () => {
      const { phone } = await createInterruptedPhone();

      expect(phone.getSession().state).toBe('interrupted');
      expect(phone.getOutputGain()).toBe(0);
    });

    it('stops the microphone and keeps the right to reopen it', async () => {
      const { phone } = await createInterruptedPhone({ adaptiveOn: true });

      expect(phone.adapters.microphone.getCaptureState()).toBe('suspended');
    });

    it('ends with a fade-in', async () => {
      const { phone, audioSession, normalGain } = await createInterruptedPhone();

      audioSession.endInterruption(true);
      await phone.advanceSeconds(0.5);

      expect(phone.getOutputGain()).toBeGreaterThan(0);
      expect(phone.getOutputGain()).toBeLessThan(normalGain / 2);
    });

    it('returns to the same level after a call and then an alarm', async () => {
      const { phone, audioSession, normalGain } = await createInterruptedPhone();

      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);
      audioSession.beginInterruption();
      await phone.advanceSeconds(10);
      audioSession.endInterruption(true);
      await phone.advanceSeconds(3);

      expect(phone.getOutputGain()).toBeCloseTo(normalGain);
    });

    it('does not move stopAt', async () => {
      const { phone, audioSession } = await createInterruptedPhone({ timerMinutes: 15 });
      const { stopAt } = phone.getSession();

      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);

      expect(phone.getSession()).toMatchObject({ state: 'playing', stopAt });
    });

    it('does not resume after stopAt', async () => {
      const { phone, audioSession } = await createInterruptedPhone({ timerMinutes: 5 });
      await phone.advanceSeconds(5 * 60);

      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);

      expect(phone.contexts).toHaveLength(1);
      expect(phone.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'timer' } });
    });

    it('does not resume after the user stopped', async () => {
      const { phone, audioSession } = await createInterruptedPhone();

      phone.playback.stop();
      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);

      expect(phone.getSession().state).toBe('stopped');
      expect(phone.getHeldResources()).toEqual([]);
    });

    it('does not resume on the speaker after the headphones disconnected', async () => {
      const { phone, audioSession } = await createInterruptedPhone();

      audioSession.disconnectHeadphones();
      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);

      expect(phone.contexts).toHaveLength(1);
      expect(phone.getSession().automaticStop.reason).toBe('headphonesLost');
    });

    it('becomes a stop with a reason when the system asks for silence', async () => {
      const { phone, audioSession } = await createInterruptedPhone();

      audioSession.endInterruption(false);

      expect(phone.getSession()).toMatchObject({ state: 'stopped', automaticStop: { reason: 'otherAudio' } });
    });

    it("resumes on the lock screen's Play when its end was not reported", async () => {
      const { phone, audioSession } = await createInterruptedPhone();
      audioSession.endInterruption(null);

      phone.adapters.mediaSession.pressControl('play');
      await phone.advanceSeconds(1);

      expect(phone.getSession().state).toBe('playing');
    });

    it('still resumes at its end after a Play that the system refused', async () => {
      const { phone, audioSession } = await createInterruptedPhone();
      await phone.startPlayback();
      expect(phone.getSession().state).toBe('interrupted');

      audioSession.endInterruption(true);
      await phone.advanceSeconds(1);

      expect(phone.getSession().state).toBe('playing');
    });
  });

  describe('losing headphones', () => {
    it('silences the output within one tick', async () => {
      const { phone, audioSession } = await createLockedPhone();

      audioSession.disconnectHeadphones();
      await phone.advanceSeconds(0.25);

      expect(phone.getOutputGain()).toBe(0);
    });

    it('records when and why playback stopped', async () => {
      const { phone, audioSession } = await createLockedPhone();
      const disconnectionTime = phone.clock.getTime();

      audioSession.disconnectHeadphones();
      await phone.advanceSeconds(60);

      const { reason, stoppedAt } = phone.getSession().automaticStop;
      expect(reason).toBe('headphonesLost');
      expect(stoppedAt - disconnectionTime).toBeLessThanOrEqual(250);
    });

    it('starts nothing when they reconnect and send Play', async () => {
      const { phone, audioSession } = await createLockedPhone();
      audioSession.disconnectHeadphones();
      await phone.advanceSeconds(1);

      audioSession.changeOutputPath();
      phone.adapters.mediaSession.pressControl('play');
      await phone.advanceSeconds(5);

      expect(phone.getHeldResources()).toEqual([]);
    });
  });
});
