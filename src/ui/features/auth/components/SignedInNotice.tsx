import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SignInOutcome } from '@data/account/signIn';
import type { UserProfile } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { Text } from '@ui/shared/components/Text';
import { SetPasswordForm } from '@ui/shared/signIn/SetPasswordForm';
import { MessageState } from '@ui/shared/states/MessageState';
import { spacing } from '@ui/shared/theme/tokens';

type Props = { user: UserProfile; outcome: SignInOutcome };

/** A session that a link has just created may set a password without the old one, so it is offered here. */
export function SignedInNotice({ user, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wasPasswordCleared, isPasswordReset } = outcome;
  const [isSettingPassword, setIsSettingPassword] = useState(wasPasswordCleared || isPasswordReset);
  const passwordTitle = t(user.hasPassword ? 'auth.setPassword.reset' : 'auth.setPassword.title');

  if (isSettingPassword) {
    return (
      <View style={styles.column}>
        <Text variant="display" role="heading">
          {passwordTitle}
        </Text>
        <Text color="textMuted">{wasPasswordCleared ? t('auth.link.passwordCleared') : user.email}</Text>
        <SetPasswordForm needsCurrentPassword={false} onSaved={() => navigation.goBack()} />
        <Button variant="plain" label={t('auth.setPassword.skip')} onPress={() => navigation.goBack()} />
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <MessageState icon="check" title={t('auth.link.signedInTitle')} hint={user.email} />
      <Button label={t('auth.link.continue')} onPress={() => navigation.goBack()} />
      <Button variant="secondary" label={passwordTitle} onPress={() => setIsSettingPassword(true)} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, gap: spacing.md } });
