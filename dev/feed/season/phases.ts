import { planBracket } from './bracket';
import type { BracketPhaseFormat, TablePhaseFormat } from './formats';
import { buildStage } from './ids';
import { listGroups, listPairings } from './pairings';
import { getCyclicItem } from './random';
import { planMatch, rankTeams } from './series';
import { DAY_MS, HOUR_MS } from './time';
import { POSTPONEMENT_MS } from './timeline';
import type { Incident, PlannedMatch, Slot, Split, Stage, Team } from './types';

const INCIDENTS: Incident[] = ['forfeit', 'postponed', 'cancelled'];
const SLOTS_PER_INCIDENT = 16;
const INCIDENT_ID_OFFSET = 500;
/** How long before its teams are known a phase of tiers is listed, with TBD teams. */
const TIERS_PUBLICATION_LEAD_MS = 2 * DAY_MS;

/** The part of a split that has been planned. */
export interface SplitProgress {
  split: Split;
  stages: Stage[];
  matches: PlannedMatch[];
  rankedTeams: Team[];
}

function buildPhaseStage(
  { split, stages }: SplitProgress,
  index: number,
  name: string,
  slots: Slot[],
): Stage {
  return {
    ...buildStage(split, stages.length + index, name),
    startsAt: getCyclicItem(slots, 0).startsAt,
    endsAt: getCyclicItem(slots, slots.length - 1).endsAt,
  };
}

function getLastStageEnd({ split, stages }: SplitProgress): number {
  return stages.at(-1)?.endsAt ?? split.publishedAt;
}

export function planBracketPhase(
  progress: SplitProgress,
  format: BracketPhaseFormat,
  slots: Slot[],
): SplitProgress {
  const stage = { ...buildPhaseStage(progress, 0, format.stageName, slots), hasBracket: true };
  const knownAt = format.isSeeded ? getLastStageEnd(progress) : stage.publishedAt;
  const seeds = progress.rankedTeams.map(team => ({ team, knownAt }));
  const matches = planBracket(stage, format.bracket, seeds, index => getCyclicItem(slots, index));
  return { ...progress, stages: [...progress.stages, stage], matches: [...progress.matches, ...matches] };
}

/** An incident gets an additional slot before `slot`, so that it never replaces a live series. */
function getIncidentSlot(slot: Slot): Slot {
  return { id: slot.id + INCIDENT_ID_OFFSET, startsAt: slot.startsAt - 3 * HOUR_MS, endsAt: slot.startsAt };
}

/** Fills `slots` with the phase's pairings, which repeat. The groups take turns. */
export function planTablePhase(
  progress: SplitProgress,
  format: TablePhaseFormat,
  slots: Slot[],
): SplitProgress {
  const { split } = progress;
  const isTiered = format.kind === 'tiers';
  const knownAt = isTiered ? getLastStageEnd(progress) : split.publishedAt;
  const publishedAt = isTiered ? knownAt - TIERS_PUBLICATION_LEAD_MS : split.publishedAt;
  const groups = listGroups(format, progress.rankedTeams).map((teams, index) => {
    const name = getCyclicItem(format.stageNames, index);
    const stage = { ...buildPhaseStage(progress, index, name, slots), publishedAt };
    return { stage, teams, pairings: listPairings(format, stage, teams) };
  });

  function planTableMatch(slot: Slot, pairingIndex: number, incident?: Incident): PlannedMatch {
    const { stage, pairings } = getCyclicItem(groups, pairingIndex);
    const [teamA, teamB] = getCyclicItem(pairings, Math.floor(pairingIndex / groups.length));
    return planMatch({
      ...slot,
      stage,
      round: `Week ${Math.floor((slot.startsAt - split.startsAt) / (7 * DAY_MS)) + 1}`,
      bestOf: 3,
      entrants: [
        { team: teamA, knownAt },
        { team: teamB, knownAt },
      ],
      incident,
    });
  }

  const lastIncidentTime = getCyclicItem(groups, 0).stage.endsAt - POSTPONEMENT_MS;
  const phaseMatches = slots.flatMap((slot, index) => {
    const match = planTableMatch(slot, index);
    const hasIncident = index > 0 && index % SLOTS_PER_INCIDENT === 0 && slot.startsAt < lastIncidentTime;
    if (!hasIncident) return [match];
    const incident = getCyclicItem(INCIDENTS, index / SLOTS_PER_INCIDENT + split.league.id);
    return [planTableMatch(getIncidentSlot(slot), index + 2, incident), match];
  });

  const matches = [...progress.matches, ...phaseMatches];
  const countedMatches = format.carriesRecords ? matches : phaseMatches;
  return {
    split,
    stages: [...progress.stages, ...groups.map(group => group.stage)],
    matches,
    rankedTeams: isTiered
      ? groups.flatMap(group => rankTeams(group.teams, countedMatches))
      : rankTeams(progress.rankedTeams, countedMatches),
  };
}
