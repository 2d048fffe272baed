import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNotificationPrefs } from '@data/queries/notificationPrefs';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { selectUserId } from '@data/store/session';
import { signInPrompted } from '@data/store/signIn';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { useSystemPermissions } from '@ui/shared/notifications/useSystemPermissions';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonRows } from '@ui/shared/states/Skeleton';
import { spacing } from '@ui/shared/theme/tokens';

import { PermissionBanner } from '../components/PermissionBanner';
import { PrefsForm } from '../components/PrefsForm';

function GuestPrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <ScreenScroll>
      <MessageState
        icon="bell-outline"
        title={t('notifications.guest.title')}
        hint={t('notifications.guest.hint')}
        action={{ label: t('notifications.guest.action'), onPress: () => dispatch(signInPrompted([])) }}
      />
    </ScreenScroll>
  );
}

function UserSettings(): ReactElement {
  const resource = useNotificationPrefs();
  const permissions = useSystemPermissions();
  const skeleton = [1, 2, 3].map(rowCount => <SkeletonRows key={rowCount} shape="list" count={rowCount} />);
  return (
    <>
      {/* The permission is the phone's, so it is shown without the server's answer too. */}
      {!resource.data && permissions?.status === 'denied' && (
        <View style={styles.banner}>
          <PermissionBanner permissions={permissions} usesStartAlerts={false} />
        </View>
      )}
      <QueryBoundary resource={resource} skeleton={skeleton}>
        {prefs => (
          <ScreenScroll>
            <PermissionBanner permissions={permissions} usesStartAlerts={prefs.enabled && prefs.matchStart} />
            <PrefsForm prefs={prefs} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useStoreSelector(selectUserId);
  return (
    <DetailScreen title={t('notifications.title')}>
      {userId ? <UserSettings /> : <GuestPrompt />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ banner: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter } });
