import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLeagues } from '@data/queries/leagues';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectSpoilerSettings, spoilerLeaguesChosen } from '@data/store/preferences';
import { REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import { isProtectedOnlyAsInternational } from '@domain/spoilers';
import { CardList } from '@ui/shared/components/Card';
import { Footnote } from '@ui/shared/components/Footnote';
import { Section } from '@ui/shared/components/Section';
import { listLeagueGroups } from '@ui/shared/directory/leagueGroups';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { spacing } from '@ui/shared/theme/tokens';

import { LeagueGroupRow } from '../components/LeagueGroupRow';
import { SpoilerSwitchRow } from '../components/SpoilerSwitchRow';
import { isGroupSelected, toggleGroup } from '../spoilerLeagues';

export function SpoilersScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const settings = useStoreSelector(selectSpoilerSettings);
  const { isEnabled, leagueIds } = settings;
  const hasInternationalHint = REGIONAL_LEAGUE_IDS.some(id => isProtectedOnlyAsInternational(settings, [id]));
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
        <View style={styles.notes}>
          <Footnote icon="eye-off-outline" text={t('account.spoilers.contentNote')} />
          {hasInternationalHint && <Footnote icon="earth" text={t('spoilers.internationalHint')} />}
          <Footnote icon="bell-outline" text={t('account.spoilers.alertsNote')} />
          <Footnote icon="cellphone" text={t('account.spoilers.deviceNote')} />
        </View>
      </ScreenScroll>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ notes: { gap: spacing.md } });
