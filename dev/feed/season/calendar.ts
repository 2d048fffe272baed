import { decodeSplitId, encodeSplitId, FIRST_YEAR } from './ids';
import { planInternationalSplit } from './internationalSplit';
import { INTERNATIONAL_EVENTS, REGIONAL_LEAGUES } from './leagues';
import { getRegionalSplitIndex, planRegionalSplit, SPLITS_PER_YEAR } from './regionalSplit';
import type { League, PlannedSplit } from './types';

const plansBySplitId = new Map<number, PlannedSplit | undefined>();

function planSplit(splitId: number): PlannedSplit | undefined {
  const { league, splitIndex } = decodeSplitId(splitId);
  const regionalLeague = REGIONAL_LEAGUES.find(candidate => candidate === league);
  if (regionalLeague) return planRegionalSplit(regionalLeague, splitIndex);
  const event = INTERNATIONAL_EVENTS.find(candidate => candidate === league);
  return event && planInternationalSplit(event, splitIndex);
}

/** Returns the plans of those `splitIds` that exist and have been published by `now`. */
export function listPublishedSplits(splitIds: number[], now: number): PlannedSplit[] {
  return [...new Set(splitIds)].flatMap(splitId => {
    if (!plansBySplitId.has(splitId)) plansBySplitId.set(splitId, planSplit(splitId));
    const plan = plansBySplitId.get(splitId);
    return plan && plan.split.publishedAt <= now ? [plan] : [];
  });
}

/** Lists each league's next, current and `pastSplitCount` earlier splits, and three years of each event. */
export function listSplitIdsAround(now: number, pastSplitCount: number): number[] {
  const yearIndex = new Date(now).getUTCFullYear() - FIRST_YEAR;
  return [
    ...REGIONAL_LEAGUES.flatMap(league => {
      const nextIndex = getRegionalSplitIndex(league, now) + 1;
      return Array.from({ length: pastSplitCount + 2 }, (_, age) => encodeSplitId(league, nextIndex - age));
    }),
    ...INTERNATIONAL_EVENTS.flatMap(event =>
      [-1, 0, 1].map(offset => encodeSplitId(event, yearIndex + offset)),
    ),
  ];
}

/** Lists two years of splits that ended too long ago for the server to read their matches. */
export function listArchivedSplitIds(now: number): number[] {
  const firstYearIndex = new Date(now).getUTCFullYear() - FIRST_YEAR - 4;
  const listSplitIds = (league: League, splitsPerYear: number): number[] =>
    Array.from({ length: 2 * splitsPerYear }, (_, index) =>
      encodeSplitId(league, firstYearIndex * splitsPerYear + index),
    );
  return [
    ...REGIONAL_LEAGUES.flatMap(league => listSplitIds(league, SPLITS_PER_YEAR)),
    ...INTERNATIONAL_EVENTS.flatMap(event => listSplitIds(event, 1)),
  ];
}
