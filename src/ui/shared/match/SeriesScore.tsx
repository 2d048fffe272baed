import type { ReactElement } from 'react';

import { getLosingSide } from '@domain/matchPhase';
import type { Match } from '@domain/types';

import { PopOnChange } from '../components/PopOnChange';
import { Text } from '../components/Text';
import type { ColorName } from '../theme/palettes';

type Props = { match: Match; variant: 'score' | 'scoreLarge' | 'scoreHero'; color?: ColorName };

export function SeriesScore({ match, variant, color = 'text' }: Props): ReactElement {
  const losingSide = getLosingSide(match);
  return (
    <PopOnChange recordId={match.id} value={`${match.scoreA}-${match.scoreB}`}>
      <Text variant={variant} color={losingSide === null ? color : 'textMuted'} numberOfLines={1}>
        <Text variant={variant} color={losingSide === 'A' ? 'textMuted' : color}>
          {match.scoreA}
        </Text>
        {' – '}
        <Text variant={variant} color={losingSide === 'B' ? 'textMuted' : color}>
          {match.scoreB}
        </Text>
      </Text>
    </PopOnChange>
  );
}
