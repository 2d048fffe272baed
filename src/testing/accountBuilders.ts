import { getTargetId, type FavouriteTarget } from '@domain/followChanges';
import type { Favourite, NotificationPrefs, UserProfile } from '@domain/types';

import { buildTeam } from './builders';

const USER_ID = '11111111-1111-4111-8111-111111111111';

export function buildUser(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    userId: USER_ID,
    email: 'fan@example.com',
    createdAt: '2026-01-15T12:00:00.000Z',
    hasPassword: true,
    ...overrides,
  };
}

export function buildFavourite(target: FavouriteTarget = { kind: 'team', team: buildTeam() }): Favourite {
  return {
    userId: USER_ID,
    targetId: getTargetId(target),
    alertLevel: 'all',
    createdAt: '2026-01-15T12:00:00.000Z',
    ...(target.kind === 'team'
      ? { ...target, nextMatch: target.nextMatch ?? null, nextTableMatch: target.nextTableMatch ?? null }
      : target),
  };
}

export function buildNotificationPrefs(overrides: Partial<NotificationPrefs> = {}): NotificationPrefs {
  return {
    userId: USER_ID,
    enabled: true,
    matchStart: true,
    matchStartLeadMin: 15,
    results: true,
    highlights: true,
    news: true,
    players: true,
    ...overrides,
  };
}
