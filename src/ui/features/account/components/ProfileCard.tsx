import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDayKey } from '@domain/days';
import type { UserProfile } from '@domain/types';
import { Card } from '@ui/shared/components/Card';
import { Text } from '@ui/shared/components/Text';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

export function ProfileCard({ user }: { user: UserProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone, formatDayKey } = useTimeFormatter();
  const [initial] = user.email.toUpperCase();
  const month = formatDayKey(getDayKey(user.createdAt, timeZone), t('time.monthYear'));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <Text variant="title" color="primary">
          {initial}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{user.email}</Text>
        <Text variant="small" color="textMuted">
          {t('account.memberSince', { month })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  text: { flex: 1 },
}));
