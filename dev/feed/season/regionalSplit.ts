import { planBracket } from './bracket';
import { buildStage, encodeChildId, encodeSplitId, FIRST_YEAR } from './ids';
import type { RegionalLeague } from './leagues';
import { getCyclicItem, getSeededFraction, sortByScore } from './random';
import { countSeriesWins, planMatch } from './series';
import { listLeagueTeams } from './teams';
import { DAY_MS, HOUR_MS } from './time';
import { POSTPONEMENT_MS } from './timeline';
import type { Incident, PlannedMatch, PlannedSplit, Slot, Split, Stage, Team } from './types';

const SPLITS_PER_YEAR = 6;
const MONTHS_PER_SPLIT = 12 / SPLITS_PER_YEAR;
const MATCHES_PER_DAY = 2;
// Longer than a real series, so that ten matches a day keep two of them live at every hour.
const SLOT_MS = 5 * HOUR_MS;
const PUBLICATION_LEAD_MS = 21 * DAY_MS;
const INCIDENTS: Incident[] = ['forfeit', 'postponed', 'cancelled'];
const INCIDENT_INTERVAL_DAYS = 8;
const FIRST_INCIDENT_INDEX = 900;

interface Pairing {
  stage: Stage;
  teams: [Team, Team];
}

export function getRegionalSplitIndex(league: RegionalLeague, time: number): number {
  const date = new Date(time + league.leadDays * DAY_MS);
  return Math.floor(((date.getUTCFullYear() - FIRST_YEAR) * 12 + date.getUTCMonth()) / MONTHS_PER_SPLIT);
}

function buildSplit(league: RegionalLeague, splitIndex: number): Split {
  const getStart = (index: number): number =>
    Date.UTC(FIRST_YEAR, index * MONTHS_PER_SPLIT) - league.leadDays * DAY_MS;
  return {
    id: encodeSplitId(league, splitIndex),
    league,
    name: getCyclicItem(league.splitNames, splitIndex),
    year: FIRST_YEAR + Math.floor(splitIndex / SPLITS_PER_YEAR),
    startsAt: getStart(splitIndex),
    endsAt: getStart(splitIndex + 1),
    publishedAt: getStart(splitIndex) - PUBLICATION_LEAD_MS,
  };
}

/** Lists a round robin by the circle method. With an odd team count, one team rests in each round. */
function listRoundRobinPairings(stage: Stage, teams: Team[]): Pairing[] {
  const shuffledTeams = sortByScore(teams, team => getSeededFraction(`draw:${stage.id}:${team.id}`));
  const centreTeam = teams.length % 2 === 0 ? shuffledTeams.pop() : undefined;
  const circleSize = shuffledTeams.length;
  return shuffledTeams.flatMap((roundTeam, roundIndex) => {
    const pairings = Array.from({ length: (circleSize - 1) / 2 }, (_, index): Pairing => ({
      stage,
      teams: [
        getCyclicItem(shuffledTeams, roundIndex + index + 1),
        getCyclicItem(shuffledTeams, roundIndex + circleSize - index - 1),
      ],
    }));
    return centreTeam ? [{ stage, teams: [roundTeam, centreTeam] }, ...pairings] : pairings;
  });
}

function planRegularMatch(slot: Slot, { stage, teams }: Pairing, incident?: Incident): PlannedMatch {
  const knownAt = stage.split.publishedAt;
  return planMatch({
    ...slot,
    stage,
    round: `Week ${Math.floor((slot.startsAt - stage.split.startsAt) / (7 * DAY_MS)) + 1}`,
    bestOf: 3,
    entrants: [
      { team: teams[0], knownAt },
      { team: teams[1], knownAt },
    ],
    incident,
  });
}

/** Plans a split with two matches on every day: repeated round robins, then the playoffs. */
export function planRegionalSplit(league: RegionalLeague, splitIndex: number): PlannedSplit {
  const split = buildSplit(league, splitIndex);
  const teams = listLeagueTeams(league.code);
  const groups = league.groupNames.map((name, index) => buildStage(split, index, name));
  const playoffs = buildStage(split, groups.length, 'Playoffs');
  const groupPairings = groups.map((stage, groupIndex) =>
    listRoundRobinPairings(
      stage,
      teams.filter((_, index) => index % groups.length === groupIndex),
    ),
  );
  const getPairing = (index: number): Pairing =>
    getCyclicItem(getCyclicItem(groupPairings, index), Math.floor(index / groups.length));
  const getSlot = (index: number): Slot => {
    const dayStart = split.startsAt + Math.floor(index / MATCHES_PER_DAY) * DAY_MS;
    const startsAt = dayStart + league.firstHour * HOUR_MS + (index % MATCHES_PER_DAY) * SLOT_MS;
    return { id: encodeChildId(split, index), startsAt, endsAt: startsAt + SLOT_MS };
  };

  const regularCount = ((split.endsAt - split.startsAt) / DAY_MS) * MATCHES_PER_DAY - league.playoffs.length;
  const regularEndsAt = getSlot(regularCount - 1).endsAt;
  const regularMatches = Array.from({ length: regularCount }, (_, index) =>
    planRegularMatch(getSlot(index), getPairing(index)),
  );

  // An incident gets an additional, earlier slot, so that it never replaces a live series.
  const incidentCount = Math.floor(
    (regularEndsAt - POSTPONEMENT_MS - split.startsAt) / (INCIDENT_INTERVAL_DAYS * DAY_MS),
  );
  const incidentMatches = Array.from({ length: incidentCount }, (_, index) => {
    const slotIndex = (index + 1) * INCIDENT_INTERVAL_DAYS * MATCHES_PER_DAY;
    const endsAt = getSlot(slotIndex).startsAt;
    const slot = {
      id: encodeChildId(split, FIRST_INCIDENT_INDEX + index),
      startsAt: endsAt - 3 * HOUR_MS,
      endsAt,
    };
    return planRegularMatch(
      slot,
      getPairing(slotIndex + 2),
      getCyclicItem(INCIDENTS, index + league.leadDays),
    );
  });

  const matches = [...regularMatches, ...incidentMatches];
  const seeds = sortByScore(teams, team => countSeriesWins(matches, team)).map(team => ({
    team,
    knownAt: regularEndsAt,
  }));
  const playoffMatches = planBracket(playoffs, league.playoffs, seeds, index =>
    getSlot(regularCount + index),
  );
  return { split, stages: [...groups, playoffs], matches: [...matches, ...playoffMatches] };
}
