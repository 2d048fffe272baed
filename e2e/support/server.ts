import { randomBytes, randomUUID } from 'node:crypto';
import {
  assertSuccess,
  createAccount,
  sendJson,
  type Credentials,
  type FavouriteTarget,
} from '../../dev/accounts';
import type { MatchState } from '../../dev/feed/season/types';
import type { Push } from '../../dev/feed/state';
import { waitUntil } from '../../dev/waitUntil';
import type { Stack } from './stack';

export type TestUser = Credentials & { userId: string; token: string };

export function createCredentials(): Credentials {
  return { email: `user-${randomBytes(4).toString('hex')}@laneside.test`, password: 'correct horse' };
}

export async function createUser({ apiUrl }: Stack, favourites: FavouriteTarget[] = []): Promise<TestUser> {
  const credentials = createCredentials();
  const { user, token } = await createAccount(apiUrl, credentials, favourites);
  return { ...credentials, userId: user.userId, token };
}

/**
 * Creates a user who has a registered phone and the default preferences. Once this user has received a push,
 * a test can conclude that another user will not.
 */
export async function createReferenceUser(stack: Stack, favourites: FavouriteTarget[]): Promise<TestUser> {
  const user = await createUser(stack, favourites);
  await assertSuccess(
    await sendJson(
      'PUT',
      `${stack.apiUrl}/devices`,
      { channelId: randomUUID(), platform: 'ios' },
      user.token,
    ),
  );
  return user;
}

export async function listFavouriteIds({ apiUrl }: Stack, { token }: TestUser): Promise<string[]> {
  const response = await fetch(`${apiUrl}/favourites`, { headers: { authorization: `Bearer ${token}` } });
  await assertSuccess(response);
  const { items } = (await response.json()) as { items: FavouriteTarget[] };
  return items.map(item => item.targetId);
}

export function listPushes({ feed }: Stack, user: TestUser, eventKeyPrefix = ''): Push[] {
  return feed.pushes.filter(push => push.userId === user.userId && push.eventKey.startsWith(eventKeyPrefix));
}

/** Waits until the API serves the given version of each match. */
export async function waitForIngest({ apiUrl }: Stack, matches: MatchState[]): Promise<void> {
  for (const { id, modifiedAt } of matches) {
    await waitUntil(`the ingest of match ${id}`, async () => {
      const response = await fetch(`${apiUrl}/matches/${id}`);
      return response.ok && Date.parse((await response.json()).updatedAt) >= modifiedAt;
    });
  }
}
