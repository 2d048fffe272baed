import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { Match } from '@domain/types';
import { Section } from '@ui/shared/components/Section';
import { DelayedScoresNotice } from '@ui/shared/match/DelayedScoresNotice';
import { spacing } from '@ui/shared/theme/tokens';

import { LiveSeriesCard } from './LiveSeriesCard';

const NEXT_CARD_OVERLAP = 40;
const MAX_CARD_WIDTH = 400;

/** Renders nothing when no match is live. */
export function LiveStrip({ matches }: { matches: Match[] }): ReactElement | null {
  const { t } = useTranslation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  if (matches.length === 0) return null;

  // A part of the next card stays visible to show that the strip scrolls.
  const cardWidth =
    matches.length === 1 ? contentWidth : Math.min(contentWidth - NEXT_CARD_OVERLAP, MAX_CARD_WIDTH);
  return (
    <Section title={t('home.liveNow')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {matches.map(match => (
          <LiveSeriesCard key={match.id} match={match} width={cardWidth} />
        ))}
      </ScrollView>
      {matches.some(match => match.isScoreDelayed) && <DelayedScoresNotice />}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
