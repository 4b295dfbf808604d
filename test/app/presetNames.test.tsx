import { fireEvent, screen } from 'expo-router/testing-library';

import { buildNumberedPresets, buildPreset, getNames } from '@/test/fixtures/presets';
import { pressControl } from '@/test/support/interactions';
import {
  getListedNames,
  longPressRow,
  renderWithPresets,
  savePresetAs,
  submitName,
  typeName,
} from '@/test/support/presetScreens';
import { actAsync } from '@/test/support/renderApp';

const RAIN = buildPreset('Rain');
const DUPLICATE_ERROR = 'You already have a preset with this name.';

const getNameField = () => screen.getByLabelText('Preset name');

describe('saving', () => {
  it('acceptance check 10: "rain" beside "Rain" shows an inline error and saves nothing', async () => {
    const { getStoredPresets } = await renderWithPresets([RAIN], '/sound');

    await savePresetAs('rain');

    expect(screen.getByRole('alert')).toHaveTextContent(DUPLICATE_ERROR);
    expect(getNameField()).toHaveDisplayValue('rain');
    expect(getStoredPresets()).toEqual([RAIN]);
  });

  it.each([
    ['blank', '   ', 'Type a name for this preset.'],
    ['41-character', 'a'.repeat(41), 'Too long. Use up to 40 characters.'],
  ])('refuses a %s name with its own error', async (_, name, expectedError) => {
    const { getStoredPresets } = await renderWithPresets([]);

    await savePresetAs(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(getStoredPresets()).toEqual([]);
  });

  it('clears the error when the name is edited', async () => {
    await renderWithPresets([RAIN]);
    await savePresetAs('rain');

    await typeName('rain 2');

    expect(screen.queryByText(DUPLICATE_ERROR)).toBeNull();
  });

  it('counts an emoji sequence as one character', async () => {
    await renderWithPresets([]);
    await pressControl('Save as preset');

    await typeName('Nap 👨‍👩‍👧');

    expect(screen.getByLabelText('5 of 40 characters')).toHaveTextContent('5/40');
  });

  it("saves with the keyboard's return key, at the top of the list", async () => {
    await renderWithPresets([RAIN]);
    await pressControl('Save as preset');
    await typeName('Nap');

    await actAsync(() => fireEvent(getNameField(), 'submitEditing'));

    expect(getListedNames()).toEqual(['Nap', 'Rain']);
  });

  it('sends no command to the playing engine', async () => {
    const { getStoredPresets, engine } = await renderWithPresets([], '/sound');
    await pressControl('Play');
    jest.clearAllMocks();

    await savePresetAs('Rain');

    const calledCommands = Object.values(engine).filter(
      (command) => jest.isMockFunction(command) && command.mock.calls.length > 0,
    );
    expect(getNames(getStoredPresets())).toEqual(['Rain']);
    expect(calledCommands).toEqual([]);
  });

  it.each(['Rain', '<b>{{name}}</b>', '$t(common.play) $&'])(
    'confirms the name %s as plain text',
    async (name) => {
      await renderWithPresets([], '/sound');

      await savePresetAs(name);

      expect(screen.getByText(`Saved as “${name}”`)).toBeOnTheScreen();
    },
  );

  it('removes the confirmation after 5 s', async () => {
    const { adapters } = await renderWithPresets([], '/sound');
    await savePresetAs('Rain');

    await actAsync(() => adapters.clock.advance(5000));

    expect(screen.getByText('Save as preset')).toBeOnTheScreen();
  });

  it('states the limit of 500 presets before a name is typed', async () => {
    await renderWithPresets(buildNumberedPresets(500), '/sound');

    await pressControl('Save as preset');

    expect(screen.getByText('Evenhush holds up to 500 presets. Delete one to make room.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Preset name')).toBeNull();
  });
});

describe('typed text', () => {
  it('is kept when the sheet is swiped away', async () => {
    await renderWithPresets([]);
    await pressControl('Save as preset');
    await typeName('Half a na');

    await pressControl('Close');
    await pressControl('Save as preset');

    expect(getNameField()).toHaveDisplayValue('Half a na');
  });

  it.each(['Cancel', 'Save'])('is cleared by %s', async (buttonLabel) => {
    await renderWithPresets([]);
    await pressControl('Save as preset');
    await typeName('Rain');

    await pressControl(buttonLabel);
    await pressControl('Save as preset');

    expect(getNameField()).toHaveDisplayValue('');
  });

  it('does not carry over to the rename of another preset', async () => {
    await renderWithPresets([RAIN, buildPreset('Nap')]);
    await longPressRow('Rain');
    await typeName('Drizzle');
    await pressControl('Close');

    await longPressRow('Nap');

    expect(getNameField()).toHaveDisplayValue('Nap');
  });
});

describe('renaming', () => {
  it('accepts the same name in another case', async () => {
    await renderWithPresets([RAIN]);
    await longPressRow('Rain');

    await submitName('RAIN');

    expect(getListedNames()).toEqual(['RAIN']);
  });

  it("refuses another preset's name", async () => {
    const { getStoredPresets } = await renderWithPresets([RAIN, buildPreset('Nap')]);
    await longPressRow('Nap');

    await submitName(' rain ');

    expect(screen.getByRole('alert')).toHaveTextContent(DUPLICATE_ERROR);
    expect(getNames(getStoredPresets())).toEqual(['Rain', 'Nap']);
  });
});
