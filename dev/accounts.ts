import { getPlayer, getTeam } from './feed/season/teams';
import type { FeedState } from './feed/state';
import { waitUntil } from './waitUntil';

export interface Credentials {
  email: string;
  password: string;
}

export interface FavouriteTarget {
  kind: 'team' | 'league' | 'player';
  targetId: string;
}

export interface Session {
  token: string;
  user: { userId: string; email: string };
}

export const TEST_LOGIN: Credentials = { email: 'fan@laneside.test', password: 'sample-wolves' };

const TEST_LOGIN_FAVOURITES: FavouriteTarget[] = [
  ...['DRG', 'TGR', 'FOX', 'WLF'].map(getTeamTarget),
  { kind: 'league', targetId: 'lck' },
  { kind: 'league', targetId: 'lec' },
  { kind: 'player', targetId: String(getPlayer('Tundra').id) },
];

export function getTeamTarget(code: string): FavouriteTarget {
  return { kind: 'team', targetId: String(getTeam(code).id) };
}

export function sendJson(method: string, url: string, body: object, token?: string): Promise<Response> {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}

export async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
}

/** Signs up through the API, and adds each favourite as soon as the server has ingested its target. */
export async function createAccount(
  apiUrl: string,
  credentials: Credentials,
  favourites: FavouriteTarget[],
): Promise<Session> {
  const signUpResponse = await sendJson('POST', `${apiUrl}/auth/signup`, credentials);
  await assertSuccess(signUpResponse);
  const session = (await signUpResponse.json()) as Session;
  for (const favourite of favourites) {
    await waitUntil(`the ingest of ${favourite.kind} ${favourite.targetId}`, async () => {
      const response = await sendJson('PUT', `${apiUrl}/favourites`, favourite, session.token);
      if (response.status !== 404) await assertSuccess(response);
      return response.ok;
    });
  }
  return session;
}

/** Waits for a mail to `email` whose subject matches, and returns its link. */
export async function waitForMailLink(feed: FeedState, email: string, subject = /./): Promise<string> {
  const findLink = (): string | undefined =>
    feed.mails.find(mail => mail.to === email && subject.test(mail.subject))?.links[0];
  await waitUntil(`a mail to ${email}`, async () => findLink() !== undefined);
  return findLink() ?? '';
}

export function getLinkToken(link: string): string {
  return new URL(link).hash.replace('#token=', '');
}

/** Creates the test login with its favourites and a confirmed address. */
export async function createTestLogin({ apiUrl, feed }: { apiUrl: string; feed: FeedState }): Promise<void> {
  const session = await createAccount(apiUrl, TEST_LOGIN, TEST_LOGIN_FAVOURITES);
  const token = getLinkToken(await waitForMailLink(feed, TEST_LOGIN.email));
  await assertSuccess(await sendJson('POST', `${apiUrl}/account/confirmation`, { token }, session.token));
}
