import type { ReactNode } from 'react';
import { DataTable } from 'react-native-paper';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { tableTexts } from '../../locales/tables';
import { CELL_PADDING, cellStyle, nextSort, type Table } from './table';

/** The band at the top of a table, which stays in view while its rows scroll. */
export function TableHead({ children }: { children: ReactNode }) {
  const { colors } = useAppTheme();
  return (
    <DataTable.Header
      style={{
        alignItems: 'center',
        paddingHorizontal: CELL_PADDING,
        borderWidth: 1,
        borderBottomWidth: 1,
        borderColor: colors.outlineVariant,
        borderBottomColor: colors.outlineVariant,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        backgroundColor: colors.surfaceVariant,
      }}
    >
      {children}
    </DataTable.Header>
  );
}

/** Enough that no heading is shortened, even in large text. */
const MOST_LINES = 8;

export function ColumnTitles<Item, Key extends string>({
  columns,
  sort,
  onSort,
}: Table<Item, Key>) {
  const t = useTexts(tableTexts);
  const { tones, fonts } = useAppTheme();
  const order = sort?.descending ? 'descending' : 'ascending';
  return columns.map(({ title, sortKey, numeric, width }, index) => {
    const sorted = sort && sortKey === sort.key;
    return (
      <DataTable.Title
        key={index}
        numeric={numeric}
        numberOfLines={MOST_LINES}
        {...(sort &&
          sortKey && {
            role: 'button',
            'aria-label': t(sorted ? order : 'sortBy', { column: title }),
            onPress: () => onSort?.(nextSort(sort, sortKey, numeric)),
          })}
        style={[cellStyle({ width }), { minHeight: TOUCH_TARGET, alignItems: 'center' }]}
        textStyle={[
          fonts.labelMedium,
          { color: tones[sorted ? 'primary' : 'neutral'].color },
          { flexShrink: 1, textAlign: numeric ? 'right' : 'left' },
        ]}
      >
        {/* Paper's `sortDirection` would draw its arrow from an icon font. */}
        {sorted ? `${title}\u00A0${sort.descending ? '↓' : '↑'}` : title}
      </DataTable.Title>
    );
  });
}
