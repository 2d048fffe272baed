import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { League } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import type { LeagueGroup } from '@ui/shared/directory/leagueGroups';
import { spacing } from '@ui/shared/theme/tokens';

type Props = {
  group: LeagueGroup;
  /** The group's leagues; empty until they have loaded. */
  leagues: League[];
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function LeagueGroupRow({ group, leagues, isSelected, isDisabled, onPress }: Props): ReactElement {
  const [firstLeague] = leagues;
  return (
    <Touchable
      role="checkbox"
      label={group.label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {firstLeague && <LogoTile owner={firstLeague} size={36} />}
      <View style={styles.text}>
        <Text variant="bodyStrong">{group.label}</Text>
        {firstLeague && (
          <Text variant="small" color="textMuted">
            {leagues.map(league => league.name).join(', ')}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
