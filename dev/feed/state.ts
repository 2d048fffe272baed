import type { Article } from './news/articles';
import { listPublishedSplits, listSplitIdsAround } from './season/calendar';
import { getParentId } from './season/ids';
import { PLAYERS } from './season/teams';
import { getMatchState } from './season/timeline';
import type { MatchState, PlannedSplit, Player } from './season/types';

export const FEED_FAULTS = [
  'none',
  'server-error',
  'rate-limit',
  'unauthorized',
  'timeout',
  'html',
  'truncated',
  'empty',
] as const;
export const FEED_PLANS = ['historical', 'free'] as const;
export const TWITCH_MODES = ['online', 'offline', 'broken', 'expired'] as const;

export interface SeasonOptions {
  /** The time at which the generated season is observed. A constant stops the season. */
  getSeasonTime: () => number;
  pastSplitCount: number;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  links: string[];
  receivedAt: string;
}

export interface Push {
  userId: string;
  eventKey: string;
  sentAt: string;
}

/** The generated season, plus what the control API has changed or recorded since the process started. */
export interface FeedState extends SeasonOptions {
  addedSplits: PlannedSplit[];
  /** Added and changed matches by id. They no longer follow the clock. */
  controlledMatches: Map<number, MatchState>;
  deletedMatchIds: Set<number>;
  players: Player[];
  addedArticles: Article[];
  fault: (typeof FEED_FAULTS)[number];
  /** The free plan has no game statistics. */
  plan: (typeof FEED_PLANS)[number];
  twitchMode: (typeof TWITCH_MODES)[number];
  mails: Mail[];
  pushes: Push[];
  lastId: number;
}

export function createFeedState(options: SeasonOptions): FeedState {
  return {
    ...options,
    addedSplits: [],
    controlledMatches: new Map(),
    deletedMatchIds: new Set(),
    players: structuredClone(PLAYERS),
    addedArticles: [],
    fault: 'none',
    plan: 'historical',
    twitchMode: 'online',
    mails: [],
    pushes: [],
    lastId: 0,
  };
}

/** Derives the id from the clock, so that it differs from every id that an earlier run left in the database. */
export function createId(state: FeedState): number {
  state.lastId = Math.max(state.lastId + 1, Date.now());
  return state.lastId;
}

/** Lists the splits around today, and also the older ones among `requestedSplitIds`. */
export function listSplits(state: FeedState, requestedSplitIds: number[] = []): PlannedSplit[] {
  const now = state.getSeasonTime();
  const splitIds = [...listSplitIdsAround(now, state.pastSplitCount), ...requestedSplitIds];
  return [...listPublishedSplits(splitIds, now), ...state.addedSplits];
}

function listPlannedMatches(state: FeedState, plans: PlannedSplit[]): MatchState[] {
  const now = state.getSeasonTime();
  return plans
    .flatMap(plan => plan.matches)
    .filter(match => match.stage.publishedAt <= now && !state.controlledMatches.has(match.id))
    .map(match => getMatchState(match, now));
}

export function listMatches(state: FeedState, requestedSplitIds: number[] = []): MatchState[] {
  return [
    ...listPlannedMatches(state, listSplits(state, requestedSplitIds)),
    ...state.controlledMatches.values(),
  ].filter(match => !state.deletedMatchIds.has(match.id));
}

export function findMatch(state: FeedState, matchId: number): MatchState | undefined {
  if (state.deletedMatchIds.has(matchId)) return undefined;
  const plans = listPublishedSplits([getParentId(matchId)], state.getSeasonTime());
  return (
    state.controlledMatches.get(matchId) ?? listPlannedMatches(state, plans).find(({ id }) => id === matchId)
  );
}

export function getMatch(state: FeedState, matchId: number): MatchState {
  const match = findMatch(state, matchId);
  if (!match) throw new RangeError(`Unknown match id ${matchId}`);
  return match;
}
