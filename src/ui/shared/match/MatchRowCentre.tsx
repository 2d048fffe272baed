import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBetweenGames, isPostponedOrCancelled, PHASE_TRAITS } from '@domain/matchPhase';

import { Text } from '../components/Text';
import { joinDetails } from '../i18n/joinDetails';
import { HiddenScore } from '../spoilers/HiddenScore';
import { maxFontScales, textStyles } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { useTimeFormatter } from '../time/useTimeFormatter';
import { formatStartTime, getLiveGameName } from './matchText';
import { SeriesScore } from './SeriesScore';
import { StatusPill } from './StatusPill';
import type { MatchView } from './useMatchView';

/** What the surrounding list does not already tell: `day` adds the date, `league` the date and the league. */
export type MatchRowDetail = 'none' | 'day' | 'league';

type Props = { view: MatchView; detail: MatchRowDetail };

const MAX_INLINE_CODE_LENGTH = 3;

function getCaption(t: TFunction, { view: { match, phase }, detail }: Props, day: string): string {
  const phaseText = t(`common.phase.${phase}`);
  const bestOf = t('common.match.bestOfShort', { bestOf: match.bestOf });
  const league = detail === 'league' && match.league.code;

  function joinParts(...parts: (string | false)[]): string {
    const needsOwnLine = league && league.length > MAX_INLINE_CODE_LENGTH;
    return needsOwnLine ? parts.filter(Boolean).join('\n') : joinDetails(...parts);
  }

  switch (phase) {
    case 'live': {
      if (match.isScoreDelayed) return t('match.scoreDelayed');
      const live = t('common.phase.liveShort');
      if (match.isScoreHidden || isBetweenGames(match)) return joinParts(live, league);
      return joinParts(league || live, getLiveGameName(t, match));
    }
    case 'completed':
      return detail === 'none' ? phaseText : joinParts(day, league);
    case 'forfeit':
      return joinParts(detail !== 'none' && day, phaseText);
    case 'scheduled':
      return joinParts(detail !== 'none' && day, league || bestOf);
    case 'postponed':
    case 'cancelled':
      return league || bestOf;
    default:
      return joinParts(phaseText, league);
  }
}

function getCaptionColor({ match, phase }: MatchView): 'warning' | 'live' | 'primary' | 'textMuted' {
  if (phase === 'live') return match.isScoreDelayed ? 'warning' : 'live';
  return phase === 'upNext' || phase === 'startingSoon' ? 'primary' : 'textMuted';
}

export function MatchRowCentre({ view, detail }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const headlineHeight = textStyles.score.lineHeight * useFontScale(maxFontScales.dense);
  return (
    <>
      {/* A status pill is shorter than a score, and every row has the same height. */}
      <View style={[styles.headline, { minHeight: headlineHeight }]}>
        <Headline view={view} />
      </View>
      <Text
        variant="caption"
        color={getCaptionColor(view)}
        align="center"
        maxFontSizeMultiplier={maxFontScales.dense}
      >
        {getCaption(t, { view, detail }, formatDay(view.match.startTime))}
      </Text>
    </>
  );
}

function Headline({ view: { match, phase } }: { view: MatchView }): ReactElement {
  const formatter = useTimeFormatter();
  if (match.isScoreHidden) return <HiddenScore />;
  if (PHASE_TRAITS[phase].hasScore) {
    return <SeriesScore match={match} variant="score" color={phase === 'live' ? 'live' : 'text'} />;
  }
  if (isPostponedOrCancelled(phase)) return <StatusPill status={phase} />;
  return (
    <Text variant="score" numberOfLines={1}>
      {formatStartTime(formatter, match, phase)}
    </Text>
  );
}

const styles = StyleSheet.create({ headline: { justifyContent: 'center' } });
