import { expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { createTestApp } from '../support/testApp.js';

it.each([
  ['/matches?league=nba', 'league'],
  ['/matches?team=1&team=2', 'team'],
  ['/matches?status=finished', 'status'],
  ['/matches?team=a%00b', 'team'],
  ['/matches?from=tomorrow', 'from'],
  ['/matches?from=2027-02-30T00:00:00Z', 'from'],
  ['/matches?from=0000-01-01T00:00:00Z', 'from'],
  ['/matches?to=10000-01-01T00:00:00Z', 'to'],
  ['/matches?from=2027-01-02T00:00:00Z&to=2027-01-01T00:00:00Z', 'to'],
  ['/matches?limit=101', 'limit'],
  ['/matches?limit=0', 'limit'],
  ['/matches?cursor=broken', 'cursor'],
  ['/matches?order=up', 'order'],
  ['/standings', 'splitId'],
  ['/leagues?kind=minor', 'kind'],
  ['/news?category=rumour', 'category'],
  ['/search', 'q'],
  ['/search?q=%20a%20', 'q'],
  ['/search?q=a%00', 'q'],
  [`/search?q=${'a'.repeat(101)}`, 'q'],
  ['/teams/a%20b', 'id'],
  ['/media/logo.png', 'hash'],
  ['/streams/%22%3E%3Cb%3E', 'channel'],
])('refuses %s and names %s', async (url, parameter) => {
  const { app } = await createTestApp();

  const response = await app.inject(url);

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining(`Invalid ${parameter}: expected `),
  });
});

it.each([
  '/matches/404',
  '/teams/404',
  '/players/404',
  '/news/404',
  '/leagues/404',
  '/leagues/lec?splitId=404',
  '/standings?splitId=404',
  '/standings?splitId=1&stageId=404',
  '/calendars/teams/404.ics',
  '/calendars/leagues/404.ics',
  `/media/${'404'.repeat(11)}`,
])('answers %s with a 404 that names the id', async url => {
  const { app } = await createTestApp();

  const response = await app.inject(url);

  expect(response.statusCode).toBe(404);
  expect(response.json()).toEqual({ code: 'not_found', message: expect.stringContaining('with id "404') });
});

it.each(['/home', '/matches', '/leagues', '/news'])(
  "refuses an invalid bearer on %s although the guest's response is cached",
  async url => {
    const { app } = await createTestApp();
    await getJson(app, url);

    const response = await app.inject({ url, headers: { authorization: 'Bearer expired' } });

    expect(response.statusCode).toBe(401);
    expect(response.json().code).toBe('invalid_session');
  },
);
