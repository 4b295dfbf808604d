import type { ComponentType } from 'react';
import { TextInput } from 'react-native';

import { createAppRoot } from '@/bootstrap/registerApp';

import type { PreviewPhone } from '../phone/previewPhone';
import { simulateFontScale } from './simulateFontScale';
import { simulateSafeArea } from './simulateSafeArea';
import './framedApp.css';

const LARGE_FONT_SCALE = 2;

/** Supplies what react-native-web lacks, then returns the app's root component. Runs inside the iframe. */
export function createFramedApp({ adapters, conditions }: PreviewPhone): ComponentType {
  // @gorhom/bottom-sheet 5.2 calls this on blur. react-native-web 0.21 has it only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
  document.body.classList.add('framed-app');
  simulateSafeArea(conditions);
  if (conditions.getState().isTextLarge) simulateFontScale(LARGE_FONT_SCALE);
  return createAppRoot(adapters);
}
