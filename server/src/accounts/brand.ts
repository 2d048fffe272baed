/** The brand's colours, shared by the mails and the pages. */
export const COLORS = {
  light: {
    background: '#F4F6FA',
    surface: '#FFFFFF',
    border: '#DDE3EC',
    text: '#0F172A',
    textMuted: '#566379',
    primary: '#0F766E',
    onPrimary: '#FFFFFF',
  },
  dark: {
    background: '#0B1120',
    surface: '#151E30',
    border: '#26334B',
    text: '#F1F5F9',
    textMuted: '#94A3B8',
    primary: '#2DD4BF',
    onPrimary: '#042F2E',
  },
} as const;

export const BODY_FONT = "Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
export const DISPLAY_FONT = `'Barlow Condensed', 'Avenir Next Condensed', 'Roboto Condensed', ${BODY_FONT}`;
