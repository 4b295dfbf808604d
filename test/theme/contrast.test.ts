import { type ColourToken, colourTokens, getMaxFontScale, noiseTints, textStyles } from '@/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Returns [red, green, blue, alpha] of `#rrggbb` or `rgba(r, g, b, a)`. */
function parseColour(colour: string): number[] {
  if (!colour.startsWith('#')) return colour.match(/[\d.]+/g)!.map(Number);
  return [...[1, 3, 5].map((index) => parseInt(colour.slice(index, index + 2), 16)), 1];
}

/** Composites `colours`, the bottom layer first, and returns the relative luminance of WCAG 2.2. */
function getLuminance(colours: string[]): number {
  const [red, green, blue] = colours
    .map(parseColour)
    .reduce((below, above) => below.map((channel, index) => channel + (above[index] - channel) * above[3]))
    .map((channel) => channel / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, backgroundLayers: string[]): number {
  const luminances = [getLuminance([...backgroundLayers, foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The opaque colours that can lie under everything else. Each glow is brightest at its centre. */
const BACKDROPS: ColourToken[] = ['canvas', 'indigoGlow', 'tealGlow', 'sheet', 'raised', 'bottomBar'];

/** Returns the lowest contrast of `foreground` on `layers` over any backdrop. */
function getLowestContrast(foreground: string, layers: ColourToken[]): number {
  const getLayerColours = (backdrop: ColourToken) =>
    [backdrop, ...layers].map((token) => colourTokens[token]);
  return Math.min(...BACKDROPS.map((backdrop) => getContrast(foreground, getLayerColours(backdrop))));
}

it.each([
  ['#ffffff', ['#000000'], 21],
  ['#767676', ['#ffffff'], 4.54],
  ['rgba(255, 255, 255, 0.5)', ['#000000'], 5.28],
])('computes the contrast of %s on %s as %d', (foreground, layers, expectedContrast) => {
  expect(getContrast(foreground, layers)).toBeCloseTo(expectedContrast, 1);
});

const TEXT_COLOURS: ColourToken[] = ['text', 'softText', 'link', 'lift', 'danger'];
const SURFACES: ColourToken[][] = [[], ['panel'], ['selectedPanel'], ['panel', 'inset']];

it.each<[ColourToken, ColourToken[]]>([
  ...TEXT_COLOURS.flatMap((text) => SURFACES.map((layers): [ColourToken, ColourToken[]] => [text, layers])),
  ['text', ['action']],
  ['text', ['dangerSurface']],
  ['placeholderText', ['sheet', 'inset']],
  ['nightText', ['nightCanvas']],
])('gives %s on %j a text contrast of at least 4.5', (token, layers) => {
  expect(getLowestContrast(colourTokens[token], layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each<[ColourToken, ColourToken[]]>([
  ['track', ['panel']],
  ['filledTrack', ['panel']],
  ['thumb', ['track']],
  ['thumb', ['action']],
  ['action', ['panel', 'inset']],
  ['selectedPanelBorder', ['selectedPanel']],
  ['link', ['linkSurface']],
  ['nightBorder', ['nightCanvas']],
])('gives %s on %j a control contrast of at least 3', (token, layers) => {
  expect(getLowestContrast(colourTokens[token], layers)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

it.each(Object.entries(noiseTints))('gives the %s thumbnail a contrast of at least 3', (_, tint) => {
  expect(getLowestContrast(tint, ['selectedPanel'])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});

it('has no text under 11 px', () => {
  expect(Math.min(...Object.values(textStyles).map((style) => style.fontSize))).toBeGreaterThanOrEqual(11);
});

it.each(['heading', 'strong', 'paragraph', 'footnote', 'label'] as const)(
  'lets %s text reach 200 %%',
  (variant) => {
    expect(getMaxFontScale(variant)).toBe(2);
  },
);
