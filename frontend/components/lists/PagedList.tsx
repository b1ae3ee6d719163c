import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useOwnWidth } from '../../hooks/useOwnWidth';
import { isFinalRefusal } from '../../services/api/errors';
import { usePageStyle, type PageWidth } from '../layouts/Page';
import { Stack } from '../layouts/Stack';
import { ErrorState, Loaded, Loading, type Query } from '../layouts/States';
import { asCards, asTable, type Cards, type ListLook } from './list-looks';
import { StaleNotice } from './StaleNotice';
import type { Selection, Table } from './table';
import { useFittingColumns } from './useFittingColumns';

export interface Paging {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

export function loadMore({ hasNextPage, isFetchingNextPage, fetchNextPage }: Paging): void {
  if (hasNextPage && !isFetchingNextPage) fetchNextPage?.();
}

interface Props<Item, Key extends string> extends Cards<Item> {
  /** From `useApiList`, or any query whose data is an array. */
  list: Query<readonly Item[]> & Paging & { dataUpdatedAt?: number };
  /** The item's `id`, unless given. */
  keyOf?: (item: Item) => string;
  /** The page's head and filters, which scroll with the list. */
  header?: ReactNode;
  empty: ReactElement;
  width?: PageWidth;
  /** Takes the place of `renderItem` where its columns fit. */
  table?: Table<Item, Key>;
  selection?: Selection<Item>;
  /** Two or three cards fill the screen, so fewer are drawn ahead. */
  tall?: boolean;
}

type PartProps = Pick<Props<unknown, string>, 'list' | 'header'>;

function Head({ list, header }: PartProps) {
  const { error, dataUpdatedAt } = list;
  const stale =
    error && dataUpdatedAt && !isFinalRefusal(error) && !list.isFetchNextPageError ? (
      <StaleNotice error={error} updatedAt={dataUpdatedAt} onRetry={() => list.refetch()} />
    ) : null;
  return header || stale ? (
    <Stack style={{ paddingBottom: 16 }}>
      {stale}
      {header}
    </Stack>
  ) : null;
}

/** Keeps the last row clear of a floating button. */
const FOOT_CLEARANCE = 72;

function Foot({ list }: PartProps) {
  // A spinner costs a browser work on every frame, even out of view.
  if (list.isFetchingNextPage) return <Loading />;
  if (list.isFetchNextPageError)
    return <ErrorState error={list.error} onRetry={() => loadMore(list)} />;
  return <View style={{ height: FOOT_CLEARANCE }} />;
}

interface RowProps<Item> extends Pick<ListLook<Item>, 'renderRow'> {
  item: Item;
  index: number;
}

const drawRow = <Item,>({ item, index, renderRow }: RowProps<Item>) => renderRow(item, index);

/** The list asks for every row again whenever it measures or adds one. */
const ListRow = memo(drawRow) as typeof drawRow;

const usualPace = { windowSize: 5 };
/** The first count includes the section's head. */
const paceOfTallCards = { windowSize: 3, initialNumToRender: 3, maxToRenderPerBatch: 1 };

/** A whole page that is one virtualised list, with its loading, empty and error states. */
export function PagedList<Item, Key extends string = string>({
  list,
  keyOf,
  header,
  empty,
  width,
  table,
  selection,
  tall,
  ...cards
}: Props<Item, Key>) {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async () => {
    setRefreshing(true);
    await list.refetch();
    setRefreshing(false);
  };
  const own = useOwnWidth();
  const columns = useFittingColumns(table?.columns, own.width, Boolean(selection));
  const items = (isFinalRefusal(list.error) ? undefined : list.data) ?? [];
  const actions = {
    onOpen: useLatestCallback((item: Item) => table?.onOpen(item)),
    onTick: useLatestCallback((item: Item, value: boolean) => selection?.of(item).onChange(value)),
  };
  const { head, renderRow } =
    table && columns
      ? asTable({ ...table, columns }, items.length, actions, selection)
      : asCards(cards, selection);
  return (
    <SectionList
      tabIndex={0}
      sections={items.length > 0 ? [{ data: items }] : []}
      {...(keyOf && { keyExtractor: keyOf })}
      renderSectionHeader={() => head}
      stickySectionHeadersEnabled={Boolean(columns ?? cards.itemsHead)}
      renderItem={({ item, index }) => <ListRow item={item} index={index} renderRow={renderRow} />}
      onLayout={table && own.onLayout}
      contentContainerStyle={usePageStyle(columns ? 'full' : width)}
      keyboardShouldPersistTaps="handled"
      // Android would close a row's dialog, or blur the search box, once it is out of view.
      removeClippedSubviews={false}
      {...(tall ? paceOfTallCards : usualPace)}
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      onEndReached={() => loadMore(list)}
      ListHeaderComponent={<Head list={list} header={header} />}
      ListEmptyComponent={
        <View>
          <Loaded query={list}>{() => empty}</Loaded>
        </View>
      }
      ListFooterComponent={<Foot list={list} />}
    />
  );
}
