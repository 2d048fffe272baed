import { getCyclicItem, getSeededFraction } from '../season/random';
import { FREE_AGENT, PLAYERS } from '../season/teams';
import type { Player, Team } from '../season/types';
import { CHAMPIONS, type Champion } from './champions';

/** The free agent replaces a team-mate in every fifth match, which gives them a former team. */
const MATCHES_PER_SUBSTITUTION = 5;

export interface TeamDraft {
  bans: Champion[];
  picks: { player: Player; champion: Champion }[];
}

export function listLineUp(team: Team, matchId: number): Player[] {
  const hasSubstitute = team.id === FREE_AGENT.teamId && matchId % MATCHES_PER_SUBSTITUTION === 0;
  return PLAYERS.filter(
    player => player.teamId === team.id && player.isActive && player.role !== 'coach',
  ).map(player => (hasSubstitute && player.role === FREE_AGENT.role ? FREE_AGENT : player));
}

/** Drafts for both line-ups. A patch favours some champions, and so does each player. */
export function planDraft(lineUps: Player[][], patchIndex: number, gameKey: string): TeamDraft[] {
  const availableChampions = new Set(CHAMPIONS);

  function draftChampion(role: string, preferenceKey: string): Champion {
    const candidates = [...availableChampions]
      .filter(champion => champion.role === role)
      .map(champion => ({
        champion,
        score:
          getSeededFraction(`patch:${patchIndex}:${champion.name}`) +
          getSeededFraction(`preference:${preferenceKey}:${champion.name}`) +
          2 * getSeededFraction(`draft:${gameKey}:${champion.name}`),
      }))
      .sort((first, second) => second.score - first.score);
    const { champion } = getCyclicItem(candidates, 0);
    availableChampions.delete(champion);
    return champion;
  }

  return lineUps.map(players => ({
    bans: players.map(player => draftChampion(player.role, `ban:${player.teamId}`)),
    picks: players.map(player => ({ player, champion: draftChampion(player.role, player.handle) })),
  }));
}
