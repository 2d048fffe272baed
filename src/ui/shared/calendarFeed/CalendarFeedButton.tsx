import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { InlineError } from '../components/InlineError';
import { PreferenceRow } from '../components/PreferenceRow';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { CalendarFeedActions } from './CalendarFeedActions';
import { useCalendarFeed } from './useCalendarFeed';

type Props = {
  collection: 'teams' | 'leagues';
  id: string;
  name: string;
  /** Offers the feed without spoilers, by default. */
  isProtected: boolean;
};

/** A header button whose sheet subscribes to the iCalendar feed of a team or league. */
export function CalendarFeedButton({ collection, id, name, isProtected }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hidesSpoilers, setHidesSpoilers] = useState(true);
  const query = isProtected && hidesSpoilers ? '?hideSpoilers=true' : '';
  const feed = useCalendarFeed(`/calendars/${collection}/${encodeURIComponent(id)}.ics${query}`);
  return (
    <>
      <IconButton icon="calendar-plus" label={t('common.addToCalendar')} onPress={feed.openSheet} />
      <Sheet isOpen={feed.isSheetOpen} onClose={feed.closeSheet} title={t('common.addToCalendar')}>
        <Text color="textMuted">{t('leagues.calendarFeed.description', { name })}</Text>
        <View style={styles.address}>
          <Text variant="small" selectable>
            {feed.url}
          </Text>
        </View>
        {isProtected && (
          <PreferenceRow
            kind="switch"
            icon="eye-off-outline"
            title={t('account.spoilers.title')}
            subtitle={t(`spoilers.calendarFeed.${collection}`)}
            isOn={hidesSpoilers}
            onPress={() => setHidesSpoilers(!hidesSpoilers)}
          />
        )}
        {feed.failure && <InlineError message={t(feed.failure)} />}
        <CalendarFeedActions onSubscribe={feed.subscribe} onShareLink={feed.shareLink} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  address: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.background },
}));
