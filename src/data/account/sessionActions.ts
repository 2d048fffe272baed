import type { Session } from '@domain/types';

import type { DataLayer } from '../dataContext';
import { revocationQueued } from '../store/revocations';
import { passwordSet, selectSession, sessionEnded } from '../store/session';

function requireSession({ store }: DataLayer): Session {
  const session = selectSession(store.getState());
  if (!session) throw new Error('Expected a signed-in user, found no session');
  return session;
}

export async function savePassword(
  dataLayer: DataLayer,
  body: { password: string; currentPassword?: string },
): Promise<void> {
  await dataLayer.getApi(requireSession(dataLayer).token).PUT('/account/password', { body });
  dataLayer.store.dispatch(passwordSet());
}

/** Discards the session and its queue at once. The server is told as soon as it can be reached. */
export function signOut({ store }: DataLayer): void {
  const session = selectSession(store.getState());
  if (!session) return;
  store.dispatch(revocationQueued(session.token));
  store.dispatch(sessionEnded({ userId: session.user.userId, reason: 'signed-out' }));
}

/** Changes nothing on the device unless the server confirms the deletion. */
export async function deleteAccount(dataLayer: DataLayer): Promise<void> {
  const { token, user } = requireSession(dataLayer);
  await dataLayer.getApi(token).DELETE('/account');
  dataLayer.store.dispatch(sessionEnded({ userId: user.userId, reason: 'deleted' }));
}
