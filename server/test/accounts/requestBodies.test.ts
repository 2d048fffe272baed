import { expect, it } from 'vitest';
import { signUpClient } from '../support/accounts.js';
import { createTestApp } from '../support/testApp.js';

it.each([
  ['POST', '/auth/logout', 'application/json', 204],
  ['POST', '/auth/logout', 'application/x-www-form-urlencoded', 204],
  ['DELETE', '/account', 'application/json; charset=utf-8', 204],
  ['DELETE', '/favourites?kind=league&targetId=lec', 'application/json', 200],
])('accepts %s %s with the content type %s and no body', async (method, url, contentType, statusCode) => {
  const { app } = await createTestApp();
  const { headers } = await signUpClient(app);

  const response = await app.inject({ method, url, headers: { ...headers, 'content-type': contentType } });

  expect(response.statusCode).toBe(statusCode);
});

it.each(['text/plain', 'application/x-www-form-urlencoded'])(
  'refuses a body of type %s',
  async contentType => {
    const { app } = await createTestApp();

    const response = await app.inject({
      method: 'POST',
      url: '/auth/login',
      headers: { 'content-type': contentType },
      body: '{}',
    });

    expect(response.statusCode).toBe(415);
    expect(response.json().message).toEqual(expect.stringContaining('application/json'));
  },
);
