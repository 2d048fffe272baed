import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView } from 'react-native';

import { Button } from '@ui/shared/components/Button';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { createStylesHook, useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

const ICONS = {
  offline: 'access-point-off',
  ended: 'flag-checkered',
  failed: 'alert-circle-outline',
  noChannel: 'television-off',
} satisfies Record<string, IconName>;

type Props = { status: keyof typeof ICONS | 'loading'; onReload?: () => void; children?: ReactNode };

/** Covers the player in every status but `playing`. */
export function StreamNotice({ status, onReload, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ScrollView style={styles.notice} contentContainerStyle={styles.content}>
      {status === 'loading' ? (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('stream.loading')} />
      ) : (
        <>
          <Icon name={ICONS[status]} size={40} color="textMuted" />
          <Text variant="title" role="heading" align="center">
            {t(`stream.${status}`)}
          </Text>
          <Text variant="small" color="textMuted" align="center">
            {t(`stream.${status}Hint`)}
          </Text>
          {onReload && (
            <Button variant="plain" icon="refresh" label={t('stream.reload')} onPress={onReload} />
          )}
          {children}
        </>
      )}
    </ScrollView>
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
}));
