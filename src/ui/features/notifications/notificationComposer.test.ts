import { DEFAULT_SPOILER_SETTINGS } from '@domain/spoilers';
import { buildMatch, buildNewsItem, buildPlayerWithTeam } from '@testing/builders';
import { buildPushMessage } from '@testing/notificationBuilders';
import { createTranslator } from '@ui/shared/i18n/translator';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

import { createNotificationComposer } from './notificationComposer';

const MATCH = buildMatch({ startTime: '2027-01-23T16:00:00Z', stage: 'Playoffs', round: 'Final' });
const WIN_A = { ...MATCH, status: 'completed', scoreA: 2, scoreB: 1 };
const WIN_B = { ...MATCH, status: 'completed', scoreA: 0, scoreB: 2 };

function composeMessage(
  message,
  { language = 'en', timeZone = 'Europe/Berlin', hidesSpoilers = false } = {},
) {
  const { t } = createTranslator(language);
  const formatter = createTimeFormatter({ t, language, timeZone, is24HourClock: true, today: '2027-01-23' });
  const spoilers = { ...DEFAULT_SPOILER_SETTINGS, isEnabled: hidesSpoilers };
  return createNotificationComposer({ t, formatter, spoilers }).composeMessage(buildPushMessage(message));
}

it.each([
  ['match-start', MATCH, 'Starts at 17:00'],
  ['match-start', { ...MATCH, isUpNext: true }, 'Up next, at about 17:00'],
  ['match-start', { ...MATCH, status: 'live' }, 'Live now'],
  ['match-result', WIN_A, 'Sample Wolves win 2–1'],
  ['match-result', WIN_B, 'Lisbon Ravens win 2–0'],
  ['match-result', { ...WIN_B, isForfeit: true }, 'Lisbon Ravens win by forfeit'],
  ['match-cancelled', { ...MATCH, status: 'cancelled' }, 'Match cancelled'],
])('writes %s message %# about its match', (type, match, expected) => {
  expect(composeMessage({ type, match })).toMatchObject({
    title: 'Sample Wolves vs Lisbon Ravens',
    body: `${expected} · LEC · Playoffs · Final`,
    path: '/matches/match-1',
  });
});

it("writes in the phone's language and time zone", () => {
  const { body } = composeMessage({ match: MATCH }, { language: 'fr', timeZone: 'Asia/Seoul' });

  expect(body).toMatch(/^Début à 01:00/);
});

it('links a news message to its item', () => {
  const news = buildNewsItem({ id: 'a/b?c', category: 'roster', title: 'Wolves sign a new coach' });

  expect(composeMessage({ type: 'news', news })).toMatchObject({
    title: 'Roster',
    body: 'Wolves sign a new coach',
    path: '/news/a%2Fb%3Fc',
  });
});

it("names a player's new team", () => {
  const player = buildPlayerWithTeam({ id: 'p1', handle: 'Ember' });

  expect(composeMessage({ type: 'player-team', player })).toMatchObject({
    body: 'Ember joins Sample Wolves',
    path: '/players/p1',
  });
});

describe('with spoilers hidden', () => {
  const options = { hidesSpoilers: true };

  it('writes opposite results identically', () => {
    expect(composeMessage({ type: 'match-result', match: WIN_A }, options)).toEqual(
      composeMessage({ type: 'match-result', match: { ...WIN_B, isForfeit: true } }, options),
    );
  });

  it('leaves out the teams of a match that follows a hidden one', () => {
    expect(composeMessage({ match: { ...MATCH, previousMatchIds: ['semifinal'] } }, options)).toMatchObject({
      title: 'LEC · Playoffs · Final',
      body: 'Starts at 17:00',
    });
  });

  it("leaves out a highlight's headline", () => {
    const news = buildNewsItem({ category: 'highlight', title: 'Wolves win the final' });

    expect(composeMessage({ type: 'news', news }, options).body).toBe('Headline hidden to avoid spoilers');
  });
});

describe('a corrected result', () => {
  const correction = {
    type: 'match-result',
    eventKey: 'match-result:match-1:2',
    match: WIN_B,
    isCorrection: true,
  };

  it('says that it is a correction', () => {
    expect(composeMessage(correction).body).toBe(
      'Correction: Lisbon Ravens win 2–0 · LEC · Playoffs · Final',
    );
  });

  it('cannot be told from the first result while the score is hidden', () => {
    const firstResult = { type: 'match-result', eventKey: 'match-result:match-1', match: WIN_A };

    expect(composeMessage(correction, { hidesSpoilers: true })).toEqual(
      composeMessage(firstResult, { hidesSpoilers: true }),
    );
  });
});
