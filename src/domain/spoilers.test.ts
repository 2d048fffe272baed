import { buildMatch, buildNewsItem } from '@testing/builders';

import {
  concealMatch,
  DEFAULT_SPOILER_SETTINGS,
  getMatchRevealKey,
  isNewsHidden,
  omitRevealingMatches,
} from './spoilers';

const enabled = { ...DEFAULT_SPOILER_SETTINGS, isEnabled: true };
const result = buildMatch({
  id: 'semi',
  status: 'completed',
  scoreA: 2,
  scoreB: 1,
  games: [{ number: 1, winnerTeamId: 'wolves' }],
});
const final = buildMatch({ id: 'final', previousMatchIds: ['semi', 'other-semi'] });

describe('concealMatch', () => {
  it('hides nothing by default', () => {
    expect(concealMatch(DEFAULT_SPOILER_SETTINGS, result)).toMatchObject({ scoreA: 2, isScoreHidden: false });
  });

  it('blanks the score and the games of a protected league', () => {
    expect(concealMatch(enabled, result)).toMatchObject({
      scoreA: 0,
      scoreB: 0,
      games: [],
      isScoreHidden: true,
    });
  });

  it('shows the score of a league that is not chosen', () => {
    expect(concealMatch({ ...enabled, leagueIds: ['lck'] }, result).isScoreHidden).toBe(false);
  });

  it('shows a revealed score', () => {
    expect(concealMatch({ ...enabled, revealedKeys: [getMatchRevealKey(result)] }, result).scoreA).toBe(2);
  });

  it('hides the teams while one previous match is hidden', () => {
    expect(concealMatch({ ...enabled, revealedKeys: ['match:semi'] }, final)).toMatchObject({
      teamA: null,
      teamB: null,
      areTeamsHidden: true,
    });
  });

  it('shows the teams once every previous match is revealed', () => {
    expect(
      concealMatch({ ...enabled, revealedKeys: ['match:semi', 'match:other-semi'] }, final).teamA,
    ).toEqual(final.teamA);
  });

  it('hides the later result of a match whose teams were revealed before it started', () => {
    const settings = { ...enabled, revealedKeys: [getMatchRevealKey(final)] };

    expect(concealMatch(settings, { ...final, status: 'completed', scoreA: 2 })).toMatchObject({
      isScoreHidden: true,
      areTeamsHidden: false,
    });
  });
});

it('omits a match with hidden teams from a list selected by team', () => {
  expect(omitRevealingMatches(enabled, [result, final])).toEqual([result]);
});

it('keeps a match with hidden teams in a list that selects its league', () => {
  expect(omitRevealingMatches(enabled, [final], ['lec'])).toEqual([final]);
});

describe('isNewsHidden', () => {
  it.each([
    ['result', true],
    ['highlight', true],
    ['roster', false],
    ['announcement', false],
  ])('for the category %s is %s', (category, expected) => {
    expect(isNewsHidden(enabled, buildNewsItem({ category }))).toBe(expected);
  });

  it.each([
    [['lck'], ['lck'], true],
    [['lck'], ['lec'], false],
    [['lck'], [], true],
    [['worlds'], ['lec'], true],
    [[], [], false],
  ])('with %j protected and %j tagged is %s', (protectedIds, leagueIds, expected) => {
    const item = buildNewsItem({ category: 'result', leagueIds });

    expect(isNewsHidden({ ...enabled, leagueIds: protectedIds }, item)).toBe(expected);
  });
});
