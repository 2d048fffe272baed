export interface LogoColors {
  /** The logo's most common saturated colour, or null for a monochrome logo. */
  accentColor: string | null;
  /** The background on which the logo is legible. */
  logoBackground: 'light' | 'dark';
}

type Color = [red: number, green: number, blue: number];

const MIN_ALPHA = 128;
const MIN_CHROMA = 48;
const MIN_ACCENT_SHARE = 0.03;
/** A pixel with a lower luma, on a scale of 255, disappears on a dark background. */
const MIN_VISIBLE_LUMA = 72;
const MIN_VISIBLE_SHARE = 0.35;

function listOpaqueColors(rgbaPixels: Buffer): Color[] {
  const colors: Color[] = [];
  for (let offset = 0; offset < rgbaPixels.length; offset += 4) {
    const [red = 0, green = 0, blue = 0, alpha = 0] = rgbaPixels.subarray(offset, offset + 4);
    if (alpha >= MIN_ALPHA) colors.push([red, green, blue]);
  }
  return colors;
}

function formatMeanColor(colors: Color[]): string {
  const means = ([0, 1, 2] as const).map(channel =>
    Math.round(colors.reduce((sum, color) => sum + color[channel], 0) / colors.length),
  );
  return `#${Buffer.from(means).toString('hex')}`;
}

function findAccentColor(colors: Color[]): string | null {
  const buckets = new Map<string, Color[]>();
  for (const color of colors) {
    if (Math.max(...color) - Math.min(...color) < MIN_CHROMA) continue;
    // The two high bits of each channel group similar shades.
    const key = color.map(value => value >> 6).join();
    const bucket = buckets.get(key) ?? [];
    bucket.push(color);
    buckets.set(key, bucket);
  }
  const [largest] = [...buckets.values()].toSorted((a, b) => b.length - a.length);
  return largest && largest.length >= colors.length * MIN_ACCENT_SHARE ? formatMeanColor(largest) : null;
}

export function analyzeLogoColors(rgbaPixels: Buffer): LogoColors {
  const colors = listOpaqueColors(rgbaPixels);
  const visibleColors = colors.filter(
    ([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue >= MIN_VISIBLE_LUMA,
  );
  return {
    accentColor: findAccentColor(colors),
    logoBackground: visibleColors.length >= colors.length * MIN_VISIBLE_SHARE ? 'dark' : 'light',
  };
}
