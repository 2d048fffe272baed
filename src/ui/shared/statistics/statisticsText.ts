import type { TFunction } from 'i18next';

import type { Champion, GamePlayer } from '@domain/types';

type Kda = Pick<GamePlayer, 'kills' | 'deaths' | 'assists'>;

export function formatTenths(language: string, value: number): string {
  return value.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

/** `ratio` is from 0 to 1. */
export function formatPercent(language: string, ratio: number): string {
  return ratio.toLocaleString(language, { style: 'percent' });
}

/** "31:12". The game's own clock also counts minutes past the hour. */
export function formatGameLength(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "7/1/6" with a dash for a missing number, or null when all three are missing. */
export function formatKda({ kills, deaths, assists }: Kda): string | null {
  const counts = [kills, deaths, assists];
  return counts.every(count => count === null) ? null : counts.map(count => count ?? '–').join('/');
}

export function describeKda(t: TFunction, kda: Kda): string | null {
  const { kills, deaths, assists } = kda;
  if (kills === null || deaths === null || assists === null) return formatKda(kda);
  return t('games.spokenKda', { kills, deaths, assists });
}

export function joinChampionNames(champions: Champion[]): string {
  return champions.map(champion => champion.name).join(', ');
}
