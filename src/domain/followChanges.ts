import type { Favourite, FavouriteKind, League, Match, PlayerWithTeam, Team } from './types';

export const FAVOURITE_LIMIT_PER_KIND = 50;

export type AlertLevel = Favourite['alertLevel'];

/** A favourite with the record that names it, so that it can be listed before the server has it. */
export type FavouriteTarget = (
  | { kind: 'team'; team: Team; nextMatch?: Match | null; nextTableMatch?: Match | null }
  | { kind: 'league'; league: League }
  | { kind: 'player'; player: PlayerWithTeam }
) & {
  /** A change without one keeps the stored level, which is `all` for a new favourite. */
  alertLevel?: AlertLevel;
};

export type FollowTarget = FavouriteTarget | { kind: 'reminder'; matchId: string };

export interface FollowChange {
  target: FollowTarget;
  /** True adds the favourite or reminder; false removes it. */
  isActive: boolean;
  /** Milliseconds on the server's clock. Unique on this device, so it also identifies the change. */
  changedAt: number;
}

export function getTargetId(target: FollowTarget): string {
  switch (target.kind) {
    case 'team':
      return target.team.id;
    case 'league':
      return target.league.id;
    case 'player':
      return target.player.id;
    case 'reminder':
      return target.matchId;
  }
}

export function getTargetName(target: FavouriteTarget): string {
  switch (target.kind) {
    case 'team':
      return target.team.name;
    case 'league':
      return target.league.kind === 'regional' ? target.league.code : target.league.name;
    case 'player':
      return target.player.handle;
  }
}

/** Profile screens pass their whole record, whose related lists would overflow the stored queue. */
export function omitDetailFields(target: FollowTarget): FollowTarget {
  switch (target.kind) {
    case 'team': {
      const { id, name, code, leagueId, region, logoUrl, accentColor, logoBackground } = target.team;
      return { ...target, team: { id, name, code, leagueId, region, logoUrl, accentColor, logoBackground } };
    }
    case 'league': {
      const { id, code, kind, name, region, currentSplitId, logoUrl, accentColor, logoBackground } =
        target.league;
      const artwork = { logoUrl, accentColor, logoBackground };
      return { ...target, league: { id, code, kind, name, region, currentSplitId, ...artwork } };
    }
    case 'player': {
      const { id, handle, fullName, role, teamId, nationality, photoUrl, team } = target.player;
      return { ...target, player: { id, handle, fullName, role, teamId, nationality, photoUrl, team } };
    }
    case 'reminder':
      return target;
  }
}

export function isSameTarget(first: FollowTarget, second: FollowTarget): boolean {
  return first.kind === second.kind && getTargetId(first) === getTargetId(second);
}

/** Removals go first, because they lower the count that the additions are checked against. */
export function findNextChange(queue: FollowChange[]): FollowChange | undefined {
  return queue.find(change => !change.isActive) ?? queue[0];
}

function applyQueuedLevel(favourite: FavouriteTarget, queue: FollowChange[]): FavouriteTarget {
  const queued = queue.find(change => isSameTarget(change.target, favourite))?.target;
  return queued && 'alertLevel' in queued ? { ...favourite, alertLevel: queued.alertLevel } : favourite;
}

/** The favourites as they will be once the server has accepted `queue`. */
export function applyQueuedChanges(confirmed: FollowTarget[], queue: FollowChange[]): FavouriteTarget[] {
  const favourites = confirmed.filter(target => target.kind !== 'reminder');
  const retained = favourites.filter(
    favourite => !queue.some(change => !change.isActive && isSameTarget(change.target, favourite)),
  );
  const added = queue.flatMap(({ target, isActive }) =>
    isActive && target.kind !== 'reminder' && !confirmed.some(favourite => isSameTarget(favourite, target))
      ? [target]
      : [],
  );
  return [...retained.map(favourite => applyQueuedLevel(favourite, queue)), ...added];
}

export function filterByKind(favourites: FavouriteTarget[], kind: FavouriteKind): FavouriteTarget[] {
  return favourites.filter(favourite => favourite.kind === kind);
}

export function exceedsFavouriteLimit(favourites: FavouriteTarget[], addition: FavouriteTarget): boolean {
  const others = filterByKind(favourites, addition.kind).filter(other => !isSameTarget(other, addition));
  return others.length >= FAVOURITE_LIMIT_PER_KIND;
}
