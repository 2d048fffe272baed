import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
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
import { useLateFailureToast } from '../components/useLateFailureToast';
import { spacing } from '../theme/tokens';
import { PasswordField } from './CredentialFields';
import { RequestError } from './RequestError';

type Passwords = { password: string; currentPassword: string };
type Props = { needsCurrentPassword: boolean; onSaved: () => void };

export function SetPasswordForm({ needsCurrentPassword, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const showLateFailure = useLateFailureToast(t('auth.setPassword.failed'));
  const [hasServerAsked, setHasServerAsked] = useState(false);
  const asksCurrentPassword = needsCurrentPassword || hasServerAsked;
  const request = useMutation({
    mutationFn: ({ password, currentPassword }: Passwords) =>
      savePassword(dataLayer, { password, currentPassword: currentPassword || undefined }),
    onSuccess: () => showToast({ message: t('auth.setPassword.saved') }),
    onError(error) {
      // Another phone has set a password, or the hour that a link allows for a reset has passed.
      if (getErrorCode(error) === 'wrong_password') setHasServerAsked(true);
      showLateFailure();
    },
  });
  const isPasswordWrong = getErrorCode(request.error) === 'wrong_password';
  const passwordErrorText = t(
    request.variables?.currentPassword ? 'auth.errors.wrong_password' : 'auth.errors.currentPasswordNeeded',
  );

  const { control, handleSubmit, setFocus } = useForm<Passwords>({
    defaultValues: { password: '', currentPassword: '' },
    resolver: zodResolver(
      z.object({
        password: newPasswordSchema,
        currentPassword: asksCurrentPassword ? enteredPasswordSchema : z.string(),
      }),
    ),
  });

  function submitPasswords(): void {
    if (!request.isPending)
      void handleSubmit(passwords => request.mutate(passwords, { onSuccess: onSaved }))();
  }

  return (
    <View style={styles.form}>
      {asksCurrentPassword && (
        <View style={styles.currentPassword}>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('auth.currentPassword')}
            error={isPasswordWrong ? passwordErrorText : undefined}
            isNew={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <Text variant="small" color="textMuted">
            {t('auth.setPassword.forgotten')}
          </Text>
        </View>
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

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  currentPassword: { gap: spacing.xs, marginBottom: spacing.xs },
});
