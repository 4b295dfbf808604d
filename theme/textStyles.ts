import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import type { TextStyle } from 'react-native';

/** Imported by weight, because the package root would bundle all seven weights. */
export const fontSources = { Manrope_300Light, Manrope_500Medium, Manrope_700Bold };

const LIGHT: keyof typeof fontSources = 'Manrope_300Light';
const MEDIUM: keyof typeof fontSources = 'Manrope_500Medium';
const BOLD: keyof typeof fontSources = 'Manrope_700Bold';

export const textStyles = {
  nightClock: { fontFamily: LIGHT, fontSize: 76, lineHeight: 96 },
  hero: { fontFamily: BOLD, fontSize: 48, lineHeight: 60, letterSpacing: -1, fontVariant: ['tabular-nums'] },
  numeral: { fontFamily: BOLD, fontSize: 36, lineHeight: 46, fontVariant: ['tabular-nums'] },
  headline: { fontFamily: BOLD, fontSize: 26, lineHeight: 34, letterSpacing: -0.3 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  paragraph: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  footnote: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  strongFootnote: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD, fontSize: 11, lineHeight: 16, letterSpacing: 2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

/** Returns the limit of the system font scale: 200 % for reading sizes, less for text that is already large. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyles[variant].fontSize));
}
