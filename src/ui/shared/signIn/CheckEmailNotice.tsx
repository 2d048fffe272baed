import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStoreSelector } from '@data/store/hooks';
import { selectMagicLinkRequest } from '@data/store/signIn';

import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { MessageState } from '../states/MessageState';
import { spacing } from '../theme/tokens';
import { RequestError } from './RequestError';
import { useMagicLinkResend } from './useMagicLinkResend';

export function CheckEmailNotice({ onBack }: { onBack: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const request = useStoreSelector(selectMagicLinkRequest);
  const resend = useMagicLinkResend();
  useAnnouncement(resend.isSuccess ? t('auth.checkEmail.resent') : null);
  if (!request) return null;

  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <MessageState
          icon="email-check-outline"
          title={t('auth.checkEmail.title')}
          subject={request.email}
          hint={t('auth.checkEmail.hint')}
        />
      </View>
      {resend.isSuccess && (
        <Text variant="small" color="win" align="center" role="alert" aria-live="polite">
          {t('auth.checkEmail.resent')}
        </Text>
      )}
      <RequestError error={resend.error} />
      <Button
        variant="secondary"
        label={t('auth.checkEmail.resend')}
        onPress={() => resend.mutate(request)}
        isLoading={resend.isPending}
      />
      <Button variant="plain" label={t('auth.checkEmail.back')} onPress={onBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, gap: spacing.sm },
  // Cancels the message's own padding, since the card or sheet around it has one.
  message: { flexGrow: 1, marginHorizontal: -spacing.xxl },
});
