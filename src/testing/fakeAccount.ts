import type { FavouriteTarget } from '@domain/followChanges';
import type { Account, Favourite, NotificationPrefs } from '@domain/types';

import { buildFavourite, buildNotificationPrefs, buildUser } from './accountBuilders';
import { buildLeague, buildPage, buildPlayerWithTeam, buildTeam } from './builders';
import type { FakeRequest, Responder } from './fakeResponses';

/** What the server holds for the signed-in user. */
export interface FakeAccount {
  favourites: Favourite[];
  reminderMatchIds: string[];
  notificationPrefs: NotificationPrefs;
}

export function getFakeToken(user: { userId: string }): string {
  return `token-${user.userId}`;
}

/** The body of `GET /favourites`. */
export function buildFavouriteList(favourites: Favourite[], reminderMatchIds: string[] = []) {
  return { ...buildPage(favourites), reminderMatchIds };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return { ...buildUser(), isEmailVerified: true, needsCurrentPassword: true, ...overrides };
}

function buildTarget(kind: string, id: string): FavouriteTarget {
  if (kind === 'league') return { kind, league: buildLeague({ id }) };
  if (kind === 'player') return { kind, player: buildPlayerWithTeam({ id }) };
  return { kind: 'team', team: buildTeam({ id }) };
}

function startSession({ body }: FakeRequest) {
  const user = buildUser({ email: body.email });
  return { token: getFakeToken(user), user };
}

export function createAccountRoutes(initialAccount: Partial<FakeAccount>) {
  const account: FakeAccount = {
    favourites: [],
    reminderMatchIds: [],
    notificationPrefs: buildNotificationPrefs(),
    ...initialAccount,
  };
  const knownFavourites = [...account.favourites];

  function isTarget(fields: Record<string, string>) {
    return (favourite: Favourite) => favourite.kind === fields.kind && favourite.targetId === fields.targetId;
  }

  function removeFavourite(fields: Record<string, string>) {
    account.favourites = account.favourites.filter(favourite => !isTarget(fields)(favourite));
    return { favourite: null };
  }

  function removeReminder(fields: Record<string, string>) {
    account.reminderMatchIds = account.reminderMatchIds.filter(matchId => matchId !== fields.matchId);
    return { isSet: false };
  }

  const accountRoutes: Record<string, Responder> = {
    'POST /auth/login': startSession,
    'POST /auth/signup': startSession,
    'POST /auth/magic': ({ body }) => ({ requestSecret: body.requestSecret }),
    'POST /auth/logout': () => undefined,
    'GET /auth/account-status': { isDeleted: false },
    'GET /account': buildAccount(),
    'POST /account/confirmation': () => undefined,
    'POST /account/confirmation-link': () => undefined,
    'DELETE /account': () => undefined,
    'PUT /account/password': () => undefined,
    'GET /favourites': () => buildFavouriteList(account.favourites, account.reminderMatchIds),
    'PUT /favourites': ({ body }) => {
      removeFavourite(body);
      const known =
        knownFavourites.find(isTarget(body)) ?? buildFavourite(buildTarget(body.kind, body.targetId));
      const favourite = { ...known, alertLevel: body.alertLevel ?? known.alertLevel };
      account.favourites.push(favourite);
      return { favourite };
    },
    'DELETE /favourites': ({ query }) => removeFavourite(query),
    'PUT /reminders': ({ body }) => {
      removeReminder(body);
      account.reminderMatchIds.push(body.matchId);
      return { isSet: true };
    },
    'DELETE /reminders': ({ query }) => removeReminder(query),
    'GET /notification-prefs': () => account.notificationPrefs,
    'PUT /notification-prefs': ({ body }) => Object.assign(account.notificationPrefs, body),
    'PUT /devices': () => undefined,
    'DELETE /devices': () => undefined,
    'GET /notifications': buildPage([]),
    'GET /notifications/scheduled': buildPage([]),
  };

  return { account, accountRoutes };
}
