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

const MAX_FITTING_COLUMN_COUNT = 3;
// The edge of the screen cuts a column, which shows that the diagram scrolls.
const SCROLLING_COLUMN_COUNT = 2.6;

// In points at the default text size. The whole diagram grows with the text.
const COLUMN_GAP = 12;
const MAX_CARD_WIDTH = 170;
const ROW_GAP = spacing.xs;
// An undecided team takes up to three lines: "Winner of Round 1 match 2".
const CARD_HEIGHTS = { decided: 72, undecided: 88 };

type Grid = { columnPitch: number; rowPitch: number; cardHeight: number };

function getGrid({ nodes, columnCount }: BracketLayout, availableWidth: number): Grid {
  const visibleCount = columnCount > MAX_FITTING_COLUMN_COUNT ? SCROLLING_COLUMN_COUNT : columnCount;
  const isDecided = nodes.every(({ match }) => match.teamAId !== null && match.teamBId !== null);
  const cardHeight = isDecided ? CARD_HEIGHTS.decided : CARD_HEIGHTS.undecided;
  return {
    columnPitch: Math.min(availableWidth / visibleCount, MAX_CARD_WIDTH + COLUMN_GAP),
    rowPitch: BRACKET_HEIGHTS.label + cardHeight + BRACKET_HEIGHTS.footer + ROW_GAP,
    cardHeight,
  };
}

function getConnectorPath(
  { from, to }: BracketLayout['connectors'][number],
  { columnPitch, rowPitch, cardHeight }: Grid,
): string {
  const centreY = BRACKET_HEIGHTS.label + cardHeight / 2;
  const endX = to.column * columnPitch;
  return [
    `M${(from.column + 1) * columnPitch - COLUMN_GAP} ${from.row * rowPitch + centreY}`,
    `H${endX - COLUMN_GAP / 2}`,
    `V${to.row * rowPitch + centreY}`,
    `H${endX}`,
  ].join('');
}

export function BracketDiagram({ layout }: { layout: BracketLayout }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const scale = useFontScale(BRACKET_MAX_FONT_SCALE);
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter + COLUMN_GAP;
  const grid = getGrid(layout, availableWidth);
  const { columnPitch, rowPitch } = grid;
  const width = layout.columnCount * columnPitch - COLUMN_GAP;
  const height = layout.rowCount * rowPitch;

  function scrollToCurrentRound(): void {
    const showsPreviousRound = availableWidth >= 2 * columnPitch * scale;
    const firstColumn = Math.max(0, findCurrentColumn(layout) - (showsPreviousRound ? 1 : 0));
    scrollRef.current?.scrollTo({ x: firstColumn * columnPitch * scale, animated: false });
  }

  return (
    <View style={styles.diagram}>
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
              d={layout.connectors.map(connector => getConnectorPath(connector, grid)).join('')}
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
                  top: row * rowPitch * scale,
                  width: (columnPitch - COLUMN_GAP) * scale,
                  height: (rowPitch - ROW_GAP) * scale,
                },
              ]}
            >
              <BracketCard match={match} column={column} cardHeight={grid.cardHeight} />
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
          style={[styles.heading, { top: row * rowPitch * scale }]}
        >
          {t(`leagues.playoffs.${side}`)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The first row starts with the blank space that separates it from a previous one.
  diagram: { marginTop: -spacing.lg },
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  heading: { position: 'absolute', left: 0, paddingTop: spacing.lg, pointerEvents: 'none' },
  node: { position: 'absolute' },
});
