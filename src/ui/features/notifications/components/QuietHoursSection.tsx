import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStoreDispatch, useStoreSelector } from '@data/store/hooks';
import { quietHoursChanged, selectQuietHours } from '@data/store/preferences';
import { shiftQuietHours, type QuietHoursBound } from '@domain/quietHours';
import { Button } from '@ui/shared/components/Button';
import { CardList } from '@ui/shared/components/Card';
import { IconButton } from '@ui/shared/components/IconButton';
import { PreferenceRow } from '@ui/shared/components/PreferenceRow';
import { Section } from '@ui/shared/components/Section';
import { Sheet } from '@ui/shared/components/Sheet';
import { Text } from '@ui/shared/components/Text';
import { createStylesHook } from '@ui/shared/theme/theme';
import { radii, spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

function BoundStepper({ bound }: { bound: QuietHoursBound }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useStoreDispatch();
  const quietHours = useStoreSelector(selectQuietHours);
  const { formatMinuteOfDay } = useTimeFormatter();

  function shiftBound(direction: -1 | 1): void {
    dispatch(quietHoursChanged(shiftQuietHours(quietHours, bound, direction)));
  }

  return (
    <View style={styles.bound}>
      <Text variant="bodyStrong">{t(`notifications.quietHours.${bound}.label`)}</Text>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t(`notifications.quietHours.${bound}.earlier`)}
          onPress={() => shiftBound(-1)}
        />
        <Text variant="title" align="center" aria-live="polite" style={styles.time}>
          {formatMinuteOfDay(quietHours[bound])}
        </Text>
        <IconButton
          icon="plus"
          label={t(`notifications.quietHours.${bound}.later`)}
          onPress={() => shiftBound(1)}
        />
      </View>
    </View>
  );
}

export function QuietHoursSection({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const quietHours = useStoreSelector(selectQuietHours);
  const { formatMinuteOfDay } = useTimeFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('notifications.quietHours.title');
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Section variant="overline" title={title}>
      <CardList>
        <PreferenceRow
          kind="switch"
          icon="weather-night"
          title={title}
          subtitle={t('notifications.quietHours.hint')}
          isOn={quietHours.isEnabled}
          isDisabled={isDisabled}
          onPress={() => dispatch(quietHoursChanged({ ...quietHours, isEnabled: !quietHours.isEnabled }))}
        />
        <PreferenceRow
          kind="link"
          icon="clock-outline"
          title={t('notifications.quietHours.period', {
            start: formatMinuteOfDay(quietHours.startMinute),
            end: formatMinuteOfDay(quietHours.endMinute),
          })}
          isDisabled={isDisabled || !quietHours.isEnabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </CardList>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title}>
        <Text variant="small" color="textMuted">
          {t('notifications.quietHours.scope')}
        </Text>
        <BoundStepper bound="startMinute" />
        <BoundStepper bound="endMinute" />
        <Button label={t('notifications.quietHours.done')} onPress={closeSheet} />
      </Sheet>
    </Section>
  );
}

const useStyles = createStylesHook(colors => ({
  bound: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  time: { minWidth: 96 },
}));
