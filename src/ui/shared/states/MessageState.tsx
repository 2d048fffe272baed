import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

type Props = {
  icon: IconName;
  title: string;
  /** What the message is about, such as an email address, on a line of its own. */
  subject?: string;
  hint: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
};

/** An empty or error state, centred in the space that its parent leaves. */
export function MessageState({ icon, title, subject, hint, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {subject !== undefined && (
        <Text variant="bodyStrong" align="center">
          {subject}
        </Text>
      )}
      <Text color="textMuted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  hint: { maxWidth: 290 },
  action: { marginTop: spacing.md },
}));
