import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@ui/shared/components/Text';
import { maxFontScales } from '@ui/shared/theme/tokens';
import { useClock } from '@ui/shared/time/useClock';

const MINUTE_MS = 60_000;

/** Gives the two largest units, and omits one whose value is 0. */
function formatCountdown(t: TFunction, remainingMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  const days = Math.floor(minuteCount / (24 * 60));
  const hours = Math.floor(minuteCount / 60) % 24;
  const minutes = days > 0 ? 0 : minuteCount % 60;
  const parts = [
    days > 0 && t('match.duration.days', { value: days }),
    hours > 0 && t('match.duration.hours', { value: hours }),
    minutes > 0 && t('match.duration.minutes', { value: minutes }),
  ];
  return t('match.startsIn', { duration: parts.filter(Boolean).join(' ') });
}

export function Countdown({ startTime }: { startTime: string }): ReactElement {
  const { t } = useTranslation();
  const countdown = useClock(now => formatCountdown(t, Date.parse(startTime) - now));
  return (
    <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScales.dense}>
      {countdown}
    </Text>
  );
}
