import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footnote } from '../components/Footnote';
import { IconButton } from '../components/IconButton';
import { InlineError } from '../components/InlineError';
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
  /** Warns that the calendar names the teams of playoff matches, which the app hides. */
  hasSpoilerWarning: boolean;
};

/** A header button whose sheet subscribes to the iCalendar feed of a team or league. */
export function CalendarFeedButton({ collection, id, name, hasSpoilerWarning }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const feed = useCalendarFeed(`/calendars/${collection}/${encodeURIComponent(id)}.ics`);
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
        {hasSpoilerWarning && <Footnote icon="eye-outline" text={t('leagues.calendarFeed.spoilerWarning')} />}
        {feed.failure && <InlineError message={t(feed.failure)} />}
        <CalendarFeedActions onSubscribe={feed.subscribe} onShareLink={feed.shareLink} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  address: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.background },
}));
