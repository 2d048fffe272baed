import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { findCurrentColumn, type BracketLayout } from '@domain/bracketLayout';
import { Text } from '@ui/shared/components/Text';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';

import { BRACKET_HEIGHTS, BRACKET_MAX_FONT_SCALE, BracketCard } from './BracketCard';

// In points at the default text size. The whole diagram grows with the text.
const VISIBLE_COLUMN_COUNT = 3;
const COLUMN_GAP = 12;
const MAX_CARD_WIDTH = 170;
const NODE_HEIGHT = BRACKET_HEIGHTS.label + BRACKET_HEIGHTS.card + BRACKET_HEIGHTS.footer;
const ROW_PITCH = NODE_HEIGHT + spacing.xs;

function getConnectorPath({ from, to }: BracketLayout['connectors'][number], columnPitch: number): string {
  const centreY = BRACKET_HEIGHTS.label + BRACKET_HEIGHTS.card / 2;
  const endX = to.column * columnPitch;
  return [
    `M${(from.column + 1) * columnPitch - COLUMN_GAP} ${from.row * ROW_PITCH + centreY}`,
    `H${endX - COLUMN_GAP / 2}`,
    `V${to.row * ROW_PITCH + centreY}`,
    `H${endX}`,
  ].join('');
}

export function BracketDiagram({ layout }: { layout: BracketLayout }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const scale = useFontScale(BRACKET_MAX_FONT_SCALE);
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter + COLUMN_GAP;
  const visibleCount = Math.min(layout.columnCount, VISIBLE_COLUMN_COUNT);
  const columnPitch = Math.min(availableWidth / visibleCount, MAX_CARD_WIDTH + COLUMN_GAP);
  const width = layout.columnCount * columnPitch - COLUMN_GAP;
  const height = layout.rowCount * ROW_PITCH;

  function scrollToCurrentRound(): void {
    const centreX = (findCurrentColumn(layout) + 0.5) * columnPitch * scale;
    scrollRef.current?.scrollTo({ x: Math.max(0, centreX - availableWidth / 2), animated: false });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={scrollToCurrentRound}
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <View>
          <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
            <Path
              d={layout.connectors.map(connector => getConnectorPath(connector, columnPitch)).join('')}
              fill="none"
              stroke={colors.track}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          </Svg>
          {layout.nodes.map(({ match, column, row }) => (
            <View
              key={match.id}
              style={[
                styles.node,
                {
                  left: column * columnPitch * scale,
                  top: row * ROW_PITCH * scale,
                  width: (columnPitch - COLUMN_GAP) * scale,
                  height: NODE_HEIGHT * scale,
                },
              ]}
            >
              <BracketCard match={match} />
            </View>
          ))}
        </View>
      </ScrollView>
      {/* The headings stay in view while the rounds scroll. */}
      {layout.headings.map(({ side, row }) => (
        <Text
          key={row}
          variant="title"
          role="heading"
          style={[styles.heading, { top: row * ROW_PITCH * scale }]}
        >
          {t(`leagues.playoffs.${side}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  heading: { position: 'absolute', left: 0, paddingTop: spacing.lg, pointerEvents: 'none' },
  node: { position: 'absolute' },
});
