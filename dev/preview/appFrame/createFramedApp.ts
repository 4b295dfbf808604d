import { loadAsync } from 'expo-font';
import type { ComponentType } from 'react';

import { createAppRoot } from '@/bootstrap/registerApp';

import type { PreviewPhone } from '../phone/previewPhone';
import { simulateFontScale } from './simulateFontScale';
import { simulateSafeArea } from './simulateSafeArea';
import { supportSheetTextInput } from './supportSheetTextInput';
import './framedApp.css';

const LARGE_FONT_SCALE = 2;

/** Supplies what react-native-web lacks, then returns the app's root component. Runs inside the iframe. */
export function createFramedApp({ adapters, conditions }: PreviewPhone): ComponentType {
  supportSheetTextInput();
  // On a phone, the native build contains the icon font.
  loadAsync('Ionicons', require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf')).catch(
    adapters.reportError,
  );
  document.body.classList.add('framed-app');
  simulateSafeArea(conditions);
  if (conditions.getState().isTextLarge) simulateFontScale(LARGE_FONT_SCALE);
  return createAppRoot(adapters);
}
