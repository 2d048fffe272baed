import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton } from './IconButton';
import { showToast } from './toast';

export function ShareButton({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      onPress={() =>
        void Share.share({ message }).catch(() => showToast({ message: t('common.shareFailed') }))
      }
    />
  );
}
