import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match, MatchDetail } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MatchGroupHeader } from '@ui/shared/match/MatchGroupHeader';
import { MatchRow } from '@ui/shared/match/MatchRow';
import { useHasActionColumn } from '@ui/shared/match/useHasActionColumn';
import { useLiveGameText } from '@ui/shared/match/useLiveGameText';
import { useShownMatch } from '@ui/shared/spoilers/useSpoilers';

import type { StreamChoice } from '../hooks/useStreamChoice';
import { OpenInTwitchButton } from './OpenInTwitchButton';
import { StreamLanguageSection } from './StreamLanguageSection';

type Props = { match: MatchDetail; streamChoice: StreamChoice };

export function StreamDetails({ match, streamChoice }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const liveGameText = useLiveGameText(useShownMatch(match).match);
  const hasActionColumn = useHasActionColumn([match, ...match.otherLiveMatches]);
  const [stream] = streamChoice.rankedStreams;

  function openLiveMatch({ id, twitchChannel }: Match): void {
    navigation.navigate(twitchChannel === null ? 'Match' : 'Stream', { matchId: id });
  }

  return (
    <ScreenScroll>
      <CardList>
        <MatchGroupHeader match={match} detail={liveGameText} />
        <MatchRow
          match={match}
          hasActionColumn={hasActionColumn}
          onPress={() => navigation.navigate('Match', { matchId: match.id }, { pop: true })}
        />
      </CardList>
      {stream && <OpenInTwitchButton target={{ channel: stream.channel }} />}
      <StreamLanguageSection choice={streamChoice} />
      {match.otherLiveMatches.length > 0 && (
        <Section title={t('stream.alsoLive')}>
          <CardList>
            {match.otherLiveMatches.map(liveMatch => (
              <MatchRow
                key={liveMatch.id}
                match={liveMatch}
                detail="league"
                hasActionColumn={hasActionColumn}
                onPress={() => openLiveMatch(liveMatch)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </ScreenScroll>
  );
}
