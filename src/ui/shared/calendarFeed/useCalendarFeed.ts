import { useState } from 'react';
import { Linking, Share } from 'react-native';

import { useServices } from '@platform/services';

type FailureKey = 'leagues.calendarFeed.noCalendarApp' | 'common.shareFailed';

type CalendarFeed = {
  url: string;
  isSheetOpen: boolean;
  failure: FailureKey | null;
  openSheet: () => void;
  closeSheet: () => void;
  subscribe: () => void;
  shareLink: () => void;
};

export function useCalendarFeed(path: string): CalendarFeed {
  const url = `${useServices().apiBaseUrl}${path}`;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [failure, setFailure] = useState<FailureKey | null>(null);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return {
    url,
    isSheetOpen,
    failure,
    openSheet: () => {
      setFailure(null);
      setIsSheetOpen(true);
    },
    closeSheet,
    // openURL rejects when no app handles webcal://.
    subscribe: () =>
      void Linking.openURL(url.replace(/^https?:/, 'webcal:')).then(closeSheet, () =>
        setFailure('leagues.calendarFeed.noCalendarApp'),
      ),
    shareLink: () => void Share.share({ message: url }).catch(() => setFailure('common.shareFailed')),
  };
}
