import type { TFunction } from 'i18next';

import { findSlotSource } from '@domain/brackets';
import type { ShownMatch } from '@domain/spoilers';
import type { KnockoutMatch } from '@domain/types';

import { translateStageName } from '../i18n/stageName';

/** "Winner of Semifinal 1". Null when the side is decided, hidden or filled by a seed. */
export function describeSlot(
  t: TFunction,
  match: ShownMatch<KnockoutMatch>,
  side: 'A' | 'B',
  formatRound: (t: TFunction, round: string) => string = translateStageName,
): string | null {
  const source = match.areTeamsHidden ? undefined : findSlotSource(match, side);
  return source?.round ? t(`stages.slot.${source.outcome}`, { round: formatRound(t, source.round) }) : null;
}
