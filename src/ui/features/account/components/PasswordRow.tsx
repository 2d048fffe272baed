import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { SetPasswordForm } from '@ui/shared/signIn/SetPasswordForm';

export function PasswordRow({ hasPassword }: { hasPassword: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Fixed when the sheet opens, so that saving a first password does not add a field to the closing sheet.
  const [isChange, setIsChange] = useState(hasPassword);

  function openSheet(): void {
    setIsChange(hasPassword);
    setIsOpen(true);
  }

  return (
    <>
      <PreferenceRow
        kind="action"
        icon="key-outline"
        title={t(hasPassword ? 'auth.setPassword.change' : 'auth.setPassword.title')}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(isChange ? 'auth.setPassword.change' : 'auth.setPassword.title')}
      >
        <SetPasswordForm needsCurrentPassword={isChange} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
