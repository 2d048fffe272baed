import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarFilter } from '@domain/calendarFilter';
import { includesLeagues, toggleLeagues } from '@domain/leagues';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { Text } from '@ui/shared/components/Text';
import { Toggle } from '@ui/shared/components/Toggle';
import { Touchable } from '@ui/shared/components/Touchable';
import { listLeagueGroups } from '@ui/shared/directory/leagueGroups';
import { spacing } from '@ui/shared/theme/tokens';

type Props = {
  filter: CalendarFilter;
  isSignedIn: boolean;
  onChange: (changes: Partial<CalendarFilter>) => void;
  onOpenTeamPicker: () => void;
};

export function FilterBar({ filter, isSignedIn, onChange, onOpenTeamPicker }: Props): ReactElement {
  const { t } = useTranslation();
  const { team, favouritesOnly } = filter;
  return (
    <View style={styles.bar}>
      <ChipRow>
        {listLeagueGroups(t).map(({ label, leagueIds }) => (
          <Chip
            key={label}
            role="checkbox"
            text={label}
            isSelected={includesLeagues(filter.leagueIds, leagueIds)}
            onPress={() => onChange({ leagueIds: toggleLeagues(filter.leagueIds, leagueIds) })}
          />
        ))}
      </ChipRow>
      <View style={styles.row}>
        {team === null ? (
          <Chip text={t('calendar.allTeams')} trailingIcon="chevron-down" onPress={onOpenTeamPicker} />
        ) : (
          <Chip
            text={team.name}
            label={t('calendar.removeTeam', { team: team.name })}
            isSelected
            leading={<LogoTile owner={team} size={22} />}
            trailingIcon="close"
            onPress={() => onChange({ team: null })}
          />
        )}
        {isSignedIn && (
          <Touchable
            role="switch"
            label={t('calendar.favouritesOnly')}
            aria-checked={favouritesOnly}
            onPress={() => onChange({ favouritesOnly: !favouritesOnly })}
            style={styles.switch}
          >
            <Text variant="smallStrong" style={styles.switchLabel}>
              {t('calendar.favouritesOnly')}
            </Text>
            <Toggle isOn={favouritesOnly} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  switch: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  switchLabel: { flexShrink: 1 },
});
