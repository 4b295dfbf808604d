import { fireEvent, screen } from 'expo-router/testing-library';

import { PresetSummary } from '@/components/presets/PresetSummary';
import { buildNumberedPresets, buildPreset } from '@/test/fixtures/presets';
import { pressControl } from '@/test/support/interactions';
import { getListedNames, getRowLabel, renderWithPresets, swipeRow } from '@/test/support/presetScreens';
import { actAsync } from '@/test/support/renderApp';

// Each render of a row calls PresetSummary with the row's name.
jest.mock('@/components/presets/PresetSummary', () => ({
  PresetSummary: jest.fn(jest.requireActual('@/components/presets/PresetSummary').PresetSummary),
}));

const RAIN = buildPreset('Rain', { colour: 'warmPink' });
const NAP = buildPreset('Nap', { colour: 'white' });
const PRESETS = [...buildNumberedPresets(498), RAIN, NAP];
const ROW_HEIGHT = 100;
const VIEWPORT = { width: 390, height: 600 };

function getRenderedRowNames() {
  const names = jest.mocked(PresetSummary).mock.calls.map(([props]) => props.name);
  return names.filter((name) => name !== undefined).sort();
}

/** Supplies the measurements that a phone would, scrolls to `rowIndex` and lets the list render its batches. */
async function scrollToRow(rowIndex: number) {
  const contentSize = { width: VIEWPORT.width, height: PRESETS.length * ROW_HEIGHT };
  const list = screen.getByTestId('preset-list');
  const cells = list.findAll((node) => typeof node.type === 'string' && 'onFocusCapture' in node.props);
  await actAsync(() => {
    fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
    fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
    cells.forEach((cell, index) =>
      fireEvent(cell, 'layout', {
        nativeEvent: { layout: { x: 0, y: index * ROW_HEIGHT, width: VIEWPORT.width, height: ROW_HEIGHT } },
      }),
    );
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
        contentSize,
        layoutMeasurement: VIEWPORT,
      },
    });
  });
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1)
    await actAsync(() => jest.advanceTimersByTime(100));
}

it('mounts a bounded window of 500 presets around the scroll position', async () => {
  await renderWithPresets(PRESETS);

  await scrollToRow(250);

  // Seven viewports of six rows, one more at each edge, and the first eight, which stay mounted.
  expect(getListedNames().length).toBeLessThanOrEqual(7 * 6 + 2 + 8);
  expect(getListedNames()).toContain('Preset 250');
});

it('renders only the two rows whose mark changes when another preset is applied', async () => {
  await renderWithPresets(PRESETS);
  await pressControl(getRowLabel('Rain'));
  jest.clearAllMocks();

  await pressControl(getRowLabel('Nap'));

  expect(getRenderedRowNames()).toEqual(['Nap', 'Rain']);
});

it('renders no remaining row when one is deleted', async () => {
  await renderWithPresets(PRESETS);
  const mountedNames = getListedNames();
  jest.clearAllMocks();

  await swipeRow(NAP);

  expect(getListedNames()[0]).toBe('Rain');
  expect(getRenderedRowNames().filter((name) => mountedNames.includes(name))).toEqual([]);
});
