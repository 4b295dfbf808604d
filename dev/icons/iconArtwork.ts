import { getArcPoint } from '@/components/soundShape/arcGeometry';
import { colourTokens } from '@/theme/colourTokens';

export const ICON_SIZE = 1024;

const CENTER = ICON_SIZE / 2;
const BAR_COUNT = 23;
const BAR_WIDTH = 36;
const BAR_START_RADIUS = 272;
const BAR_END_RADIUS = 372;
const TIP_START_RADIUS = BAR_END_RADIUS + 1.35 * BAR_WIDTH;

/** The length of the lift tip on each bar that has one, by bar index. */
const TIP_LENGTHS = { 4: 0, 5: 26, 6: 58, 7: 72, 8: 58, 9: 26, 10: 0 };

export interface IconStyle {
  /** At 1 the motif touches a circle as wide as the image. */
  scale: number;
  hasBackground: boolean;
  isMonochrome: boolean;
}

function drawBar(barIndex: number, startRadius: number, endRadius: number): string {
  const fraction = barIndex / (BAR_COUNT - 1);
  const start = getArcPoint(ICON_SIZE, startRadius, fraction);
  const end = getArcPoint(ICON_SIZE, endRadius, fraction);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}

function drawMotif(isMonochrome: boolean): string {
  const choosePaint = (paint: string): string => (isMonochrome ? colourTokens.text : paint);
  const bars = Array.from({ length: BAR_COUNT }, (_, index) =>
    drawBar(index, BAR_START_RADIUS, BAR_END_RADIUS),
  );
  const tips = Object.entries(TIP_LENGTHS).map(([index, length]) =>
    drawBar(Number(index), TIP_START_RADIUS, TIP_START_RADIUS + length),
  );
  return `
    <g fill="none" stroke-width="${BAR_WIDTH}" stroke-linecap="round">
      <path d="${bars.join('')}" stroke="${choosePaint('url(#bar)')}"/>
      <path d="${tips.join('')}" stroke="${choosePaint(colourTokens.lift)}"/>
    </g>
    <path d="M484 350A164 164 0 1 0 674 540A138 138 0 0 1 484 350Z" stroke-width="14" stroke-linejoin="round"
      fill="${choosePaint('url(#moon)')}" stroke="${choosePaint('url(#moon)')}"/>`;
}

/** Returns the SVG of a crescent moon inside the Sound Shape's arc. */
export function drawIcon({ scale, hasBackground, isMonochrome }: IconStyle): string {
  const background = ['canvas', 'tealGlow'].map(
    (id) => `<rect width="100%" height="100%" fill="url(#${id})"/>`,
  );
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE}" height="${ICON_SIZE}" display="block">
      <radialGradient id="canvas" cy="0.3" r="0.85">
        <stop stop-color="#292c86"/>
        <stop offset="0.45" stop-color="${colourTokens.indigoGlow}"/>
        <stop offset="1" stop-color="${colourTokens.canvas}"/>
      </radialGradient>
      <radialGradient id="tealGlow" cx="1" cy="1.05" r="0.6">
        <stop stop-color="${colourTokens.tealGlow}"/>
        <stop offset="1" stop-color="${colourTokens.tealGlow}" stop-opacity="0"/>
      </radialGradient>
      <radialGradient id="bar" gradientUnits="userSpaceOnUse" cx="${CENTER}" cy="${CENTER}" r="${BAR_END_RADIUS}">
        <stop offset="0.66" stop-color="${colourTokens.noiseBarBase}"/>
        <stop offset="1" stop-color="${colourTokens.link}"/>
      </radialGradient>
      <linearGradient id="moon" x2="0.6" y2="1">
        <stop stop-color="${colourTokens.text}"/>
        <stop offset="1" stop-color="#dbe3ff"/>
      </linearGradient>
      ${hasBackground ? background.join('') : ''}
      <g transform-origin="center" transform="scale(${scale}) translate(0 36)">
        ${drawMotif(isMonochrome)}
      </g>
    </svg>`;
}
