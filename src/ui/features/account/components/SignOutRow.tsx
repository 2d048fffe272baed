import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignOut } from '@data/account/sessionActions';
import { useDataLayer } from '@data/dataContext';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const request = useMutation({ mutationFn: () => requestSignOut(dataLayer) });
  return (
    <PreferenceRow
      kind="action"
      icon="logout"
      title={t(request.isPending ? 'account.signOut.pending' : 'account.signOut.title')}
      isDisabled={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
