import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch } from '@data/store/hooks';
import { gameWatched } from '@data/store/preferences';
import { useIsOnline } from '@data/useIsOnline';
import type { StreamEvent } from '@domain/streamStatus';
import type { Match, Replay } from '@domain/types';
import { useServices, type StreamViewHandle } from '@platform/services';
import { useIsLeagueProtected } from '@ui/shared/spoilers/useSpoilers';

import { usePlayerPage } from '../hooks/usePlayerPage';
import { OpenInTwitchButton } from './OpenInTwitchButton';
import { PlayerSpinner } from './PlayerNotice';
import { ReloadButton } from './ReloadButton';
import { ReplayControls } from './ReplayControls';
import { ReplayNotice } from './ReplayNotice';

export function ReplayVideo({ match, replay }: { match: Match; replay: Replay }): ReactElement {
  const { t } = useTranslation();
  const { StreamView } = useServices();
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  // A broadcast covers the league's whole day, so its title and length stay hidden after this match is revealed.
  const isProtected = useIsLeagueProtected(match.leagueId);
  const viewRef = useRef<StreamViewHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const { gameNumber, videoId, startSeconds } = replay;
  // A refetch can move the end, and a changed URL would restart the video.
  const [endSeconds] = useState(replay.endSeconds);
  const protectionQuery = isProtected ? `endSeconds=${endSeconds}&controls=false` : 'controls=true';

  function handleEvent(event: StreamEvent): void {
    if (event === 'playing') dispatch(gameWatched({ matchId: match.id, number: gameNumber }));
    if (event === 'playing' || event === 'paused') setIsPlaying(event === 'playing');
  }

  const { status, loadCount, viewProps, reload } = usePlayerPage(
    `/streams/videos/${encodeURIComponent(videoId)}?startSeconds=${startSeconds}&${protectionQuery}`,
    handleEvent,
  );

  function restartVideo(): void {
    setIsPlaying(false);
    reload();
  }

  // The page reports the end of the video, or `endSeconds`, as `offline`. Twitch would then suggest other videos.
  if (status === 'offline' || status === 'failed' || (status === 'loading' && !isOnline)) {
    const failureKind = isOnline ? 'failed' : 'offline';
    const kind = status === 'offline' ? 'ended' : failureKind;
    return (
      <ReplayNotice kind={kind} gameNumber={gameNumber}>
        <ReloadButton onPress={restartVideo} />
        {kind === 'failed' && <OpenInTwitchButton target={{ videoId, startSeconds }} />}
      </ReplayNotice>
    );
  }
  return (
    <>
      <StreamView key={loadCount} ref={viewRef} {...viewProps} />
      {status === 'loading' && <PlayerSpinner label={t('stream.replay.loading')} />}
      {status === 'playing' && isProtected && (
        <ReplayControls isPlaying={isPlaying} onCommand={command => viewRef.current?.postMessage(command)} />
      )}
    </>
  );
}
