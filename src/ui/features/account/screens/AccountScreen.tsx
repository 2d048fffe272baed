import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccount } from '@data/queries/account';
import { useStoreSelector } from '@data/store/hooks';
import { selectUser } from '@data/store/session';
import { Card, CardList } from '@ui/shared/components/Card';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Section } from '@ui/shared/components/Section';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { SignInForm } from '@ui/shared/signIn/SignInForm';
import { SignInHeading } from '@ui/shared/signIn/SignInHeading';
import { spacing } from '@ui/shared/theme/tokens';

import { APP_VERSION } from '../appVersion';
import { ConfirmEmailCard } from '../components/ConfirmEmailCard';
import { DeleteAccountRow } from '../components/DeleteAccountRow';
import { PasswordRow } from '../components/PasswordRow';
import { PreferencesCard } from '../components/PreferencesCard';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useStoreSelector(selectUser);
  const { data: account } = useAccount();

  return (
    <DetailScreen title={t('common.account')}>
      {/* The key scrolls back to the top, where the profile and the form replace each other. */}
      <ScreenScroll key={user?.userId}>
        {user ? (
          <ProfileCard user={user} />
        ) : (
          <Card style={styles.signIn}>
            <SignInForm heading={<SignInHeading pendingTargets={[]} />} />
          </Card>
        )}
        {account?.isEmailVerified === false && <ConfirmEmailCard />}
        <Section variant="overline" title={t('account.preferences')}>
          <PreferencesCard isSignedIn={user !== null} />
        </Section>
        <Section variant="overline" title={t('account.aboutSection')}>
          <CardList>
            <PreferenceRow
              kind="link"
              icon="shield-check-outline"
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <PreferenceRow
              kind="link"
              icon="information-outline"
              title={t('about.title')}
              value={APP_VERSION}
              onPress={() => navigation.navigate('About')}
            />
          </CardList>
        </Section>
        {user && (
          <CardList>
            <PasswordRow
              hasPassword={account?.hasPassword ?? user.hasPassword}
              needsCurrentPassword={account?.needsCurrentPassword ?? user.hasPassword}
            />
            <SignOutRow />
            <DeleteAccountRow />
          </CardList>
        )}
      </ScreenScroll>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ signIn: { padding: spacing.lg } });
