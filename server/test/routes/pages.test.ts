import { describe, expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { createTestApp } from '../support/testApp.js';

const OPERATOR = { OPERATOR_NAME: 'Mid & Jungle <Ltd>', OPERATOR_EMAIL: 'privacy@example.com' };

describe.each(['/privacy', '/delete-account'])('GET %s', url => {
  it.each(['<p>Mid &amp; Jungle &lt;Ltd&gt;</p>', 'href="mailto:privacy@example.com"'])(
    'shows %s',
    async html => {
      const { app } = await createTestApp({ environment: OPERATOR });

      expect((await app.inject(url)).body).toContain(html);
    },
  );

  it('mentions no operator and no address to write to when none is set', async () => {
    const { app } = await createTestApp();

    const response = await app.inject(url);

    expect(response.statusCode).toBe(200);
    expect(response.body).not.toMatch(/Who runs|address below|undefined/);
  });
});

it.each([
  ['/privacy', undefined, '<h1>Privacy</h1>'],
  ['/privacy', 'de-CH, fr-FR;q=0.9, en;q=0.8', '<h1>Confidentialité</h1>'],
  ['/privacy?language=es', 'fr', '<h1>Privacidad</h1>'],
  ['/delete-account', 'fr', '<h1>Supprimer votre compte</h1>'],
  ['/auth/magic', 'es', '>Abrir Laneside</a>'],
])('answers %s with Accept-Language %s in that language', async (url, acceptLanguage, html) => {
  const { app } = await createTestApp();

  const response = await app.inject({
    url,
    headers: acceptLanguage && { 'accept-language': acceptLanguage },
  });

  expect(response.body).toContain(html);
});

it('gives the app the operator', async () => {
  const { app } = await createTestApp({ environment: OPERATOR });

  expect(await getJson(app, '/about')).toMatchObject({
    operatorName: OPERATOR.OPERATOR_NAME,
    operatorEmail: OPERATOR.OPERATOR_EMAIL,
  });
});
