import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@domain/types';

import { Text } from '../components/Text';
import { maxFontScales, spacing } from '../theme/tokens';

export function NewsByline({
  category,
  time,
}: {
  category: NewsItem['category'];
  time: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.byline}>
      <Text variant="overline" color="primary" maxFontSizeMultiplier={maxFontScales.dense}>
        {t(`common.category.${category}`)}
      </Text>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={maxFontScales.dense}
      >{`· ${time}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs + 2 },
});
