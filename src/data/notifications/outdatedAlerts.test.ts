import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildMatchDetail, buildPage } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';

import { useMatch } from '../queries/matches';
import { languageChosen } from '../store/preferences';

const SCHEDULED_ROUTE = 'GET /notifications/scheduled';
const MATCH = buildMatch({ startTime: '2099-01-23T16:00:00Z', updatedAt: '2027-01-02T00:00:00Z' });
const MATCH_ROUTE = `GET /matches/${MATCH.id}`;
const ALERT = buildScheduledAlert(MATCH);
const NEWER_MATCH = { ...MATCH, updatedAt: '2027-01-03T00:00:00Z' };
const MOVED_MATCH = { ...NEWER_MATCH, startTime: '2099-01-23T19:00:00Z' };
const MOVED_FIRE_AT = Date.parse('2099-01-23T18:45:00Z');

/** Schedules the alert of `MATCH`. Every later request for the list fails. */
async function scheduleAlert() {
  const routes = { [SCHEDULED_ROUTE]: buildPage([ALERT]), [MATCH_ROUTE]: buildMatchDetail(MATCH) };
  const app = await renderDataHook(() => useMatch(MATCH.id), { user: buildUser(), routes });
  app.api.setRoute(SCHEDULED_ROUTE, buildFailure());
  return app;
}

async function fetchMatch(app, match) {
  app.api.setRoute(MATCH_ROUTE, buildMatchDetail(match));
  await app.runAction(() => app.getValue().retry());
}

function getFireAt(app) {
  return app.services.pushChannel.scheduled.get(ALERT.eventKey)?.fireAt;
}

it.each(['postponed', 'cancelled', 'live'])('cancels the alert when a fetched match is %s', async status => {
  const app = await scheduleAlert();

  await fetchMatch(app, { ...NEWER_MATCH, status });

  expect(getFireAt(app)).toBeUndefined();
});

it('moves the alert when a fetched match has moved', async () => {
  const app = await scheduleAlert();

  await fetchMatch(app, MOVED_MATCH);

  expect(getFireAt(app)).toBeCloseTo(MOVED_FIRE_AT, -4);
});

it('ignores a fetched match that is older than the listed one', async () => {
  const app = await scheduleAlert();

  await fetchMatch(app, { ...MATCH, status: 'postponed', updatedAt: '2027-01-01T00:00:00Z' });

  expect(getFireAt(app)).toBeCloseTo(Date.parse(ALERT.fireAt), -4);
});

it('moves the alert on a stream event', async () => {
  const app = await scheduleAlert();

  await app.sendEvent('match', MOVED_MATCH);
  await advanceTime(50);

  expect(getFireAt(app)).toBeCloseTo(MOVED_FIRE_AT, -4);
});

it('cancels the alert on a message that the match is cancelled', async () => {
  const app = await scheduleAlert();
  const match = { ...NEWER_MATCH, status: 'cancelled' };

  await app.sendEvent('notification', buildPushMessage({ type: 'match-cancelled', eventKey: 'key', match }));
  await advanceTime(50);

  expect(getFireAt(app)).toBeUndefined();
});

it('cancels the alert on a stream event after a launch that could not load the list', async () => {
  const firstLaunch = await scheduleAlert();
  const { pushChannel } = firstLaunch.services;
  const app = await renderDataHook(() => null, { ...(await firstLaunch.kill()), services: { pushChannel } });

  await app.sendEvent('match', { ...NEWER_MATCH, status: 'postponed' });
  await advanceTime(50);

  expect(getFireAt(app)).toBeUndefined();
});

it('does not restore a cancelled alert when the alerts are rewritten', async () => {
  const app = await scheduleAlert();
  await fetchMatch(app, { ...NEWER_MATCH, status: 'postponed' });

  await app.runAction(() => app.dataLayer.store.dispatch(languageChosen('fr')));

  expect(getFireAt(app)).toBeUndefined();
});

it('does not restore a cancelled alert from a list with an older copy of the match', async () => {
  const app = await scheduleAlert();
  await fetchMatch(app, { ...NEWER_MATCH, status: 'postponed' });
  app.api.setRoute(SCHEDULED_ROUTE, buildPage([ALERT]));

  await advanceTime(6 * 60_000);

  expect(getFireAt(app)).toBeUndefined();
});

describe('after a `match-deleted` event', () => {
  async function deleteMatch(id) {
    const app = await scheduleAlert();
    await app.sendEvent('match-deleted', { id });
    await advanceTime(50);
    return app;
  }

  it("cancels the match's alert", async () => {
    expect(getFireAt(await deleteMatch(MATCH.id))).toBeUndefined();
  });

  it("keeps another match's alert", async () => {
    expect(getFireAt(await deleteMatch('other-match'))).toBeCloseTo(Date.parse(ALERT.fireAt), -4);
  });

  it('does not restore the alert from a list that predates the event', async () => {
    const app = await deleteMatch(MATCH.id);
    app.api.setRoute(SCHEDULED_ROUTE, buildPage([ALERT]));

    await advanceTime(6 * 60_000);

    expect(getFireAt(app)).toBeUndefined();
  });

  it('schedules the alert again when the match returns', async () => {
    const app = await deleteMatch(MATCH.id);

    await app.sendEvent('match', MOVED_MATCH);
    await advanceTime(50);

    expect(getFireAt(app)).toBeCloseTo(MOVED_FIRE_AT, -4);
  });
});
