import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { spacing } from '../theme/tokens';

export function BackHeader({
  children,
  actions,
}: {
  children?: ReactNode;
  actions?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={28}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.content}>{children}</View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.xs + 2,
  },
  content: { flex: 1, paddingRight: spacing.sm + 2 },
});
