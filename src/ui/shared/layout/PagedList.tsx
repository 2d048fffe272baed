import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { PagedResource } from '@data/queries/resource';

import { Text } from '../components/Text';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { useContentPadding } from './useContentPadding';
import { usePullToRefresh } from './usePullToRefresh';

type Props<Item> = FlashListProps<Item> & {
  paging: Pick<PagedResource<unknown>, 'refresh' | 'loadMore' | 'isLoadingMore' | 'hasMore' | 'failure'>;
};

/** A virtualised list with pull-to-refresh that loads the next page near its end. */
export function PagedList<Item>({ paging, ListFooterComponent, ...listProps }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const padding = useContentPadding();
  const refreshControl = usePullToRefresh(paging.refresh);
  return (
    <FlashList
      ref={listRef}
      refreshControl={refreshControl}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      // The default keeps rows added at the top off screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={padding}
      ListFooterComponent={
        paging.isLoadingMore ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.footer} />
        ) : paging.hasMore && paging.failure?.kind === 'offline' ? (
          <Text variant="small" color="textMuted" align="center" style={styles.footer}>
            {t('common.states.moreWhenOnline')}
          </Text>
        ) : (
          ListFooterComponent
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.xl } });
