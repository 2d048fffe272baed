import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TeamDetail } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { getRegionName } from '@ui/shared/i18n/regionName';
import { ProfileBanner } from '@ui/shared/layout/ProfileBanner';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { spacing } from '@ui/shared/theme/tokens';

export const TEAM_LOGO_SIZE = 76;

export function TeamBanner({ team }: { team: TeamDetail }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { league } = team;
  const details = joinDetails(team.code, team.region && getRegionName(t, team.region));
  return (
    <ProfileBanner artwork={<LogoTile owner={team} size={TEAM_LOGO_SIZE} />} title={team.name}>
      <View style={styles.details}>
        <Text variant="small" color="textMuted">
          {league ? `${details} ·` : details}
        </Text>
        {league && (
          <Touchable
            role="link"
            label={league.code}
            onPress={() => openScreen('League', { leagueId: league.id })}
            style={styles.league}
          >
            <Text variant="smallStrong" color="primary">
              {league.code}
            </Text>
          </Touchable>
        )}
      </View>
    </ProfileBanner>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  // The touch target extends past the line without making it taller.
  league: { justifyContent: 'center', marginVertical: -spacing.md },
});
