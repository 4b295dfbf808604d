import { screen } from 'expo-router/testing-library';

import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const EXPLANATION_TITLE = 'Let Evenhush listen to the room';

async function enableAdaptive(promptAnswer, path = '/adaptive') {
  const app = await renderApp(path);
  app.adapters.microphonePermission.setPromptAnswer(promptAnswer);
  await pressControl('Play');
  await pressControl('Adaptive Masking');
  await pressControl('Continue');
  return app;
}

it.each(['/', '/adaptive'])('explains the microphone on %s before the system asks', async (path) => {
  const { adapters } = await renderApp(path);

  await pressControl('Adaptive Masking');

  expect(screen.getByText(EXPLANATION_TITLE)).toBeOnTheScreen();
  expect(adapters.microphonePermission.getRequestCount()).toBe(0);
});

it.each(['Not now', 'Close'])('stays off and asks nothing after %s', async (label) => {
  const { adapters } = await renderApp('/adaptive');
  await pressControl('Adaptive Masking');

  await pressControl(label);

  expect(screen.getByLabelText('Adaptive Masking')).not.toBeChecked();
  expect(adapters.microphonePermission.getRequestCount()).toBe(0);
});

it('turns on once access is granted', async () => {
  await enableAdaptive('allow');

  expect(screen.getByLabelText('Adaptive Masking')).toBeChecked();
});

it('does not explain a second time', async () => {
  await enableAdaptive('allow');
  await pressControl('Adaptive Masking');

  await pressControl('Adaptive Masking');

  expect(screen.queryByText(EXPLANATION_TITLE)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Adaptive Masking')).toBeChecked();
});

it('says that it is waiting while the system prompt is open', async () => {
  await enableAdaptive('wait');

  expect(screen.getByText('Waiting for microphone permission')).toBeOnTheScreen();
});

it.each(['/', '/adaptive'])(
  'acceptance check 5: a denial on %s reverts the toggle and offers the settings, and the noise plays on',
  async (path) => {
    const { stores } = await enableAdaptive('deny', path);

    expect(screen.getByLabelText('Adaptive Masking')).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(stores.session.getState().state).toBe('playing');
  },
);

it('opens the system settings from the banner', async () => {
  const { adapters } = await enableAdaptive('deny');

  await pressControl('Open settings');

  expect(adapters.microphonePermission.getSettingsOpenCount()).toBe(1);
});
