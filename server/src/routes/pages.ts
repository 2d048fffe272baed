import { z } from 'zod';
import { selectLanguage, type Language } from '../accounts/locales/registry.js';
import type { HtmlPage } from '../accounts/pages/layout.js';
import { renderLinkPage } from '../accounts/pages/linkPage.js';
import { renderDeletionPage, renderPrivacyPage } from '../accounts/pages/policyPages.js';
import type { Dependencies } from '../dependencies.js';
import { describeContent, errorResponses } from '../schemas.js';
import type { Api } from './api.js';

const pageQuerySchema = z.object({
  language: z.string().max(35).optional().describe('A language tag; Accept-Language by default'),
});

/** The pages that people open in a browser. */
export function registerPageRoutes(app: Api, { config, appLinkPrefix }: Dependencies): void {
  function registerPage(path: string, operationId: string, render: (language: Language) => HtmlPage): void {
    const response = { 200: describeContent('text/html'), ...errorResponses };
    app.get(
      path,
      { schema: { operationId, querystring: pageQuerySchema, response } },
      ({ query, headers }, reply) => {
        const { html, contentSecurityPolicy } = render(
          selectLanguage(query.language ?? headers['accept-language']),
        );
        reply.type('text/html; charset=utf-8');
        reply.headers({
          'content-security-policy': contentSecurityPolicy,
          'cache-control': 'private, no-store',
        });
        return html;
      },
    );
  }

  registerPage('/auth/magic', 'getMagicLinkPage', language => renderLinkPage(language, appLinkPrefix));
  registerPage('/privacy', 'getPrivacyPage', language => renderPrivacyPage(language, config));
  registerPage('/delete-account', 'getDeletionPage', language => renderDeletionPage(language, config));
}
