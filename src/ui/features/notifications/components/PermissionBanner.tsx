import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDataLayer } from '@data/dataContext';
import { requestPermission } from '@data/notifications/permission';
import { useServices } from '@platform/services';
import { Icon, type IconName } from '@ui/shared/components/Icon';
import { Text } from '@ui/shared/components/Text';
import { Touchable } from '@ui/shared/components/Touchable';
import type { SystemPermissions } from '@ui/shared/notifications/useSystemPermissions';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';

type BannerProps = { kind: 'blocked' | 'notAsked' | 'inexact'; icon: IconName; onPress: () => void };

function Banner({ kind, icon, onPress }: BannerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const actionLabel = t(`notifications.${kind}.action`);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={22} color="warning" />
      <View style={styles.content}>
        <Text variant="bodyStrong" color="warning" role="heading">
          {t(`notifications.${kind}.title`)}
        </Text>
        <Text variant="small">{t(`notifications.${kind}.hint`)}</Text>
        <Touchable label={actionLabel} onPress={onPress} style={styles.action}>
          <Text variant="smallStrong">{actionLabel}</Text>
        </Touchable>
      </View>
    </View>
  );
}

type Props = { permissions: SystemPermissions | null; usesStartAlerts: boolean };

/** Names the system setting that blocks or delays notifications, if there is one, and links to it. */
export function PermissionBanner({ permissions, usesStartAlerts }: Props): ReactElement | null {
  const { pushChannel } = useServices();
  const dataLayer = useDataLayer();

  if (permissions?.status === 'denied') {
    return (
      <Banner kind="blocked" icon="bell-off-outline" onPress={() => pushChannel.openPermissionSettings()} />
    );
  }
  if (permissions?.status === 'undetermined') {
    return <Banner kind="notAsked" icon="bell-alert-outline" onPress={() => requestPermission(dataLayer)} />;
  }
  if (permissions && !permissions.canScheduleExactly && usesStartAlerts) {
    return (
      <Banner
        kind="inexact"
        icon="clock-alert-outline"
        onPress={() => pushChannel.openExactAlarmSettings()}
      />
    );
  }
  return null;
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md + 2,
    borderRadius: radii.card,
    backgroundColor: colors.warningSoft,
  },
  content: { flex: 1, gap: spacing.xs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
}));
