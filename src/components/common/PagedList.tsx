import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useScrollProps } from '../../hooks/common/useScrollProps';
import { Button } from './Button';
import { QueryContent } from './QueryContent';
import { Spinner } from './Spinner';
import { StaleDataBanner } from './StaleDataBanner';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  emptyState: ReactNode;
  /** Replaces refetching `query` on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

interface DerivedPagedListProps<Item> extends Omit<PagedListProps<Item>, 'query'> {
  query: UseInfiniteQueryResult;
  items: Item[] | undefined;
}

/** A virtualized list that loads the next page near its end, with all of the query's states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  return <DerivedPagedList {...props} items={props.query.data} />;
}

/** A PagedList whose `items` are computed from the query's data, for example by grouping. */
export function DerivedPagedList<Item extends { id: string }>(props: DerivedPagedListProps<Item>) {
  const { query, items, renderItem, header, emptyState, onRefresh = query.refetch } = props;
  const { t } = useTranslation();

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlatList
      {...useScrollProps(onRefresh)}
      data={items}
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
