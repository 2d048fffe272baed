import { buildPersonalDetails } from './personalDetails';
import { getCyclicItem } from './random';
import { TEAM_TABLE, type TeamRow } from './teamTable';
import type { Player, Team } from './types';

const ROLES = ['top', 'jun', 'mid', 'adc', 'sup', 'coach'];
export const FREE_AGENT: Player = {
  id: 9001,
  handle: 'Nomad',
  details: null,
  role: 'mid',
  nationality: 'CZ',
  teamId: 106,
  isActive: false,
};

function buildPlayers(teamId: number, [, , country, , , handles]: TeamRow): Player[] {
  return handles.split(' ').map((entry, index) => {
    const [handle = entry, nationality = country] = entry.split('/');
    return {
      id: teamId * 10 + index + 1,
      handle,
      details: buildPersonalDetails(handle, nationality),
      role: getCyclicItem(ROLES, index),
      nationality,
      teamId,
      isActive: true,
    };
  });
}

const entries = Object.entries(TEAM_TABLE).flatMap(([leagueCode, rows], leagueIndex) =>
  rows.map((row: TeamRow, index) => {
    const [name, code, country, icon, color] = row;
    const id = (leagueIndex + 1) * 100 + index + 1;
    const team: Team = { id, name, code, country, icon, color, rating: 1 - (index + 1) / rows.length };
    return { leagueCode, team, players: buildPlayers(id, row) };
  }),
);

export const TEAMS: Team[] = entries.map(entry => entry.team);
export const PLAYERS: Player[] = [...entries.flatMap(entry => entry.players), FREE_AGENT];

export function listLeagueTeams(leagueCode: string): Team[] {
  return entries.filter(entry => entry.leagueCode === leagueCode).map(entry => entry.team);
}

export function getTeam(code: string): Team {
  const team = TEAMS.find(candidate => candidate.code === code);
  if (!team) throw new RangeError(`Unknown team code "${code}"`);
  return team;
}

export function getPlayer(handle: string): Player {
  const player = PLAYERS.find(candidate => candidate.handle === handle);
  if (!player) throw new RangeError(`Unknown player handle "${handle}"`);
  return player;
}
