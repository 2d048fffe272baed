import { hash } from 'node:crypto';
import escapeHtml from 'escape-html';
import { BODY_FONT, COLORS, DISPLAY_FONT } from '../brand.js';
import type { Language } from '../locales/registry.js';

export interface HtmlPage {
  html: string;
  /** Allows the page's own style and script, and no request. */
  contentSecurityPolicy: string;
}

interface PageContent {
  language: Language;
  title: string;
  style: string;
  bodyHtml: string;
  script?: string;
}

function renderColorProperties(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const BASE_STYLE = `
:root { color-scheme: light dark; ${renderColorProperties(COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${renderColorProperties(COLORS.dark)} } }
* { box-sizing: border-box; }
body { margin: 0; padding: 16px; background: var(--background); color: var(--text); font: 1rem/1.55 ${BODY_FONT}; }
h1 { margin: 16px 0 8px; font: 700 2rem/1.125 ${DISPLAY_FONT}; }
p { margin: 0; color: var(--textMuted); }
a:active { opacity: 0.8; }
a:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
`;

const LOGO = `<svg width="72" height="72" viewBox="9 9 90 90" role="img" aria-label="Laneside">
<rect x="10" y="10" width="88" height="88" rx="24" fill="${COLORS.dark.background}" stroke="${COLORS.dark.border}"/>
<path d="M32 58L62 28M46 80L76 50" stroke="${COLORS.dark.primary}" stroke-width="8" stroke-linecap="round"/>
<circle cx="54" cy="54" r="6" fill="${COLORS.dark.text}"/>
</svg>`;

function formatHashSource(source: string): string {
  return `'sha256-${hash('sha256', source, 'base64')}'`;
}

export function renderPage({ language, title, style, bodyHtml, script = '' }: PageContent): HtmlPage {
  const pageStyle = BASE_STYLE + style;
  return {
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src ${formatHashSource(pageStyle)}`,
      `script-src ${formatHashSource(script)}`,
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    html: `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Laneside</title>
<style>${pageStyle}</style>
</head>
<body>
<main>
${LOGO}
${bodyHtml}
</main>
<script>${script}</script>
</body>
</html>
`,
  };
}
