import { fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DOCUMENT_KEY } from '@/services/storage/documentFile';
import { buildDocumentText } from '@/test/fixtures/presets';
import type { Preset } from '@/types/settings';

import { pressControl } from './interactions';
import { actAsync, renderApp } from './renderApp';

export const EMPTY_MESSAGE = 'No presets yet. Tune a sound and save it.';

/** Launches the app at `path` with `text` as the stored document. */
export async function renderWithDocument(path: string, text: string) {
  const app = await renderApp(path, {
    prepareAdapters: ({ storage }) => storage.items.set(DOCUMENT_KEY, text),
  });
  return {
    ...app,
    getSettings: () => app.stores.settings.getState().settings,
    getStoredPresets: (): Preset[] => JSON.parse(app.adapters.storage.items.get(DOCUMENT_KEY)!).presets,
  };
}

/** `presets` is in stored order, oldest first. */
export function renderWithPresets(presets: Preset[], path = '/presets') {
  return renderWithDocument(path, buildDocumentText(presets));
}

/** Returns a matcher for the accessible name of a preset's row. */
export function getRowLabel(name: string) {
  return new RegExp(`^${name}, .*, volume`);
}

/** Returns the names of the mounted rows, from the top. */
export function getListedNames(): string[] {
  const menuButtons = screen.queryAllByLabelText(/^Options for /);
  return menuButtons.map((button) => button.props.accessibilityLabel.replace('Options for ', ''));
}

export async function typeName(name: string) {
  await actAsync(() => fireEvent.changeText(screen.getByLabelText('Preset name'), name));
}

export async function submitName(name: string) {
  await typeName(name);
  await pressControl('Save');
}

export async function savePresetAs(name: string) {
  await pressControl('Save as preset');
  await submitName(name);
}

export async function longPressRow(name: string) {
  await actAsync(() => fireEvent(screen.getByLabelText(getRowLabel(name)), 'longPress'));
}

export async function selectMenuAction(name: string, action: string) {
  await pressControl(`Options for ${name}`);
  await pressControl(action);
}

interface SwipeOptions {
  translationX?: number;
  velocityX?: number;
  endState?: State;
}

export async function swipeRow(
  { id }: Preset,
  { translationX = -200, velocityX = 0, endState = State.END }: SwipeOptions = {},
) {
  await actAsync(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: endState, translationX, velocityX },
    ]),
  );
  // The worklets mock calls back through `queueMicrotask`, which Jest's fake timers replace.
  await actAsync(() => jest.runAllTicks());
}
