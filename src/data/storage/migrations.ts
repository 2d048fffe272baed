import { getSliceStorageKey } from './keys';

/** Converts the state stored under `key` to the next format version. Returns `state` for a key that it does not change. */
type Migration = (key: string, state: unknown) => unknown;

/** Version 1 had no quiet hours, so they start off when its preferences are migrated. */
function addQuietHours(state: unknown): unknown {
  return Object.assign({}, state, {
    quietHours: { isEnabled: false, startMinute: 23 * 60, endMinute: 8 * 60 },
  });
}

/** A link request held one star or bell, or null. */
function listPendingTargets(state: unknown): unknown {
  const { magicLinkRequest: request } = state as { magicLinkRequest: { pendingTarget: unknown } | null };
  const pendingTargets = request?.pendingTarget ? [request.pendingTarget] : [];
  return { magicLinkRequest: request && { ...request, pendingTargets } };
}

function migrateVersion1(key: string, state: unknown): unknown {
  if (key === getSliceStorageKey('preferences')) return addQuietHours(state);
  if (key === getSliceStorageKey('signIn')) return listPendingTargets(state);
  return state;
}

/** The migration at index n converts version n + 1. Appending one raises the format version. */
export const MIGRATIONS: Migration[] = [migrateVersion1];
