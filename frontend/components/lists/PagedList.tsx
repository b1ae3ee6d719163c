import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { isFinalRefusal } from '../../services/api/errors';
import { usePageStyle, type PageWidth } from '../layouts/Page';
import { Stack } from '../layouts/Stack';
import { ErrorState, Loaded, Loading, type Query } from '../layouts/States';
import { StaleNotice } from './StaleNotice';

interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

export function loadMore({ hasNextPage, isFetchingNextPage, fetchNextPage }: Paging): void {
  if (hasNextPage && !isFetchingNextPage) fetchNextPage?.();
}

interface Props<Item> {
  /** From `useApiList`, or any query whose data is an array. */
  list: Query<readonly Item[]> & Paging & { dataUpdatedAt?: number };
  renderItem: (item: Item, index: number) => ReactElement;
  /** The item's `id`, unless given. */
  keyOf?: (item: Item) => string;
  /** The page's head and filters, which scroll with the list. */
  header?: ReactNode;
  empty: ReactElement;
  width?: PageWidth;
  gap?: number;
}

/** Keeps the last row clear of a floating button. */
const FOOT_CLEARANCE = 72;

/** A whole page that is one virtualised list, with its loading, empty and error states. */
export function PagedList<Item>({
  list,
  renderItem,
  keyOf,
  header,
  empty,
  width,
  gap = 8,
}: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await list.refetch();
    setRefreshing(false);
  };
  const more = list.isFetchNextPageError ? (
    <ErrorState error={list.error} onRetry={() => loadMore(list)} />
  ) : (
    <Loading />
  );
  const { error, dataUpdatedAt } = list;
  const stale =
    error && dataUpdatedAt && !isFinalRefusal(error) && !list.isFetchNextPageError ? (
      <StaleNotice error={error} updatedAt={dataUpdatedAt} onRetry={() => list.refetch()} />
    ) : null;
  return (
    <FlatList
      tabIndex={0}
      data={isFinalRefusal(list.error) ? [] : list.data}
      {...(keyOf && { keyExtractor: keyOf })}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
      )}
      contentContainerStyle={usePageStyle(width)}
      keyboardShouldPersistTaps="handled"
      // Android would close a row's dialog, or blur the search box, once it is out of view.
      removeClippedSubviews={false}
      windowSize={7}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      onEndReached={() => loadMore(list)}
      ListHeaderComponent={
        header || stale ? (
          <Stack style={{ paddingBottom: 16 }}>
            {stale}
            {header}
          </Stack>
        ) : null
      }
      ListEmptyComponent={
        <View>
          <Loaded query={list}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={list.hasNextPage ? more : <View style={{ height: FOOT_CLEARANCE }} />}
    />
  );
}
