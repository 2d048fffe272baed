import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CHAMPIONS, getChampionVersion } from '../feed/games/champions';
import { createFeed } from './feedClient';

async function fetchGames(modes = {}) {
  const feed = createFeed();
  await feed.post('modes', modes);
  const { id } = (await feed.post('matches', { teams: ['WLF', 'RVN'], games: ['A'] })).json();
  const response = await feed.get(`/lol/matches/${id}/games`);
  return { feed, response, games: response.json() };
}

describe("the stand-in feed's games", () => {
  it('have statistics only once they are finished', async () => {
    const { games } = await fetchGames();

    assert.deepEqual(
      games.map(game => game.players.length),
      [10, 0, 0],
    );
  });

  it("count one team's kills as the other's deaths", async () => {
    const [game] = (await fetchGames()).games;

    const redDeaths = game.players
      .filter(line => line.team.acronym === 'RVN')
      .reduce((sum, line) => sum + line.deaths, 0);

    assert.equal(redDeaths, game.teams[0].kills);
  });

  it('pick or ban twenty different champions, all of which the feed lists', async () => {
    const {
      feed,
      games: [game],
    } = await fetchGames();
    const ids = [...game.teams.flatMap(team => team.bans), ...game.players.map(line => line.champion.id)];

    const response = await feed.get(`/lol/champions?filter[videogame_version]=all&filter[id]=${ids}`);

    assert.equal(new Set(response.json().map(champion => champion.name)).size, 20);
  });

  it('are served by id too', async () => {
    const { feed, games } = await fetchGames();

    assert.deepEqual((await feed.get(`/lol/games/${games[0].id}`)).json(), games[0]);
  });

  it('are refused on the free plan', async () => {
    const { response } = await fetchGames({ plan: 'free' });

    assert.equal(response.statusCode, 403);
  });

  it('give a champion another id in a later patch', () => {
    assert.notEqual(getChampionVersion(CHAMPIONS[0], 100).id, getChampionVersion(CHAMPIONS[0], 108).id);
  });
});
