import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { getJson } from '../support/requests.js';
import { createFeedContext, type FeedContext } from './support/feedContext.js';
import {
  buildChampion,
  buildCompleteResult,
  buildGame,
  buildGameWithStatistics,
  buildPlayerLine,
  buildTeamTotals,
} from './support/gameRecords.js';
import { respondWith } from './support/provider.js';
import { buildMatch } from './support/records.js';

let feed: FeedContext;

beforeEach(async () => {
  feed = await createFeedContext();
  feed.provider.matches = [buildCompleteResult(1)];
});

function serveJson(path: string, body: unknown, status = 200) {
  feed.provider.files[path] = respondWith(JSON.stringify(body), status);
}

async function importGames(...games: unknown[]) {
  serveJson('/lol/matches/1/games', games);
  await feed.runJobs('catalog', 'statistics');
}

async function changeMatch(match: { id: number }) {
  feed.provider.matches = [{ ...match, modified_at: '2027-01-20T11:59:00Z' }];
  await feed.runJobs('changes', 'statistics');
}

const fetchGames = async () => (await getJson(feed.app, '/matches/1/games')).games;
const listRequestedPaths = () =>
  feed.provider.requests.map(({ url }) => url.pathname).filter(path => path.endsWith('/games'));

describe('statistics job', () => {
  it("stores a complete game under the match's teams, whatever their order", async () => {
    await importGames(
      buildGameWithStatistics(1, { teams: [buildTeamTotals(2, { kills: 7 }), buildTeamTotals(1)] }),
    );

    expect(await fetchGames()).toMatchObject([
      {
        number: 1,
        lengthSeconds: 1800,
        teamA: {
          teamId: '1',
          side: 'blue',
          kills: 10,
          gold: 60_000,
          towers: 9,
          dragons: 3,
          barons: 1,
          inhibitors: 2,
        },
        teamB: { teamId: '2', side: 'red', kills: 7 },
      },
    ]);
  });

  it("orders a team's players by their role in the game", async () => {
    const players = [buildPlayerLine(11, { role: 'sup' }), buildPlayerLine(12, { role: 'top', kills: 9 })];

    await importGames(buildGameWithStatistics(1, { players }));

    expect((await fetchGames())[0].teamA.players).toMatchObject([
      { player: { id: '12' }, role: 'top', kills: 9, deaths: 2, assists: 3, creepScore: 270 },
      { player: { id: '11' }, role: 'support' },
    ]);
  });

  it('stores a missing number as null', async () => {
    await importGames(
      buildGameWithStatistics(1, { players: [buildPlayerLine(11, { creep_score: undefined })] }),
    );

    expect((await fetchGames())[0].teamA.players[0].creepScore).toBeNull();
  });

  it('leaves out a game that is not complete', async () => {
    await importGames(buildGameWithStatistics(1), buildGameWithStatistics(2, { complete: false }));

    expect(await fetchGames()).toMatchObject([{ number: 1 }]);
  });

  it("skips a game between other teams than the match's", async () => {
    await importGames(buildGameWithStatistics(1, { teams: [buildTeamTotals(1), buildTeamTotals(3)] }));

    expect((await feed.getHealth()).jobs.statistics).toMatchObject({ status: 'ok', skippedRecordCount: 1 });
  });

  it('requests nothing for a match without a complete game', async () => {
    feed.provider.matches = [buildCompleteResult(1, { games: [buildGame(1, { complete: false })] })];

    await importGames();

    expect(listRequestedPaths()).toEqual([]);
  });

  it('reads the newest match first, and each match once', async () => {
    feed.provider.matches.push(buildCompleteResult(2, { scheduled_at: '2027-01-17T13:00:00Z' }));

    await feed.runJobs('catalog', 'statistics', 'statistics');

    expect(listRequestedPaths()).toEqual(['/lol/matches/2/games', '/lol/matches/1/games']);
  });

  it('sends no request while the hourly quota is reserved', async () => {
    feed.provider.remainingRequestCount = 500;

    await importGames(buildGameWithStatistics(1));

    expect(listRequestedPaths()).toEqual([]);
  });

  it('stays healthy while the hourly quota is reserved', async () => {
    feed.provider.remainingRequestCount = 500;

    await importGames(buildGameWithStatistics(1));

    expect((await feed.getHealth()).jobs.statistics.status).toBe('ok');
  });

  it('continues with older matches after one that fails', async () => {
    feed.provider.matches.push(buildCompleteResult(2, { scheduled_at: '2027-01-17T13:00:00Z' }));
    serveJson('/lol/matches/2/games', {}, 500);
    await importGames(buildGameWithStatistics(1));

    await feed.runJobs('statistics');

    expect(await fetchGames()).toHaveLength(1);
  });
});

describe('champions', () => {
  it('names a banned champion that nobody has picked', async () => {
    serveJson('/lol/champions', [buildChampion(7, 'Ember'), buildChampion(8, 'Rime')]);
    const teams = [buildTeamTotals(1, { bans: [8, 21, 7] }), buildTeamTotals(2)];

    await importGames(buildGameWithStatistics(1, { teams }));

    expect((await fetchGames())[0].teamA.bans).toMatchObject([
      { name: 'Rime' },
      { name: 'Champion 21' },
      { name: 'Ember' },
    ]);
  });

  it('counts the versions of a champion as one, under the latest name', async () => {
    await importGames(
      buildGameWithStatistics(1, {
        players: [buildPlayerLine(11, { champion: buildChampion(90, "Kha'ren") })],
      }),
      buildGameWithStatistics(2, {
        players: [buildPlayerLine(11, { champion: buildChampion(80, 'Kharen') })],
      }),
    );

    const { statistics } = await getJson(feed.app, '/players/11');

    expect(statistics.champions).toMatchObject([{ champion: { name: "Kha'ren" }, gameCount: 2 }]);
  });

  it("serves a champion's image from /media", async () => {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).png();
    feed.provider.files['/ember.png'] = respondWith(await image.toBuffer());
    const champion = buildChampion(7, 'Ember', `${feed.provider.url}/ember.png`);
    await importGames(buildGameWithStatistics(1, { players: [buildPlayerLine(11, { champion })] }));

    await feed.runJobs('images');

    expect((await fetchGames())[0].teamA.players[0].champion.imageUrl).toMatch(/^\/media\/\w+$/);
  });
});

describe('corrections', () => {
  const correctedGame = buildGameWithStatistics(1, { players: [buildPlayerLine(11, { kills: 5 })] });

  beforeEach(() => importGames(buildGameWithStatistics(1), buildGameWithStatistics(2)));

  it('are read when the match changes', async () => {
    serveJson('/lol/matches/1/games', [correctedGame]);

    await changeMatch(buildCompleteResult(1));

    expect((await fetchGames())[0].teamA.players[0].kills).toBe(5);
  });

  it('are read later even when the match does not change', async () => {
    serveJson('/lol/matches/1/games', [correctedGame]);
    feed.clock.set('2027-01-25T00:00:00Z');

    await feed.runJobs('statistics');

    expect((await fetchGames())[0].teamA.players[0].kills).toBe(5);
  });

  it('keep the stored games when the provider returns none', async () => {
    serveJson('/lol/matches/1/games', []);

    await changeMatch(buildCompleteResult(1));

    expect(await fetchGames()).toHaveLength(2);
  });

  it('stop counting a game that is taken back', async () => {
    await changeMatch(buildMatch(1, { status: 'running', gameWinnerIds: [1] }));

    expect((await getJson(feed.app, '/players/11')).statistics.gameCount).toBe(1);
  });
});

describe('a plan without statistics', () => {
  beforeEach(async () => {
    serveJson('/lol/matches/1/games', { error: 'Access Denied' }, 403);
    await feed.runJobs('catalog', 'statistics', 'statistics');
  });

  it('is learnt from one request', () => {
    expect(listRequestedPaths()).toHaveLength(1);
  });

  it('leaves the job ok', async () => {
    expect((await feed.getHealth()).jobs.statistics.status).toBe('ok');
  });

  it('logs no warning or error', () => {
    expect(feed.logLines.filter(line => JSON.parse(line).level >= 40)).toEqual([]);
  });

  it('is checked again after six hours', async () => {
    serveJson('/lol/matches/1/games', [buildGameWithStatistics(1)]);
    feed.clock.set('2027-01-20T18:00:00Z');

    await feed.runJobs('statistics');

    expect(await fetchGames()).toHaveLength(1);
  });
});
