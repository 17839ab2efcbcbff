import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Button } from './Button';
import { QueryContent } from './QueryContent';
import { Spinner } from './Spinner';
import { StaleDataBanner } from './StaleDataBanner';
import { useScrollProps } from './useScrollProps';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header: ReactNode;
  emptyState: ReactNode;
  /** Replaces refetching `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list that loads the next page near its end, with all of the query's states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, header, emptyState, onRefresh = query.refetch } = props;
  const { t } = useTranslation();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={query.data}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyboardDismissMode="on-drag"
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <View style={styles.header}>
          <StaleDataBanner query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {query.hasNextPage && !query.isFetching && (
            <Button label={t('common.showMore')} variant="link" onPress={query.fetchNextPage} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
