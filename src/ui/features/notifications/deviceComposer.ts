import { uses24HourClock } from 'react-native-localize';

import type { NotificationComposer } from '@data/notifications/notifier';
import type { Preferences } from '@data/store/preferences';
import { getDayKey } from '@domain/days';
import { createTranslator, resolveLanguage } from '@ui/shared/i18n/translator';
import { getDeviceTimeZone } from '@ui/shared/time/deviceTimeZone';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';

import { createNotificationComposer } from './notificationComposer';

/** The composer for the device's current language, time zone and clock format. Needs no mounted component. */
export function createDeviceComposer(preferences: Preferences): NotificationComposer {
  const language = resolveLanguage(preferences.language);
  const { t } = createTranslator(language);
  const timeZone = getDeviceTimeZone();
  const today = getDayKey(Date.now(), timeZone);
  const formatter = createTimeFormatter({ t, language, timeZone, today, is24HourClock: uses24HourClock() });
  return createNotificationComposer({ t, formatter, spoilers: preferences.spoilers });
}
