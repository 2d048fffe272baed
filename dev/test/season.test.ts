import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { listEditorialArticles } from '../feed/news/editorial';
import { listMatchReports } from '../feed/news/matchReports';
import { REGIONAL_LEAGUES } from '../feed/season/leagues';
import { planRegionalSplit } from '../feed/season/regionalSplit';
import { listLeagueTeams, PLAYERS, TEAMS } from '../feed/season/teams';
import { DAY_MS, HOUR_MS } from '../feed/season/time';
import { getMatchState } from '../feed/season/timeline';
import { createFeedState, getMatch, listMatches } from '../feed/state';

const anyTime = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2033, 0) });
const createStateAt = time => createFeedState({ getSeasonTime: () => time, pastSplitCount: 1 });
const listMatchesAt = time => listMatches(createStateAt(time));
const getLeagueCode = match => match.stage.split.league.code;
const assertProperty = property => fc.assert(property, { seed: 1, numRuns: 60 });

describe('the generated season', () => {
  it('has 52 teams in the five leagues', () => {
    const teamCounts = REGIONAL_LEAGUES.map(league => [league.code, listLeagueTeams(league.code).length]);

    assert.deepEqual(Object.fromEntries(teamCounts), { LEC: 12, LCK: 10, LPL: 14, LCS: 8, LCP: 8 });
  });

  it('has unique team codes, which the control API selects by', () => {
    assert.equal(new Set(TEAMS.map(team => team.code)).size, TEAMS.length);
  });

  it('has unique player handles, which the control API selects by', () => {
    assert.equal(new Set(PLAYERS.map(player => player.handle)).size, PLAYERS.length);
  });

  it('plans the same split every time', () => {
    assert.deepEqual(planRegionalSplit(REGIONAL_LEAGUES[0], 42), planRegionalSplit(REGIONAL_LEAGUES[0], 42));
  });

  it('reports a finished match unchanged on any later day', () => {
    assertProperty(
      fc.property(anyTime, fc.integer({ min: 1, max: 800 }), fc.nat(), (time, dayCount, index) => {
        const finishedMatches = listMatchesAt(time).filter(match => match.status === 'finished');
        const match = finishedMatches[index % finishedMatches.length];

        assert.deepEqual(getMatch(createStateAt(time + dayCount * DAY_MS), match.id), match);
      }),
    );
  });

  it('never changes a match without raising its modification time', () => {
    const describeProgress = match =>
      JSON.stringify([match.status, match.scheduledAt, match.teams.length, match.gameTimes]);
    assertProperty(
      fc.property(anyTime, time => {
        const laterMatches = new Map(listMatchesAt(time + 7 * HOUR_MS).map(match => [match.id, match]));
        const staleMatches = listMatchesAt(time).filter(match => {
          const later = laterMatches.get(match.id) ?? match;
          return describeProgress(later) !== describeProgress(match) && later.modifiedAt <= match.modifiedAt;
        });

        assert.deepEqual(
          staleMatches.map(match => match.id),
          [],
        );
      }),
    );
  });

  it('has at least two live series at any time', () => {
    assertProperty(
      fc.property(
        anyTime,
        time => listMatchesAt(time).filter(match => match.status === 'running').length >= 2,
      ),
    );
  });

  it('has a scheduled match that follows a live series of its league at any time', () => {
    const isFollowing = (match, live) =>
      match.status === 'not_started' &&
      getLeagueCode(match) === getLeagueCode(live) &&
      match.scheduledAt - live.scheduledAt < 6 * HOUR_MS;
    assertProperty(
      fc.property(anyTime, time => {
        const matches = listMatchesAt(time);
        return matches
          .filter(match => match.status === 'running')
          .some(live => matches.some(match => isFollowing(match, live)));
      }),
    );
  });

  it('has a match of every regional league in any 24 hours', () => {
    assertProperty(
      fc.property(anyTime, time => {
        const codes = listMatchesAt(time)
          .filter(match => match.scheduledAt >= time && match.scheduledAt < time + DAY_MS)
          .map(getLeagueCode);
        return REGIONAL_LEAGUES.every(league => codes.includes(league.code));
      }),
    );
  });

  it('has an upcoming international match at any time', () => {
    assertProperty(
      fc.property(anyTime, time =>
        listMatchesAt(time).some(
          match => match.status === 'not_started' && ['WORLDS', 'MSI', 'FST'].includes(getLeagueCode(match)),
        ),
      ),
    );
  });

  it('ends every LCK and LPL match within its split', () => {
    const matches = ['LCK', 'LPL'].flatMap(code => {
      const league = REGIONAL_LEAGUES.find(candidate => candidate.code === code);
      return Array.from({ length: 42 }, (_, index) => planRegionalSplit(league, 36 + index).matches).flat();
    });

    const lateMatches = matches.filter(match =>
      ['not_started', 'running', 'postponed'].includes(getMatchState(match, match.stage.split.endsAt).status),
    );

    assert.deepEqual(
      lateMatches.map(match => match.id),
      [],
    );
  });

  it('lists the first editorial story among the six newest news items at any time', () => {
    assertProperty(
      fc.property(anyTime, time => {
        const [story] = listEditorialArticles(time);
        const reports = listMatchReports(listMatchesAt(time));
        return reports.filter(report => report.publishedAt >= story.publishedAt).length < 6;
      }),
    );
  });

  it('starts no match before both of its teams are known', () => {
    assertProperty(
      fc.property(anyTime, time =>
        listMatchesAt(time).every(match => match.startedAt === null || new Set(match.teams).size === 2),
      ),
    );
  });
});
