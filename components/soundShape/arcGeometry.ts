export interface Point {
  x: number;
  y: number;
}

/** Angles run clockwise from 3 o'clock, as in SVG, so the arc opens downwards. */
const ARC_START_DEGREES = 135;
export const ARC_SWEEP_DEGREES = 270;

/** Returns the radius at which the bars start, in a square of side `size`. */
export function getArcInnerRadius(size: number): number {
  return 0.3 * size;
}

/** Returns the point at `fraction` (0 to 1) of the arc, at `radius` from the centre of a square of side `size`. */
export function getArcPoint(size: number, radius: number, fraction: number): Point {
  const angleRadians = ((ARC_START_DEGREES + fraction * ARC_SWEEP_DEGREES) * Math.PI) / 180;
  return { x: size / 2 + radius * Math.cos(angleRadians), y: size / 2 + radius * Math.sin(angleRadians) };
}
