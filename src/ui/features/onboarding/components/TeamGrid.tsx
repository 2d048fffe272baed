import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Team } from '@domain/types';
import { LogoTile } from '@ui/shared/artwork/LogoTile';
import { Icon } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import { MessageState } from '@ui/shared/states/MessageState';
import { SkeletonBlock } from '@ui/shared/states/Skeleton';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';

const TILE_HEIGHT = 116;
const SKELETON_TILE_COUNT = 9;
const MAX_FONT_SCALE_FOR_THREE_COLUMNS = 1.2;

function GridCell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_FONT_SCALE_FOR_THREE_COLUMNS ? '50%' : '33.33%';
  return <View style={[styles.cell, { width }]}>{children}</View>;
}

export function TeamGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <GridCell key={index}>
          <SkeletonBlock height={TILE_HEIGHT} radius={radii.card} />
        </GridCell>
      ))}
    </View>
  );
}

type Props = { teams: Team[]; selectedIds: string[]; onToggle: (team: Team) => void };

export function TeamGrid({ teams, selectedIds, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (teams.length === 0) {
    return (
      <MessageState
        icon="shield-outline"
        title={t('onboarding.emptyTitle')}
        hint={t('onboarding.emptyHint')}
      />
    );
  }

  return (
    <View style={styles.grid}>
      {teams.map(team => {
        const isSelected = selectedIds.includes(team.id);
        return (
          <GridCell key={team.id}>
            <Touchable
              role="checkbox"
              label={team.name}
              aria-checked={isSelected}
              onPress={() => onToggle(team)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              <LogoTile owner={team} size={52} />
              <Text variant="caption" align="center">
                {team.name}
              </Text>
              {isSelected && (
                <View style={styles.check}>
                  <Icon name="check-circle" size={18} color="primary" />
                </View>
              )}
            </Touchable>
          </GridCell>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
