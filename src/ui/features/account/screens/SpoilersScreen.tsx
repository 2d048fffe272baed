import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeagues } from '@data/queries/leagues';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilerLeaguesChosen } from '@data/store/preferences';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { Text } from '@ui/shared/components/Text';
import { listLeagueGroups } from '@ui/shared/directory/leagueGroups';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';

import { LeagueGroupRow } from '../components/LeagueGroupRow';
import { SpoilerSwitchRow } from '../components/SpoilerSwitchRow';
import { isGroupSelected, toggleGroup } from '../spoilerLeagues';

export function SpoilersScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { isEnabled, leagueIds } = useStoreSelector(selectSpoilerSettings);
  // Only logos and names come from the API, so the setting works without a connection.
  const { data: leagues = [] } = useLeagues();

  return (
    <DetailScreen title={t('account.spoilers.screenTitle')}>
      <ScreenScroll>
        <CardList>
          <SpoilerSwitchRow />
        </CardList>
        <Section variant="overline" title={t('account.spoilers.leagues')}>
          <CardList>
            {listLeagueGroups(t).map(group => (
              <LeagueGroupRow
                key={group.label}
                group={group}
                leagues={leagues.filter(league => group.leagueIds.includes(league.id))}
                isSelected={isGroupSelected(leagueIds, group)}
                isDisabled={!isEnabled}
                onPress={() => dispatch(spoilerLeaguesChosen(toggleGroup(leagueIds, group)))}
              />
            ))}
          </CardList>
        </Section>
        <Text variant="small" color="textMuted">
          {t('account.spoilers.explanation')}
        </Text>
      </ScreenScroll>
    </DetailScreen>
  );
}
