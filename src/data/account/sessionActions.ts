import { createAction } from '@reduxjs/toolkit';

import type { Session } from '@domain/types';

import type { DataLayer } from '../dataContext';
import { invalidateResources } from '../queries/invalidation';
import { selectQueue } from '../store/queue';
import { revocationQueued } from '../store/revocations';
import { passwordSet, selectSession, sessionEnded } from '../store/session';
import { flushQueue } from '../sync/flushQueue';
import { isAccountDeleted } from './accountStatus';

/** A requested sign-out waits for the user's decision, because queued changes could not be sent. */
export const signOutBlocked = createAction<{ unsentCount: number }>('session/signOutBlocked');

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
  invalidateResources(dataLayer.queryClient, ['account']);
}

export async function requestEmailConfirmation(dataLayer: DataLayer, language: string): Promise<void> {
  await dataLayer
    .getApi(requireSession(dataLayer).token)
    .POST('/account/confirmation-link', { body: { language } });
}

export async function confirmEmail(dataLayer: DataLayer, token: string): Promise<void> {
  await dataLayer.getApi(requireSession(dataLayer).token).POST('/account/confirmation', { body: { token } });
  invalidateResources(dataLayer.queryClient, ['account']);
}

/** Discards the session and its queue at once. The server is told as soon as it can be reached. */
export function signOut({ store }: DataLayer): void {
  const session = selectSession(store.getState());
  if (!session) return;
  store.dispatch(revocationQueued(session.token));
  store.dispatch(sessionEnded({ userId: session.user.userId, reason: 'signed-out' }));
}

/** Sends the queued changes, then signs out, or dispatches `signOutBlocked` when some remain. */
export async function requestSignOut(dataLayer: DataLayer): Promise<void> {
  const { store } = dataLayer;
  const { token } = requireSession(dataLayer);
  await flushQueue(dataLayer);
  if (selectSession(store.getState())?.token !== token) return;

  const unsentCount = selectQueue(store.getState()).length;
  if (unsentCount === 0) signOut(dataLayer);
  else store.dispatch(signOutBlocked({ unsentCount }));
}

/** Changes nothing on the device unless the server confirms the deletion. */
export async function deleteAccount(dataLayer: DataLayer): Promise<void> {
  const { token, user } = requireSession(dataLayer);
  try {
    await dataLayer.getApi(token).DELETE('/account');
  } catch (error) {
    // The response of this or an earlier deletion can be lost.
    if (!(await isAccountDeleted(dataLayer, user.userId))) throw error;
  }
  dataLayer.store.dispatch(sessionEnded({ userId: user.userId, reason: 'deleted' }));
}
