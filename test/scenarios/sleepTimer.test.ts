import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

const MINUTE_MS = 60_000;
const createDurationTimer = (timerMinutes) => ({ timerMinutes, timerClockTime: null });

/** Returns a playing phone whose timer of `timerMinutes` starts now, and its gain before any fade. */
async function createPhoneWithTimer(timerMinutes, options = {}) {
  const phone = await createSimulatedPhone(options);
  await phone.startPlayback();
  phone.playback.setTimer(createDurationTimer(timerMinutes));
  return { phone, normalGain: phone.getOutputGain(), startTime: phone.clock.getTime() };
}

describe('the sleep timer', () => {
  it('acceptance check 3: fades from 14:00 and is silent at 15:00, with JavaScript timers frozen', async () => {
    const { phone, normalGain } = await createPhoneWithTimer(15, { platform: 'android' });
    phone.setLocked(true);

    await phone.advanceSeconds(14 * 60);
    expect(phone.getOutputGain()).toBe(normalGain);

    await phone.advanceSeconds(1);
    expect(phone.getOutputGain()).toBeLessThan(normalGain);

    await phone.advanceSeconds(58.75);
    expect(phone.getOutputGain()).toBeLessThan(normalGain / 100);
    expect(phone.getSession().state).toBe('playing');

    await phone.advanceSeconds(0.25);
    expect(phone.getSession().state).toBe('stopped');
    expect(phone.getHeldResources()).toEqual([]);
  });

  it('records when it stopped the sound', async () => {
    const { phone, startTime } = await createPhoneWithTimer(5);

    await phone.advanceSeconds(5 * 60);

    expect(phone.getSession().automaticStop).toEqual({
      reason: 'timer',
      stoppedAt: startTime + 5 * MINUTE_MS,
    });
  });

  it('starts at Play when it was chosen while stopped', async () => {
    const phone = await createSimulatedPhone();
    phone.playback.setTimer(createDurationTimer(30));
    await phone.advanceSeconds(90);

    phone.playback.play();

    expect(phone.getSession().stopAt).toBe(phone.clock.getTime() + 30 * MINUTE_MS);
  });

  it.each([15, 30])(
    'counts from the present time when set to %i min during playback',
    async (timerMinutes) => {
      const { phone } = await createPhoneWithTimer(15);
      await phone.advanceSeconds(20);

      phone.playback.setTimer(createDurationTimer(timerMinutes));

      expect(phone.getSession().stopAt).toBe(phone.clock.getTime() + timerMinutes * MINUTE_MS);
    },
  );

  it('is cleared by a reset of the settings', async () => {
    const { phone } = await createPhoneWithTimer(15);

    phone.stores.settings.getState().resetSettings();

    expect(phone.getSession().stopAt).toBeNull();
  });

  it('gives the normal level and a new stopAt to a Play after it expired', async () => {
    const { phone, normalGain } = await createPhoneWithTimer(5);
    await phone.advanceSeconds(6 * 60);
    const playTime = phone.clock.getTime();

    await phone.startPlayback();

    expect(phone.getOutputGain()).toBeCloseTo(normalGain);
    expect(phone.getSession().stopAt).toBe(playTime + 5 * MINUTE_MS);
  });

  it.each([
    ['Play', (playback) => playback.play()],
    ['Off', (playback) => playback.setTimer(createDurationTimer(null))],
    ['+15 min', (playback) => playback.extendTimer()],
    ['Stop then Play', (playback) => [playback.stop(), playback.play()]],
  ])('restores the level on %s during the final fade', async (_, sendCommand) => {
    const { phone, normalGain } = await createPhoneWithTimer(5);
    await phone.advanceSeconds(4.5 * 60);

    sendCommand(phone.playback);
    await phone.advanceSeconds(40);

    expect(phone.getOutputGain()).toBeCloseTo(normalGain);
  });
});

describe('+15 min', () => {
  it('moves stopAt and leaves the stored timer unchanged', async () => {
    const { phone, startTime } = await createPhoneWithTimer(30);

    phone.playback.extendTimer();

    expect(phone.getSession().stopAt).toBe(startTime + 45 * MINUTE_MS);
    expect(phone.stores.settings.getState().settings.timerMinutes).toBe(30);
  });

  it('is refused beyond 12 h remaining', async () => {
    const { phone, startTime } = await createPhoneWithTimer(11 * 60 + 45);

    phone.playback.extendTimer();
    phone.playback.extendTimer();

    expect(phone.getSession().stopAt).toBe(startTime + 12 * 60 * MINUTE_MS);
  });

  it('is unavailable without a timer', async () => {
    const { phone } = await createPhoneWithTimer(null);

    expect(phone.playback.canExtendTimer()).toBe(false);
  });
});
