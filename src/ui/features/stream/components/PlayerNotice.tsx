import { Children, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

type Props = { icon: IconName; title: string; hint: string; children?: ReactNode };

/** Fills the player's frame while there is no picture. */
export function PlayerNotice({ icon, title, hint, children }: Props): ReactElement {
  const styles = useStyles();
  // Two buttons wrap on a narrow phone, and then need the icon's space.
  const isIconOmitted = useIsCompact() && Children.toArray(children).length > 1;
  return (
    <ScrollView style={styles.notice} contentContainerStyle={styles.content}>
      {!isIconOmitted && <Icon name={icon} size={40} color="textMuted" />}
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text variant="small" color="textMuted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function PlayerSpinner({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, styles.content]}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={label} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: { position: 'absolute', inset: 0, backgroundColor: colors.video },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  hint: { maxWidth: 300 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: spacing.xs },
}));
