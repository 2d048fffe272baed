import { memo, type ReactElement } from 'react';

import type { Champion } from '@domain/types';

import { ChampionTile } from '../artwork/ChampionTile';
import { RECORD_ARTWORK_SIZE, RecordRow } from './RecordRow';

type Props = { champion: Champion; subtitle: string; gameCount?: number; winCount?: number };

export const ChampionRow = memo(function ChampionRow({ champion, ...props }: Props): ReactElement {
  return (
    <RecordRow
      leading={<ChampionTile champion={champion} size={RECORD_ARTWORK_SIZE} />}
      title={champion.name}
      {...props}
    />
  );
});
