import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { beforeEach, describe, expect, it } from 'vitest';
import { getJson, listIds } from '../support/requests.js';
import { insertMany, insertMatch, insertPlayer, insertRow, insertTeams } from '../support/rows.js';
import { createTestApp } from '../support/testApp.js';

type Row = Record<string, unknown>;

interface GameOptions {
  splitId?: string;
  day?: number;
  teamId?: string;
  team?: Row;
  line?: Row;
}

let app: FastifyInstance;
let pool: Pool;

beforeEach(async () => {
  ({ app, pool } = await createTestApp());
  await insertTeams(pool, ['wolves', 'owls', 'tigers']);
  await insertPlayer(pool, { id: 'kestrel', team_id: 'wolves' });
  await insertPlayer(pool, { id: 'substitute', team_id: 'wolves' });
  await insertRow(pool, 'champions', { id: 'ember', name: 'Ember', latest_version_id: 1 });
  await insertRow(pool, 'champions', { id: 'rime', name: 'Rime', latest_version_id: 2 });
});

/** A best of 1 against the owls. By default the wolves win on the blue side, with Kestrel at 4/2/3 on Ember. */
async function insertGame({ splitId = 'winter', day = 10, teamId = 'wolves', team, line }: GameOptions = {}) {
  const shared = { split_id: splitId, start_time: `2027-01-${day}T17:00:00Z` };
  const match_id = await insertMatch(pool, {
    ...shared,
    team_a_id: teamId,
    team_b_id: 'owls',
    status: 'completed',
    games: [{ number: 1, status: 'completed', winnerTeamId: teamId }],
  });
  const game = { ...shared, match_id, game_number: 1, team_id: teamId };
  const totals = { is_winner: true, side: 'blue', length_seconds: 1800, kills: 10 };
  await insertRow(pool, 'game_teams', { ...game, ...totals, ...team });
  await insertRow(pool, 'game_teams', { ...game, team_id: 'owls', is_winner: false });
  const counts = { kills: 4, deaths: 2, assists: 3, creep_score: 270 };
  await insertRow(pool, 'game_players', {
    ...game,
    player_id: 'kestrel',
    champion_id: 'ember',
    ...counts,
    ...line,
  });
  return match_id;
}

const fetchStatistics = async (path: string) => (await getJson(app, path)).statistics;

describe('GET /matches/:id', () => {
  it("gives each game's kills and picks", async () => {
    const { games } = await getJson(app, `/matches/${await insertGame()}`);

    expect(games).toMatchObject([
      { teamA: { kills: 10, picks: [{ name: 'Ember' }] }, teamB: { kills: null, picks: [] } },
    ]);
  });

  it('lists only those who played in the line-up', async () => {
    const { sideA } = await getJson(app, `/matches/${await insertGame()}`);

    expect(listIds(sideA.lineUp)).toEqual(['kestrel']);
  });
});

describe('GET /matches/:id/games', () => {
  it('leaves out a game without statistics', async () => {
    const id = await insertMatch(pool, {
      games: [{ number: 1, status: 'completed', winnerTeamId: 'wolves' }],
    });

    expect(await getJson(app, `/matches/${id}/games`)).toMatchObject({ match: { id }, games: [] });
  });

  it('answers 404 for an unknown match', async () => {
    expect((await app.inject('/matches/unknown/games')).statusCode).toBe(404);
  });
});

describe("a player's statistics", () => {
  it('are null without a game', async () => {
    expect(await fetchStatistics('/players/kestrel')).toBeNull();
  });

  it('divide sums, instead of averaging the games', async () => {
    await insertGame();
    await insertGame({
      team: { is_winner: false, length_seconds: 2400, kills: 30 },
      line: { kills: 1, deaths: 3, assists: 2, creep_score: 290 },
    });

    expect(await fetchStatistics('/players/kestrel')).toMatchObject({
      gameCount: 2,
      winCount: 1,
      kda: 2,
      creepScorePerMinute: 8,
      killParticipation: 0.25,
    });
  });

  it('count one death for a player who has none', async () => {
    await insertGame({ line: { deaths: 0 } });

    expect((await fetchStatistics('/players/kestrel')).kda).toBe(7);
  });

  it('leave a game out of a ratio whose terms it lacks', async () => {
    await insertGame();
    await insertGame({ line: { deaths: null, creep_score: null } });

    expect(await fetchStatistics('/players/kestrel')).toMatchObject({ kda: 3.5, creepScorePerMinute: 9 });
  });

  it('have no ratio when no game has its terms', async () => {
    await insertGame({ team: { kills: null }, line: { creep_score: null } });

    expect(await fetchStatistics('/players/kestrel')).toMatchObject({
      creepScorePerMinute: null,
      killParticipation: null,
    });
  });

  it('list the most played champion first', async () => {
    await insertGame();
    await insertGame({ line: { champion_id: 'rime' } });
    await insertGame({ line: { champion_id: 'rime' }, team: { is_winner: false } });

    expect((await fetchStatistics('/players/kestrel')).champions).toMatchObject([
      { champion: { name: 'Rime' }, gameCount: 2, winCount: 1, kda: 3.5 },
      { champion: { name: 'Ember' }, gameCount: 1, winCount: 1 },
    ]);
  });

  it('list the newest game first', async () => {
    const olderId = await insertGame({ day: 10 });
    const newerId = await insertGame({ day: 11 });

    const { recentGames } = await fetchStatistics('/players/kestrel');

    expect(recentGames).toMatchObject([{ match: { id: newerId } }, { match: { id: olderId } }]);
  });

  it.each([
    ['', 'winter'],
    ['?splitId=autumn', 'autumn'],
  ])('with the query %j are those of %s', async (query, splitId) => {
    await insertGame({ splitId: 'autumn', day: 10 });
    await insertGame({ splitId: 'winter', day: 11 });

    expect(await fetchStatistics(`/players/kestrel${query}`)).toMatchObject({ splitId, gameCount: 1 });
  });

  it('answer 404 for a split without a game of theirs', async () => {
    expect((await app.inject('/players/kestrel?splitId=autumn')).statusCode).toBe(404);
  });

  it('come with the other teams that they have played for', async () => {
    await insertGame({ teamId: 'tigers', day: 10 });
    await insertGame({ teamId: 'wolves', day: 11 });

    const { formerTeams } = await getJson(app, '/players/kestrel');

    expect(formerTeams).toMatchObject([{ team: { id: 'tigers' }, lastGameTime: '2027-01-10T17:00:00.000Z' }]);
  });
});

describe("a team's statistics", () => {
  beforeEach(async () => {
    await insertGame({ team: { ban_ids: ['rime'] } });
    await insertGame({ team: { side: 'red', is_winner: false, length_seconds: 2000, ban_ids: ['rime'] } });
  });

  it('count the wins on each side', async () => {
    expect(await fetchStatistics('/teams/wolves')).toMatchObject({
      blueSide: { gameCount: 1, winCount: 1 },
      redSide: { gameCount: 1, winCount: 0 },
    });
  });

  it('average the game length', async () => {
    expect((await fetchStatistics('/teams/wolves')).averageLengthSeconds).toBe(1900);
  });

  it('count its own picks and bans', async () => {
    expect(await fetchStatistics('/teams/wolves')).toMatchObject({
      picks: [{ champion: { name: 'Ember' }, gameCount: 2, winCount: 1 }],
      bans: [{ champion: { name: 'Rime' }, gameCount: 2 }],
    });
  });
});

describe("a split's statistics", () => {
  it('leave a player with too few games out of the leaders', async () => {
    await insertMany(3, () => insertGame());
    await insertGame({ line: { player_id: 'substitute', kills: 10, deaths: 0 } });

    const { leaders } = await fetchStatistics('/leagues/lec?splitId=winter');

    expect(leaders.kda).toMatchObject([{ player: { id: 'kestrel' }, team: { id: 'wolves' }, value: 3.5 }]);
  });

  it('rank champions by picks and bans together', async () => {
    await insertGame({ team: { ban_ids: ['rime'] } });
    await insertGame({ line: { champion_id: 'rime' } });

    expect((await fetchStatistics('/leagues/lec?splitId=winter')).champions).toMatchObject([
      { champion: { name: 'Rime' }, gameCount: 1, winCount: 1, banCount: 1 },
      { champion: { name: 'Ember' }, gameCount: 1, winCount: 1, banCount: 0 },
    ]);
  });
});
