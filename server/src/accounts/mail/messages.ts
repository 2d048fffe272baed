import escapeHtml from 'escape-html';
import { BODY_FONT, COLORS, DISPLAY_FONT } from '../brand.js';
import { LOCALES, type Language } from '../locales/registry.js';
import type { MagicLinkIntent } from '../magicLinkQueries.js';
import type { User } from '../users.js';

interface MailContent {
  language: Language;
  subject: string;
  heading: string;
  body: string;
  /** What the action would remove, set apart from the body. */
  warning?: string;
  action?: { label: string; url: string };
  note: string;
}

export interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

const { light, dark } = COLORS;

function renderText({ language, heading, body, warning, action, note }: MailContent): string {
  const actionText = action && `${action.label}\n${action.url}`;
  const parts = [heading, body, warning, actionText, note, LOCALES[language].mail.tagline];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}

function renderParagraph(text: string): string {
  return `<p class="text" style="margin:0 0 24px;font-size:16px;line-height:25px;color:${light.text}">${text}</p>`;
}

function renderWarning(text: string): string {
  return `<p class="text page" style="margin:0 0 24px;padding:12px 16px;border-radius:12px;background:${light.background};font-size:14px;line-height:21px;font-weight:600;color:${light.text}">${text}</p>`;
}

function renderAction(language: Language, { label, url }: { label: string; url: string }): string {
  const href = escapeHtml(url);
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
<td class="button" align="center" style="background:${light.primary};border-radius:14px">
<a href="${href}" style="display:block;padding:16px 24px;font-size:16px;line-height:20px;font-weight:600;color:${light.onPrimary};text-decoration:none">${label}</a>
</td></tr></table>
<p class="muted" style="margin:20px 0 24px;font-size:13px;line-height:18px;color:${light.textMuted}">${LOCALES[language].mail.buttonFallback}<br>
<a class="accent" href="${href}" style="color:${light.primary};word-break:break-all">${href}</a></p>`;
}

/** Uses tables and inline styles, which every mail client supports, and no remote image. */
function renderHtml({ language, subject, heading, body, warning, action, note }: MailContent): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${subject}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: ${dark.background} !important; }
  .card { background: ${dark.surface} !important; border-color: ${dark.border} !important; }
  .text { color: ${dark.text} !important; }
  .muted { color: ${dark.textMuted} !important; border-color: ${dark.border} !important; }
  .accent { color: ${dark.primary} !important; }
  .button { background: ${dark.primary} !important; }
  .button a { color: ${dark.onPrimary} !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:${light.background}">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${BODY_FONT}">
<tr><td class="text" style="padding:0 4px 16px;font:700 22px/26px ${DISPLAY_FONT};letter-spacing:1px;color:${light.text}"><span class="accent" style="color:${light.primary}" aria-hidden="true">/</span> LANESIDE</td></tr>
<tr><td class="card" style="padding:32px 24px 24px;background:${light.surface};border:1px solid ${light.border};border-radius:16px">
<h1 class="text" style="margin:0 0 12px;font:700 28px/32px ${DISPLAY_FONT};color:${light.text}">${heading}</h1>
${renderParagraph(body)}
${warning ? renderWarning(warning) : ''}
${action ? renderAction(language, action) : ''}
<p class="muted" style="margin:0;padding-top:20px;border-top:1px solid ${light.border};font-size:13px;line-height:18px;color:${light.textMuted}">${note}</p>
</td></tr>
<tr><td class="muted" align="center" style="padding-top:16px;font-size:12px;line-height:16px;color:${light.textMuted}">${LOCALES[language].mail.tagline}</td></tr>
</table>
</td></tr></table>
</body>
</html>
`;
}

function renderMail(content: MailContent): RenderedMail {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}

interface LinkMailOptions {
  language: Language;
  intent: MagicLinkIntent;
  /** Undefined when the link creates the account. */
  user: User | undefined;
  url: string;
}

export function renderLinkMail({ language, intent, user, url }: LinkMailOptions): RenderedMail {
  const { mail } = LOCALES[language];
  const { introduction, button, ...text } = mail[user && intent === 'sign-up' ? 'sign-in' : intent];
  const action = { label: button, url };
  if (intent === 'confirm-email') return renderMail({ ...text, language, body: introduction, action });
  return renderMail({
    ...text,
    language,
    body: `${introduction} ${mail.linkInstructions}`,
    warning: user && !user.isEmailVerified ? mail.unconfirmedWarning : undefined,
    action,
  });
}

export function renderUnknownAddressMail(language: Language): RenderedMail {
  const { introduction, ...text } = LOCALES[language].mail.unknownAddress;
  return renderMail({ ...text, language, body: introduction });
}
