import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlayerDetail } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { ListRow } from '@ui/shared/components/ListRow';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';

import { ExpandableSection } from './ExpandableSection';

/** "2025" or "2023–2025". The month of a last game would reveal how far the team went in the playoffs. */
function formatYears(...times: string[]): string {
  return [...new Set(times.map(time => new Date(time).getUTCFullYear()))].join('–');
}

export function FormerTeamsSection({ formerTeams }: Pick<PlayerDetail, 'formerTeams'>): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ExpandableSection
      title={t('statistics.formerTeams')}
      rows={formerTeams.map(({ team, firstGameTime, lastGameTime }) => (
        <ListRow
          key={team.id}
          leading={<LogoTile owner={team} size={40} />}
          title={team.name}
          subtitle={formatYears(firstGameTime, lastGameTime)}
          onPress={() => openScreen('Team', { teamId: team.id })}
        />
      ))}
    />
  );
}
