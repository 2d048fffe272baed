import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getTargetName, type FollowTarget } from '@domain/followChanges';

import { Text } from '../components/Text';
import { FavouriteArtwork } from '../follow/FavouriteArtwork';
import { spacing } from '../theme/tokens';

/** States what follows the sign-in: the guest's star, bell or picked teams, or else the general benefit. */
export function SignInHeading({ pendingTargets }: { pendingTargets: FollowTarget[] }): ReactElement {
  const { t } = useTranslation();
  const [pendingTarget] = pendingTargets;

  function getLines(): { title: string; hint: string } {
    if (!pendingTarget) return { title: t('auth.prompt.title'), hint: t('auth.prompt.hint') };
    if (pendingTargets.length > 1) {
      const title = t('auth.prompt.picksTitle', { teamCount: pendingTargets.length });
      return { title, hint: t('auth.prompt.picksHint') };
    }
    if (pendingTarget.kind === 'reminder') {
      return { title: t('auth.prompt.reminderTitle'), hint: t('auth.prompt.reminderHint') };
    }
    const name = getTargetName(pendingTarget);
    return { title: t('auth.prompt.followTitle', { name }), hint: t('auth.prompt.followHint') };
  }

  const { title, hint } = getLines();
  return (
    <View style={styles.heading}>
      {pendingTarget && pendingTarget.kind !== 'reminder' && (
        <FavouriteArtwork target={pendingTarget} size={44} />
      )}
      <View style={styles.text}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
