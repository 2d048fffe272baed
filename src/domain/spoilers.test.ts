import { buildMatch, buildNewsItem } from '@testing/builders';

import { findMatchRevealKeys, listGameRevealKeys, listMatchRevealKeys } from './reveals';
import {
  concealMatch,
  DEFAULT_SPOILER_SETTINGS,
  isGameHidden,
  isListingRevealing,
  isNewsHidden,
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

function withReveals(revealedKeys) {
  return { ...enabled, revealedKeys };
}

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
    expect(concealMatch({ ...enabled, revealedKeys: listMatchRevealKeys(result) }, result).scoreA).toBe(2);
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
    const settings = { ...enabled, revealedKeys: listMatchRevealKeys(final) };

    expect(concealMatch(settings, { ...final, status: 'completed', scoreA: 2 })).toMatchObject({
      isScoreHidden: true,
      areTeamsHidden: false,
    });
  });
});

describe('the teams of a match', () => {
  it('are hidden in a first round, which has no previous match', () => {
    expect(concealMatch(enabled, buildMatch({ hasSeededTeam: true })).areTeamsHidden).toBe(true);
  });

  it('are hidden when one is seeded, although the previous match is revealed', () => {
    const match = buildMatch({ hasSeededTeam: true, previousMatchIds: ['semi'] });

    expect(concealMatch(withReveals(['match:semi']), match).areTeamsHidden).toBe(true);
  });

  it('include the team whose own previous result is revealed, and not its opponent', () => {
    const settings = withReveals(listMatchRevealKeys({ ...result, hasSeededTeam: true, teamBId: 'owls' }));

    expect(concealMatch(settings, final)).toMatchObject({ teamA: final.teamA, teamB: null });
  });

  it('exclude an opponent that was decided after the reveal', () => {
    const settings = withReveals(listMatchRevealKeys({ ...final, teamB: null, teamBId: null }));

    expect(concealMatch(settings, final)).toMatchObject({ teamA: final.teamA, teamB: null });
  });

  it('stay revealed by the key that version 1.0 stored', () => {
    expect(concealMatch(withReveals(['teams:final']), final).areTeamsHidden).toBe(false);
  });
});

describe('the teams of a seeded phase', () => {
  const fixture = buildMatch({ id: 'fixture', seededPhaseId: 'groups' });
  const otherResult = { ...result, seededPhaseId: 'groups' };
  const revealed = withReveals(listMatchRevealKeys(fixture));

  it('are hidden', () => {
    expect(concealMatch(enabled, fixture)).toMatchObject({ teamA: null, teamB: null, areTeamsHidden: true });
  });

  it('show in all of its matches after one reveal, without their scores', () => {
    expect(concealMatch(revealed, otherResult)).toMatchObject({ areTeamsHidden: false, isScoreHidden: true });
  });

  it('stay hidden when another phase is revealed', () => {
    expect(concealMatch(revealed, buildMatch({ seededPhaseId: 'later' })).areTeamsHidden).toBe(true);
  });

  it('are not revealed by a match whose teams are undecided', () => {
    expect(listMatchRevealKeys({ ...fixture, teamAId: null, teamBId: null })).toEqual([]);
  });
});

describe('a revealed live score', () => {
  const live = { ...result, status: 'live', scoreA: 1, scoreB: 0 };
  const settings = withReveals(listMatchRevealKeys(live));

  it('is shown', () => {
    expect(concealMatch(settings, live)).toMatchObject({ scoreA: 1, isScoreHidden: false });
  });

  it('does not reveal the score after the next game', () => {
    expect(concealMatch(settings, { ...live, scoreB: 1 }).isScoreHidden).toBe(true);
  });

  it('does not reveal the final score', () => {
    expect(concealMatch(settings, result).isScoreHidden).toBe(true);
  });

  it('keeps its games revealed after the series', () => {
    expect(concealMatch(settings, result).games).toEqual(result.games);
  });
});

describe('a revealed game', () => {
  it.each([
    [1, true],
    [2, false],
    [3, true],
  ])('2 leaves game %i hidden: %s', (gameNumber, expected) => {
    expect(isGameHidden(withReveals(listGameRevealKeys(result, 2)), result, gameNumber)).toBe(expected);
  });

  it.each([
    [2, true],
    [3, false],
    [4, false],
  ])('%i of a 2–1 series leaves the score hidden: %s', (gameNumber, expected) => {
    const settings = withReveals(listGameRevealKeys({ ...result, bestOf: 5 }, gameNumber));

    expect(concealMatch(settings, result).isScoreHidden).toBe(expected);
  });

  it('is not stored while it is undecided', () => {
    const live = { ...result, status: 'live', scoreA: 1, scoreB: 0 };

    expect(isGameHidden(withReveals(listGameRevealKeys(live, 2)), result, 2)).toBe(true);
  });
});

it("finds a match's keys, and not those of a story with the same id", () => {
  const keys = ['match:1', 'game:1:2', 'match:12', 'news:1'];

  expect(findMatchRevealKeys(keys, '1')).toEqual(['match:1', 'game:1:2']);
});

describe('isListingRevealing', () => {
  const teamScope = { teamIds: ['wolves'], leagueIds: [] };

  it('is true for a match that a hidden team selects', () => {
    expect(isListingRevealing(enabled, final, teamScope)).toBe(true);
  });

  it('is false for a match whose teams no result decides', () => {
    expect(isListingRevealing(enabled, result, teamScope)).toBe(false);
  });

  it('is false for a match that its league selects', () => {
    expect(isListingRevealing(enabled, final, { ...teamScope, leagueIds: ['lec'] })).toBe(false);
  });

  it('is false once the selecting team is known, although its opponent is not', () => {
    expect(isListingRevealing(withReveals(['team:final:wolves']), final, teamScope)).toBe(false);
  });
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
    [['worlds'], ['lec'], false],
    [[], [], false],
  ])('with %j protected and %j tagged is %s', (protectedIds, leagueIds, expected) => {
    const item = buildNewsItem({ category: 'result', leagueIds });

    expect(isNewsHidden({ ...enabled, leagueIds: protectedIds }, item)).toBe(expected);
  });

  it('is true for any team during a protected international event', () => {
    const item = buildNewsItem({ category: 'result', leagueIds: ['lec'], eventLeagueIds: ['worlds'] });

    expect(isNewsHidden({ ...enabled, leagueIds: ['worlds'] }, item)).toBe(true);
  });
});
