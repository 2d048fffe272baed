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
import { hasReminderBell } from './useHasActionColumn';
import { useMatchView } from './useMatchView';

type Props = {
  match: Match;
  detail?: MatchRowDetail;
  /** The list's `useHasActionColumn`, so that its rows stay aligned. */
  hasActionColumn?: boolean;
  /** Replaces the default, which opens Match detail. */
  onPress?: () => void;
};

// React Compiler caches a mapped list as a whole, so without memo one changed match renders every row.
export const MatchRow = memo(function MatchRow({
  match: fullMatch,
  detail = 'none',
  hasActionColumn,
  onPress,
}: Props): ReactElement {
  const openScreen = useOpenScreen();
  const view = useMatchView(fullMatch);
  const { match } = view;
  return (
    <View>
      <Touchable
        label={view.description}
        onPress={onPress ?? (() => openScreen('Match', { matchId: match.id }))}
      >
        <MatchRowColumns
          hasActionColumn={hasActionColumn}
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
      {hasReminderBell(match) && (
        <MatchRowAction>
          <ReminderBell match={fullMatch} label={view.title} />
        </MatchRowAction>
      )}
    </View>
  );
});
