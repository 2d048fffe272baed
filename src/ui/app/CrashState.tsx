import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '@ui/shared/layout/Screen';
import { MessageState } from '@ui/shared/states/MessageState';

export function CrashState({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // Cached data that causes the render error would cause it again, so the retry starts without it.
  function retryRender(): void {
    queryClient.removeQueries({ type: 'inactive' });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <MessageState
        icon="alert-circle-outline"
        title={t('common.states.crashed')}
        hint={t('common.states.crashedHint')}
        action={{ label: t('common.states.retry'), onPress: retryRender }}
      />
    </Screen>
  );
}
