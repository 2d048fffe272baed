import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPrefs } from '@data/queries/notificationPrefs';
import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import {
  LANGUAGE_PREFERENCES,
  languageChosen,
  selectLanguagePreference,
  selectSpoilerSettings,
  selectThemePreference,
  THEME_PREFERENCES,
  themeChosen,
} from '@data/store/preferences';
import { LOCALES } from '@locales/registry';
import { CardList } from '@ui/shared/components/Card';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { useSystemPermissions } from '@ui/shared/notifications/useSystemPermissions';

import { describeSelection } from '../spoilerLeagues';
import { ChoiceRow } from './ChoiceRow';
import { SpoilerSwitchRow } from './SpoilerSwitchRow';

export function PreferencesCard({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const theme = useStoreSelector(selectThemePreference);
  const language = useStoreSelector(selectLanguagePreference);
  const spoilers = useStoreSelector(selectSpoilerSettings);
  const { data: prefs } = useNotificationPrefs();
  const permission = useSystemPermissions()?.status;

  function describeNotifications(): string | undefined {
    if (permission === 'denied') return t('notifications.blocked.status');
    if (!prefs || !permission) return undefined;
    return t(prefs.enabled && permission === 'granted' ? 'account.on' : 'account.off');
  }

  return (
    <CardList>
      {isSignedIn && (
        <PreferenceRow
          kind="link"
          icon="bell-outline"
          title={t('account.notifications')}
          value={describeNotifications()}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      )}
      <SpoilerSwitchRow />
      {spoilers.isEnabled && (
        <PreferenceRow
          kind="link"
          icon="trophy-outline"
          title={t('account.spoilers.leagues')}
          value={describeSelection(t, spoilers.leagueIds)}
          onPress={() => navigation.navigate('Spoilers')}
        />
      )}
      <ChoiceRow
        icon="theme-light-dark"
        title={t('account.appearance')}
        values={THEME_PREFERENCES}
        value={theme}
        getLabel={option => t(`account.options.${option}`)}
        onChange={option => dispatch(themeChosen(option))}
      />
      <ChoiceRow
        icon="translate"
        title={t('account.language')}
        values={LANGUAGE_PREFERENCES}
        value={language}
        getLabel={option => (option === 'system' ? t('account.options.system') : LOCALES[option].name)}
        onChange={option => dispatch(languageChosen(option))}
      />
    </CardList>
  );
}
