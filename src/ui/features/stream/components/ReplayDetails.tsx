import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGameUnplayed, listFormatGameNumbers } from '@domain/replays';
import type { MatchReplays } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { CardList } from '@ui/shared/components/Card';
import { Footnote } from '@ui/shared/components/Footnote';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MatchRow } from '@ui/shared/match/MatchRow';
import { useShownMatch } from '@ui/shared/spoilers/useSpoilers';
import { spacing } from '@ui/shared/theme/tokens';
import { useIsCompact } from '@ui/shared/theme/useIsCompact';

import type { ReplaySelection } from '../hooks/useReplaySelection';
import { ReplayGameRow } from './ReplayGameRow';
import { StreamLanguageSection } from './StreamLanguageSection';

export function ReplayDetails({
  data: { match, streams, areReplaysEnabled },
  selection,
}: {
  data: MatchReplays;
  selection: ReplaySelection;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { isScoreHidden } = useShownMatch(match).match;
  const { gameNumber, isOpen, replay, watchedNumbers, streamChoice, openGame } = selection;
  const nextNumber = gameNumber + 1;
  // An open game that was not played has already revealed that the series is over.
  const isSeriesKnownOver = isGameUnplayed(match, isScoreHidden ? gameNumber : nextNumber);
  const hasNextGame = isOpen && nextNumber <= match.bestOf && !isSeriesKnownOver;
  const nextAction = { label: t('stream.replay.next'), onPress: () => openGame(nextNumber) };
  // In a compact layout, a button after the list would be off screen.
  const headerAction = hasNextGame && isCompact ? nextAction : undefined;
  // Independent of `replays`, whose count would reveal the length of the series.
  const isPlayable = areReplaysEnabled && streams.length > 0;
  const selectedChannel = streamChoice.rankedStreams[0]?.channel;

  return (
    <ScreenScroll>
      <View style={styles.games}>
        {replay && replay.channel !== selectedChannel && (
          <Footnote
            icon="translate"
            text={t('stream.replay.otherChannel', { selectedChannel, channel: replay.channel })}
          />
        )}
        <Section
          title={t('stream.replay.title')}
          caption={headerAction ? null : t('common.match.bestOf', { bestOf: match.bestOf })}
          action={headerAction}
        >
          <CardList>
            {listFormatGameNumbers(match).map(number => (
              <ReplayGameRow
                key={number}
                match={match}
                gameNumber={number}
                isPlayable={isPlayable}
                isOpen={isOpen && number === gameNumber}
                isWatched={watchedNumbers.includes(number)}
                onOpen={openGame}
              />
            ))}
          </CardList>
        </Section>
        {isScoreHidden && match.bestOf > 1 && (
          <Footnote
            icon="eye-off-outline"
            text={t('stream.replay.everyGameListed', { bestOf: match.bestOf })}
          />
        )}
        {hasNextGame && !isCompact && <Button variant="secondary" icon="skip-next" {...nextAction} />}
        {!isScoreHidden && (
          <CardList>
            <MatchRow
              match={match}
              detail="league"
              hasActionColumn={false}
              onPress={() => navigation.navigate('Match', { matchId: match.id }, { pop: true })}
            />
          </CardList>
        )}
      </View>
      <StreamLanguageSection choice={streamChoice} />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ games: { gap: spacing.md, paddingTop: spacing.sm } });
