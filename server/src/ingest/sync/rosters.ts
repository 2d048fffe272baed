import { chunk, keyBy } from 'es-toolkit';
import { mapPlayer, mapTeam } from '../mapping/teams.js';
import { PAGE_SIZE } from '../provider/client.js';
import { playerSchema, rosterSchema } from '../provider/schemas.js';
import { storeRosters, type Roster } from '../store/rosters.js';
import { withContentTransaction } from '../store/transaction.js';
import { parseRecords, type SyncContext } from './context.js';
import { listTeamIdsByRecency } from './queries.js';

async function fetchRosters(context: SyncContext, teamIds: string[]): Promise<Roster[]> {
  const records = await context.client.listRecords('/lol/teams', { 'filter[id]': teamIds.join(',') });
  if (records.length === 0) throw new Error('GET /lol/teams returned an empty list');

  const teamsById = keyBy(parseRecords(context, 'team', rosterSchema, records), team => team.id);
  return teamIds
    .flatMap(teamId => teamsById[teamId] ?? [])
    .map(team => {
      const players = parseRecords(context, 'player', playerSchema, team.players);
      return {
        team: mapTeam(team),
        players: players.map(player => mapPlayer(player, team.id)),
        isComplete: players.length === team.players.length,
      };
    });
}

/**
 * Stores all rosters together, so that a transfer is one change and not a release followed by a signing.
 * An organisation's former team id can still list its players, so the team that played last has priority.
 */
export async function syncRosters(context: SyncContext): Promise<void> {
  const rosters: Roster[] = [];
  for (const teamIds of chunk(await listTeamIdsByRecency(context.pool), PAGE_SIZE)) {
    rosters.push(...(await fetchRosters(context, teamIds)));
  }
  await withContentTransaction(context.pool, db => storeRosters(db, rosters, context.clock.now()));
}
