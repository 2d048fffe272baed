import { championTileColors, darkPalette, lightPalette } from './palettes';

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'live', 'loss', 'win', 'warning', 'blueSide', 'redSide'];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];
const PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACE_COLORS.map(surface => [text, surface])),
  ['onPrimary', 'primary'],
  ['onFill', 'liveFill'],
  ['onTileDark', 'tileDark'],
];

function parseChannels(hex) {
  return [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = parseChannels(hex)
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

/** The opaque colour of the `rgba()` value `tint` over `surface`. */
function blendColors(tint, surface) {
  const [red, green, blue, alpha] = tint.match(/[\d.]+/g).map(Number);
  const channels = [red, green, blue].map((value, index) =>
    Math.round(value * alpha + parseChannels(surface)[index] * (1 - alpha)),
  );
  return `#${channels.map(value => value.toString(16).padStart(2, '0')).join('')}`;
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('the %s palette', (_, palette) => {
  it.each(PAIRS)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    ['primary', 'primarySoft'],
    ['warning', 'warningSoft'],
  ])('gives %s on %s over the background a contrast of at least 4.5', (text, tint) => {
    const surface = blendColors(palette[tint], palette.background);

    expect(getContrast(palette[text], surface)).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(championTileColors)('gives initials on the champion tile %s a contrast of 4.5', tileColor => {
  expect(getContrast(darkPalette.onFill, tileColor)).toBeGreaterThanOrEqual(4.5);
});
