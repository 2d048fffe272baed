import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@data/api/errors';

import { Button } from '../components/Button';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { spacing } from '../theme/tokens';
import { CheckEmailNotice } from './CheckEmailNotice';
import { CredentialField, PasswordField } from './CredentialFields';
import { RequestError, useRequestErrorText } from './RequestError';
import { useSignInForm } from './useSignInForm';

type Props = { heading: ReactNode; defaultEmail?: string; onEmailChange?: (email: string) => void };

/** Sign-in and sign-up, by password or by link. `heading` is shown above the fields. */
export function SignInForm({ heading, defaultEmail = '', onEmailChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, intent, pendingRequest, error, ...form } = useSignInForm(defaultEmail);
  const errorText = useRequestErrorText(error);
  const errorCode = getErrorCode(error);
  // The form has checked the password, so an invalid request concerns the email.
  const isEmailError = errorCode === 'email_taken' || errorCode === 'invalid_request';
  const isPasswordError = errorCode === 'invalid_credentials';

  if (form.isLinkSent) return <CheckEmailNotice onBack={form.returnToForm} />;
  return (
    <View style={styles.form}>
      {heading}
      <SegmentedControl
        label={t('auth.intentLabel')}
        options={[
          { value: 'sign-in', label: t('auth.signIn') },
          { value: 'sign-up', label: t('auth.createAccount') },
        ]}
        value={intent}
        onChange={form.changeIntent}
        isDisabled={pendingRequest !== null}
      />
      <CredentialField
        control={control}
        name="email"
        isOnSurface
        label={t('auth.email')}
        error={isEmailError ? errorText : undefined}
        inputMode="email"
        autoComplete="email"
        // iOS pairs a saved password only with a field of this content type.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={email => {
          form.clearErrors('email');
          onEmailChange?.(email);
        }}
        onSubmitEditing={form.focusPassword}
      />
      <PasswordField
        control={control}
        name="password"
        isOnSurface
        label={t('auth.password')}
        error={isPasswordError ? errorText : undefined}
        isNew={intent === 'sign-up'}
        onChangeText={() => form.clearErrors('password')}
        onSubmitEditing={form.submitPassword}
      />
      {intent === 'sign-in' && (
        <Touchable
          label={t('auth.forgotPassword')}
          onPress={() => form.requestLink('reset-password')}
          disabled={pendingRequest !== null}
          style={styles.forgotPassword}
        >
          <Text variant="smallStrong" color="primary" align="right">
            {t('auth.forgotPassword')}
          </Text>
        </Touchable>
      )}
      <RequestError error={isEmailError || isPasswordError ? null : error} />
      <Button
        label={t(intent === 'sign-in' ? 'auth.signIn' : 'auth.createAccount')}
        onPress={form.submitPassword}
        isLoading={pendingRequest === 'password'}
        isDisabled={pendingRequest !== null}
      />
      <Button
        variant="secondary"
        icon="email-fast-outline"
        label={t(`auth.sendLink.${intent}`)}
        onPress={() => form.requestLink(intent)}
        isLoading={pendingRequest === 'link'}
        isDisabled={pendingRequest !== null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  // The touch target includes the gaps around it.
  forgotPassword: { alignSelf: 'flex-end', justifyContent: 'center', marginVertical: -spacing.sm },
});
