import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

async function createStalledPhone(options = {}, isLocked = false) {
  const phone = await createSimulatedPhone(options);
  await phone.startPlayback();
  phone.setLocked(isLocked);
  phone.contexts[0].stall();
  return phone;
}

describe('an output that stalls', () => {
  it('is rebuilt within 3 s', async () => {
    const phone = await createStalledPhone();

    await phone.advanceSeconds(3);

    expect(phone.contexts.map((context) => context.isRendering())).toEqual([false, true]);
  });

  it('keeps its stopAt', async () => {
    const phone = await createStalledPhone({ settings: { timerMinutes: 15 } });
    const { stopAt } = phone.getSession();

    await phone.advanceSeconds(5);

    expect(phone.getSession()).toMatchObject({ state: 'playing', stopAt });
  });

  it('is noticed from microphone chunks while timers are frozen', async () => {
    const phone = await createStalledPhone({ platform: 'android', settings: { adaptiveOn: true } }, true);

    await phone.advanceSeconds(5);

    expect(phone.getOutputGain()).toBeGreaterThan(0);
  });

  it('is noticed on returning to the foreground when no other clock runs', async () => {
    const phone = await createStalledPhone({ platform: 'android' }, true);
    await phone.advanceSeconds(60);

    phone.setLocked(false);
    await phone.advanceSeconds(3);

    expect(phone.getOutputGain()).toBeGreaterThan(0);
  });

  it('is rebuilt although the system refuses the output at first', async () => {
    const phone = await createStalledPhone();
    phone.faults.isOutputRefused = true;
    await phone.advanceSeconds(4);

    phone.faults.isOutputRefused = false;
    await phone.advanceSeconds(5);

    expect(phone.getOutputGain()).toBeGreaterThan(0);
  });

  it('ends the session with the reason when every rebuild fails', async () => {
    const phone = await createStalledPhone();
    phone.faults.isOutputRefused = true;

    await phone.advanceSeconds(10);

    expect(phone.getSession()).toMatchObject({ state: 'idle', automaticStop: { reason: 'outputFailed' } });
  });

  it('ends the session after three contexts that never tick', async () => {
    const phone = await createStalledPhone();

    for (let blockIndex = 0; blockIndex < 60; blockIndex++) {
      await phone.advanceSeconds(0.25);
      phone.contexts.at(-1).stall();
    }

    expect(phone.contexts).toHaveLength(3);
    expect(phone.getSession().state).toBe('idle');
  });
});
