import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { redeemMagicLink, type SignInOutcome } from '@data/account/signIn';
import { useDataLayer } from '@data/dataContext';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectUser } from '@data/store/session';
import { magicLinkOpened } from '@data/store/signIn';
import { Text } from '@ui/shared/components/Text';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';

import { LinkFailure } from './LinkFailure';
import { SignedInNotice } from './SignedInNotice';

export function LinkRedemption({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
    dispatch(magicLinkOpened());
    // A link that is tapped again after it signed the user in needs no second redemption.
    if (!user) redeemToken();
  });
  useEffect(() => handleOpen(), []);

  if (user && !redemption.isPending && !redemption.data?.isNewAccount) {
    return <SignedInNotice user={user} outcome={redemption.data} />;
  }
  if (redemption.error) return <LinkFailure error={redemption.error} onRetry={redeemToken} />;
  return (
    <View accessible role="progressbar" aria-label={t('auth.link.signingIn')} style={styles.progress}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="textMuted">{t('auth.link.signingIn')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
