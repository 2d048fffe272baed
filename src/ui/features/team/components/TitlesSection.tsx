import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamDetail } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { CardList } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { Section } from '@ui/shared/components/Section';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { HiddenCard } from '@ui/shared/spoilers/HiddenCard';
import { useTeamHistoryConcealment } from '@ui/shared/spoilers/useSpoilers';

/** One row for each competition that the team has won. It opens the latest of those splits. */
export function TitlesSection({ team }: { team: TeamDetail }): ReactElement | null {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { isHidden, reveal } = useTeamHistoryConcealment([team.leagueId], team.titles);
  const { titles } = team;
  // The card also appears for a team without a title, since its absence would reveal that the team lost a final.
  if (isHidden)
    return <HiddenCard text={t('team.titlesHidden')} subject={t('team.titles')} onReveal={reveal} />;
  if (titles.length === 0) return null;

  const latestTitles = titles.filter(
    title => title === titles.find(other => other.league.id === title.league.id),
  );
  return (
    <Section title={t('team.titles')}>
      <CardList>
        {latestTitles.map(({ league, splitId, hasMatches }) => {
          const splitNames = titles
            .filter(title => title.league.id === league.id)
            .map(title => title.splitName);
          return (
            <ListRow
              key={league.id}
              leading={<LogoTile owner={league} size={40} />}
              title={`${league.code} ×${splitNames.length}`}
              subtitle={joinDetails(...splitNames)}
              onPress={() =>
                openScreen('League', { leagueId: league.id, splitId: hasMatches ? splitId : undefined })
              }
            />
          );
        })}
      </CardList>
    </Section>
  );
}
