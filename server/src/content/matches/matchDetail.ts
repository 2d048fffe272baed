import type { Queryable } from '../../db/pool.js';
import { createNotFoundError } from '../../errors.js';
import { listRoster } from '../players/queries.js';
import { findMatchStandingRow } from '../standings/queries.js';
import { findKnockoutMatch } from './knockoutMatch.js';
import { listHeadToHead, listLiveMatches, listTeamForm } from './queries.js';
import type { Match, MatchDetail, MatchSide } from './schemas.js';

const HEAD_TO_HEAD_COUNT = 6;

async function loadMatchSide(db: Queryable, match: Match, teamId: string | null): Promise<MatchSide | null> {
  if (!teamId) return null;
  const [standing, form, roster] = await Promise.all([
    findMatchStandingRow(db, match, teamId),
    listTeamForm(db, teamId, match.startTime),
    listRoster(db, teamId),
  ]);
  return { standing, form, roster };
}

export async function loadMatchDetail(db: Queryable, id: string): Promise<MatchDetail> {
  const match = await findKnockoutMatch(db, id);
  if (!match) throw createNotFoundError('match', id);

  const [headToHead, sideA, sideB, liveMatches] = await Promise.all([
    listHeadToHead(db, match, HEAD_TO_HEAD_COUNT),
    loadMatchSide(db, match, match.teamAId),
    loadMatchSide(db, match, match.teamBId),
    listLiveMatches(db),
  ]);
  return { ...match, headToHead, sideA, sideB, otherLiveMatches: liveMatches.filter(live => live.id !== id) };
}
