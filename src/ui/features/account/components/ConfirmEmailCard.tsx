import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestEmailConfirmation } from '@data/account/sessionActions';
import { useDataLayer } from '@data/dataContext';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { showToast } from '@ui/shared/components/toast';
import { useLanguage } from '@ui/shared/i18n/useLanguage';
import { RequestError } from '@ui/shared/signIn/RequestError';
import { spacing } from '@ui/shared/theme/tokens';

import { TopicRow } from './TopicRow';

export function ConfirmEmailCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dataLayer = useDataLayer();
  const request = useMutation({
    mutationFn: () => requestEmailConfirmation(dataLayer, language),
    onSuccess: () => showToast({ message: t('auth.confirm.linkSent') }),
  });

  return (
    <Card>
      <TopicRow icon="email-alert-outline" title={t('auth.confirm.title')} body={t('auth.confirm.hint')} />
      <View style={styles.actions}>
        <RequestError error={request.error} />
        <Button
          variant="secondary"
          label={t('auth.confirm.sendLink')}
          onPress={() => request.mutate()}
          isLoading={request.isPending}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 } });
