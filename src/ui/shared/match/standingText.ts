import type { TFunction } from 'i18next';

import type { FormResult, StandingRow } from '@domain/types';

import { joinDetails } from '../i18n/joinDetails';
import { translateStageName } from '../i18n/stageName';

/** Null before the table's first result. */
export function formatRank(t: TFunction, { rank, isRanked }: StandingRow): string | null {
  return isRanked ? t('common.rank', { count: rank, ordinal: true }) : null;
}

export function formatRecord({ wins, losses }: Pick<StandingRow, 'wins' | 'losses'>): string {
  return `${wins}–${losses}`;
}

/** "1st · 5–2", then `separator` and the group's name if the team has one. */
export function describeStanding(t: TFunction, standing: StandingRow, separator = ' · '): string {
  const record = joinDetails(formatRank(t, standing), formatRecord(standing));
  return standing.groupName ? `${record}${separator}${translateStageName(t, standing.groupName)}` : record;
}

/** The spoken text of a form strip: "Form: win, loss". */
export function describeForm(t: TFunction, form: FormResult[]): string {
  const results = form.map(result =>
    t(result === 'win' ? 'common.form.spokenWin' : 'common.form.spokenLoss'),
  );
  return t('common.form.spoken', { results: results.join(', ') });
}
