import { darkPalette, lightPalette } from './palettes';

const TEXT_COLORS = ['text', 'textMuted', 'primary', 'live', 'loss', 'win', 'warning'];
const SURFACE_COLORS = ['background', 'surface', 'surfaceRaised'];
const PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACE_COLORS.map(surface => [text, surface])),
  ['onPrimary', 'primary'],
  ['onFill', 'liveFill'],
  ['onTileDark', 'tileDark'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [getLuminance(first), getLuminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('the %s palette', (_, palette) => {
  it.each(PAIRS)('gives %s on %s a contrast of at least 4.5', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
