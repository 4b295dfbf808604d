import { screen } from 'expo-router/testing-library';

import { buildDocumentText, buildPreset } from '@/test/fixtures/presets';
import { pressControl } from '@/test/support/interactions';
import { EMPTY_MESSAGE, getListedNames, renderWithDocument } from '@/test/support/presetScreens';
import { renderApp } from '@/test/support/renderApp';

const DEFAULT_SOUND_LABEL = 'Pink, Soft · tone 50';

it('acceptance check 1: a fresh install shows Pink at tone 50, no timer and no presets', async () => {
  await renderApp();

  expect(screen.getByLabelText(DEFAULT_SOUND_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('No timer')).toBeOnTheScreen();

  await pressControl('Menu');
  await pressControl('Presets');

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it.each([
  ['truncated JSON', '{"settings":{"colour":"brown","to'],
  ['null', 'null'],
  [
    'invalid values',
    '{"settings":{"colour":"green","tone":-4,"volume":90,"timerMinutes":"soon"},"presets":7}',
  ],
])('acceptance check 12: a stored document of %s launches with the defaults', async (_, text) => {
  const { engine } = await renderWithDocument('/', text);

  await pressControl('Play');

  expect(screen.getByLabelText(DEFAULT_SOUND_LABEL)).toBeOnTheScreen();
  expect(screen.getByText('No timer')).toBeOnTheScreen();
  expect(engine.start).toHaveBeenCalledWith(
    expect.objectContaining({
      volume: 0.5,
      adaptiveOn: false,
      adaptiveMode: 'changes',
      response: 'balanced',
      maxLiftDb: 6,
    }),
  );
});

it('lists the valid presets of a partly corrupt document', async () => {
  const presets = [buildPreset('Rain'), { name: 'Damaged' }, buildPreset('Nap')];

  await renderWithDocument('/presets', buildDocumentText(presets, { colour: 'green' }));

  expect(getListedNames()).toEqual(['Nap', 'Rain']);
});
