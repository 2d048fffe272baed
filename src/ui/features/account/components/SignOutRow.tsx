import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@data/account/sessionActions';
import { useDataLayer } from '@data/dataContext';
import { selectQueue } from '@data/store/queue';
import { flushQueue } from '@data/sync/flushQueue';
import { Button } from '@ui/shared/components/Button';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { Text } from '@ui/shared/components/Text';

/** Sends the queued changes first, and asks before discarding those that could not be sent. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);
  const flush = useMutation({ mutationFn: () => flushQueue(dataLayer) });

  function handleFlushed(isQueueEmpty: boolean): void {
    if (isQueueEmpty) return signOut(dataLayer);
    setUnsentCount(selectQueue(dataLayer.store.getState()).length);
    setIsConfirming(true);
  }

  return (
    <>
      <PreferenceRow
        kind="action"
        icon="logout"
        title={t(flush.isPending ? 'account.signOut.pending' : 'account.signOut.title')}
        isDisabled={flush.isPending}
        onPress={() => flush.mutate(undefined, { onSuccess: handleFlushed })}
      />
      <Sheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('account.signOut.unsentTitle')}
      >
        <Text color="textMuted">{t('account.signOut.unsent', { count: unsentCount })}</Text>
        <Button label={t('account.signOut.stay')} onPress={() => setIsConfirming(false)} />
        <Button variant="secondary" label={t('account.signOut.discard')} onPress={() => signOut(dataLayer)} />
      </Sheet>
    </>
  );
}
