import type { Queryable } from '../../db/pool.js';
import { recordTransferEvents } from '../../notifications/events.js';
import { deduplicateById, indexById } from '../../collections.js';
import type { PlayerRecord, TeamRecord } from '../records.js';
import { updateRows, upsertRows } from './rows.js';

export interface Roster {
  team: TeamRecord;
  players: PlayerRecord[];
  /** False when a player was skipped as invalid: an absence then proves nothing. */
  isComplete: boolean;
}

type Membership = Pick<PlayerRecord, 'id' | 'teamId'>;

async function listMemberships(db: Queryable): Promise<Membership[]> {
  const { rows } = await db.query<Membership>('select id, team_id as "teamId" from players');
  return rows;
}

/** `rosters` are in ascending priority: a player whom several teams list as active joins the last one. */
export async function storeRosters(db: Queryable, rosters: Roster[], now: Date): Promise<void> {
  const storedById = indexById(await listMemberships(db));
  const completeTeamIds = new Set(rosters.filter(roster => roster.isComplete).map(roster => roster.team.id));
  const listings = rosters.flatMap(roster => roster.players);
  const activeById = indexById(listings.filter(player => player.teamId !== null));

  // A player leaves a team only when that team's complete roster says so.
  function resolveTeamId(playerId: string): string | null {
    const storedTeamId = storedById.get(playerId)?.teamId;
    const retainedTeamId = storedTeamId && !completeTeamIds.has(storedTeamId) ? storedTeamId : null;
    return activeById.get(playerId)?.teamId ?? retainedTeamId;
  }

  const players = deduplicateById(listings).map(player => ({ ...player, teamId: resolveTeamId(player.id) }));
  const transfers = [...storedById.values()]
    .map(({ id }) => ({ id, teamId: resolveTeamId(id) }))
    .filter(({ id, teamId }) => teamId !== storedById.get(id)?.teamId);

  await updateRows(db, 'teams', deduplicateById(rosters.map(roster => roster.team)));
  await upsertRows(db, 'players', players);
  await updateRows(db, 'players', transfers);
  const events = transfers.map(({ id, teamId }) => ({ playerId: id, teamId }));
  await recordTransferEvents(db, events, now);
}
