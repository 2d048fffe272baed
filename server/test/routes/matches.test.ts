import { describe, expect, it } from 'vitest';
import { getJson, insertSignedInUser, listIds } from '../support/requests.js';
import {
  insertMany,
  insertMatch,
  insertPlayer,
  insertRow,
  insertTeam,
  insertTeams,
} from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

async function createSchedule() {
  const { app, pool } = await createTestApp();
  await insertTeams(pool, ['wolves', 'owls', 'tigers']);
  const matches = [
    ['lec-done', 'lec', '2027-01-19T17:00:00Z', 'completed', 'wolves', 'owls'],
    ['lck-live', 'lck', '2027-01-20T11:00:00Z', 'live', 'tigers', 'owls'],
    ['lck-midnight', 'lck', '2027-01-21T00:00:00Z', 'scheduled', 'tigers', null],
    ['lec-tbd', 'lec', '2027-01-22T00:00:00Z', 'scheduled', 'wolves', null],
    ['worlds-next', 'worlds', '2027-01-23T09:00:00Z', 'postponed', 'owls', 'wolves'],
  ];
  for (const [id, league_id, start_time, status, team_a_id, team_b_id] of matches) {
    await insertMatch(pool, { id, league_id, start_time, status, team_a_id, team_b_id });
  }
  return { app, pool };
}

describe('GET /matches', () => {
  it('embeds the league and both teams, with UTC times', async () => {
    const { app, pool } = await createTestApp();
    const logo_hash = 'a'.repeat(32);
    await insertRow(pool, 'media', { hash: logo_hash, content: 'image' });
    await insertTeam(pool, { id: 'wolves', region: 'EMEA', logo_hash, accent_color: '#112233' });
    const games = [{ number: 1, winnerTeamId: 'wolves' }];
    await insertMatch(pool, {
      id: 'final',
      round: 'Final',
      team_a_id: 'wolves',
      start_time: '2027-01-20T18:30:00+09:00',
      status: 'live',
      score_a: 1,
      games,
      twitch_channel: 'lec',
      previous_match_ids: ['semifinal'],
    });

    const { items } = await getJson(app, '/matches');

    expect(items).toEqual([
      {
        id: 'final',
        leagueId: 'lec',
        splitId: 'lec-split',
        splitName: 'Winter 2027',
        stageId: 'lec-split-stage',
        stage: 'Regular Season',
        round: 'Final',
        teamAId: 'wolves',
        teamBId: null,
        startTime: '2027-01-20T09:30:00.000Z',
        actualStartTime: null,
        overdueAt: '2027-01-20T15:30:00.000Z',
        bestOf: 3,
        status: 'live',
        scoreA: 1,
        scoreB: 0,
        games,
        liveGame: null,
        twitchChannel: 'lec',
        isForfeit: false,
        isScoreDelayed: false,
        isUpNext: false,
        hasSeededTeam: false,
        seededPhaseId: null,
        previousMatchIds: ['semifinal'],
        updatedAt: '2027-01-20T00:00:00.000Z',
        league: {
          id: 'lec',
          code: 'LEC',
          kind: 'regional',
          logoUrl: null,
          accentColor: null,
          logoBackground: 'dark',
        },
        teamA: {
          id: 'wolves',
          name: 'Sample Wolves',
          code: 'WLF',
          leagueId: 'lec',
          region: 'EMEA',
          logoUrl: `/media/${logo_hash}`,
          accentColor: '#112233',
          logoBackground: 'dark',
        },
        teamB: null,
      },
    ]);
  });

  it.each([
    ['', ['lec-done', 'lck-live', 'lck-midnight', 'lec-tbd', 'worlds-next']],
    ['league=LCK', ['lck-live', 'lck-midnight']],
    ['league=lec,%20Worlds', ['lec-done', 'lec-tbd', 'worlds-next']],
    ['league=lec&league=worlds', ['lec-done', 'lec-tbd', 'worlds-next']],
    ['league=lck&team=&from=&to=&cursor=', ['lck-live', 'lck-midnight']],
    ['from=2027-01-21&to=2027-01-22', ['lck-midnight']],
    ['team=wolves', ['lec-done', 'worlds-next']],
    ['team=unknown', []],
    ['from=2027-01-21T00:00:00Z&to=2027-01-22T00:00:00Z', ['lck-midnight']],
    ['from=2027-01-21T00:00:00%2B09:00&to=2027-01-22T00:00:00%2B09:00', ['lck-midnight']],
    ['splitId=lec-split', ['lec-done', 'lec-tbd']],
    ['status=live,postponed', ['lck-live', 'worlds-next']],
    ['order=desc&limit=2', ['worlds-next', 'lec-tbd']],
    ['league=lck&team=owls&favourites=false', ['lck-live']],
  ])('filters by "%s"', async (query, expectedIds) => {
    const { app } = await createSchedule();

    const { items } = await getJson(app, `/matches?${query}`);

    expect(listIds(items)).toEqual(expectedIds);
  });

  it.each(['team_a_id', 'team_b_id'])('leaves a TBD match out of the filter for its %s', async column => {
    const { app, pool } = await createTestApp();
    await insertMatch(pool, { [column]: await insertTeam(pool, { id: 'wolves' }) });

    expect((await getJson(app, '/matches?team=wolves')).items).toEqual([]);
  });

  it.each([
    ['asc', ['m0', 'm1'], ['m2', 'm3']],
    ['desc', ['m3', 'm2'], ['m1', 'm0']],
  ])('pages through equal start times in %s order', async (order, firstIds, secondIds) => {
    const { app, pool } = await createTestApp();
    await insertMany(4, index => insertMatch(pool, { id: `m${index}` }));

    const first = await getJson(app, `/matches?limit=2&order=${order}`);
    const second = await getJson(app, `/matches?limit=2&order=${order}&cursor=${first.nextCursor}`);

    expect(listIds(first.items)).toEqual(firstIds);
    expect(listIds(second.items)).toEqual(secondIds);
  });

  it('has no cursor on a full last page', async () => {
    const { app, pool } = await createTestApp();
    await insertMany(2, () => insertMatch(pool));

    expect((await getJson(app, '/matches?limit=2')).nextCursor).toBeNull();
  });
});

describe('GET /matches?favourites=true', () => {
  it.each([
    [{ team: ['wolves'] }, ['lec-done', 'lec-tbd', 'worlds-next']],
    [{ league: ['lck'] }, ['lck-live', 'lck-midnight']],
    [{ player: ['tiger-mid'], league: ['worlds'] }, ['lck-live', 'lck-midnight', 'worlds-next']],
    [{}, []],
  ])('lists the matches that involve %j', async (favourites, expectedIds) => {
    const { app, pool } = await createSchedule();
    await insertPlayer(pool, { id: 'tiger-mid', team_id: 'tigers' });

    const { items } = await getJson(
      app,
      '/matches?favourites=true',
      await insertSignedInUser(pool, favourites),
    );

    expect(listIds(items)).toEqual(expectedIds);
  });

  it("refuses a guest, also after a user's request for the same URL", async () => {
    const { app, pool } = await createSchedule();
    await getJson(app, '/matches?favourites=true', await insertSignedInUser(pool, { team: ['wolves'] }));

    const response = await app.inject('/matches?favourites=true');

    expect(response.statusCode).toBe(401);
    expect(response.json().code).toBe('invalid_session');
  });
});

describe('isUpNext', () => {
  it.each([
    ['the first match after the live series', 'lec', ['12:00', '14:00'], ['12:00']],
    ['a match 6 hours after it', 'lec', ['16:00'], ['16:00']],
    ['no match more than 6 hours after it', 'lec', ['16:01'], []],
    ['no match that was due before or with it', 'lec', ['09:00', '10:00'], []],
    ['no match of another league', 'lck', ['12:00'], []],
  ])('marks %s', async (_name, league_id, times, expectedTimes) => {
    const { app, pool } = await createTestApp();
    await insertMatch(pool, { status: 'live', start_time: '2027-01-20T10:00:00Z' });
    await insertMany(times.length, index =>
      insertMatch(pool, { league_id, round: times[index], start_time: `2027-01-20T${times[index]}:00Z` }),
    );

    const { items } = await getJson(app, '/matches');

    expect(items.filter(match => match.isUpNext).map(match => match.round)).toEqual(expectedTimes);
  });
});
