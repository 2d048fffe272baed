import type { Session } from '@domain/types';

import type { DataLayer } from '../dataContext';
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

/** Discards the session and its queue at once, with or without a connection. */
export function signOut({ store, getApi }: DataLayer): void {
  const session = selectSession(store.getState());
  if (!session) return;
  // If this request fails, the server's session expires unused: no copy of its token remains.
  getApi(session.token)
    .POST('/auth/logout')
    .catch(() => undefined);
  store.dispatch(sessionEnded({ userId: session.user.userId, reason: 'signed-out' }));
}

/** Changes nothing on the device unless the server confirms the deletion. */
export async function deleteAccount(dataLayer: DataLayer): Promise<void> {
  const { token, user } = requireSession(dataLayer);
  await dataLayer.getApi(token).DELETE('/account');
  dataLayer.store.dispatch(sessionEnded({ userId: user.userId, reason: 'deleted' }));
}
