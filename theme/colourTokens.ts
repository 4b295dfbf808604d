import type { NoiseColour } from '@/types/settings';

/** Every colour of the interface. Translucent values are composited over `canvas` and its two glows. */
export const colourTokens = {
  canvas: '#0b0f19',
  indigoGlow: '#1e2060',
  tealGlow: '#0c343a',
  sheet: '#11151f',
  raised: '#242936',
  /** The opaque pill at the bottom of a screen, under which the content scrolls. */
  bottomBar: '#1c2448',
  scrim: '#000000',

  panel: 'rgba(255, 255, 255, 0.07)',
  panelBorder: 'rgba(255, 255, 255, 0.13)',
  selectedPanel: 'rgba(255, 255, 255, 0.15)',
  selectedPanelBorder: 'rgba(255, 255, 255, 0.55)',
  /** The recessed background of segments and text fields. */
  inset: 'rgba(0, 0, 0, 0.32)',
  divider: 'rgba(255, 255, 255, 0.09)',

  text: '#ffffff',
  softText: '#c6cadb',
  placeholderText: '#9298ad',
  action: '#4169e6',
  actionGlow: 'rgba(65, 105, 230, 0.45)',
  link: '#b4c5ff',
  linkSurface: 'rgba(65, 105, 230, 0.22)',
  /** Adaptive change, wherever it appears. */
  lift: '#ffb59b',
  danger: '#ffa8a8',
  dangerSurface: '#b3323f',

  track: '#82879b',
  filledTrack: '#a3b9ff',
  thumb: '#eef1ff',
  shadow: 'rgba(0, 0, 0, 0.45)',

  noiseBarBase: '#4169e6',
  noiseBarTip: '#9db4ff',
  roomOutline: '#ffffff',

  nightCanvas: '#000000',
  nightText: '#b9775a',
  nightBorder: '#8a5943',
} as const;

export type ColourToken = keyof typeof colourTokens;

/** The tint that identifies each noise colour in thumbnails. */
export const noiseTints: Record<NoiseColour, string> = {
  white: '#e8ecff',
  pink: '#f7a8c8',
  warmPink: '#ffb59b',
  brown: '#d9a877',
  deepBrown: '#c4926c',
  fan: '#7fd8cc',
};
