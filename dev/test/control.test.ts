import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFeed } from './feedClient';

async function createFeedWithMatch(games) {
  const feed = createFeed();
  const { id } = (await feed.post('matches', { teams: ['WLF', 'RVN'], games })).json();
  const listMatches = async (matchId = id) => (await feed.get(`/lol/matches?filter[id]=${matchId}`)).json();
  return { feed, id, listMatches };
}

describe('the control API', () => {
  it('finishes a series when a team wins its deciding game', async () => {
    const feed = createFeed();
    const { id } = (await feed.post('matches', { teams: ['RVN', 'WLF'], games: ['A', 'B'] })).json();

    await feed.post(`matches/${id}`, { action: 'advance', winner: 'B' });

    const [match] = (await feed.get(`/lol/matches?filter[id]=${id}`)).json();
    assert.deepEqual(
      [match.status, match.winner_id, match.results],
      [
        'finished',
        101,
        [
          { team_id: 101, score: 2 },
          { team_id: 103, score: 1 },
        ],
      ],
    );
  });

  it('refuses to advance a match that has not started', async () => {
    const feed = createFeed();
    const { id } = (await feed.post('matches', { teams: ['RVN', 'WLF'] })).json();

    const response = await feed.post(`matches/${id}`, { action: 'advance', winner: 'A' });

    assert.equal(response.json().message, `Cannot advance match ${id} with status not_started and 2 teams`);
  });

  it('lists a transferred player under the new team', async () => {
    const feed = createFeed();

    await feed.post('transfers', { player: 'Kestrel', team: 'FOX' });

    const [player] = (await feed.get('/lol/players?filter[name]=Kestrel')).json();
    assert.equal(player.current_team.acronym, 'FOX');
  });

  it('fails on demand', async () => {
    const feed = createFeed();

    await feed.post('modes', { fault: 'rate-limit' });

    assert.equal((await feed.get('/lol/matches')).statusCode, 429);
  });

  it('gives a finished series to the other team', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch(['A', 'B', 'A']);

    await feed.post(`matches/${id}`, { action: 'correct', games: ['A', 'B', 'B'] });

    assert.equal((await listMatches())[0].winner_id, 103);
  });

  it('reopens a series whose deciding game is taken back', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch(['A', 'B', 'A']);

    await feed.post(`matches/${id}`, { action: 'correct', games: ['A', 'B'] });

    const [match] = await listMatches();
    assert.deepEqual(
      match.games.map(game => game.status),
      ['finished', 'finished', 'running'],
    );
  });

  it('refuses a game after the deciding one', async () => {
    const { feed, id } = await createFeedWithMatch([]);

    const response = await feed.post(`matches/${id}`, { action: 'correct', games: ['A', 'A', 'B'] });

    assert.equal(response.json().message, 'Invalid games: a best of 3 ends before game 3');
  });

  it('postpones a live match', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch(['A']);

    await feed.post(`matches/${id}`, { action: 'postpone' });

    assert.equal((await listMatches())[0].status, 'postponed');
  });

  it('forfeits a live match', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch(['A']);

    await feed.post(`matches/${id}`, { action: 'forfeit', winner: 'B' });

    const [match] = await listMatches();
    assert.deepEqual([match.status, match.forfeit, match.winner_id], ['canceled', true, 103]);
  });

  it('deletes a match', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch([]);

    await feed.post(`matches/${id}/delete`, {});

    assert.deepEqual(await listMatches(), []);
  });

  it('lists a re-created match only under its new id', async () => {
    const { feed, id, listMatches } = await createFeedWithMatch([]);

    const newId = (await feed.post(`matches/${id}/recreate`, {})).json().id;

    assert.deepEqual(
      (await listMatches(`${id},${newId}`)).map(match => match.id),
      [newId],
    );
  });
});
