import { getTargetId, type FollowChange, type FollowTarget } from '@domain/followChanges';

import type { ApiClient } from '../api/client';

/** Resolves to the target as the server holds it after the latest change won, or null when it is not set. */
export async function sendChange(api: ApiClient, change: FollowChange): Promise<FollowTarget | null> {
  const { target, isActive } = change;
  const changedAt = new Date(change.changedAt).toISOString();

  if (target.kind === 'reminder') {
    const fields = { matchId: target.matchId, changedAt };
    const { isSet } = await (isActive
      ? api.PUT('/reminders', { body: fields })
      : api.DELETE('/reminders', { params: { query: fields } }));
    return isSet ? target : null;
  }

  const fields = { kind: target.kind, targetId: getTargetId(target), changedAt };
  const { favourite } = await (isActive
    ? api.PUT('/favourites', { body: { ...fields, alertLevel: target.alertLevel } })
    : api.DELETE('/favourites', { params: { query: fields } }));
  return favourite;
}
