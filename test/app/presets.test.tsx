import { screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';

import { buildPreset } from '@/test/fixtures/presets';
import { performAccessibilityAction, pressControl } from '@/test/support/interactions';
import {
  EMPTY_MESSAGE,
  getListedNames,
  getRowLabel,
  longPressRow,
  renderWithPresets,
  savePresetAs,
  selectMenuAction,
  submitName,
  swipeRow,
} from '@/test/support/presetScreens';

const RAIN = buildPreset('Rain');
const NAP = buildPreset('Nap', { colour: 'white' });
const HOTEL = buildPreset('Hotel', { colour: 'fan' });

it('acceptance check 9: a preset that is saved, renamed, deleted and restored applies when tapped', async () => {
  const { navigate, getSettings, getStoredPresets } = await renderWithPresets([], '/sound');
  await pressControl('Deep Brown');
  await savePresetAs('Rainy');
  await pressControl('White');
  await navigate('/presets');

  await longPressRow('Rainy');
  await submitName('Rain');
  await swipeRow(getStoredPresets()[0]);
  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  await pressControl('Undo');
  await pressControl(getRowLabel('Rain'));

  expect(getListedNames()).toEqual(['Rain']);
  expect(getSettings().colour).toBe('deepBrown');
});

it('leads from the empty state to Sound', async () => {
  const { getPathname } = await renderWithPresets([]);

  await pressControl('Tune a sound');

  expect(getPathname()).toBe('/sound');
});

describe('tapping a preset', () => {
  it('applies all of its settings', async () => {
    const { getSettings } = await renderWithPresets([RAIN]);

    await pressControl(getRowLabel('Rain'));

    expect(getSettings()).toMatchObject({
      colour: 'brown',
      tone: 70,
      volume: 0.4,
      adaptiveMode: 'all',
      response: 'fast',
      maxLiftDb: 9,
    });
  });

  it('raises the playing volume gradually', async () => {
    const { engine } = await renderWithPresets([buildPreset('Loud', { volume: 1 })]);
    await pressControl('Play');

    await pressControl(getRowLabel('Loud'));

    expect(engine.setVolume).toHaveBeenLastCalledWith(1, 'gradual');
  });

  it('explains the microphone before it turns Adaptive Masking on', async () => {
    const { getSettings } = await renderWithPresets([buildPreset('Snoring', { adaptiveOn: true })]);

    await pressControl(getRowLabel('Snoring'));

    expect(screen.getByLabelText('Continue')).toBeOnTheScreen();
    expect(getSettings().adaptiveOn).toBe(false);
  });

  it('marks only that preset as current', async () => {
    await renderWithPresets([RAIN, NAP]);
    await pressControl(getRowLabel('Nap'));

    await pressControl(getRowLabel('Rain'));

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(
      'Rain, Brown · Warm, volume 40%, Adaptive off',
    );
  });
});

describe('a swipe', () => {
  it.each([
    ['past 120 dp', { translationX: -130 }],
    ['that is short and fast', { translationX: -60, velocityX: -1200 }],
  ])('%s deletes the preset', async (_, swipe) => {
    const { getStoredPresets } = await renderWithPresets([RAIN, NAP]);

    await swipeRow(RAIN, swipe);

    expect(getStoredPresets()).toEqual([NAP]);
  });

  it.each([
    ['that is short and slow', { translationX: -60 }],
    ['that is moving back', { translationX: -140, velocityX: 800 }],
    ['that the system cancels', { endState: State.CANCELLED }],
  ])('%s keeps the preset', async (_, swipe) => {
    const { getStoredPresets } = await renderWithPresets([RAIN]);

    await swipeRow(RAIN, swipe);

    expect(getStoredPresets()).toEqual([RAIN]);
  });
});

describe('undo', () => {
  it('restores consecutive deletions to their positions', async () => {
    const { getStoredPresets } = await renderWithPresets([RAIN, NAP, HOTEL]);
    await swipeRow(NAP);
    await swipeRow(RAIN);

    await pressControl('Undo');
    await pressControl('Undo');

    expect(getStoredPresets()).toEqual([RAIN, NAP, HOTEL]);
    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  it('names the deletion that it will revert next', async () => {
    await renderWithPresets([RAIN, NAP]);
    await swipeRow(NAP);
    await swipeRow(RAIN);

    await pressControl('Undo');

    expect(screen.getByText('“Nap” deleted')).toBeOnTheScreen();
  });

  it('keeps both presets when the name was reused', async () => {
    await renderWithPresets([RAIN]);
    await swipeRow(RAIN);
    await savePresetAs('Rain');

    await pressControl('Undo');

    expect(getListedNames()).toEqual(['Rain', 'Rain (2)']);
  });

  it('is withdrawn by Dismiss', async () => {
    await renderWithPresets([RAIN, NAP]);
    await swipeRow(NAP);
    await swipeRow(RAIN);

    await pressControl('Dismiss');

    expect(screen.queryByLabelText('Undo')).toBeNull();
  });

  it('reverts an update', async () => {
    const { getStoredPresets } = await renderWithPresets([RAIN]);
    await selectMenuAction('Rain', 'Update with current sound');

    await pressControl('Undo');

    expect(getStoredPresets()).toEqual([{ ...RAIN, updatedAt: expect.any(String) }]);
  });
});

describe('the row menu', () => {
  it('renames', async () => {
    await renderWithPresets([RAIN]);

    await selectMenuAction('Rain', 'Rename');
    await submitName('Drizzle');

    expect(getListedNames()).toEqual(['Drizzle']);
  });

  it('updates the preset with the current sound', async () => {
    const { getStoredPresets } = await renderWithPresets([RAIN]);

    await selectMenuAction('Rain', 'Update with current sound');

    expect(getStoredPresets()).toMatchObject([{ name: 'Rain', colour: 'pink', tone: 50, volume: 0.5 }]);
  });

  it('deletes', async () => {
    await renderWithPresets([RAIN, NAP]);

    await selectMenuAction('Rain', 'Delete');

    expect(getListedNames()).toEqual(['Nap']);
  });

  it('offers no update for the current preset', async () => {
    await renderWithPresets([RAIN]);
    await pressControl(getRowLabel('Rain'));

    await pressControl('Options for Rain');

    expect(screen.getByLabelText('Rename')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Update with current sound')).toBeNull();
  });
});

describe('a screen reader', () => {
  it('renames by accessibility action', async () => {
    await renderWithPresets([RAIN]);

    await performAccessibilityAction(getRowLabel('Rain'), 'rename');
    await submitName('Drizzle');

    expect(getListedNames()).toEqual(['Drizzle']);
  });

  it('deletes by accessibility action', async () => {
    await renderWithPresets([RAIN, NAP]);

    await performAccessibilityAction(getRowLabel('Rain'), 'delete');

    expect(getListedNames()).toEqual(['Nap']);
  });
});
