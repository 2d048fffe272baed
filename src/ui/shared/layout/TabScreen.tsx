import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { spacing } from '../theme/tokens';
import { Screen } from './Screen';

export function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.header}>
        <Text variant="display" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="magnify" label={t('common.search')} onPress={() => navigation.navigate('Search')} />
        <IconButton
          icon="account-circle-outline"
          label={t('common.account')}
          onPress={() => navigation.navigate('Account')}
        />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs + 2,
  },
  // A single line is clipped to its box, which the font's descenders exceed.
  title: { flex: 1, paddingVertical: spacing.xs },
});
