import { keyBy, uniqBy } from 'es-toolkit';
import type { Queryable } from '../../db/pool.js';
import { recordTransferEvents } from '../../notifications/events.js';
import type { PlayerRecord, TeamRecord } from '../records.js';
import { listMemberships, updateMemberships, updateTeams, upsertPlayers } from './teamQueries.js';

export interface Roster {
  team: TeamRecord;
  players: PlayerRecord[];
  /** False when a player was skipped as invalid: an absence then proves nothing. */
  isComplete: boolean;
}

/** `rosters` are in ascending priority: a player whom several teams list as active joins the last one. */
export async function storeRosters(db: Queryable, rosters: Roster[], now: Date): Promise<void> {
  const memberships = await listMemberships(db);
  const storedById = keyBy(memberships, membership => membership.id);
  const completeTeamIds = new Set(rosters.filter(roster => roster.isComplete).map(roster => roster.team.id));
  const listings = rosters.flatMap(roster => roster.players);
  const activeListings = listings.filter(player => player.teamId !== null);
  const activeById = keyBy(activeListings, player => player.id);

  // A player leaves a team only when that team's complete roster says so.
  function resolveTeamId(playerId: string): string | null {
    const storedTeamId = storedById[playerId]?.teamId;
    const retainedTeamId = storedTeamId && !completeTeamIds.has(storedTeamId) ? storedTeamId : null;
    return activeById[playerId]?.teamId ?? retainedTeamId;
  }

  const players = uniqBy(listings, player => player.id).map(player => ({
    ...player,
    teamId: resolveTeamId(player.id),
  }));
  const transfers = memberships
    .map(({ id }) => ({ id, teamId: resolveTeamId(id) }))
    .filter(({ id, teamId }) => teamId !== storedById[id]?.teamId);

  const teams = rosters.map(roster => roster.team);
  await updateTeams(db, teams);
  await upsertPlayers(db, players);
  await updateMemberships(db, transfers);
  const events = transfers.map(({ id, teamId }) => ({
    playerId: id,
    teamId,
    previousTeamId: storedById[id]?.teamId ?? null,
  }));
  await recordTransferEvents(db, events, now);
}
