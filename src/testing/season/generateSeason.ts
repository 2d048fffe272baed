// Eight teams play a table and playoffs in the LEC, then a Swiss stage and a bracket at Worlds, then a new table,
// whose ranking divides them into two groups.
import { createHash } from 'node:crypto';

import type { KnockoutMatch, Match, Team } from '@domain/types';

import { buildLeague, buildTeam, getTimeFromNow } from '../builders';
import { buildKnockoutMatch } from '../knockoutBuilders';

interface SeasonOptions {
  seed: string;
  /** The match that is live. Earlier ones are completed, and later ones scheduled. */
  liveMatchId: string;
  /** From this index on, every series has the other winner and another length. */
  flippedIndex?: number;
}

export const TEAMS = ['wolves', 'ravens', 'foxes', 'owls', 'bulls', 'lynxes', 'sharks', 'vipers'].map(
  (id, index) =>
    buildTeam({
      id,
      name: `Sample ${id}`,
      code: id.slice(0, 3).toUpperCase(),
      accentColor: `#${index}${index}80c0`,
    }),
);
export const LEC = buildLeague();
export const WORLDS = buildLeague({ code: 'WORLDS', kind: 'international', currentSplitId: 'worlds' });

const MATCH_INTERVAL_MINUTES = 6 * 60;

type Series = KnockoutMatch & { decidedAtIndex: number };

function pickInteger(count: number, key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % count;
}

export function getWinner(match: Match): Team {
  return match.scoreA > match.scoreB ? match.teamA : match.teamB;
}

/** Best first. */
export function rankTeams(matches: Match[]): Team[] {
  const countWins = (team: Team) => matches.filter(match => getWinner(match) === team).length;
  return [...TEAMS].sort((a, b) => countWins(b) - countWins(a));
}

function playSeason({ seed, flippedIndex = Infinity }: SeasonOptions): Series[] {
  const season: Series[] = [];

  function playSeries(id: string, teams: Team[], fields, decidedAtIndex: number): Series {
    const flip = Number(season.length >= flippedIndex);
    const winsNeeded = Math.ceil(fields.bestOf / 2);
    const winnerIndex = (pickInteger(2, `${seed} ${id} winner`) + flip) % 2;
    const lossCount = (pickInteger(winsNeeded, `${seed} ${id} length`) + flip) % winsNeeded;
    const winners = [
      ...Array(lossCount).fill(teams[1 - winnerIndex]),
      ...Array(winsNeeded).fill(teams[winnerIndex]),
    ];
    const [scoreA, scoreB] = winnerIndex === 0 ? [winsNeeded, lossCount] : [lossCount, winsNeeded];
    const games = winners.map((team, index) => ({ number: index + 1, winnerTeamId: team.id }));
    const { stakes = null, ...overrides } = fields;
    const match = buildKnockoutMatch(id, {
      ...overrides,
      teamA: teams[0],
      teamB: teams[1],
      scoreA,
      scoreB,
      games,
    });
    season.push({ ...match, stakes, decidedAtIndex });
    return season.at(-1);
  }

  /** Pairs neighbours in `teams`, which are known when the round begins. */
  function playRound(id: string, teams: Team[], fields, decidedAtIndex = season.length): Series[] {
    return Array.from({ length: teams.length / 2 }, (_, index) =>
      playSeries(`${id}-${index + 1}`, teams.slice(2 * index, 2 * index + 2), fields, decidedAtIndex),
    );
  }

  function playTable(splitId: string, weekCount: number): Series[] {
    const stage = { splitId, stageId: splitId, stage: 'Regular Season', bestOf: 3 };
    return Array.from({ length: weekCount }, (_, week) => {
      const teams = [TEAMS[0], ...TEAMS.slice(week + 1), ...TEAMS.slice(1, week + 1)];
      return playRound(`${splitId}-${week + 1}`, teams, { ...stage, round: `Week ${week + 1}` }, 0);
    }).flat();
  }

  function playSeededGroups(rankedTeams: Team[]): void {
    const phase = { splitId: 'spring', seededPhaseId: 'upper', round: null, bestOf: 3 };
    const decidedAtIndex = season.length;
    playRound(
      'upper',
      rankedTeams.slice(0, 4),
      { ...phase, stageId: 'upper', stage: 'Upper Group' },
      decidedAtIndex,
    );
    playRound(
      'lower',
      rankedTeams.slice(4),
      { ...phase, stageId: 'lower', stage: 'Lower Group' },
      decidedAtIndex,
    );
  }

  function playSwissStage(seededTeams: Team[]): Series[] {
    const stage = { league: WORLDS, splitId: 'worlds', stageId: 'swiss', stage: 'Swiss Stage', bestOf: 3 };
    const linkToRound = (round: Series[]) => ({ ...stage, previousMatchIds: round.map(match => match.id) });
    const first = playRound('swiss-1', seededTeams, { ...stage, round: 'Round 1', hasSeededTeam: true });
    const second = playRound('swiss-2', rankTeams(first), { ...linkToRound(first), round: 'Round 2' });
    const undecidedTeams = rankTeams([...first, ...second]).slice(2, 6);
    return [
      ...first,
      ...second,
      ...playRound('swiss-3', undecidedTeams, { ...linkToRound(second), round: 'Round 3' }),
    ];
  }

  function playBracket(league, seededTeams: Team[]): void {
    const stage = { league, splitId: league.currentSplitId, stageId: `${league.id}-playoffs`, bestOf: 5 };
    const finalId = `${league.id}-final`;
    const semifinals = playRound(`${league.id}-semifinal`, seededTeams.slice(0, 4), {
      ...stage,
      round: 'Semifinal',
      hasSeededTeam: true,
      stakes: {
        winner: { kind: 'match', matchId: finalId, name: 'Final' },
        loser: { kind: 'elimination', name: 'Playoffs' },
      },
    });
    const winnersOf = semifinals.map(match => match.id);
    const fields = {
      ...stage,
      round: 'Final',
      winnersOf,
      stakes: { winner: { kind: 'title' }, loser: null },
    };
    playSeries(finalId, semifinals.map(getWinner), fields, season.length);
  }

  const tableOrder = rankTeams(playTable('winter', 3));
  playBracket(LEC, tableOrder);
  playBracket(WORLDS, rankTeams(playSwissStage(tableOrder)));
  playSeededGroups(rankTeams(playTable('spring', 1)));
  return season;
}

function getLiveFields({ games, teamAId }: Series): Partial<Match> {
  const decidedGames = games.slice(0, -1);
  const scoreA = decidedGames.filter(game => game.winnerTeamId === teamAId).length;
  const liveGame = { startTime: getTimeFromNow(-10 * decidedGames.length) };
  return {
    status: 'live',
    games: decidedGames,
    scoreA,
    scoreB: decidedGames.length - scoreA,
    liveGame,
  };
}

/** The season's matches in start order, as the API has them while `liveMatchId` is played. */
export function generateSeason(options: SeasonOptions): KnockoutMatch[] {
  const season = playSeason(options);
  const liveIndex = season.findIndex(match => match.id === options.liveMatchId);
  return season.map((series, index) => {
    const { decidedAtIndex, ...fields } = series;
    const startMinutes = (index - liveIndex) * MATCH_INTERVAL_MINUTES - 60;
    const match = {
      ...fields,
      startTime: getTimeFromNow(startMinutes),
      overdueAt: getTimeFromNow(startMinutes + 360),
    };
    if (index < liveIndex) return { ...match, status: 'completed' };
    if (index === liveIndex) return { ...match, ...getLiveFields(series) };
    const undecidedTeams = decidedAtIndex > liveIndex && {
      teamA: null,
      teamAId: null,
      teamB: null,
      teamBId: null,
    };
    return { ...match, scoreA: 0, scoreB: 0, games: [], ...undecidedTeams };
  });
}
