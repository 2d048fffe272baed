import { buildUser } from '@testing/accountBuilders';
import { getFakeToken } from '@testing/fakeAccount';
import { buildFailure } from '@testing/fakeResponses';
import { advanceTime } from '@testing/launchElement';
import { renderFavouriteQueue } from '@testing/renderFavouriteQueue';

import { deleteAccount, signOut } from '../account/sessionActions';
import { selectUser } from '../store/session';

const PUT_ROUTE = 'PUT /favourites';
const MAX_BACKOFF_MS = 30_000;
const user = buildUser();
const otherUser = buildUser({ userId: 'other', email: 'other@example.com' });

it('repeats a sign-out that the server failed to record', async () => {
  const app = await renderFavouriteQueue({ routes: { 'POST /auth/logout': buildFailure() } });
  await app.runAction(() => signOut(app.dataLayer));
  app.api.resetRoute('POST /auth/logout');

  await advanceTime(MAX_BACKOFF_MS);

  expect(app.api.getRequests('POST /auth/logout').map(request => request.status)).toEqual([503, 204]);
});

it("stores nothing of a deleted account's user, unsent changes included", async () => {
  const app = await renderFavouriteQueue({ routes: { [PUT_ROUTE]: buildFailure() } });
  await app.setStar('wolves');
  expect(app.getQueue()).toHaveLength(1);

  await app.runAction(() => deleteAccount(app.dataLayer));

  expect(JSON.stringify((await app.kill()).storage)).not.toMatch(new RegExp(`${user.userId}|${user.email}`));
});

describe('after the session expires', () => {
  async function expireWithQueuedStar() {
    const earlierApp = await renderFavouriteQueue({
      routes: { [PUT_ROUTE]: buildFailure(401, 'invalid_session') },
    });
    await earlierApp.setStar('wolves');
    earlierApp.api.resetRoute(PUT_ROUTE);
    return renderFavouriteQueue({ ...(await earlierApp.kill()), user: undefined });
  }

  it('is signed out', async () => {
    const app = await expireWithQueuedStar();

    expect(selectUser(app.dataLayer.store.getState())).toBeNull();
  });

  it('sends the change when the same user signs in again', async () => {
    const app = await expireWithQueuedStar();

    await app.signIn(user);

    expect(app.getServerIds()).toEqual(['wolves']);
  });

  it('neither shows nor sends the change as another user', async () => {
    const app = await expireWithQueuedStar();

    await app.signIn(otherUser);
    await advanceTime(MAX_BACKOFF_MS);

    expect(app.getValue()).toEqual([]);
    expect(app.api.getRequests(PUT_ROUTE).map(request => request.token)).toEqual([getFakeToken(user)]);
  });
});

it.each([
  ['discards the queue after a 401 when the account is deleted', true, []],
  ['keeps the queue after a 401 when the account exists', false, [user.userId]],
])('%s', async (_description, isDeleted, expectedUserIds) => {
  const routes = {
    [PUT_ROUTE]: buildFailure(401, 'invalid_session'),
    'GET /auth/account-status': { isDeleted },
  };
  const app = await renderFavouriteQueue({ routes });

  await app.setStar('wolves');
  await advanceTime(MAX_BACKOFF_MS);

  expect(Object.keys(app.dataLayer.store.getState().queue)).toEqual(expectedUserIds);
});
