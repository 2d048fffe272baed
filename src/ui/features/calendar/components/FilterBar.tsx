import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { includesLeagues, toggleLeagues, type CalendarFilter } from '@domain/calendarFilter';
import { getLeagueCode, INTERNATIONAL_LEAGUE_IDS, REGIONAL_LEAGUE_IDS } from '@domain/leagues';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { Text } from '@ui/shared/components/Text';
import { Toggle } from '@ui/shared/components/Toggle';
import { Touchable } from '@ui/shared/components/Touchable';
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
  const leagueOptions = [
    ...REGIONAL_LEAGUE_IDS.map(leagueId => ({ text: getLeagueCode(leagueId), leagueIds: [leagueId] })),
    { text: t('common.international'), leagueIds: INTERNATIONAL_LEAGUE_IDS },
  ];
  return (
    <View style={styles.bar}>
      <ChipRow>
        {leagueOptions.map(({ text, leagueIds }) => (
          <Chip
            key={text}
            role="checkbox"
            text={text}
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
            <Text variant="smallStrong" align="right" style={styles.switchLabel}>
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
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  switch: { maxWidth: '60%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  switchLabel: { flexShrink: 1 },
});
