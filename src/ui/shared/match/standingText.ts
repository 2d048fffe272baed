import type { TFunction } from 'i18next';

import type { FormResult, StandingRow } from '@domain/types';

import { joinDetails } from '../i18n/joinDetails';

export function formatRank(t: TFunction, { rank }: StandingRow): string {
  return t('common.rank', { count: rank, ordinal: true });
}

export function formatRecord({ wins, losses }: StandingRow): string {
  return `${wins}–${losses}`;
}

/** "1st · 5–2". */
export function describeStanding(t: TFunction, standing: StandingRow): string {
  return joinDetails(formatRank(t, standing), formatRecord(standing));
}

/** The spoken text of a form strip: "Form: win, loss". */
export function describeForm(t: TFunction, form: FormResult[]): string {
  const results = form.map(result =>
    t(result === 'win' ? 'common.form.spokenWin' : 'common.form.spokenLoss'),
  );
  return t('common.form.spoken', { results: results.join(', ') });
}
