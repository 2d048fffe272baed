import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NewsDetail } from '@domain/types';
import { Button } from '@ui/shared/components/Button';
import { Text } from '@ui/shared/components/Text';
import { openExternalUrl } from '@ui/shared/navigation/openExternalUrl';
import { NewsByline } from '@ui/shared/news/NewsByline';
import { NewsImage } from '@ui/shared/news/NewsImage';
import { InternationalNote } from '@ui/shared/spoilers/InternationalNote';
import { useNewsConcealment } from '@ui/shared/spoilers/useSpoilers';
import { MessageState } from '@ui/shared/states/MessageState';
import { spacing } from '@ui/shared/theme/tokens';
import { useTimeFormatter } from '@ui/shared/time/useTimeFormatter';

import { NewsTags } from './NewsTags';

export function NewsArticle({ item }: { item: NewsDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const { isHidden, reveal } = useNewsConcealment(item);
  const { sourceUrl } = item;

  if (isHidden) {
    return (
      <>
        <MessageState
          icon="eye-off-outline"
          title={t('news.hidden')}
          hint={t('news.hiddenHint')}
          action={{ label: t('news.reveal'), onPress: reveal }}
        />
        <InternationalNote homeLeagueIds={item.leagueIds} />
      </>
    );
  }
  return (
    <>
      {item.imageUrl !== null && <NewsImage item={item} isHidden={false} style={styles.cover} />}
      <View style={styles.article}>
        <NewsByline
          category={item.category}
          time={`${formatDay(item.publishedAt)}, ${formatTime(item.publishedAt)}`}
        />
        <Text variant="display" role="heading">
          {item.title}
        </Text>
        <NewsTags teams={item.teams} players={item.players} />
        {item.body
          .split('\n\n')
          .filter(Boolean)
          .map((paragraph, index) => (
            <Text key={index} variant="article" selectable>
              {paragraph}
            </Text>
          ))}
      </View>
      {sourceUrl !== null && (
        <Button
          variant="secondary"
          icon="open-in-new"
          label={t('news.openSource')}
          onPress={() => void openExternalUrl(t, sourceUrl)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, marginHorizontal: -spacing.gutter, marginTop: -spacing.md },
  article: { gap: spacing.md },
});
