import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@ui/shared/components/Text';
import { useClock } from '@ui/shared/time/useClock';

const MINUTE_MS = 60_000;

function formatCountdown(t: TFunction, remainingMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(remainingMs / MINUTE_MS));
  const hourCount = Math.floor(minuteCount / 60);
  const days = Math.floor(hourCount / 24);
  if (days > 0) return t('match.startsInDays', { days, hours: hourCount % 24 });
  if (hourCount > 0) return t('match.startsInHours', { hours: hourCount, minutes: minuteCount % 60 });
  return t('match.startsInMinutes', { minutes: minuteCount });
}

export function Countdown({ startTime }: { startTime: string }): ReactElement {
  const { t } = useTranslation();
  const countdown = useClock(now => formatCountdown(t, Date.parse(startTime) - now));
  return (
    <Text variant="caption" color="textMuted" align="center">
      {countdown}
    </Text>
  );
}
