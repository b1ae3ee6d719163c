import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../choices/Toggles';
import { Row } from '../layouts/Stack';
import type { RowActions, Selection, Table } from './table';
import { ColumnTitles, TableHead } from './TableHead';
import { ItemRow } from './TableRow';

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
  actions: RowActions<Item>,
  selection?: Selection<Item>,
): ListLook<Item> => ({
  head: (
    <TableHead>
      {selection && <Checkbox labelHidden {...selection.all} />}
      <ColumnTitles {...table} />
    </TableHead>
  ),
  renderRow(item, index) {
    const box = selection?.of(item);
    return (
      <ItemRow
        {...actions}
        item={item}
        columns={table.columns}
        label={table.labelOf?.(item)}
        boxLabel={box?.label}
        ticked={box?.value}
        last={index === count - 1}
      />
    );
  },
});
