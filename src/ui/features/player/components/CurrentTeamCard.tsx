import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLeagueCode } from '@domain/leagues';
import type { StandingRow, Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Card } from '@ui/shared/components/Card';
import { ListRow } from '@ui/shared/components/ListRow';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { describeStanding } from '@ui/shared/match/standingText';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import { useTableConcealment } from '@ui/shared/spoilers/useSpoilers';
import { spacing } from '@ui/shared/theme/tokens';

export function CurrentTeamCard({
  team,
  standing,
}: {
  team: Team;
  standing: StandingRow | null;
}): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { isHidden, reveal } = useTableConcealment(team.leagueId ?? '', standing);
  const record = standing && describeStanding(t, standing);
  const revealButton = (
    <View style={styles.reveal}>
      <RevealButton subject={t('player.standing', { team: team.name })} onPress={reveal} />
    </View>
  );
  return (
    <Card>
      <ListRow
        leading={<LogoTile owner={team} size={40} />}
        title={team.name}
        subtitle={joinDetails(team.leagueId && getLeagueCode(team.leagueId), !isHidden && record)}
        onPress={() => openScreen('Team', { teamId: team.id })}
        accessory={isHidden && standing ? revealButton : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ reveal: { paddingRight: spacing.sm } });
