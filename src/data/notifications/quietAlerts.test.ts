import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage } from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';
import { createApp } from '@ui/app/createApp';

import { quietHoursChanged } from '../store/preferences';
import { setFollowed } from '../sync/setFollowed';

const user = buildUser();
const ALL_DAY = { isEnabled: true, startMinute: 0, endMinute: 24 * 60 };
const NEVER = { ...ALL_DAY, isEnabled: false };
const NIGHT_ALERT = buildScheduledAlert(buildMatch({ startTime: '2099-01-23T04:00:00Z' }));
const DAY_ALERT = buildScheduledAlert(buildMatch({ startTime: '2099-01-23T16:00:00Z' }));

function buildResults(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPushMessage({
      type: 'match-result',
      eventKey: `match-result:result-${index}`,
      match: buildMatch({ id: `result-${index}`, status: 'completed', scoreA: 2 }),
    }),
  );
}

/** Runs the background task with the app closed, and returns the phone's notifications. */
async function receiveMessages(messages, { quietHours = NEVER, ...options } = {}) {
  const routes = { 'GET /notifications': buildPage(messages) };
  const { services } = await setUpDevice({ user, routes, preferences: { quietHours }, ...options });
  await createApp(services).syncInBackground();
  return services;
}

function renderSchedule(alert, options = {}) {
  const routes = { 'GET /notifications/scheduled': buildPage([alert]) };
  return renderDataHook(() => null, { user, routes, ...options });
}

function listScheduled(app) {
  return [...app.services.pushChannel.scheduled.values()];
}

describe('a scheduled alert', () => {
  it.each([
    ['at night', 'quiet', NIGHT_ALERT],
    ['by day', 'match-start', DAY_ALERT],
  ])('%s has the category %s by default', async (_case, category, alert) => {
    expect(listScheduled(await renderSchedule(alert))).toMatchObject([{ category }]);
  });

  it('rings at night for a match with a bell', async () => {
    const app = await renderSchedule(NIGHT_ALERT, { account: { reminderMatchIds: ['match-1'] } });

    expect(listScheduled(app)).toMatchObject([{ category: 'match-start' }]);
  });

  it('rings at night once a bell is set offline', async () => {
    const app = await renderSchedule(NIGHT_ALERT);
    await app.setOnline(false);

    await app.runAction(() => setFollowed(app.dataLayer, { kind: 'reminder', matchId: 'match-1' }, true));

    expect(listScheduled(app)).toMatchObject([{ category: 'match-start' }]);
  });

  it('rings at night once quiet hours are switched off', async () => {
    const app = await renderSchedule(NIGHT_ALERT);

    await app.runAction(() => app.dataLayer.store.dispatch(quietHoursChanged(NEVER)));

    expect(listScheduled(app)).toMatchObject([{ category: 'match-start' }]);
  });
});

describe('a message within quiet hours', () => {
  it('is quiet', async () => {
    const { pushChannel } = await receiveMessages(buildResults(1), { quietHours: ALL_DAY });

    expect(pushChannel.displayed).toMatchObject([{ category: 'quiet' }]);
  });

  it('rings for a bell that was set on another phone', async () => {
    const account = { reminderMatchIds: ['result-0'] };

    const { pushChannel } = await receiveMessages(buildResults(1), { quietHours: ALL_DAY, account });

    expect(pushChannel.displayed).toMatchObject([{ category: 'match-result' }]);
  });
});

describe('a backlog', () => {
  it('of three is shown one by one', async () => {
    expect((await receiveMessages(buildResults(3))).pushChannel.displayed).toHaveLength(3);
  });

  it('of thirty is one summary', async () => {
    const { pushChannel } = await receiveMessages(buildResults(30));

    expect(pushChannel.displayed).toMatchObject([
      { title: '30 updates while you were away', category: 'match-result', path: '/' },
    ]);
  });

  it('is summarised once', async () => {
    const services = await receiveMessages(buildResults(30));

    await createApp(services).syncInBackground();

    expect(services.pushChannel.displayed).toHaveLength(1);
  });

  it('has a quiet summary within quiet hours', async () => {
    const { pushChannel } = await receiveMessages(buildResults(30), { quietHours: ALL_DAY });

    expect(pushChannel.displayed).toMatchObject([{ category: 'quiet' }]);
  });

  it('does not absorb the alert of a match that is starting', async () => {
    const { pushChannel } = await receiveMessages([...buildResults(30), buildPushMessage()]);

    expect(pushChannel.displayed).toMatchObject([{ path: '/' }, { id: 'match-start:match-1' }]);
  });
});
