import type { ReactElement } from 'react';

import { getLeagueCode, REGIONAL_LEAGUE_IDS } from '@domain/leagues';

import { Chip, ChipRow } from '../components/Chip';

type Props = { selectedId: string | undefined; onSelect: (leagueId: string) => void };

/** Selects one regional league. */
export function LeagueChips({ selectedId, onSelect }: Props): ReactElement {
  return (
    <ChipRow>
      {REGIONAL_LEAGUE_IDS.map(id => (
        <Chip
          key={id}
          role="radio"
          text={getLeagueCode(id)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
}
