import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/common/QueryContent';
import { useContentStyle } from '@/components/common/ScreenBody';
import { spacing } from '@/constants/theme';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header: ReactElement | null;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

const INITIAL_ITEM_COUNT = 5;

/** A virtualized list that reads its next page when the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
}: Props<Item>): ReactNode {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const contentStyle = useContentStyle();

  function handleEndReached(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return (
    <FlatList
      data={data}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={INITIAL_ITEM_COUNT}
      maxToRenderPerBatch={INITIAL_ITEM_COUNT}
      windowSize={5}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={data ? emptyState : <QueryFallback error={error} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
