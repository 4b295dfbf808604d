/** Gaps and padding in dp, on a 4 dp scale. */
export const space = {
  x1: 4,
  x2: 8,
  x3: 12,
  x4: 16,
  x5: 20,
  x6: 24,
  x8: 32,
} as const;

export const radii = {
  small: 16,
  medium: 24,
  large: 32,
  pill: 999,
} as const;

/** The least width and height of anything that can be pressed, in dp. */
export const MIN_TARGET_SIZE = 48;

/** On a tablet, the content is a centred column of this width, in dp. */
export const MAX_CONTENT_WIDTH = 520;

export const SLIDER_THUMB_SIZE = 26;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.38;
