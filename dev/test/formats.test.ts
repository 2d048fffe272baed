import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getLeague } from '../feed/season/leagues';
import { planRegionalSplit } from '../feed/season/regionalSplit';
import { countSeriesWins } from '../feed/season/series';

function listStageMatches(leagueCode, stageName) {
  return planRegionalSplit(getLeague(leagueCode), 42).matches.filter(match => match.stage.name === stageName);
}

const listTeams = matches => [...new Set(matches.flatMap(match => [match.winner, match.loser]))];
const countPairings = matches =>
  new Set(matches.map(match => [match.winner.id, match.loser.id].sort().join())).size;

describe('the formats of the generated season', () => {
  it('has every LEC team meet every other', () => {
    assert.equal(countPairings(listStageMatches('LEC', 'Regular Season')), (12 * 11) / 2);
  });

  it('keeps the LPL groups apart', () => {
    const groupTeams = ['Group A', 'Group B'].map(name => listTeams(listStageMatches('LPL', name)));

    assert.deepEqual(
      groupTeams.map(teams => teams.length),
      [7, 7],
    );
  });

  it("fills the LCK's upper group with the best teams of the opening round", () => {
    const openingMatches = listStageMatches('LCK', 'Opening Round');
    const listWins = name =>
      listTeams(listStageMatches('LCK', name)).map(team => countSeriesWins(openingMatches, team));

    assert.ok(Math.min(...listWins('Legend Group')) >= Math.max(...listWins('Rise Group')));
  });

  it('has each LCP team meet only the other half of the league', () => {
    assert.equal(countPairings(listStageMatches('LCP', 'Group Stage')), 4 * 4);
  });

  it('links the matches of the bracket that the LCS calls a group stage', () => {
    const final = listStageMatches('LCS', 'Group Stage').at(-1);

    assert.deepEqual(
      final.entrants.map(entrant => entrant.source.outcome),
      ['winner', 'winner'],
    );
  });
});
