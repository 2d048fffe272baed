import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMatch } from '@data/queries/matches';
import { getMatchPhase, PHASE_TRAITS } from '@domain/matchPhase';
import { listStreams } from '@domain/streams';
import type { MatchDetail } from '@domain/types';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useClock } from '@ui/shared/time/useClock';

import { PlayerFrame } from '../components/PlayerFrame';
import { PlayerNotice } from '../components/PlayerNotice';
import { PlayerScreenLayout } from '../components/PlayerScreenLayout';
import { StreamDetails } from '../components/StreamDetails';
import { StreamPlayer } from '../components/StreamPlayer';
import { useStreamChoice } from '../hooks/useStreamChoice';

export function StreamScreen({ route }: ScreenProps<'Stream'>): ReactElement {
  const resource = useMatch(route.params.matchId);
  return (
    <PlayerScreenLayout resource={resource} match={resource.data}>
      {(match, isFullScreen) => <StreamContent key={match.id} match={match} isFullScreen={isFullScreen} />}
    </PlayerScreenLayout>
  );
}

function StreamContent({ match, isFullScreen }: { match: MatchDetail; isFullScreen: boolean }): ReactElement {
  const { t } = useTranslation();
  const streamChoice = useStreamChoice(listStreams(match));
  const channel = streamChoice.rankedStreams[0]?.channel;
  const isMatchOver = useClock(now => !PHASE_TRAITS[getMatchPhase(match, now)].hasStream);
  return (
    <>
      <PlayerFrame isFullScreen={isFullScreen}>
        {channel === undefined ? (
          <PlayerNotice
            icon="television-off"
            title={t('stream.noChannel')}
            hint={t('stream.noChannelHint')}
          />
        ) : (
          <StreamPlayer
            key={channel}
            channel={channel}
            isMatchOver={isMatchOver}
            isFullScreen={isFullScreen}
          />
        )}
      </PlayerFrame>
      {!isFullScreen && <StreamDetails match={match} streamChoice={streamChoice} />}
    </>
  );
}
