import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildLeague, buildMatch, buildPage, buildTeam } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { languageChosen } from '../store/preferences';
import { setFollowed } from '../sync/setFollowed';

const match = buildMatch({ startTime: '2099-01-23T16:00:00Z' });
const routes = { 'GET /notifications/scheduled': buildPage([buildScheduledAlert(match)]) };
const WOLVES = { kind: 'team', team: buildTeam() };
const LEC = { kind: 'league', league: buildLeague() };
const REMINDER = { kind: 'reminder', matchId: match.id };

/** Returns the ids of the triggers that remain after the change. */
async function setFollowedOffline(account, target, isActive) {
  const app = await renderDataHook(() => null, { user: buildUser(), routes, account });
  await app.setOnline(false);
  await app.runAction(() => setFollowed(app.dataLayer, target, isActive));
  return [...app.services.pushChannel.scheduled.keys()];
}

it.each([
  ['its team is removed', { favourites: [buildFavourite()] }, WOLVES, false],
  ['its team is muted', { favourites: [buildFavourite()] }, { ...WOLVES, alertLevel: 'muted' }, true],
  ['its bell is switched off', { reminderMatchIds: [match.id] }, REMINDER, false],
])('cancels a start alert offline when %s', async (_case, account, target, isActive) => {
  expect(await setFollowedOffline(account, target, isActive)).toEqual([]);
});

it('keeps the start alert of a removed team while its league is followed', async () => {
  const account = { favourites: [buildFavourite(), buildFavourite(LEC)] };

  expect(await setFollowedOffline(account, WOLVES, false)).toEqual([`match-start:${match.id}`]);
});

it('cancels a start alert when its team is removed after a launch without a connection', async () => {
  const account = { favourites: [buildFavourite()] };
  const firstLaunch = await renderDataHook(() => null, { user: buildUser(), routes, account });
  const { pushChannel } = firstLaunch.services;
  const device = await firstLaunch.kill();
  const app = await renderDataHook(() => null, { ...device, isOnline: false, services: { pushChannel } });

  await app.runAction(() => setFollowed(app.dataLayer, WOLVES, false));

  expect(pushChannel.scheduled.size).toBe(0);
});

describe('after a removal is sent, while the list of start alerts fails to load', () => {
  async function removeTeam() {
    const account = { favourites: [buildFavourite()] };
    const app = await renderDataHook(() => null, { user: buildUser(), routes, account });
    await app.setOnline(false);
    await app.runAction(() => setFollowed(app.dataLayer, WOLVES, false));
    app.api.setRoute('GET /notifications/scheduled', buildFailure());
    await app.setOnline(true);
    await app.runAction(() => undefined);
    return app;
  }

  it('does not schedule the alert again from the earlier list', async () => {
    const app = await removeTeam();

    await app.runAction(() => app.dataLayer.store.dispatch(languageChosen('fr')));

    expect(app.services.pushChannel.scheduled.size).toBe(0);
  });

  it('schedules the alert again when the team is added back', async () => {
    const app = await removeTeam();

    await app.runAction(() => setFollowed(app.dataLayer, WOLVES, true));

    expect(app.services.pushChannel.scheduled.size).toBe(1);
  });
});
