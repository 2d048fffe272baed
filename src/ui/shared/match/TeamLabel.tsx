import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShownMatch } from '@domain/spoilers';
import { getTeamLabel } from '@domain/teamLabel';
import type { Team } from '@domain/types';

import { Text } from '../components/Text';
import { maxFontScales, textStyles } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { getTeamText } from './matchText';

type Props = {
  match: ShownMatch;
  team: Team | null;
  /** The space available, in points. */
  width: number;
  variant: 'caption' | 'smallStrong';
  maxLineCount?: number;
  align?: 'left' | 'center' | 'right';
  isMuted?: boolean;
};

/** The team's name where it fits, or else its code. */
export function TeamLabel({
  match,
  team,
  width,
  variant,
  maxLineCount = 2,
  align = 'center',
  isMuted = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const fontSize = textStyles[variant].fontSize * useFontScale(maxFontScales.dense);
  return (
    <Text
      variant={variant}
      color={team === null || isMuted ? 'textMuted' : 'text'}
      align={align}
      numberOfLines={maxLineCount}
      maxFontSizeMultiplier={maxFontScales.dense}
    >
      {team ? getTeamLabel(team, width / fontSize, maxLineCount) : getTeamText(t, match, team, 'name')}
    </Text>
  );
}
