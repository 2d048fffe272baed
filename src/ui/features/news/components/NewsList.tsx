import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PagedResource } from '@data/queries/resource';
import type { NewsItem } from '@domain/types';
import { Card, CardSegment } from '@ui/shared/components/Card';
import { PagedList } from '@ui/shared/layout/PagedList';
import { NewsRow } from '@ui/shared/news/NewsRow';
import { useNewsConcealment } from '@ui/shared/spoilers/useSpoilers';
import { spacing } from '@ui/shared/theme/tokens';

type Props = { items: NewsItem[]; paging: PagedResource<NewsItem> };

export function NewsList({ items, paging }: Props): ReactElement {
  const [latest, ...earlier] = items;
  return (
    <PagedList
      paging={paging}
      data={earlier}
      keyExtractor={item => item.id}
      ListHeaderComponent={latest && <LatestItem item={latest} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === earlier.length - 1}>
          <NewsRow item={item} />
        </CardSegment>
      )}
    />
  );
}

function LatestItem({ item }: { item: NewsItem }): ReactElement {
  const { isHidden } = useNewsConcealment(item);
  return (
    <Card style={styles.latest}>
      <NewsRow item={item} isFeatured={!isHidden && item.imageUrl !== null} />
    </Card>
  );
}

const styles = StyleSheet.create({ latest: { marginBottom: spacing.md } });
