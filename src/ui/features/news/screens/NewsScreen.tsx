import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewsList } from '@data/queries/news';
import type { NewsItem } from '@domain/types';
import { Chip, ChipRow } from '@ui/shared/components/Chip';
import { ScreenScroll } from '@ui/shared/layout/ScreenScroll';
import { TabScreen } from '@ui/shared/layout/TabScreen';
import { MessageState } from '@ui/shared/states/MessageState';
import { QueryBoundary } from '@ui/shared/states/QueryBoundary';
import { SkeletonBlock, SkeletonRows } from '@ui/shared/states/Skeleton';
import { radii } from '@ui/shared/theme/tokens';

import { NewsList } from '../components/NewsList';

type NewsFilter = NewsItem['category'] | 'all';

const FILTERS: NewsFilter[] = ['all', 'roster', 'announcement', 'highlight', 'result'];

const skeleton = (
  <>
    <SkeletonBlock height={280} radius={radii.card} />
    <SkeletonRows shape="news" count={4} />
  </>
);

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<NewsFilter>('all');
  const news = useNewsList(filter === 'all' ? undefined : filter);
  return (
    <TabScreen title={t('common.tabs.News')}>
      <ChipRow>
        {FILTERS.map(option => (
          <Chip
            key={option}
            role="radio"
            text={t(`news.filter.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <QueryBoundary resource={news} skeleton={skeleton}>
        {items =>
          items.length > 0 ? (
            <NewsList key={filter} items={items} paging={news} />
          ) : (
            <ScreenScroll onRefresh={news.refresh}>
              {filter === 'all' ? (
                <MessageState
                  icon="newspaper-variant-outline"
                  title={t('news.empty')}
                  hint={t('news.emptyHint')}
                />
              ) : (
                <MessageState
                  icon="newspaper-variant-outline"
                  title={t('news.emptyCategory')}
                  hint={t('news.emptyCategoryHint')}
                  action={{ label: t('news.showAll'), onPress: () => setFilter('all') }}
                />
              )}
            </ScreenScroll>
          )
        }
      </QueryBoundary>
    </TabScreen>
  );
}
