import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../components/Card';
import { Text } from '../components/Text';
import { createStylesHook } from '../theme/theme';
import { maxFontScales, spacing } from '../theme/tokens';

export type Figure = { label: string; value: string | null };

/** A row of headline numbers, without those whose `value` is null. */
export function FigureCard({ figures }: { figures: Figure[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {figures
        .filter(({ value }) => value !== null)
        .map(({ label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <View style={styles.divider} />}
            <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
              <Text variant="score">{value}</Text>
              <Text
                variant="caption"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={maxFontScales.dense}
              >
                {label}
              </Text>
            </View>
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: 2 },
  divider: { width: 1, backgroundColor: colors.border },
}));
