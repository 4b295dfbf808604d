import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

async function createListeningPhone() {
  const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
  await phone.startPlayback();
  return phone;
}

describe('the microphone', () => {
  it('stays closed while adaptive is on and nothing plays', async () => {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });

    await phone.advanceSeconds(1);

    expect(phone.adapters.microphone.getCaptureState()).toBe('stopped');
  });

  it('opens when adaptive is turned on during playback', async () => {
    const phone = await createSimulatedPhone();
    await phone.startPlayback();

    phone.adaptive.setAdaptiveOn(true);
    await phone.advanceSeconds(0);

    expect(phone.getSession().micState).toBe('granted');
  });

  it('closes when adaptive is turned off during playback', async () => {
    const phone = await createListeningPhone();

    phone.adaptive.setAdaptiveOn(false);
    await phone.advanceSeconds(0);

    expect(phone.adapters.microphone.getCaptureState()).toBe('stopped');
  });

  it.each([
    ['its chunks stop', (phone) => phone.adapters.microphone.setAvailable(false)],
    ['its chunks hold only zeros', (phone) => (phone.faults.microphoneChunk = new Float32Array(3))],
  ])('is reported unavailable while the noise plays on when %s', async (_, causeFault) => {
    const phone = await createListeningPhone();

    causeFault(phone);
    await phone.advanceSeconds(2.5);

    expect(phone.getSession()).toMatchObject({ state: 'playing', micState: 'unavailable' });
    expect(phone.getNotices()).toEqual(['micUnavailable']);
  });

  it('loses its banner when the signal returns', async () => {
    const phone = await createListeningPhone();
    phone.adapters.microphone.setAvailable(false);
    await phone.advanceSeconds(5);

    phone.adapters.microphone.setAvailable(true);
    await phone.advanceSeconds(0.25);

    expect(phone.getNotices()).toEqual([]);
  });

  it('is retried in the foreground after a refusal in the background', async () => {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
    phone.setLocked(true);
    phone.adapters.microphone.setAvailable(false);
    await phone.startPlayback();
    expect(phone.getSession()).toMatchObject({ state: 'playing', micState: 'unavailable' });

    phone.adapters.microphone.setAvailable(true);
    phone.setLocked(false);
    await phone.advanceSeconds(0.25);

    expect(phone.getSession().micState).toBe('granted');
  });

  it('turns adaptive off and plays on when the permission was revoked', async () => {
    const phone = await createSimulatedPhone({ settings: { adaptiveOn: true } });
    phone.adapters.microphonePermission.setGranted(false);

    await phone.startPlayback();

    expect(phone.stores.settings.getState().settings.adaptiveOn).toBe(false);
    expect(phone.getNotices()).toEqual(['micDenied']);
    expect(phone.getOutputGain()).toBeGreaterThan(0);
  });
});
