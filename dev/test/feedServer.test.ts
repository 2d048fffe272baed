import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { FEED_TOKEN } from '../feed/provider/routes';
import { LEAGUES } from '../feed/season/leagues';
import { TEAMS } from '../feed/season/teams';
import { createFeedServer } from '../feed/server';
import { createFeedState } from '../feed/state';

function createFeed() {
  const app = createFeedServer(createFeedState({ getSeasonTime: Date.now, pastSplitCount: 1 }));
  return {
    app,
    get: url => app.inject({ url, headers: { authorization: `Bearer ${FEED_TOKEN}` } }),
    post: (path, body) => app.inject({ method: 'POST', url: `/control/${path}`, body }),
  };
}

describe('the stand-in feed', () => {
  it('refuses a request without the token', async () => {
    const response = await createFeed().app.inject('/lol/matches');

    assert.equal(response.statusCode, 401);
  });

  it('links a page to the next one', async () => {
    const feed = createFeed();
    const firstPage = await feed.get('/lol/teams?sort=id&page[size]=2');

    const secondPage = await feed.get(/<(.+)>; rel="next"/.exec(firstPage.headers.link)[1]);

    assert.deepEqual(
      secondPage.json().map(team => team.acronym),
      ['RVN', 'BUL'],
    );
  });

  it('draws a logo for every team and league', async () => {
    const feed = createFeed();

    const responses = await Promise.all(
      [...TEAMS, ...LEAGUES].map(({ code }) => feed.get(`/images/logos/${code}.png`)),
    );

    assert.deepEqual(
      new Set(responses.map(response => response.headers['content-type'])),
      new Set(['image/png']),
    );
  });

  it('publishes 30 news items', async () => {
    const response = await createFeed().get('/news/feed.json');

    assert.equal(response.json().items.length, 30);
  });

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
});
