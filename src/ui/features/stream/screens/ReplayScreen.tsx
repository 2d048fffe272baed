import type { ReactElement } from 'react';

import { useMatchReplays } from '@data/queries/replays';
import type { MatchReplays } from '@domain/types';
import type { ScreenProps } from '@ui/shared/navigation/routes';

import { PlayerFrame } from '../components/PlayerFrame';
import { PlayerScreenLayout } from '../components/PlayerScreenLayout';
import { ReplayDetails } from '../components/ReplayDetails';
import { ReplayPlayer } from '../components/ReplayPlayer';
import { useReplaySelection } from '../hooks/useReplaySelection';

export function ReplayScreen({ route }: ScreenProps<'Replay'>): ReactElement {
  const resource = useMatchReplays(route.params.matchId);
  return (
    <PlayerScreenLayout resource={resource} match={resource.data?.match}>
      {(data, isFullScreen) => (
        <ReplayContent
          key={data.match.id}
          data={data}
          isFullScreen={isFullScreen}
          onReload={() => void resource.retry()}
        />
      )}
    </PlayerScreenLayout>
  );
}

type ContentProps = { data: MatchReplays; isFullScreen: boolean; onReload: () => void };

function ReplayContent({ data, isFullScreen, onReload }: ContentProps): ReactElement {
  const selection = useReplaySelection(data);
  return (
    <>
      <PlayerFrame isFullScreen={isFullScreen}>
        <ReplayPlayer data={data} selection={selection} onReload={onReload} />
      </PlayerFrame>
      {!isFullScreen && <ReplayDetails data={data} selection={selection} />}
    </>
  );
}
