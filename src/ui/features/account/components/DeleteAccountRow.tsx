import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAccount } from '@data/account/sessionActions';
import { useDataLayer } from '@data/dataContext';
import { useIsOnline } from '@data/useIsOnline';
import { Button } from '@ui/shared/components/Button';
import { InlineError } from '@ui/shared/components/InlineError';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Sheet } from '@ui/shared/components/Sheet';
import { Text } from '@ui/shared/components/Text';
import { TextField } from '@ui/shared/components/TextField';
import { useLateFailureToast } from '@ui/shared/components/useLateFailureToast';

const CONFIRMATION_WORD = 'DELETE';

function DeletionForm({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const showLateFailure = useLateFailureToast(t('account.deletion.failed'));
  const deletion = useMutation({ mutationFn: () => deleteAccount(dataLayer), onError: showLateFailure });

  return (
    <>
      <Text color="textMuted">{t('account.deletion.warning')}</Text>
      <TextField
        label={t('account.deletion.field', { word: CONFIRMATION_WORD })}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {(!isOnline || deletion.isError) && (
        <InlineError message={t(isOnline ? 'account.deletion.failed' : 'account.deletion.offline')} />
      )}
      <Button
        variant="destructive"
        label={t('account.deletion.title')}
        onPress={() => deletion.mutate()}
        isLoading={deletion.isPending}
        isDisabled={!isOnline || text.trim() !== CONFIRMATION_WORD}
      />
      <Button
        variant="secondary"
        label={t('account.deletion.cancel')}
        onPress={onCancel}
        isDisabled={deletion.isPending}
      />
    </>
  );
}

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PreferenceRow
        kind="destructive"
        icon="trash-can-outline"
        title={t('account.deletion.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('account.deletion.question')}>
        <DeletionForm onCancel={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
