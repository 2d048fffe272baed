import { buildUser } from '@testing/accountBuilders';
import { buildMatch, buildPage } from '@testing/builders';
import { advanceTime } from '@testing/launchElement';
import { buildPushMessage } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';

function buildResult(index, overrides = {}) {
  const match = buildMatch({ id: `match-${index}`, status: 'completed', scoreA: 2, scoreB: 0, ...overrides });
  return buildPushMessage({ type: 'match-result', eventKey: `match-result:${match.id}`, match });
}

/** The first result is the only 2–1. */
function showSummary() {
  const messages = [buildResult(1, { scoreB: 1 }), buildResult(2), buildResult(3), buildResult(4)];
  const routes = { 'GET /notifications': buildPage(messages) };
  return renderDataHook(() => null, { user: buildUser(), routes });
}

async function correctResult(app, index) {
  const result = buildResult(index, { scoreA: 0, scoreB: 2 });
  await app.sendEvent('notification', { ...result, eventKey: `${result.eventKey}:2`, isCorrection: true });
  await advanceTime(50);
}

function listTrayNotifications(app) {
  return [...app.services.pushChannel.tray.values()];
}

it('removes a corrected result from its summary, without a sound', async () => {
  const app = await showSummary();

  await correctResult(app, 1);

  expect(listTrayNotifications(app)).toMatchObject([
    { title: '3 updates while you were away', body: expect.not.stringContaining('2–1'), category: 'quiet' },
    { body: expect.stringContaining('Correction') },
  ]);
});

it('shows the last remaining result of a summary by itself', async () => {
  const app = await showSummary();

  await correctResult(app, 1);
  await correctResult(app, 2);
  await correctResult(app, 3);

  expect(listTrayNotifications(app)[0]).toMatchObject({ path: '/matches/match-4' });
});

it('removes a summary whose results are all corrected', async () => {
  const app = await showSummary();

  await correctResult(app, 1);
  await correctResult(app, 2);
  await correctResult(app, 3);
  await correctResult(app, 4);

  expect(listTrayNotifications(app).map(({ id }) => id)).not.toContainEqual(
    expect.stringContaining('summary'),
  );
});

it('does not bring back a summary that the user has dismissed', async () => {
  const app = await showSummary();
  app.services.pushChannel.tray.clear();

  await correctResult(app, 1);

  expect(listTrayNotifications(app)).toMatchObject([{ id: 'match-result:match-1:2' }]);
});

it("leaves a summary unchanged when another match's result is corrected", async () => {
  const app = await showSummary();

  await correctResult(app, 5);

  expect(app.services.pushChannel.displayed).toMatchObject([{ path: '/' }, { path: '/matches/match-5' }]);
});
