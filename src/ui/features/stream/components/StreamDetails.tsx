import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Match, MatchDetail } from '@domain/types';
import { CardList } from '@ui/shared/components/Card';
import { Section } from '@ui/shared/components/Section';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { MatchGroupHeader } from '@ui/shared/match/MatchGroupHeader';
import { MatchRow } from '@ui/shared/match/MatchRow';
import { spacing } from '@ui/shared/theme/tokens';

import { OpenInTwitchButton } from './OpenInTwitchButton';

export function StreamDetails({ match }: { match: MatchDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openLiveMatch({ id, twitchChannel }: Match): void {
    navigation.navigate(twitchChannel === null ? 'Match' : 'Stream', { matchId: id });
  }

  return (
    <ScreenScroll>
      <View style={styles.summary}>
        <CardList>
          <MatchGroupHeader match={match} />
          <MatchRow
            match={match}
            onPress={() => navigation.navigate('Match', { matchId: match.id }, { pop: true })}
          />
        </CardList>
        {match.twitchChannel !== null && <OpenInTwitchButton channel={match.twitchChannel} />}
      </View>
      {match.otherLiveMatches.length > 0 && (
        <Section title={t('stream.alsoLive')}>
          <CardList>
            {match.otherLiveMatches.map(liveMatch => (
              <MatchRow
                key={liveMatch.id}
                match={liveMatch}
                detail="league"
                onPress={() => openLiveMatch(liveMatch)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
