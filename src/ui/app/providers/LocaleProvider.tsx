import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { uses24HourClock } from 'react-native-localize';

import { useStoreSelector } from '@data/store/hooks';
import { selectLanguagePreference } from '@data/store/preferences';
import { getDayKey } from '@domain/days';
import { createTranslator, resolveLanguage } from '@ui/shared/i18n/translator';
import { getDeviceTimeZone } from '@ui/shared/time/deviceTimeZone';
import { createTimeFormatter } from '@ui/shared/time/timeFormatter';
import { useClock } from '@ui/shared/time/useClock';
import { TimeFormatterContext } from '@ui/shared/time/useTimeFormatter';

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useStoreSelector(selectLanguagePreference);
  // The device reports no change of these settings, so they are read again with every clock tick.
  const language = useClock(() => resolveLanguage(preference));
  const timeZone = useClock(getDeviceTimeZone);
  const is24HourClock = useClock(uses24HourClock);
  const today = useClock(now => getDayKey(now, timeZone));

  const translator = createTranslator(language);
  const formatter = createTimeFormatter({ t: translator.t, language, timeZone, is24HourClock, today });
  return (
    <I18nextProvider i18n={translator}>
      <TimeFormatterContext value={formatter}>{children}</TimeFormatterContext>
    </I18nextProvider>
  );
}
