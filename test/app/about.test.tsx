import { screen } from 'expo-router/testing-library';

import notices from '@/assets/licences.json';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import { buildDocumentText, buildPreset } from '@/test/fixtures/presets';
import { pressControl } from '@/test/support/interactions';
import { renderWithDocument } from '@/test/support/presetScreens';
import { renderApp } from '@/test/support/renderApp';

jest.mock('expo-constants', () => ({ expoConfig: { version: '3.1.4', scheme: 'evenhush' } }));

const RAIN = buildPreset('Rain');
const CHANGED_SETTINGS = { colour: 'fan', tone: 90, volume: 0.1, maxLiftDb: 2, timerMinutes: 30 };

const renderWithChangedSettings = () =>
  renderWithDocument('/about', buildDocumentText([RAIN], CHANGED_SETTINGS));

it('states on-device processing, that no data leaves the phone, and that there is no account', async () => {
  await renderApp('/about');

  expect(screen.getByText('Processed on this phone')).toBeOnTheScreen();
  expect(screen.getByText('Nothing leaves your phone')).toBeOnTheScreen();
  expect(screen.getByText('No account')).toBeOnTheScreen();
});

it('shows the version of the app config', async () => {
  await renderApp('/about');

  expect(screen.getByText('3.1.4')).toBeOnTheScreen();
});

it("shows a component's copyright and licence text when it is tapped", async () => {
  const { name, licence, copyright, textIndex } = notices.components[0];
  await renderApp('/about');
  await pressControl('Open-source licences');

  await pressControl(`${name}, ${licence}`);

  expect(screen.getByText(`${copyright} ${notices.texts[textIndex]}`)).toBeOnTheScreen();
});

describe('Reset all settings', () => {
  it('asks first, and says that presets are kept', async () => {
    const { getSettings } = await renderWithChangedSettings();

    await pressControl('Reset all settings');

    expect(screen.getByText('Reset all settings?')).toBeOnTheScreen();
    expect(screen.getByText('Your presets are kept.')).toBeOnTheScreen();
    expect(getSettings()).toMatchObject(CHANGED_SETTINGS);
  });

  it('changes nothing when cancelled', async () => {
    const { getSettings } = await renderWithChangedSettings();
    await pressControl('Reset all settings');

    await pressControl('Cancel');

    expect(getSettings()).toMatchObject(CHANGED_SETTINGS);
  });

  it('restores the defaults and keeps the presets', async () => {
    const { getSettings, stores } = await renderWithChangedSettings();
    await pressControl('Reset all settings');

    await pressControl('Reset');

    expect(getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(stores.presets.getState().presets).toEqual([RAIN]);
    expect(screen.getByText('Settings have been reset.')).toBeOnTheScreen();
  });

  it('applies to the playing sound, raising the volume gradually and clearing the timer', async () => {
    const { engine } = await renderWithChangedSettings();
    await pressControl('Play');
    await pressControl('Reset all settings');

    await pressControl('Reset');

    expect(engine.setColour).toHaveBeenLastCalledWith('pink');
    expect(engine.setVolume).toHaveBeenLastCalledWith(0.5, 'gradual');
    expect(screen.getByText('No timer')).toBeOnTheScreen();
  });
});
