import { createTestApp } from '@/test/fakes/createTestApp';
import { flushPromises } from '@/test/support/flushPromises';

const ADAPTIVE_PRESET = {
  colour: 'fan',
  tone: 70,
  volume: 0.8,
  adaptiveOn: true,
  adaptiveMode: 'all',
  response: 'fast',
  maxLiftDb: 9,
} as const;

async function createApp(promptAnswer = 'allow') {
  const app = createTestApp((adapters) => adapters.microphonePermission.setPromptAnswer(promptAnswer));
  await app.services.ready;
  const { adaptive } = app.services;
  return {
    ...app,
    adaptive,
    permission: app.adapters.microphonePermission,
    getSettings: () => app.stores.settings.getState().settings,
    getPrompt: () => app.stores.session.getState().micPrompt,
    async enableAndConfirm() {
      adaptive.setAdaptiveOn(true);
      adaptive.confirmExplanation();
      await flushPromises();
    },
  };
}

describe('turning Adaptive Masking on', () => {
  it('shows the explanation before the system prompt', async () => {
    const app = await createApp();

    app.adaptive.setAdaptiveOn(true);
    await flushPromises();

    expect(app.getPrompt()).toBe('explanation');
    expect(app.permission.getRequestCount()).toBe(0);
  });

  it('shows the explanation again after it was dismissed', async () => {
    const app = await createApp();
    app.adaptive.setAdaptiveOn(true);
    app.adaptive.dismissExplanation();

    app.adaptive.setAdaptiveOn(true);

    expect(app.getPrompt()).toBe('explanation');
  });

  it('skips the explanation once it was confirmed', async () => {
    const app = await createApp();
    await app.enableAndConfirm();
    app.adaptive.setAdaptiveOn(false);

    app.adaptive.setAdaptiveOn(true);
    await flushPromises();

    expect(app.getSettings().adaptiveOn).toBe(true);
  });

  it('prompts once for a double tap on Continue', async () => {
    const app = await createApp('wait');
    await app.enableAndConfirm();

    await app.enableAndConfirm();

    expect(app.permission.getRequestCount()).toBe(1);
  });

  it('waits until the app is in the foreground again after the prompt', async () => {
    const app = await createApp();
    app.adapters.system.setStatus({ isForeground: false });
    await app.enableAndConfirm();
    expect(app.getSettings().adaptiveOn).toBe(false);

    app.adapters.system.setStatus({ isForeground: true });
    await flushPromises();

    expect(app.getSettings().adaptiveOn).toBe(true);
  });

  it('stays off when it was turned off while the prompt was open', async () => {
    const app = await createApp('wait');
    await app.enableAndConfirm();

    app.adaptive.setAdaptiveOn(false);
    app.permission.setPromptAnswer('allow');
    await flushPromises();

    expect(app.getSettings().adaptiveOn).toBe(false);
  });

  it('acceptance check 5: reverts on denial, shows the banner and keeps playing', async () => {
    const app = await createApp('deny');
    app.services.playback.play();

    await app.enableAndConfirm();

    expect(app.getSettings().adaptiveOn).toBe(false);
    expect(app.stores.notices.getState().notices).toEqual(['micDenied']);
    expect(app.stores.session.getState()).toMatchObject({ state: 'playing', micState: 'denied' });
  });

  it('removes the banner on returning with the permission granted', async () => {
    const app = await createApp('deny');
    await app.enableAndConfirm();

    app.adapters.system.setStatus({ isForeground: false });
    app.permission.setGranted(true);
    app.adapters.system.setStatus({ isForeground: true });
    await flushPromises();

    expect(app.stores.notices.getState().notices).toEqual([]);
  });
});

describe('applying a preset', () => {
  it('applies the sound at once and takes adaptiveOn through the explanation', async () => {
    const app = await createApp();

    app.adaptive.applyPresetSettings(ADAPTIVE_PRESET);

    expect(app.getSettings()).toMatchObject({ ...ADAPTIVE_PRESET, adaptiveOn: false });
    expect(app.getPrompt()).toBe('explanation');
  });

  it('raises the volume gradually, also after a drag', async () => {
    const app = await createApp();
    app.stores.settings.getState().setVolume(0.2);

    app.adaptive.applyPresetSettings(ADAPTIVE_PRESET);

    expect(app.engine.setVolume.mock.calls).toEqual([
      [0.2, 'direct'],
      [0.8, 'gradual'],
    ]);
  });
});
