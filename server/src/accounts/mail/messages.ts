import escapeHtml from 'escape-html';
import { LINK_LIFETIME_MINUTES } from '../magicLinkQueries.js';
import { BODY_FONT, COLORS, DISPLAY_FONT } from './brand.js';

interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  action?: { label: string; url: string };
  note: string;
}

export interface RenderedMail {
  subject: string;
  text: string;
  html: string;
}

const { light, dark } = COLORS;
const TAGLINE = 'Laneside · League of Legends esports';

function renderText({ heading, introduction, action, note }: MailContent): string {
  const actionParagraphs = action ? [`${action.label}:\n${action.url}`] : [];
  return `${[heading, introduction, ...actionParagraphs, note, TAGLINE].join('\n\n')}\n`;
}

function renderAction({ label, url }: { label: string; url: string }): string {
  const href = escapeHtml(url);
  return `<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr>
<td class="button" align="center" style="background:${light.primary};border-radius:14px">
<a href="${href}" style="display:block;padding:16px 24px;font-size:16px;line-height:20px;font-weight:600;color:${light.onPrimary};text-decoration:none">${label}</a>
</td></tr></table>
<p class="muted" style="margin:20px 0 24px;font-size:13px;line-height:18px;color:${light.textMuted}">If the button does nothing, open this address:<br>
<a class="accent" href="${href}" style="color:${light.primary};word-break:break-all">${href}</a></p>`;
}

/** Uses tables and inline styles, which every mail client supports, and no remote image. */
function renderHtml({ subject, heading, introduction, action, note }: MailContent): string {
  return `<!doctype html>
<html lang="en">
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
<p class="text" style="margin:0 0 24px;font-size:16px;line-height:25px;color:${light.text}">${introduction}</p>
${action ? renderAction(action) : ''}
<p class="muted" style="margin:0;padding-top:20px;border-top:1px solid ${light.border};font-size:13px;line-height:18px;color:${light.textMuted}">${note}</p>
</td></tr>
<tr><td class="muted" align="center" style="padding-top:16px;font-size:12px;line-height:16px;color:${light.textMuted}">${TAGLINE}</td></tr>
</table>
</td></tr></table>
</body>
</html>
`;
}

function renderMail(content: MailContent): RenderedMail {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}

const LINK_INSTRUCTIONS = `Open this email on the phone that asked for it. The link works once, for ${LINK_LIFETIME_MINUTES} minutes.`;

export function renderSignInMail(url: string): RenderedMail {
  return renderMail({
    subject: 'Your Laneside sign-in link',
    heading: 'Sign in to Laneside',
    introduction: LINK_INSTRUCTIONS,
    action: { label: 'Sign in', url },
    note: 'Didn’t ask for this? You can ignore it. Nobody can sign in without this link, so don’t forward it.',
  });
}

export function renderSignUpMail(url: string): RenderedMail {
  return renderMail({
    subject: 'Finish creating your Laneside account',
    heading: 'Welcome to Laneside',
    introduction: `You’re one tap from following your teams. ${LINK_INSTRUCTIONS}`,
    action: { label: 'Create my account', url },
    note: 'Didn’t ask for this? You can ignore it. No account is created without this link.',
  });
}

export function renderUnknownAddressMail(): RenderedMail {
  return renderMail({
    subject: 'No Laneside account for this address',
    heading: 'No account yet',
    introduction:
      'Someone asked to sign in to Laneside with this address, but it has no account. If that was you, open the app and create an account, or try the address you signed up with.',
    note: 'Didn’t ask for this? You can ignore it. Nothing has been created.',
  });
}
