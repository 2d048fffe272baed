import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@ui/shared/components/Text';
import { maxFontScales } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';

const COLUMNS = {
  rank: { width: 22, align: 'left' },
  record: { width: 54, align: 'center' },
  gameDiff: { width: 34, align: 'right' },
  remaining: { width: 42, align: 'right' },
} as const;

type Props = ComponentProps<typeof Text> & { column: keyof typeof COLUMNS };

/** The total width of a row's cells at the default text size. */
export function getCellsWidth(hasRemaining: boolean): number {
  const { rank, record, gameDiff, remaining } = COLUMNS;
  return rank.width + record.width + gameDiff.width + (hasRemaining ? remaining.width : 0);
}

export function StandingsCell({ column, ...textProps }: Props): ReactElement {
  const { width, align } = COLUMNS[column];
  const scale = useFontScale(maxFontScales.dense);
  return (
    <Text
      align={align}
      maxFontSizeMultiplier={maxFontScales.dense}
      style={{ width: width * scale, fontVariant: ['tabular-nums'] }}
      {...textProps}
    />
  );
}
