// Colours that sit on artwork or video, and so do not follow the theme.
const fixedColors = {
  liveFill: '#E11D48',
  destructive: '#E11D48',
  onFill: '#FFFFFF',
  tileDark: '#111827',
  tileLight: '#F1F5F9',
  onTileDark: '#CBD5E1',
  video: '#000000',
  shadow: 'rgba(2, 6, 23, 0.25)',
  neutralAccent: '#5B8DEF',
  goldAccent: '#FBBF24',
  transparent: 'transparent',
};

/** The backgrounds of champions without an image, under `onFill` initials. */
export const championTileColors = [
  '#8A4B20',
  '#7A6420',
  '#3B6B35',
  '#1F6B66',
  '#27608F',
  '#4B4FA3',
  '#74449A',
  '#963A5E',
  '#4A586E',
];

export const darkPalette = {
  ...fixedColors,
  background: '#0B1120',
  surface: '#151E30',
  surfaceRaised: '#1F2A40',
  selectedSegment: '#1F2A40',
  border: '#26334B',
  track: '#475569',
  text: '#F1F5F9',
  textMuted: '#94A3B8',
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  primarySoft: 'rgba(45, 212, 191, 0.12)',
  live: '#FB7185',
  loss: '#FB7185',
  lossSoft: 'rgba(251, 113, 133, 0.14)',
  blueSide: '#60A5FA',
  redSide: '#FB7185',
  win: '#34D399',
  winSoft: 'rgba(52, 211, 153, 0.14)',
  star: '#FBBF24',
  warning: '#FCD34D',
  warningSoft: 'rgba(251, 191, 36, 0.12)',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  ...fixedColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEEF5',
  selectedSegment: '#FFFFFF',
  border: '#DDE3EC',
  track: '#B6C0CF',
  text: '#0F172A',
  textMuted: '#566379',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primarySoft: 'rgba(15, 118, 110, 0.06)',
  live: '#BE123C',
  loss: '#BE123C',
  lossSoft: '#FDE7EC',
  blueSide: '#1D4ED8',
  redSide: '#BE123C',
  win: '#047857',
  winSoft: '#DCF5EA',
  star: '#B45309',
  warning: '#92400E',
  warningSoft: 'rgba(245, 158, 11, 0.14)',
};
