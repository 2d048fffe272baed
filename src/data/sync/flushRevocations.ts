import { getErrorCode } from '../api/errors';
import type { DataLayer } from '../dataContext';
import { revocationSettled } from '../store/revocations';

async function revokeToken({ store, getApi }: DataLayer, token: string): Promise<void> {
  try {
    // iOS may label a POST without a content type as a form, which the server refuses.
    await getApi(token).POST('/auth/logout', { headers: { 'Content-Type': 'text/plain' } });
  } catch (error) {
    if (getErrorCode(error) !== 'invalid_session') return;
  }
  store.dispatch(revocationSettled(token));
}

/** Ends signed-out sessions, and with them their device registrations. Resolves to whether none remains. */
export async function flushRevocations(dataLayer: DataLayer): Promise<boolean> {
  const { store } = dataLayer;
  await Promise.all(store.getState().revocations.map(token => revokeToken(dataLayer, token)));
  return store.getState().revocations.length === 0;
}
