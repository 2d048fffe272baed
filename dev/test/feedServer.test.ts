import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CHAMPIONS } from '../feed/games/champions';
import { LEAGUES } from '../feed/season/leagues';
import { TEAMS } from '../feed/season/teams';
import { createFeed } from './feedClient';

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

  it('draws every champion', async () => {
    const feed = createFeed();

    const responses = await Promise.all(
      CHAMPIONS.map(({ code }) => feed.get(`/images/champions/${code}.png`)),
    );

    assert.deepEqual(new Set(responses.map(response => response.statusCode)), new Set([200]));
  });

  it("names the winner of a league's oldest serie", async () => {
    const [league] = (await createFeed().get('/lol/leagues?filter[id]=297')).json();

    const [serie] = league.series.toSorted((first, second) => first.year - second.year);

    assert.ok(TEAMS.some(team => team.id === serie.winner_id));
  });
});
