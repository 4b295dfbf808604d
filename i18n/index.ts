import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import about from '@/locales/en/about.json';
import adaptive from '@/locales/en/adaptive.json';
import common from '@/locales/en/common.json';
import night from '@/locales/en/night.json';
import notices from '@/locales/en/notices.json';
import notification from '@/locales/en/notification.json';
import player from '@/locales/en/player.json';
import presets from '@/locales/en/presets.json';
import sound from '@/locales/en/sound.json';
import soundShape from '@/locales/en/soundShape.json';
import timer from '@/locales/en/timer.json';

const englishStrings = {
  about,
  adaptive,
  common,
  night,
  notices,
  notification,
  player,
  presets,
  sound,
  soundShape,
  timer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

/** Components reach this instance through `useTranslation`; other code calls `i18nInstance.t`. */
export const i18nInstance = createInstance();

// The strings are bundled, so `initAsync: false` completes the initialisation before `init` returns.
void i18nInstance.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // React Native renders no HTML. `skipOnVariables` leaves `{{...}}` and `$t(...)` in a value uninterpreted.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
