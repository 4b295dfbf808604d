import { createManualClock } from '@/dev/standIns/manualClock';
import { createPresetsStore } from '@/stores/presetsStore';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import { buildNumberedPresets, buildPreset, getNames } from '@/test/fixtures/presets';

const NOW = '2027-01-12T23:00:00.000Z';
const [RAIN, NAP, HOTEL] = ['Rain', 'Nap', 'Hotel'].map((name) => buildPreset(name));

function createStoreWith(presets = [RAIN, NAP, HOTEL]) {
  const store = createPresetsStore(createManualClock(Date.parse(NOW)));
  store.setState({ presets });
  return { ...store.getState(), getPresets: () => store.getState().presets };
}

describe('savePreset', () => {
  it('stores the trimmed name, the seven preset settings and the time', () => {
    const { savePreset, getPresets } = createStoreWith([]);

    savePreset(' Rainy ', DEFAULT_SETTINGS);

    expect(getPresets()).toEqual([
      {
        id: expect.stringMatching(/^[\w-]{21}$/),
        name: 'Rainy',
        colour: 'pink',
        tone: 50,
        volume: 0.5,
        adaptiveOn: false,
        adaptiveMode: 'changes',
        response: 'balanced',
        maxLiftDb: 6,
        createdAt: NOW,
        updatedAt: NOW,
      },
    ]);
  });

  it('accepts the 500th preset', () => {
    expect(createStoreWith(buildNumberedPresets(499)).savePreset('Last', DEFAULT_SETTINGS)).toBeNull();
  });

  it('refuses the 501st preset', () => {
    const { savePreset, getPresets } = createStoreWith(buildNumberedPresets(500));

    expect(savePreset('Extra', DEFAULT_SETTINGS)).toBe('limitReached');
    expect(getPresets()).toHaveLength(500);
  });
});

describe('renamePreset', () => {
  it('accepts the same name in another case, and changes only the name and updatedAt', () => {
    const { renamePreset, getPresets } = createStoreWith();

    renamePreset(RAIN.id, 'RAIN');

    expect(getPresets()).toEqual([{ ...RAIN, name: 'RAIN', updatedAt: NOW }, NAP, HOTEL]);
  });

  it('refuses the name of another preset', () => {
    const { renamePreset, getPresets } = createStoreWith();

    expect(renamePreset(RAIN.id, 'nap')).toBe('duplicate');
    expect(getPresets()).toEqual([RAIN, NAP, HOTEL]);
  });
});

it('keeps the id and name when the settings come from another preset', () => {
  const { updatePresetSettings, getPresets } = createStoreWith([RAIN]);

  updatePresetSettings(RAIN.id, buildPreset('Other', { colour: 'fan' }));

  expect(getPresets()).toEqual([{ ...RAIN, colour: 'fan', updatedAt: NOW }]);
});

it('deletes nothing for an unknown id', () => {
  const { deletePreset, getPresets } = createStoreWith();

  expect(deletePreset('unknown')).toBeNull();
  expect(getPresets()).toEqual([RAIN, NAP, HOTEL]);
});

describe('restorePreset', () => {
  it('restores the same index after another preset was saved', () => {
    const { deletePreset, savePreset, restorePreset, getPresets } = createStoreWith();
    const deletedPreset = deletePreset(NAP.id)!;
    savePreset('New', DEFAULT_SETTINGS);

    restorePreset(deletedPreset);

    expect(getNames(getPresets())).toEqual(['Rain', 'Nap', 'Hotel', 'New']);
  });

  it('keeps both presets when the name was reused', () => {
    const { deletePreset, savePreset, restorePreset, getPresets } = createStoreWith([RAIN]);
    const deletedPreset = deletePreset(RAIN.id)!;
    savePreset('rain', DEFAULT_SETTINGS);

    restorePreset(deletedPreset);

    expect(getNames(getPresets())).toEqual(['Rain (2)', 'rain']);
  });

  it('exceeds the limit rather than lose a preset', () => {
    const { deletePreset, savePreset, restorePreset, getPresets } = createStoreWith(
      buildNumberedPresets(500),
    );
    const deletedPreset = deletePreset('id-Preset 1')!;
    savePreset('New', DEFAULT_SETTINGS);

    restorePreset(deletedPreset);

    expect(getPresets()).toHaveLength(501);
  });

  it('restores once when called twice', () => {
    const { deletePreset, restorePreset, getPresets } = createStoreWith([RAIN]);
    const deletedPreset = deletePreset(RAIN.id)!;

    restorePreset(deletedPreset);
    restorePreset(deletedPreset);

    expect(getPresets()).toEqual([RAIN]);
  });
});
