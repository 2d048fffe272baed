import { DEFAULT_QUIET_HOURS } from '@domain/quietHours';
import { listMatchRevealKeys } from '@domain/reveals';
import { buildFavourite, buildUser } from '@testing/accountBuilders';
import { buildLeague, buildMatch, buildNewsItem, buildPage } from '@testing/builders';
import { setUpDevice } from '@testing/fakeDevice';
import { buildPlayoffs, wolves } from '@testing/knockoutBuilders';
import { buildPushMessage, buildScheduledAlert } from '@testing/notificationBuilders';
import { renderDataHook } from '@testing/renderDataHook';
import { createApp } from '@ui/app/createApp';

import { spoilersRevealed } from '../store/preferences';

const user = buildUser();
const playoffs = buildPlayoffs(wolves);
const semifinal = { ...playoffs.semifinal, hasSeededTeam: true };
const final = { ...playoffs.final, previousMatchIds: ['semifinal', 'other-semifinal'] };
const teamFavourite = buildFavourite();

function followLeague(alertLevel) {
  const leagueFavourite = { ...buildFavourite({ kind: 'league', league: buildLeague() }), alertLevel };
  return { favourites: [teamFavourite, leagueFavourite] };
}

async function receiveMessage(message, account = { favourites: [teamFavourite] }, revealedKeys = []) {
  const routes = { 'GET /notifications': buildPage([buildPushMessage({ match: final, ...message })]) };
  const quietHours = { ...DEFAULT_QUIET_HOURS, isEnabled: false };
  const preferences = { spoilers: { isEnabled: true, revealedKeys }, quietHours };
  const { services } = await setUpDevice({ user, routes, account, preferences });
  await createApp(services).syncInBackground();
  return services.pushChannel.displayed;
}

function renderSchedule() {
  return renderDataHook(() => null, {
    user,
    routes: { 'GET /notifications/scheduled': buildPage([buildScheduledAlert(final)]) },
    account: { favourites: [teamFavourite] },
    preferences: { spoilers: { isEnabled: true } },
  });
}

describe('the alert of a favourite team in a seeded phase', () => {
  const match = buildMatch({ seededPhaseId: 'groups' });

  it('is withheld', async () => {
    expect(await receiveMessage({ match })).toEqual([]);
  });

  it('arrives once another match of the phase is revealed', async () => {
    const revealedKeys = listMatchRevealKeys({ ...match, id: 'other' });

    expect(await receiveMessage({ match }, undefined, revealedKeys)).toHaveLength(1);
  });
});

describe("the alert of a favourite team's next round", () => {
  it.each(['match-start', 'match-result'])('is withheld for a %s', async type => {
    expect(await receiveMessage({ type })).toEqual([]);
  });

  it('arrives for a bell, without the teams', async () => {
    const account = { favourites: [teamFavourite], reminderMatchIds: ['final'] };

    expect(await receiveMessage({}, account)).toMatchObject([{ title: 'LEC · Playoffs · Final' }]);
  });

  it.each([
    ['all', 'match-start', false, 1],
    ['results', 'match-start', true, 0],
    ['results', 'match-result', true, 1],
    ['playoffs', 'match-start', true, 1],
    ['playoffs', 'match-start', false, 0],
    ['muted', 'match-result', true, 0],
  ])(
    'at the league level %s, for a %s with isPlayoff %s, arrives %i times',
    async (level, type, isPlayoff, count) => {
      expect(await receiveMessage({ type, isPlayoff }, followLeague(level))).toHaveLength(count);
    },
  );

  it('is not scheduled', async () => {
    expect((await renderSchedule()).services.pushChannel.scheduled.size).toBe(0);
  });

  it("is scheduled once the team's previous result is revealed", async () => {
    const app = await renderSchedule();

    await app.runAction(() => app.dataLayer.store.dispatch(spoilersRevealed(listMatchRevealKeys(semifinal))));

    expect(app.services.pushChannel.scheduled.size).toBe(1);
  });
});

it('withholds a hidden highlight, which tells that its team played', async () => {
  expect(await receiveMessage({ type: 'news', news: buildNewsItem({ category: 'highlight' }) })).toEqual([]);
});

it('keeps the final score out of an alert after the live score was revealed', async () => {
  const revealedKeys = listMatchRevealKeys(buildMatch({ status: 'live', scoreA: 1 }));
  const match = buildMatch({ status: 'completed', scoreA: 1, scoreB: 2 });

  const [{ body }] = await receiveMessage({ type: 'match-result', match }, undefined, revealedKeys);

  expect(body).not.toMatch(/2–1|Ravens/);
});
