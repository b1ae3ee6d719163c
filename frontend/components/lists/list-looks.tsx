import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../choices/Toggles';
import { Row } from '../layouts/Stack';
import type { Selection, Table } from './table';
import { ColumnTitles, TableHead } from './TableHead';
import { TableCells, TableRow } from './TableRow';

export interface Cards<Item> {
  renderItem: (item: Item, index: number) => ReactElement;
  /** Stays in view above them. */
  itemsHead?: ReactElement;
  gap?: number;
}

export interface ListLook<Item> {
  head: ReactElement | null;
  renderRow: (item: Item, index: number) => ReactElement;
}

export const asCards = <Item,>(
  { renderItem, itemsHead, gap = 8 }: Cards<Item>,
  selection?: Selection<Item>,
): ListLook<Item> => ({
  head: selection ? (
    <Row style={{ paddingLeft: 8, marginTop: -8 }}>
      <Checkbox {...selection.all} />
    </Row>
  ) : (
    (itemsHead ?? null)
  ),
  renderRow: (item, index) => (
    <View
      style={[{ paddingBottom: gap }, selection && { flexDirection: 'row', alignItems: 'center' }]}
    >
      {selection && <Checkbox labelHidden {...selection.of(item)} />}
      {renderItem(item, index)}
    </View>
  ),
});

export const asTable = <Item, Key extends string>(
  table: Table<Item, Key>,
  count: number,
  selection?: Selection<Item>,
): ListLook<Item> => ({
  head: (
    <TableHead>
      {selection && <Checkbox labelHidden {...selection.all} />}
      <ColumnTitles {...table} />
    </TableHead>
  ),
  renderRow: (item, index) => (
    <TableRow
      label={table.labelOf?.(item)}
      box={selection?.of(item)}
      last={index === count - 1}
      onPress={() => table.onOpen(item)}
    >
      <TableCells item={item} columns={table.columns} />
    </TableRow>
  ),
});
