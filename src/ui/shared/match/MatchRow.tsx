import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Match } from '@domain/types';

import { Touchable } from '../components/Touchable';
import { ReminderBell } from '../follow/ReminderBell';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { RevealIconButton } from '../spoilers/RevealIconButton';
import { MatchRowCentre, type MatchRowDetail } from './MatchRowCentre';
import { MatchRowAction, MatchRowColumns } from './MatchRowLayout';
import { MatchRowSide } from './MatchRowSide';
import { useMatchView } from './useMatchView';

type Props = {
  match: Match;
  detail?: MatchRowDetail;
  /** Replaces the default, which opens Match detail. */
  onPress?: () => void;
};

// React Compiler caches a mapped list as a whole, so without memo one changed match renders every row.
export const MatchRow = memo(function MatchRow({
  match: fullMatch,
  detail = 'none',
  onPress,
}: Props): ReactElement {
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const { match } = view;
  const hasBell = match.status === 'scheduled' || match.status === 'postponed';
  return (
    <View>
      <Touchable
        label={view.description}
        onPress={onPress ?? (() => openScreen('Match', { matchId: match.id }))}
      >
        <MatchRowColumns
          renderTeam={(side, width) => <MatchRowSide match={match} side={side} width={width} />}
        >
          <MatchRowCentre view={view} detail={detail} />
        </MatchRowColumns>
      </Touchable>
      {match.isScoreHidden && (
        <MatchRowAction>
          <RevealIconButton subject={view.title} onPress={view.reveal} />
        </MatchRowAction>
      )}
      {hasBell && (
        <MatchRowAction>
          <ReminderBell match={fullMatch} label={view.title} />
        </MatchRowAction>
      )}
    </View>
  );
});
