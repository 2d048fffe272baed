import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { listGames, type StoredGame } from '../games/queries.js';
import { hasStatistics, listLineUp, summarizeGame } from '../games/summaries.js';
import { listRoster } from '../players/queries.js';
import { findMatchStandingRow } from '../standings/queries.js';
import { findKnockoutMatch } from './knockoutMatch.js';
import {
  findPatchAndStreams,
  listHeadToHead,
  listLiveMatches,
  listMatchesByIds,
  listTeamForm,
} from './queries.js';
import type { Match, MatchDetail, MatchGames, MatchSide } from './schemas.js';

const HEAD_TO_HEAD_COUNT = 6;

async function loadMatchSide(
  db: Queryable,
  match: Match,
  games: StoredGame[],
  teamId: string | null,
): Promise<MatchSide | null> {
  if (!teamId) return null;
  const [standing, form, roster] = await Promise.all([
    findMatchStandingRow(db, match, teamId),
    listTeamForm(db, teamId, match.startTime),
    listRoster(db, teamId),
  ]);
  return { standing, form, roster, lineUp: listLineUp(games, teamId) };
}

export async function loadMatchDetail(db: Queryable, id: string): Promise<MatchDetail> {
  const [match, patchAndStreams, games] = await Promise.all([
    findKnockoutMatch(db, id),
    findPatchAndStreams(db, id),
    listGames(db, id),
  ]);
  if (!match || !patchAndStreams) throw createNotFoundError('match', id);

  const [headToHead, sideA, sideB, liveMatches] = await Promise.all([
    listHeadToHead(db, match, HEAD_TO_HEAD_COUNT),
    loadMatchSide(db, match, games, match.teamAId),
    loadMatchSide(db, match, games, match.teamBId),
    listLiveMatches(db),
  ]);
  return {
    ...match,
    ...patchAndStreams,
    games: games.map(summarizeGame),
    headToHead,
    sideA,
    sideB,
    otherLiveMatches: liveMatches.filter(live => live.id !== id),
  };
}

export async function loadMatchGames(db: Queryable, id: string): Promise<MatchGames> {
  const [[match], games] = await Promise.all([listMatchesByIds(db, [id]), listGames(db, id)]);
  if (!match) throw createNotFoundError('match', id);
  return { match, games: games.filter(hasStatistics) };
}
