import escapeHtml from 'escape-html';
import { LOCALES, type Language } from '../locales/registry.js';
import { renderPage, type HtmlPage } from './layout.js';

const STYLE = `
body { display: grid; place-items: center; min-height: 100dvh; }
main { width: 100%; max-width: 400px; padding: 32px 24px 24px; border: 1px solid var(--border);
  border-radius: 24px; background: var(--surface); text-align: center; }
a { display: block; margin: 24px 0 20px; padding: 14px 24px; border-radius: 14px;
  background: var(--primary); color: var(--onPrimary); font-weight: 600; text-decoration: none; }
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

/** The page makes no request, so a mail scanner that opens it cannot use up the token. */
export function renderLinkPage(language: Language, appLinkPrefix: string): HtmlPage {
  const text = LOCALES[language].linkPage;
  const bodyHtml = `<section id="ready" hidden>
<h1>${text.heading}</h1>
<p>${text.introduction}</p>
<a data-url="${escapeHtml(appLinkPrefix)}auth/magic?token=">${text.button}</a>
<small>${text.note}</small>
</section>
<section id="incomplete" hidden>
<h1>${text.incompleteHeading}</h1>
<p>${text.incompleteHint}</p>
</section>
<noscript>
<h1>${text.noScriptHeading}</h1>
<p>${text.noScriptHint}</p>
</noscript>`;
  return renderPage({ language, title: text.button, style: STYLE, bodyHtml, script: SCRIPT });
}
