import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { redeemMagicLink, type SignInOutcome } from '@data/account/signIn';
import { useDataLayer } from '@data/dataContext';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectUser } from '@data/store/session';
import { signInDismissed } from '@data/store/signIn';

import { LinkFailure } from './LinkFailure';
import { LinkProgress } from './LinkProgress';
import { SignedInNotice } from './SignedInNotice';

export function LinkRedemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dataLayer = useDataLayer();
  const dispatch = useStoreDispatch();
  const user = useStoreSelector(selectUser);
  const redemption = useMutation({ mutationFn: () => redeemMagicLink(dataLayer, token) });

  function navigateIfNewAccount({ shouldPickTeams, isNewAccount }: SignInOutcome): void {
    if (shouldPickTeams) navigation.dispatch(StackActions.replace('Onboarding'));
    else if (isNewAccount) navigation.goBack();
  }

  function redeemToken(): void {
    redemption.mutate(undefined, { onSuccess: navigateIfNewAccount });
  }

  const handleOpen = useEffectEvent(() => {
    dispatch(signInDismissed());
    redeemToken();
  });
  useEffect(() => handleOpen(), []);

  if (user && redemption.data && !redemption.data.isNewAccount) {
    return <SignedInNotice user={user} outcome={redemption.data} />;
  }
  if (redemption.error) return <LinkFailure error={redemption.error} onRetry={redeemToken} />;
  return <LinkProgress label={t('auth.link.signingIn')} />;
}
