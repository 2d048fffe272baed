import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@data/api/errors';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectMagicLinkRequest, signInPrompted } from '@data/store/signIn';
import { CheckEmailNotice } from '@ui/shared/signIn/CheckEmailNotice';
import { RequestError, useRequestErrorText } from '@ui/shared/signIn/RequestError';
import { useMagicLinkResend } from '@ui/shared/signIn/useMagicLinkResend';
import { MessageState } from '@ui/shared/states/MessageState';

export function LinkFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const request = useStoreSelector(selectMagicLinkRequest);
  const resend = useMagicLinkResend();
  const errorText = useRequestErrorText(error);
  const code = getErrorCode(error);

  function openSignIn(): void {
    navigation.goBack();
    dispatch(signInPrompted(request?.pendingTargets ?? []));
  }
  const signInAction = { label: t('auth.signIn'), onPress: openSignIn };

  if (resend.isSuccess) return <CheckEmailNotice onBack={openSignIn} />;
  if (code === 'link_needs_session') {
    return (
      <MessageState
        icon="email-alert-outline"
        title={t('auth.confirm.signInTitle')}
        hint={t('auth.confirm.signInHint')}
        action={signInAction}
      />
    );
  }
  if (code === 'link_other_device') {
    return (
      <MessageState
        icon="cellphone-lock"
        title={t('auth.link.otherPhoneTitle')}
        hint={t('auth.link.otherPhoneHint')}
        action={signInAction}
      />
    );
  }
  if (code === 'link_expired' || code === 'invalid_request') {
    const resendAction = request && {
      label: t('auth.link.sendNew'),
      onPress: () => resend.mutate(request),
      isLoading: resend.isPending,
    };
    return (
      <>
        <RequestError error={resend.error} />
        <MessageState
          icon="timer-sand-complete"
          title={t('auth.link.expiredTitle')}
          hint={t('auth.link.expiredHint')}
          action={resendAction ?? signInAction}
        />
      </>
    );
  }
  return (
    <MessageState
      icon="cloud-alert-outline"
      title={t('auth.link.failedTitle')}
      hint={errorText ?? ''}
      action={{ label: t('common.states.retry'), onPress: onRetry }}
    />
  );
}
