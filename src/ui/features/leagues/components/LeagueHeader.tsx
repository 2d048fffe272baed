import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LeagueDetail, Split } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { CalendarFeedButton } from '@ui/shared/calendarFeed/CalendarFeedButton';
import { SplitPicker } from '@ui/shared/components/SplitPicker';
import { Text } from '@ui/shared/components/Text';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { BackHeader } from '@ui/shared/layout/BackHeader';
import { ProfileBanner } from '@ui/shared/layout/ProfileBanner';
import { useIsLeagueProtected } from '@ui/shared/spoilers/useSpoilers';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import { getLeagueSubtitle } from '../leagueText';

export const LEAGUE_LOGO_SIZE = 60;

type Props = { league: LeagueDetail; split: Split | undefined; onSelectSplit: (splitId: string) => void };

export function LeagueHeader({ league, split, onSelectSplit }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isHidden = useIsLeagueProtected(league.id);
  const picker = split && <SplitPicker splits={league.splits} splitId={split.id} onSelect={onSelectSplit} />;
  const actions = (
    <>
      <CalendarFeedButton collection="leagues" id={league.id} name={league.code} isProtected={isHidden} />
      <FavouriteStar target={{ kind: 'league', league }} isInHeader />
    </>
  );
  return (
    <>
      <BackHeader actions={actions}>{isCompact && <View style={styles.barPicker}>{picker}</View>}</BackHeader>
      <View style={styles.row}>
        <View style={styles.banner}>
          <ProfileBanner artwork={<LogoTile owner={league} size={LEAGUE_LOGO_SIZE} />} title={league.code}>
            <Text variant="small" color="textMuted">
              {getLeagueSubtitle(t, league)}
            </Text>
          </ProfileBanner>
        </View>
        {!isCompact && <View style={styles.picker}>{picker}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  banner: { flex: 1 },
  picker: { maxWidth: '50%' },
  barPicker: { flexDirection: 'row', marginRight: -spacing.sm },
});
