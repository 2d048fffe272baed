import { randomBytes, randomUUID } from 'node:crypto';
import {
  assertSuccess,
  createAccount,
  sendJson,
  type Credentials,
  type FavouriteTarget,
  type Session,
} from '../../dev/accounts';
import type { MatchState } from '../../dev/feed/season/types';
import type { Push } from '../../dev/feed/state';
import { waitUntil } from '../../dev/waitUntil';
import type { Stack } from './stack';

export type Fan = Credentials & Session;

export function createCredentials(): Credentials {
  return { email: `fan-${randomBytes(4).toString('hex')}@laneside.test`, password: 'correct horse' };
}

export async function createFan({ apiUrl }: Stack, favourites: FavouriteTarget[] = []): Promise<Fan> {
  const credentials = createCredentials();
  return { ...credentials, ...(await createAccount(apiUrl, credentials, favourites)) };
}

/**
 * Creates a fan who has a registered phone and the default preferences. Once this fan has received a push,
 * a test can conclude that another fan will not.
 */
export async function createReferenceFan(stack: Stack, favourites: FavouriteTarget[]): Promise<Fan> {
  const fan = await createFan(stack, favourites);
  await assertSuccess(
    await sendJson('PUT', `${stack.apiUrl}/devices`, { channelId: randomUUID(), platform: 'ios' }, fan.token),
  );
  return fan;
}

export async function listFavouriteIds({ apiUrl }: Stack, { token }: Fan): Promise<string[]> {
  const response = await fetch(`${apiUrl}/favourites`, { headers: { authorization: `Bearer ${token}` } });
  await assertSuccess(response);
  const { items } = (await response.json()) as { items: FavouriteTarget[] };
  return items.map(item => item.targetId);
}

export function listPushes({ feed }: Stack, fan: Fan, eventKeyPrefix = ''): Push[] {
  return feed.pushes.filter(
    push => push.userId === fan.user.userId && push.eventKey.startsWith(eventKeyPrefix),
  );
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
