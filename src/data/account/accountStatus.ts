import type { DataLayer } from '../dataContext';
import { queueDiscarded } from '../store/queue';
import { selectUserId } from '../store/session';

/** A 401 does not say whether the session expired or its account was deleted. */
export async function isAccountDeleted({ getApi }: DataLayer, userId: string): Promise<boolean> {
  const { isDeleted } = await getApi().GET('/auth/account-status', { params: { query: { userId } } });
  return isDeleted;
}

/** The queue of an ended session waits for its user's next sign-in, unless the account no longer exists. */
export async function discardQueuesOfDeletedAccounts(dataLayer: DataLayer): Promise<void> {
  const { store } = dataLayer;
  const state = store.getState();
  const signedOutUserIds = Object.keys(state.queue).filter(userId => userId !== selectUserId(state));
  for (const userId of signedOutUserIds) {
    if (await isAccountDeleted(dataLayer, userId)) store.dispatch(queueDiscarded(userId));
  }
}
