import { planBracket } from './bracket';
import { buildStage, encodeChildId, encodeSplitId, FIRST_YEAR } from './ids';
import type { InternationalEvent } from './leagues';
import { getCyclicItem, getSeededFraction, sortByScore } from './random';
import { countSeriesWins, planMatch } from './series';
import { listLeagueTeams } from './teams';
import { DAY_MS, HOUR_MS } from './time';
import type { PlannedMatch, PlannedSplit, Slot, Split, Stage, Team } from './types';

const MATCHES_PER_DAY = 2;
const FIRST_HOUR = 8;
const SLOT_MS = 3 * HOUR_MS;
// Longer than the gap between two events, so that one of them always has upcoming matches.
const PUBLICATION_LEAD_MS = 150 * DAY_MS;
const DURATION_MS = 21 * DAY_MS;

function getSlot(split: Split, index: number): Slot {
  const dayStart = split.startsAt + Math.floor(index / MATCHES_PER_DAY) * DAY_MS;
  const startsAt = dayStart + FIRST_HOUR * HOUR_MS + (index % MATCHES_PER_DAY) * SLOT_MS;
  return { id: encodeChildId(split, index), startsAt, endsAt: startsAt + SLOT_MS };
}

function getLastEnd(split: Split, matches: PlannedMatch[]): number {
  return matches.at(-1)?.endsAt ?? split.publishedAt;
}

/** In each round, the teams that have neither qualified nor been eliminated meet one with the same record. */
function planSwissStage(stage: Stage, teams: Team[], winCount: number): PlannedMatch[] {
  const matches: PlannedMatch[] = [];
  const countLosses = (team: Team): number => matches.filter(match => match.loser === team).length;
  for (let roundNumber = 1; roundNumber < 2 * winCount; roundNumber += 1) {
    const knownAt = getLastEnd(stage.split, matches);
    const drawnTeams = sortByScore(
      teams.filter(team => countSeriesWins(matches, team) < winCount && countLosses(team) < winCount),
      team =>
        countSeriesWins(matches, team) + getSeededFraction(`draw:${stage.id}:${roundNumber}:${team.id}`),
    );
    for (let index = 0; index < drawnTeams.length; index += 2) {
      matches.push(
        planMatch({
          ...getSlot(stage.split, matches.length),
          stage,
          round: `Round ${roundNumber}`,
          bestOf: roundNumber < winCount ? 1 : 3,
          entrants: [
            { team: getCyclicItem(drawnTeams, index), knownAt },
            { team: getCyclicItem(drawnTeams, index + 1), knownAt },
          ],
        }),
      );
    }
  }
  return matches;
}

/** Plans one year's edition of an event: a Swiss stage, then a bracket. */
export function planInternationalSplit(event: InternationalEvent, splitIndex: number): PlannedSplit {
  const year = FIRST_YEAR + splitIndex;
  const startsAt = Date.UTC(year, event.monthIndex, event.dayOfMonth);
  const split: Split = {
    id: encodeSplitId(event, splitIndex),
    league: event,
    name: '',
    year,
    startsAt,
    endsAt: startsAt + DURATION_MS,
    publishedAt: startsAt - PUBLICATION_LEAD_MS,
  };
  const swissStage = buildStage(split, 0, event.swissStageName);
  const playoffs = { ...buildStage(split, 1, 'Playoffs'), hasBracket: true };
  const teams = Object.entries(event.teamCountsByLeague).flatMap(([code, count]) =>
    listLeagueTeams(code).slice(0, count),
  );

  const swissMatches = planSwissStage(swissStage, teams, event.swissWinCount);
  const knownAt = getLastEnd(split, swissMatches);
  const seeds = sortByScore(teams, team => countSeriesWins(swissMatches, team)).map(team => ({
    team,
    knownAt,
  }));
  const playoffMatches = planBracket(playoffs, event.playoffs, seeds, index =>
    getSlot(split, swissMatches.length + index),
  );
  return { split, stages: [swissStage, playoffs], matches: [...swissMatches, ...playoffMatches] };
}
