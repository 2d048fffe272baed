import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from './MessageState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MessageState
      icon="map-marker-question-outline"
      title={t('common.states.notFound')}
      hint={t('common.states.notFoundHint')}
      action={{
        label: t('common.states.goHome'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
      }}
    />
  );
}
