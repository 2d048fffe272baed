import {
  buildHome,
  buildMatch,
  buildMatchDetail,
  buildNewsItem,
  buildPage,
  buildPlayer,
} from '@testing/builders';
import { buildPushMessage } from '@testing/notificationBuilders';

import { parseComponent, validateResponseBody } from './validation';

const match = buildMatch();
const message = buildPushMessage();
const messageOfNewType = { ...message, type: 'poll', match: undefined, poll: {} };

describe('an enum value of a newer server', () => {
  it.each([
    ['league code', { ...match, league: { ...match.league, code: 'EWC' } }],
    ['status', { ...match, status: 'paused' }],
    ['series length', { ...match, bestOf: 7 }],
  ])('omits only the match with a new %s', (_description, newMatch) => {
    const home = validateResponseBody('GET /home', buildHome({ nextMatches: [newMatch, match] }));

    expect(home).toEqual(buildHome({ nextMatches: [match] }));
  });

  it('omits only the news item with a new category', () => {
    const item = buildNewsItem();

    const page = validateResponseBody(
      'GET /news',
      buildPage([item, buildNewsItem({ category: 'interview' })]),
    );

    expect(page.items).toEqual([item]);
  });

  it('omits only the player with a new role from a nested roster', () => {
    const player = buildPlayer();
    const sideA = {
      standing: null,
      form: [],
      lineUp: [],
      roster: [buildPlayer({ role: 'analyst' }), player],
    };

    const detail = validateResponseBody('GET /matches/{id}', buildMatchDetail({ sideA }));

    expect(detail.sideA.roster).toEqual([player]);
  });

  it('omits only the message of a new type', () => {
    expect(validateResponseBody('GET /notifications', buildPage([messageOfNewType, message])).items).toEqual([
      message,
    ]);
  });

  it('makes an event null', () => {
    expect(parseComponent('PushMessage', JSON.stringify(messageOfNewType))).toBeNull();
  });

  it('is rejected outside a list', () => {
    expect(() => validateResponseBody('GET /matches/{id}', buildMatchDetail({ status: 'paused' }))).toThrow(
      'status',
    );
  });

  it('does not hide a malformed item beside it', () => {
    const page = buildPage([{ ...match, status: 'paused' }, { id: 'match-2' }]);

    expect(() => validateResponseBody('GET /matches', page)).toThrow('Invalid body of GET /matches');
  });
});
