import escapeHtml from 'escape-html';
import type { Config } from '../../config.js';
import { PRIVACY_POLICIES } from '../locales/privacyPolicies.generated.js';
import { LANGUAGES, LOCALES, type Language } from '../locales/registry.js';
import { renderPage, type HtmlPage } from './layout.js';

interface Article {
  title: string;
  summary: string;
  topics: { title: string; body: string }[];
}

const STYLE = `
main { max-width: 640px; margin: 16px auto; overflow-wrap: anywhere; }
h1 + p { margin-bottom: 24px; color: var(--text); }
section { margin-top: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
h2 { margin: 0 0 4px; font-size: 1rem; }
a { display: inline-block; padding: 10px 0; color: var(--primary); font-weight: 600; }
nav { display: flex; flex-wrap: wrap; gap: 0 24px; margin-top: 16px; }
a[aria-current="true"] { color: var(--textMuted); text-decoration: none; }
`;

function renderSection(title: string, bodyHtml: string): string {
  return `<section><h2>${escapeHtml(title)}</h2>${bodyHtml}</section>`;
}

function renderOperator(language: Language, { operatorName, operatorEmail }: Config): string {
  const nameHtml = operatorName ? `<p>${escapeHtml(operatorName)}</p>` : '';
  const email = operatorEmail && escapeHtml(operatorEmail);
  const bodyHtml = nameHtml + (email ? `<a href="mailto:${email}">${email}</a>` : '');
  return bodyHtml && renderSection(PRIVACY_POLICIES[language].operatorTitle, bodyHtml);
}

function renderLanguageLinks(currentLanguage: Language): string {
  const links = LANGUAGES.map(
    language =>
      `<a href="?language=${language}" lang="${language}" aria-current="${language === currentLanguage}">${LOCALES[language].name}</a>`,
  );
  return `<nav>${links.join('')}</nav>`;
}

function renderArticle(language: Language, config: Config, { title, summary, topics }: Article): HtmlPage {
  const bodyHtml = [
    `<h1>${escapeHtml(title)}</h1>`,
    `<p>${escapeHtml(summary)}</p>`,
    ...topics.map(topic => renderSection(topic.title, `<p>${escapeHtml(topic.body)}</p>`)),
    renderOperator(language, config),
    renderLanguageLinks(language),
  ].join('\n');
  return renderPage({ language, title, style: STYLE, bodyHtml });
}

export function renderPrivacyPage(language: Language, config: Config): HtmlPage {
  return renderArticle(language, config, PRIVACY_POLICIES[language]);
}

export function renderDeletionPage(language: Language, config: Config): HtmlPage {
  const { title, summary, inApp, byMail } = LOCALES[language].deletionPage;
  return renderArticle(language, config, {
    title,
    summary,
    topics: config.operatorEmail ? [inApp, byMail] : [inApp],
  });
}
