import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmEmail } from '@data/account/sessionActions';
import { getErrorCode } from '@data/api/errors';
import { useDataLayer } from '@data/dataContext';
import { useRequestErrorText } from '@ui/shared/signIn/RequestError';
import { MessageState } from '@ui/shared/states/MessageState';

import { LinkProgress } from './LinkProgress';

/** On a signed-in phone, a link of the same account confirms the address and changes nothing else. */
export function LinkConfirmation({ token, email }: { token: string; email: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataLayer = useDataLayer();
  const { mutate, isSuccess, error } = useMutation({ mutationFn: () => confirmEmail(dataLayer, token) });
  const errorText = useRequestErrorText(error);
  useEffect(() => mutate(), [mutate]);

  const code = getErrorCode(error);
  const accountAction = {
    label: t('auth.link.openAccount'),
    onPress: () => navigation.dispatch(StackActions.popTo('Account')),
  };

  if (isSuccess) {
    const action = { label: t('auth.link.continue'), onPress: () => navigation.goBack() };
    return (
      <MessageState icon="email-check-outline" title={t('auth.confirm.done')} hint={email} action={action} />
    );
  }
  if (code === 'link_other_account') {
    return (
      <MessageState
        icon="account-switch-outline"
        title={t('auth.link.otherAccountTitle')}
        hint={t('auth.link.otherAccountHint', { email })}
        action={accountAction}
      />
    );
  }
  if (code === 'link_expired' || code === 'invalid_request') {
    return (
      <MessageState
        icon="timer-sand-complete"
        title={t('auth.link.expiredTitle')}
        hint={t('auth.link.expiredSignedInHint', { email })}
        action={accountAction}
      />
    );
  }
  if (errorText) {
    const action = { label: t('common.states.retry'), onPress: () => mutate() };
    return (
      <MessageState
        icon="cloud-alert-outline"
        title={t('auth.confirm.failed')}
        hint={errorText}
        action={action}
      />
    );
  }
  return <LinkProgress label={t('auth.confirm.pending')} />;
}
