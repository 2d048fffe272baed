import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeagueOverview } from '@domain/types';
import { AccentGlow } from '@ui/shared/artwork/AccentGlow';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Card } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { FavouriteStar } from '@ui/shared/follow/FavouriteStar';
import { joinDetails } from '@ui/shared/i18n/joinDetails';
import { getRegionName } from '@ui/shared/i18n/regionName';
import { ProfileBannerSkeleton } from '@ui/shared/layout/ProfileBanner';
import { StatusPill } from '@ui/shared/match/StatusPill';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { useIsLeagueProtected } from '@ui/shared/spoilers/useSpoilers';
import { SkeletonBlock } from '@ui/shared/states/Skeleton';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing, TOUCH_SIZE } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import { getLeagueSubtitle } from '../leagueText';
import { ChampionRow } from './ChampionRow';
import { FeaturedMatchRow } from './FeaturedMatchRow';

const LOGO_SIZE = 52;
const MAX_COMPACT_LINE_LENGTH = 23;

export function LeagueCard({ league }: { league: LeagueOverview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isCompact = useIsCompact();
  const isHidden = useIsLeagueProtected(league.id);
  // An international event has one split a year, so its next match matters more than last year's result.
  const split =
    league.kind === 'international' && league.featuredMatch
      ? { id: league.featuredMatch.splitId, name: league.featuredMatch.splitName, champion: null }
      : league.currentSplit;
  const champion = isHidden ? null : split?.champion;
  const description =
    league.kind === 'regional' ? getRegionName(t, league.region) : getLeagueSubtitle(t, league);
  const subtitle = joinDetails(description, split?.name);
  return (
    <Card>
      <AccentGlow accentColors={[league.accentColor]} shape="card" />
      <View style={styles.header}>
        <Touchable
          label={`${league.code}, ${subtitle}`}
          onPress={() =>
            openScreen('League', {
              leagueId: league.id,
              splitId: split?.id === league.currentSplitId ? undefined : split?.id,
            })
          }
          style={styles.identity}
        >
          <LogoTile owner={league} size={LOGO_SIZE} />
          <View style={styles.text}>
            <View style={styles.titleRow}>
              <Text variant="display">{league.code}</Text>
              {league.featuredMatch?.status === 'live' && <StatusPill status="live" />}
            </View>
            <Text variant="small" color="textMuted">
              {isCompact && split && subtitle.length > MAX_COMPACT_LINE_LENGTH
                ? `${description}\n${split.name}`
                : subtitle}
            </Text>
          </View>
        </Touchable>
        <FavouriteStar target={{ kind: 'league', league }} />
      </View>
      {champion && (
        <View style={styles.footer}>
          <ChampionRow team={champion} />
        </View>
      )}
      {league.featuredMatch && (
        <View style={styles.footer}>
          <FeaturedMatchRow match={league.featuredMatch} />
        </View>
      )}
      {!champion && !league.featuredMatch && (
        <View style={styles.footer}>
          <Text variant="small" color="textMuted" style={styles.noMatch}>
            {t('leagues.noNextMatch')}
          </Text>
        </View>
      )}
    </Card>
  );
}

export function LeagueCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.placeholder}>
        <ProfileBannerSkeleton size={LOGO_SIZE} radius={radii.button} />
      </View>
      <View style={[styles.footer, styles.placeholder]}>
        <SkeletonBlock width="60%" height={12} />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + 1,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  footer: {
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  noMatch: { paddingHorizontal: spacing.md + 2 },
  placeholder: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
}));
