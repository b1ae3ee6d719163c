import type { Sort } from '@prumo/core/contracts/paging';
import type { ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';

export interface Column<Item, Key extends string = string> {
  title: string;
  /** The least that it needs. Spare room is shared out in the same proportions. */
  width: number;
  /** Stands at the right, and sorts from the largest. */
  numeric?: boolean;
  /** Left out where only the others fit. */
  minor?: boolean;
  sortKey?: Key;
  cell: (item: Item) => ReactNode;
}

export interface Table<Item, Key extends string = string> {
  /** Memoise them for a long list, whose rows are then drawn only once. */
  columns: Column<Item, Key>[];
  /** Both are left out where no column sorts. */
  sort?: Sort<Key>;
  onSort?: (sort: Sort<Key>) => void;
  onOpen: (item: Item) => void;
  /** What a screen reader says of a row whose cells mean nothing without their headings. */
  labelOf?: (item: Item) => string;
}

/** A box beside each item, and one for them all. */
export interface Selection<Item> {
  all: { label: string; value: boolean; onChange: (value: boolean) => void };
  of: (item: Item) => Selection<Item>['all'];
}

/** They keep their identity while a list is drawn again. */
export interface RowActions<Item> {
  onOpen: (item: Item) => void;
  onTick: (item: Item, value: boolean) => void;
}

/** Choosing the same column again turns it over. */
export const nextSort = <Key extends string>(sort: Sort<Key>, key: Key, numeric = false) => ({
  key,
  descending: key === sort.key ? !sort.descending : numeric,
});

export const CELL_PADDING = 8;

export const cellStyle = ({ width }: { width: number }) => ({
  flexGrow: width,
  flexBasis: width,
  paddingHorizontal: CELL_PADDING,
  paddingVertical: 4,
});

export const stickyTop = Platform.select<ViewStyle>({
  web: { position: 'sticky', top: 0, zIndex: 1 },
});
