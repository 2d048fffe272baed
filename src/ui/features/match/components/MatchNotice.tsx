import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listStreams } from '@domain/streams';
import type { MatchDetail } from '@domain/types';
import { DelayedScoresNotice } from '@ui/shared/match/DelayedScoresNotice';
import type { MatchView } from '@ui/shared/match/useMatchView';
import { RevealButton } from '@ui/shared/spoilers/RevealButton';
import type { IconName } from '@ui/shared/components/Icon';

import { NoticeCard } from './NoticeCard';

const NOTICE_ICONS = {
  teamsHidden: 'eye-off-outline',
  groupsHidden: 'eye-off-outline',
  forfeit: 'flag-outline',
  postponed: 'calendar-clock-outline',
  cancelled: 'calendar-remove-outline',
  upNext: 'timer-sand',
  awaitingUpdate: 'clock-alert-outline',
  noStream: 'television-off',
  undecided: 'tournament',
} satisfies Record<string, IconName>;

function getNoticeKind({ match, phase }: MatchView<MatchDetail>): keyof typeof NOTICE_ICONS | null {
  if (match.areTeamsHidden) return match.seededPhaseId === null ? 'teamsHidden' : 'groupsHidden';
  switch (phase) {
    case 'live':
      return listStreams(match).length === 0 ? 'noStream' : null;
    case 'completed':
      return null;
    case 'scheduled':
    case 'startingSoon':
      return match.teamA === null || match.teamB === null ? 'undecided' : null;
    default:
      return phase;
  }
}

type Props = { view: MatchView<MatchDetail>; onRevealTeams: () => void };

/** Explains a status that the hero only names. */
export function MatchNotice({ view, onRevealTeams }: Props): ReactElement | null {
  const { t } = useTranslation();
  const kind = getNoticeKind(view);
  const { isScoreDelayed, areTeamsHidden } = view.match;
  if (isScoreDelayed && !areTeamsHidden) return <DelayedScoresNotice />;
  if (kind === null) return null;
  return (
    <NoticeCard
      icon={NOTICE_ICONS[kind]}
      text={t(`match.notice.${kind}`, { league: view.match.league.code })}
    >
      {areTeamsHidden && <RevealButton subject={t('spoilers.teams')} onPress={onRevealTeams} />}
    </NoticeCard>
  );
}
