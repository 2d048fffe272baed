import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { savePassword } from '@data/account/sessionActions';
import { getErrorCode } from '@data/api/errors';
import { useDataLayer } from '@data/dataContext';
import { enteredPasswordSchema, newPasswordSchema } from '@domain/credentials';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { showToast } from '../components/toast';
import { spacing } from '../theme/tokens';
import { PasswordField } from './CredentialFields';
import { RequestError, useRequestErrorText } from './RequestError';

type Passwords = { password: string; currentPassword: string };
type Props = { needsCurrentPassword: boolean; onSaved: () => void };

export function SetPasswordForm({ needsCurrentPassword, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const request = useMutation({
    mutationFn: ({ password, currentPassword }: Passwords) =>
      savePassword(dataLayer, { password, currentPassword: currentPassword || undefined }),
  });
  const errorText = useRequestErrorText(request.error);
  const isPasswordWrong = getErrorCode(request.error) === 'wrong_password';

  const { control, handleSubmit, setFocus } = useForm<Passwords>({
    defaultValues: { password: '', currentPassword: '' },
    resolver: zodResolver(
      z.object({
        password: newPasswordSchema,
        currentPassword: needsCurrentPassword ? enteredPasswordSchema : z.string(),
      }),
    ),
  });

  function handleSaved(): void {
    showToast({ message: t('auth.setPassword.saved') });
    onSaved();
  }

  function submitPasswords(): void {
    if (!request.isPending)
      void handleSubmit(passwords => request.mutate(passwords, { onSuccess: handleSaved }))();
  }

  return (
    <View style={styles.form}>
      {needsCurrentPassword && (
        <>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('auth.currentPassword')}
            error={isPasswordWrong ? errorText : undefined}
            isNew={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <Text variant="small" color="textMuted">
            {t('auth.setPassword.forgotten')}
          </Text>
        </>
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        onSubmitEditing={submitPasswords}
      />
      <RequestError error={isPasswordWrong ? null : request.error} />
      <Button label={t('auth.setPassword.save')} onPress={submitPasswords} isLoading={request.isPending} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
