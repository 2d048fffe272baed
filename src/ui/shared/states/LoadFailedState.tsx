import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from './MessageState';

export function LoadFailedState({
  isOffline,
  onRetry,
}: {
  isOffline: boolean;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
      title={t('common.states.loadFailed')}
      hint={t(isOffline ? 'common.states.offlineHint' : 'common.states.loadFailedHint')}
      action={{ label: t('common.states.retry'), onPress: onRetry }}
    />
  );
}
