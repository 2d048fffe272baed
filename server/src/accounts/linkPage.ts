import { hash } from 'node:crypto';
import escapeHtml from 'escape-html';
import { LINK_LIFETIME_MINUTES } from './magicLinkQueries.js';
import { BODY_FONT, COLORS, DISPLAY_FONT } from './mail/brand.js';

function renderColorProperties(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const STYLE = `
:root { color-scheme: light dark; ${renderColorProperties(COLORS.light)} }
@media (prefers-color-scheme: dark) { :root { ${renderColorProperties(COLORS.dark)} } }
* { box-sizing: border-box; }
body { display: grid; place-items: center; min-height: 100dvh; margin: 0; padding: 16px;
  background: var(--background); color: var(--text); font: 1rem/1.55 ${BODY_FONT}; }
main { width: 100%; max-width: 400px; padding: 32px 24px 24px; border: 1px solid var(--border);
  border-radius: 24px; background: var(--surface); text-align: center; }
h1 { margin: 16px 0 8px; font: 700 2rem/1.125 ${DISPLAY_FONT}; }
p { margin: 0; color: var(--textMuted); }
a { display: block; margin: 24px 0 20px; padding: 14px 24px; border-radius: 14px;
  background: var(--primary); color: var(--onPrimary); font-weight: 600; text-decoration: none; }
a:active { opacity: 0.8; }
a:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
small { display: block; color: var(--textMuted); font-size: 0.8125rem; line-height: 1.4; }
`;

const SCRIPT = `
function showState() {
  const token = /^#token=([\\w-]+)/.exec(location.hash)?.[1];
  const link = document.querySelector('a');
  link.href = link.dataset.url + token;
  document.getElementById('ready').hidden = !token;
  document.getElementById('incomplete').hidden = Boolean(token);
}
showState();
addEventListener('hashchange', showState);
`;

function formatHashSource(source: string): string {
  return `'sha256-${hash('sha256', source, 'base64')}'`;
}

export const LINK_PAGE_POLICY = [
  "default-src 'none'",
  `style-src ${formatHashSource(STYLE)}`,
  `script-src ${formatHashSource(SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The page makes no request, so a mail scanner that opens it cannot use up the token. */
export function renderLinkPage(appLinkPrefix: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Sign in to Laneside</title>
<style>${STYLE}</style>
</head>
<body>
<main>
<svg width="72" height="72" viewBox="10 10 88 88" role="img" aria-label="Laneside">
<rect x="10" y="10" width="88" height="88" rx="24" fill="${COLORS.dark.background}"/>
<path d="M32 58L62 28M46 80L76 50" stroke="${COLORS.dark.primary}" stroke-width="8" stroke-linecap="round"/>
<circle cx="54" cy="54" r="6" fill="${COLORS.dark.text}"/>
</svg>
<section id="ready" hidden>
<h1>Almost there</h1>
<p>Open the app to finish signing in.</p>
<a data-url="${escapeHtml(appLinkPrefix)}auth/magic?token=">Open Laneside</a>
<small>Use the phone that asked for this link. It works once, for ${LINK_LIFETIME_MINUTES} minutes.</small>
</section>
<section id="incomplete" hidden>
<h1>This link is incomplete</h1>
<p>Tap the button in the email again, or ask for a new link in the app.</p>
</section>
<noscript>
<h1>JavaScript is off</h1>
<p>Turn it on and reload this page to open Laneside.</p>
</noscript>
</main>
<script>${SCRIPT}</script>
</body>
</html>
`;
}
