import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isGameUnplayed } from '@domain/replays';
import type { MatchGames } from '@domain/types';
import { useOpenScreen } from '@ui/shared/navigation/useOpenScreen';
import { useGameConcealment } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { NotFoundState } from '@ui/shared/states/NotFoundState';

import { BansSection } from './BansSection';
import { Scoreboard } from './Scoreboard';
import { TotalsCard } from './TotalsCard';

export function GameContent({
  match,
  games,
  gameNumber: number,
}: MatchGames & { gameNumber: number }): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { isHidden, reveal } = useGameConcealment(match, number);
  const { teamA, teamB } = match;
  const game = games.find(candidate => candidate.number === number);

  if (number < 1 || number > match.bestOf) return <NotFoundState />;
  if (isHidden && (match.status === 'live' || match.status === 'completed')) {
    return (
      <MessageState
        icon="eye-off-outline"
        title={t('games.hidden.title', { number })}
        hint={t('games.hidden.hint')}
        action={{ label: t('games.hidden.reveal', { number }), onPress: reveal }}
      />
    );
  }
  if (isHidden || !game || !teamA || !teamB) {
    const isUnplayed = isGameUnplayed(match, number);
    const reason = isUnplayed ? 'notPlayed' : 'unavailable';
    return (
      <MessageState
        icon={isUnplayed ? 'flag-checkered' : 'chart-box-outline'}
        title={t(`games.${reason}.title`, { number })}
        hint={t(`games.${reason}.hint`)}
        action={{ label: t('games.openMatch'), onPress: () => openScreen('Match', { matchId: match.id }) }}
      />
    );
  }
  return (
    <>
      <TotalsCard game={game} teamA={teamA} teamB={teamB} />
      <Scoreboard game={game} teamA={teamA} teamB={teamB} />
      <BansSection game={game} teamA={teamA} teamB={teamB} />
    </>
  );
}
