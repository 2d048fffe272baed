import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdateNotificationPrefs } from '@data/queries/notificationPrefs';
import { useIsOnline } from '@data/useIsOnline';
import type { NotificationPrefs } from '@domain/types';
import { Card, CardList } from '@ui/shared/components/Card';
import type { IconName } from '@ui/shared/components/Icon';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Section } from '@ui/shared/components/Section';
import { SegmentedControl } from '@ui/shared/components/SegmentedControl';
import { Text } from '@ui/shared/components/Text';
import { showToast } from '@ui/shared/components/toast';
import { spacing } from '@ui/shared/theme/tokens';

import { AlertLevelSection } from './AlertLevelSection';
import { QuietHoursSection } from './QuietHoursSection';

const SWITCH_ICONS = {
  enabled: 'bell-outline',
  matchStart: 'timer-outline',
  results: 'flag-checkered',
  highlights: 'play-circle-outline',
  news: 'newspaper-variant-outline',
  players: 'account-star-outline',
} satisfies Partial<Record<keyof NotificationPrefs, IconName>>;

const LEAD_TIMES_MINUTES = [0, 15, 60] as const;

export function PrefsForm({ prefs }: { prefs: NotificationPrefs }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate: updatePrefs } = useUpdateNotificationPrefs({
    onError: () =>
      showToast({ message: t(isOnline ? 'notifications.saveFailed' : 'notifications.saveOffline') }),
  });

  function renderSwitch(field: keyof typeof SWITCH_ICONS): ReactElement {
    return (
      <PreferenceRow
        kind="switch"
        icon={SWITCH_ICONS[field]}
        title={t(`notifications.prefs.${field}`)}
        isOn={prefs[field]}
        isDisabled={field !== 'enabled' && !prefs.enabled}
        onPress={() => updatePrefs({ [field]: !prefs[field] })}
      />
    );
  }

  const leadTimeOptions = LEAD_TIMES_MINUTES.map(minutes => ({
    value: minutes,
    label: t(minutes === 0 ? 'notifications.leadTime.atStart' : 'notifications.leadTime.before', { minutes }),
  }));

  return (
    <>
      <Card>{renderSwitch('enabled')}</Card>
      <QuietHoursSection isDisabled={!prefs.enabled} />
      <Section variant="overline" title={t('notifications.sections.matches')}>
        <CardList>
          <View>
            {renderSwitch('matchStart')}
            <View style={styles.leadTime}>
              <SegmentedControl
                label={t('notifications.leadTime.label')}
                options={leadTimeOptions}
                value={prefs.matchStartLeadMin}
                isDisabled={!prefs.enabled || !prefs.matchStart}
                onChange={matchStartLeadMin => updatePrefs({ matchStartLeadMin })}
              />
            </View>
          </View>
          {renderSwitch('results')}
        </CardList>
      </Section>
      <Section variant="overline" title={t('notifications.sections.news')}>
        <CardList>
          {renderSwitch('highlights')}
          {renderSwitch('news')}
          {renderSwitch('players')}
        </CardList>
      </Section>
      {prefs.enabled && <AlertLevelSection />}
      <Text variant="small" color="textMuted" style={styles.footnote}>
        {t('notifications.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  leadTime: { paddingHorizontal: spacing.md + 2, paddingBottom: spacing.md },
  footnote: { paddingHorizontal: spacing.xs },
});
