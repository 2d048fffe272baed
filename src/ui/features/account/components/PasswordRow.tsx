import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { SetPasswordForm } from '@ui/shared/signIn/SetPasswordForm';

type Props = { hasPassword: boolean; needsCurrentPassword: boolean };

export function PasswordRow({ hasPassword, needsCurrentPassword }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // Fixed when the sheet opens, so that saving a first password does not add a field to the closing sheet.
  const [sheet, setSheet] = useState({ hasPassword, needsCurrentPassword });

  function openSheet(): void {
    setSheet({ hasPassword, needsCurrentPassword });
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
        title={t(sheet.hasPassword ? 'auth.setPassword.change' : 'auth.setPassword.title')}
      >
        <SetPasswordForm needsCurrentPassword={sheet.needsCurrentPassword} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
