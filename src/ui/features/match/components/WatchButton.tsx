import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShownMatch } from '@domain/spoilers';
import { listStreams } from '@domain/streams';
import type { MatchDetail } from '@domain/types';
import { Button } from '@ui/shared/components/Button';

type Props = { match: ShownMatch<MatchDetail>; isDisabled: boolean };

/** Opens the stream of a live match, or the replay of one that was played. */
export function WatchButton({ match, isDisabled }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLive = match.status === 'live';
  const wasPlayed = match.status === 'completed' && !match.isForfeit;
  if (listStreams(match).length === 0 || !(isLive || wasPlayed)) return null;
  return (
    <Button
      icon={isLive ? 'play' : 'play-circle-outline'}
      label={t(isLive ? 'match.watch' : 'stream.replay.watch')}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate(isLive ? 'Stream' : 'Replay', { matchId: match.id })}
    />
  );
}
