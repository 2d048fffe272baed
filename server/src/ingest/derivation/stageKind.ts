import { consistsOfRoundRobins } from './groups.js';
import { isFollowedDirectly, isKnockoutRound, listTeamIds } from './matches.js';
import { hasSwissPairings } from './swiss.js';
import type { SplitMatch, Stage, StageKind } from './types.js';

const GROUP_NAME = /group/i;
const GROUP_STAGE_NAME = /^groups?( stage| phase)?$/i;

/** The first rule that matches wins. */
const KINDS_BY_NAME: [pattern: RegExp, kind: StageKind][] = [
  [/promotion|relegation|all-?star|show ?match|tie-?break/i, 'other'],
  [/swiss/i, 'swiss'],
  [GROUP_NAME, 'table'],
  [
    /play[- ]?(off|in)|knockout|final|bracket|elimination|qualifier|gauntlet|road to|wild ?card|rivals/i,
    'knockout',
  ],
];

/** The kind that a stage's name suggests. */
export function guessStageKind(name: string): StageKind {
  return KINDS_BY_NAME.find(([pattern]) => pattern.test(name))?.[1] ?? 'table';
}

/** The provider has no field for a stage's format. The name decides only what the matches leave open. */
function detectStageKind(name: string, matches: SplitMatch[]): StageKind {
  const guessedKind = guessStageKind(name);
  if (guessedKind === 'other' || guessedKind === 'swiss') return guessedKind;

  const sourceIds = matches.flatMap(match => match.sources.map(source => source.matchId));
  const knockoutMatches = matches.filter(match => isKnockoutRound(match) || sourceIds.includes(match.id));
  if (knockoutMatches.length * 2 > matches.length) return 'knockout';
  if (consistsOfRoundRobins(matches)) return 'table';
  return hasSwissPairings(matches) ? 'swiss' : guessedKind;
}

/** A play-in without round names: too few matches for a round robin, and no time for more before the next bracket. */
function isUnnamedPlayIn({ name, kind, matches }: Stage, nextStage: Stage | undefined): boolean {
  return (
    kind === 'table' &&
    !GROUP_NAME.test(name) &&
    matches.length < listTeamIds(matches).length &&
    nextStage?.kind === 'knockout' &&
    isFollowedDirectly(matches, nextStage.matches)
  );
}

/** The provider can call a Swiss stage "Group Stage", although it has no groups. */
function getDisplayName(name: string, kind: StageKind): string {
  return kind === 'swiss' && GROUP_STAGE_NAME.test(name) ? 'Swiss Stage' : name;
}

/** Sets each stage's kind and display name. `stages` are those of one split, in the order of their first matches. */
export function classifyStages(stages: Omit<Stage, 'kind'>[]): Stage[] {
  const detectedStages = stages.map(stage => {
    const kind = detectStageKind(stage.name, stage.matches);
    return { ...stage, kind, name: getDisplayName(stage.name, kind) };
  });
  return detectedStages.map((stage, index) =>
    index > 0 && isUnnamedPlayIn(stage, detectedStages[index + 1]) ? { ...stage, kind: 'knockout' } : stage,
  );
}
