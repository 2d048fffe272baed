import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnavailableReason } from '@domain/replays';
import type { MatchReplays } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { useGameConcealment } from '@ui/shared/spoilers/useSpoilers';
import { useClock } from '@ui/shared/time/useClock';

import type { ReplaySelection } from '../hooks/useReplaySelection';
import { OpenInTwitchButton } from './OpenInTwitchButton';
import { ReloadButton } from './ReloadButton';
import { ReplayNotice } from './ReplayNotice';
import { ReplayVideo } from './ReplayVideo';

type Props = { data: MatchReplays; selection: ReplaySelection; onReload: () => void };

/** Until a game is opened, it neither contacts Twitch nor shows anything that depends on the games. */
export function ReplayPlayer({ data, selection, onReload }: Props): ReactElement {
  const { t } = useTranslation();
  const { gameNumber, isOpen, replay, streamChoice, openGame } = selection;
  const concealment = useGameConcealment(data.match, gameNumber);
  const unavailableReason = useClock(now => getUnavailableReason(data, gameNumber, now));
  const [stream] = streamChoice.rankedStreams;
  const videosButton = stream && <OpenInTwitchButton target={{ videosOf: stream.channel }} />;

  if (replay)
    return <ReplayVideo key={`${replay.videoId}:${gameNumber}`} match={data.match} replay={replay} />;
  if (isOpen && unavailableReason === 'notPlayed') {
    return (
      <ReplayNotice kind="notPlayed" gameNumber={gameNumber}>
        {concealment.isHidden && (
          <Button icon="eye-outline" label={t('stream.replay.showResult')} onPress={concealment.reveal} />
        )}
      </ReplayNotice>
    );
  }
  if (!stream) return <ReplayNotice kind="noStream" gameNumber={gameNumber} />;
  if (!data.areReplaysEnabled) {
    return (
      <ReplayNotice kind="external" gameNumber={gameNumber}>
        {videosButton}
      </ReplayNotice>
    );
  }
  if (!isOpen) {
    return (
      <ReplayNotice kind="start" gameNumber={gameNumber}>
        <Button
          icon="play"
          label={t('stream.replay.play', { number: gameNumber })}
          onPress={() => openGame(gameNumber)}
        />
      </ReplayNotice>
    );
  }
  return (
    <ReplayNotice kind={unavailableReason} gameNumber={gameNumber}>
      {unavailableReason === 'pending' ? <ReloadButton onPress={onReload} /> : videosButton}
    </ReplayNotice>
  );
}
