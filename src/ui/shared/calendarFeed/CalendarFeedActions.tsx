import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../components/Button';
import { Footnote } from '../components/Footnote';

type Props = { onSubscribe: () => void; onShareLink: () => void };

export function CalendarFeedActions({ onSubscribe, onShareLink }: Props): ReactElement {
  const { t } = useTranslation();
  const shareLabel = t('leagues.calendarFeed.shareLink');

  // No app that comes with Android handles webcal://, and Google Calendar subscribes only on its website.
  if (Platform.OS === 'android') {
    return (
      <>
        <Footnote icon="information-outline" text={t('leagues.calendarFeed.googleSteps')} />
        <Button icon="share-variant-outline" label={shareLabel} onPress={onShareLink} />
        <Button
          variant="secondary"
          icon="calendar-sync"
          label={t('leagues.calendarFeed.openInApp')}
          onPress={onSubscribe}
        />
      </>
    );
  }
  return (
    <>
      <Button icon="calendar-sync" label={t('leagues.calendarFeed.subscribe')} onPress={onSubscribe} />
      <Button variant="secondary" icon="share-variant-outline" label={shareLabel} onPress={onShareLink} />
    </>
  );
}
