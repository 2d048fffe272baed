import type { ReactElement } from 'react';

import { useNewsItem } from '@data/queries/news';
import type { NewsItem } from '@domain/types';
import { ShareButton } from '@ui/shared/components/ShareButton';
import { DetailScreen } from '@ui/shared/layout/DetailScreen';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import type { ScreenProps } from '@ui/shared/navigation/routes';
import { useNewsConcealment } from '@ui/shared/spoilers/useSpoilers';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { NewsArticle } from '../components/NewsArticle';

const skeleton = (
  <>
    <SkeletonBlock height={200} radius={radii.card} />
    <SkeletonBlock width={140} height={14} />
    <SkeletonBlock height={64} />
    <SkeletonBlock height={14} />
    <SkeletonBlock height={14} />
    <SkeletonBlock width="60%" height={14} />
  </>
);

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const newsItem = useNewsItem(route.params.newsId);

  return (
    <DetailScreen actions={newsItem.data && <SourceShareButton item={newsItem.data} />}>
      <QueryBoundary resource={newsItem} skeleton={skeleton}>
        {item => (
          <ScreenScroll onRefresh={newsItem.refresh}>
            <NewsArticle item={item} />
          </ScreenScroll>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}

/** Absent for a hidden story, because the share sheet previews the link and its headline. */
function SourceShareButton({ item }: { item: NewsItem }): ReactElement | null {
  const { isHidden } = useNewsConcealment(item);
  return isHidden || item.sourceUrl === null ? null : <ShareButton message={item.sourceUrl} />;
}
