import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut, signOutBlocked } from '@data/account/sessionActions';
import { useDataLayer } from '@data/dataContext';
import { useActionListener } from '@data/store/hooks';
import { sessionEnded } from '@data/store/session';
import { Button } from '@ui/shared/components/Button';
import { Sheet } from '@ui/shared/components/Sheet';
import { Text } from '@ui/shared/components/Text';

/** Asks before a sign-out discards unsent changes. Mounted once, since the user can leave Account meanwhile. */
export function SignOutSheet(): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const [isOpen, setIsOpen] = useState(false);
  const [unsentCount, setUnsentCount] = useState(0);

  useActionListener(signOutBlocked, ({ payload }) => {
    setUnsentCount(payload.unsentCount);
    setIsOpen(true);
  });
  useActionListener(sessionEnded, () => setIsOpen(false));

  return (
    <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('account.signOut.unsentTitle')}>
      <Text color="textMuted">{t('account.signOut.unsent', { count: unsentCount })}</Text>
      <Button label={t('account.signOut.stay')} onPress={() => setIsOpen(false)} />
      <Button variant="secondary" label={t('account.signOut.discard')} onPress={() => signOut(dataLayer)} />
    </Sheet>
  );
}
