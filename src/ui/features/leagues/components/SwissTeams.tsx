import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StandingRow } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { maxFontScales, spacing } from '@ui/shared/theme/tokens';

/** The teams of a Swiss stage that have one record. */
export function SwissTeams({ record, rows }: { record: string; rows: StandingRow[] }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <View style={styles.row}>
      <Text variant="score" aria-hidden style={styles.record}>
        {record}
      </Text>
      <View style={styles.teams}>
        {rows.map(({ team, wins, losses }) => (
          <Touchable
            key={team.id}
            label={t('leagues.standings.spokenRow', { team: team.name, wins, losses })}
            onPress={() => openScreen('Team', { teamId: team.id })}
            style={styles.team}
          >
            <LogoTile owner={team} size={26} />
            <Text variant="smallStrong" maxFontSizeMultiplier={maxFontScales.dense}>
              {team.code}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingVertical: 2 },
  record: { minWidth: 52 },
  teams: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  team: {
    minWidth: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingRight: spacing.xs,
  },
});
