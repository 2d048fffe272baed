import type { ReactElement } from 'react';

import { ShareButton } from '@ui/shared/components/ShareButton';
import { ReminderBell } from '@ui/shared/follow/ReminderBell';
import { HeroScreen } from '@ui/shared/layout/HeroScreen';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { MatchContent } from '../components/MatchContent';
import { MatchSkeleton } from '../components/MatchSkeleton';
import { useMatchScreen } from '../hooks/useMatchScreen';

export function MatchScreen({ route }: ScreenProps<'Match'>): ReactElement {
  const { resource, header, isWatchDisabled } = useMatchScreen(route.params.matchId);
  return (
    <HeroScreen
      resource={resource}
      title={header?.title}
      accentColors={header?.accentColors ?? []}
      actions={
        <>
          {header?.shareMessage && <ShareButton message={header.shareMessage} />}
          {header?.hasBell && resource.data && (
            <ReminderBell match={resource.data} label={header.fullTitle} isInHeader />
          )}
        </>
      }
      skeleton={<MatchSkeleton />}
    >
      {match => <MatchContent match={match} isWatchDisabled={isWatchDisabled} />}
    </HeroScreen>
  );
}
