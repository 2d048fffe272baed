import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsItem } from '@domain/types';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useOpenScreen } from '../navigation/useOpenScreen';
import { useNewsConcealment } from '../spoilers/useSpoilers';
import { maxFontScales, radii, spacing } from '../theme/tokens';
import { useFontScale } from '../theme/useFontScale';
import { useClock } from '../time/useClock';
import { useTimeFormatter } from '../time/useTimeFormatter';
import { NewsByline } from './NewsByline';
import { NewsImage } from './NewsImage';

const HEADLINE_LINE_COUNT = 3;

type Props = {
  item: NewsItem;
  /** Shows a full-width image above a large headline. */
  isFeatured?: boolean;
};

export function NewsRow({ item, isFeatured = false }: Props): ReactElement {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { formatAge } = useTimeFormatter();
  const age = useClock(now => formatAge(item.publishedAt, now));
  const { isHidden } = useNewsConcealment(item);
  const lineCount = Math.round(HEADLINE_LINE_COUNT * useFontScale(maxFontScales.reading));
  const headline = isHidden ? t('common.spoilers.hiddenHeadline') : item.title;
  return (
    <Touchable
      label={`${headline}, ${t(`common.category.${item.category}`)}, ${age}`}
      onPress={() => openScreen('NewsDetail', { newsId: item.id })}
      style={!isFeatured && styles.row}
    >
      <NewsImage item={item} isHidden={isHidden} style={isFeatured ? styles.cover : styles.thumbnail} />
      <View style={isFeatured ? styles.featuredText : styles.text}>
        <NewsByline category={item.category} time={age} />
        <Text
          variant={isFeatured ? 'title' : 'bodyStrong'}
          color={isHidden ? 'textMuted' : 'text'}
          numberOfLines={lineCount}
        >
          {headline}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 88, height: 66, borderRadius: radii.field - 2 },
  cover: { aspectRatio: 15 / 8 },
  text: { flex: 1, gap: spacing.xs },
  featuredText: { gap: spacing.xs, padding: spacing.md + 2 },
});
