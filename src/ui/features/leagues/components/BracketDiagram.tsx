import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { BracketLayout } from '@domain/bracketLayout';
import { Text } from '@ui/shared/components/Text';
import { capitalizeFirstLetter } from '@ui/shared/i18n/capitalizeFirstLetter';
import { translateStageName } from '@ui/shared/i18n/stageName';
import { useTheme } from '@ui/shared/theme/theme';
import { spacing } from '@ui/shared/theme/tokens';
import { useFontScale } from '@ui/shared/theme/useFontScale';

import { BRACKET_MAX_FONT_SCALE, BracketCard } from './BracketCard';

// In points at the default text size. The whole diagram grows with the text.
const CARD_WIDTH = 160;
const CARD_HEIGHT = 76;
const LABEL_HEIGHT = 20;
const COLUMN_GAP = 24;
const COLUMN_PITCH = CARD_WIDTH + COLUMN_GAP;
const ROW_PITCH = LABEL_HEIGHT + CARD_HEIGHT + spacing.lg;

function getConnectorPath({ from, to }: BracketLayout['connectors'][number]): string {
  const centreY = LABEL_HEIGHT + CARD_HEIGHT / 2;
  const endX = to.column * COLUMN_PITCH;
  return [
    `M${from.column * COLUMN_PITCH + CARD_WIDTH} ${from.row * ROW_PITCH + centreY}`,
    `H${endX - COLUMN_GAP / 2}`,
    `V${to.row * ROW_PITCH + centreY}`,
    `H${endX}`,
  ].join('');
}

// Under the headings of a double-elimination bracket, "Upper bracket semifinal 1" is shortened to fit.
// The finals keep their side, since the headings have scrolled away by their column.
function getRoundLabel(t: TFunction, round: string | null, hasHeadings: boolean): string {
  const label = (hasHeadings ? round?.replace(/^(upper|lower) bracket (?!final)/i, '') : round) ?? '';
  return capitalizeFirstLetter(translateStageName(t, label));
}

export function BracketDiagram({ layout }: { layout: BracketLayout }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = useFontScale(BRACKET_MAX_FONT_SCALE);
  const width = layout.columnCount * COLUMN_PITCH - COLUMN_GAP;
  const height = layout.rowCount * ROW_PITCH;
  const caption = {
    variant: 'caption',
    numberOfLines: 1,
    maxFontSizeMultiplier: BRACKET_MAX_FONT_SCALE,
  } as const;
  return (
    <ScrollView horizontal style={styles.scroll} contentContainerStyle={styles.content}>
      <View>
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={layout.connectors.map(getConnectorPath).join('')}
            fill="none"
            stroke={colors.track}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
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
        {layout.nodes.map(({ match, column, row }) => (
          <View
            key={match.id}
            style={[
              styles.node,
              {
                left: column * COLUMN_PITCH * scale,
                top: row * ROW_PITCH * scale,
                width: CARD_WIDTH * scale,
                height: (LABEL_HEIGHT + CARD_HEIGHT) * scale,
              },
            ]}
          >
            <View aria-hidden style={[styles.label, { height: LABEL_HEIGHT * scale }]}>
              <Text {...caption} color="textMuted" style={styles.round}>
                {getRoundLabel(t, match.round, layout.headings.length > 0)}
              </Text>
              {match.status === 'live' && (
                <Text {...caption} color="live">
                  {t('common.phase.liveShort')}
                </Text>
              )}
            </View>
            <BracketCard match={match} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter },
  heading: { position: 'absolute', left: 0, paddingTop: spacing.sm + 2 },
  node: { position: 'absolute' },
  label: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  round: { flex: 1 },
});
