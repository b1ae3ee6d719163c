import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { DataTable } from 'react-native-paper';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePressGuard } from '../../hooks/usePressGuard';
import { Checkbox } from '../choices/Toggles';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';
import { CELL_PADDING, cellStyle, type Column, type RowActions, type Selection } from './table';

interface Props {
  label?: string;
  onPress: () => void;
  box?: Selection<unknown>['all'];
  last: boolean;
  children: ReactNode;
}

export function TableRow({ label, onPress, box, last, children }: Props) {
  const { colors, tones } = useAppTheme();
  return (
    <Row
      gap={0}
      style={[
        { borderWidth: 1, borderTopWidth: 0, borderColor: colors.outlineVariant },
        { backgroundColor: box?.value ? tones.primary.container : colors.surface },
        last && {
          overflow: 'hidden',
          borderBottomLeftRadius: radii.card,
          borderBottomRightRadius: radii.card,
        },
      ]}
    >
      {box && (
        <View style={{ paddingLeft: CELL_PADDING }}>
          <Checkbox labelHidden {...box} />
        </View>
      )}
      <DataTable.Row
        role="button"
        aria-label={label}
        onPress={usePressGuard(onPress)}
        style={[
          { flex: 1, borderBottomWidth: 0 },
          { paddingLeft: box ? 0 : CELL_PADDING, paddingRight: CELL_PADDING },
        ]}
      >
        {children}
      </DataTable.Row>
    </Row>
  );
}

function Cells<Item>({ item, columns }: { item: Item; columns: Column<Item>[] }): ReactNode {
  return columns.map((column, index) => {
    const content = column.cell(item);
    return (
      <DataTable.Cell
        key={index}
        accessible={false}
        numeric={column.numeric}
        style={[cellStyle(column), { flexWrap: 'wrap', alignContent: 'center', gap: 4 }]}
      >
        {typeof content === 'string' ? <Text bold={index === 0}>{content}</Text> : <>{content}</>}
      </DataTable.Cell>
    );
  });
}

interface ItemProps<Item> extends Pick<Props, 'label' | 'last'>, RowActions<Item> {
  item: Item;
  columns: Column<Item>[];
  /** Without one the row has no box. */
  boxLabel?: string;
  ticked?: boolean;
}

function RowOfItem<Item>({
  item,
  columns,
  boxLabel,
  ticked = false,
  onOpen,
  onTick,
  ...row
}: ItemProps<Item>) {
  const onChange = (value: boolean) => onTick(item, value);
  return (
    <TableRow
      {...row}
      box={boxLabel ? { label: boxLabel, value: ticked, onChange } : undefined}
      onPress={() => onOpen(item)}
    >
      <TableCells item={item} columns={columns} />
    </TableRow>
  );
}

const TableCells = memo(Cells) as typeof Cells;

/** Ticking one row, or typing a search, draws none of the others again. */
export const ItemRow = memo(RowOfItem) as typeof RowOfItem;
