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
        <>
          <StaleDataBanner query={query} />
          {header}
          <View />
        </>
      }
      ListHeaderComponentStyle={styles.header}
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

const styles = StyleSheet.create({
  // The list's gap would also follow an empty header. The margin cancels that gap, and the
  // trailing View restores it only when the header has content.
  header: { gap: spacing.md, marginBottom: -spacing.md },
});
