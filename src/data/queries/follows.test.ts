import { buildUser } from '@testing/accountBuilders';
import { buildTeam } from '@testing/builders';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderDataHook } from '@testing/renderDataHook';

import { setFollowed } from '../sync/setFollowed';
import { useIsFollowed } from './follows';

const wolves = { kind: 'team', team: buildTeam() };
const reminder = { kind: 'reminder', matchId: 'match-1' };

it.each([
  ['its own star once', wolves, 1],
  ['another star', { kind: 'team', team: buildTeam({ id: 'ravens' }) }, 0],
  ['a bell', reminder, 0],
])('renders only for a changed answer: %s', async (_description, target, changeCount) => {
  const app = await renderDataHook(() => useIsFollowed(wolves), { user: buildUser(), isOnline: false });
  const renderCount = app.getRenderCount();

  await app.runAction(() => setFollowed(app.dataLayer, target, true));

  expect(app.getRenderCount() - renderCount).toBe(changeCount);
});

it('does not render when the server confirms another star', async () => {
  const app = await renderDataHook(() => useIsFollowed(wolves), { user: buildUser() });
  const renderCount = app.getRenderCount();

  await app.runAction(() =>
    setFollowed(app.dataLayer, { kind: 'team', team: buildTeam({ id: 'ravens' }) }, true),
  );

  expect(app.api.account.favourites).toHaveLength(1);
  expect(app.getRenderCount()).toBe(renderCount);
});

it('loads the list again after a failure', async () => {
  const app = await renderDataHook(() => useIsFollowed(reminder), {
    user: buildUser(),
    account: { reminderMatchIds: ['match-1'] },
    routes: { 'GET /favourites': buildFailure() },
  });
  app.api.resetRoute('GET /favourites');

  await advanceTime(31_000);

  expect(app.getValue()).toBe(true);
});
