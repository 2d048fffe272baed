import type { PhaseFormat } from './formats';
import { encodeChildId, encodeSplitId, FIRST_YEAR } from './ids';
import type { RegionalLeague } from './leagues';
import { planBracketPhase, planTablePhase, type SplitProgress } from './phases';
import { getCyclicItem } from './random';
import { listLeagueTeams } from './teams';
import { DAY_MS, HOUR_MS } from './time';
import type { PlannedSplit, Slot, Split } from './types';

export const SPLITS_PER_YEAR = 6;
const MONTHS_PER_SPLIT = 12 / SPLITS_PER_YEAR;
const MATCHES_PER_DAY = 2;
// Longer than a real series, so that ten matches a day keep two of them live at every hour.
const SLOT_MS = 5 * HOUR_MS;
const PUBLICATION_LEAD_MS = 21 * DAY_MS;

export function getRegionalSplitIndex(league: RegionalLeague, time: number): number {
  const date = new Date(time + league.leadDays * DAY_MS);
  return Math.floor(((date.getUTCFullYear() - FIRST_YEAR) * 12 + date.getUTCMonth()) / MONTHS_PER_SPLIT);
}

function buildSplit(league: RegionalLeague, splitIndex: number): Split {
  const getStart = (index: number): number =>
    Date.UTC(FIRST_YEAR, index * MONTHS_PER_SPLIT) - league.leadDays * DAY_MS;
  return {
    id: encodeSplitId(league, splitIndex),
    league,
    name: getCyclicItem(league.splitNames, splitIndex),
    year: FIRST_YEAR + Math.floor(splitIndex / SPLITS_PER_YEAR),
    startsAt: getStart(splitIndex),
    endsAt: getStart(splitIndex + 1),
    publishedAt: getStart(splitIndex) - PUBLICATION_LEAD_MS,
  };
}

function listSlots(league: RegionalLeague, split: Split): Slot[] {
  const slotCount = ((split.endsAt - split.startsAt) / DAY_MS) * MATCHES_PER_DAY;
  return Array.from({ length: slotCount }, (_, index) => {
    const dayStart = split.startsAt + Math.floor(index / MATCHES_PER_DAY) * DAY_MS;
    const startsAt = dayStart + league.firstHour * HOUR_MS + (index % MATCHES_PER_DAY) * SLOT_MS;
    return { id: encodeChildId(split, index), startsAt, endsAt: startsAt + SLOT_MS };
  });
}

function getFixedMatchCount(format: PhaseFormat): number | undefined {
  return format.kind === 'bracket' ? format.bracket.length : format.matchCount;
}

/** Plans a split with two matches on every day, one phase after the other. */
export function planRegionalSplit(league: RegionalLeague, splitIndex: number): PlannedSplit {
  const split = buildSplit(league, splitIndex);
  const freeSlots = listSlots(league, split);
  const fixedMatchCount = league.phases.reduce((sum, format) => sum + (getFixedMatchCount(format) ?? 0), 0);
  const remainingMatchCount = freeSlots.length - fixedMatchCount;

  let progress: SplitProgress = { split, stages: [], matches: [], rankedTeams: listLeagueTeams(league.code) };
  for (const format of league.phases) {
    const slots = freeSlots.splice(0, getFixedMatchCount(format) ?? remainingMatchCount);
    progress =
      format.kind === 'bracket'
        ? planBracketPhase(progress, format, slots)
        : planTablePhase(progress, format, slots);
  }
  return { split, stages: progress.stages, matches: progress.matches };
}
