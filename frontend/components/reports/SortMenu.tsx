import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import type { Sort } from '@prumo/core/contracts/paging';
import { useTexts } from '../../hooks/useTexts';
import { tableTexts } from '../../locales/tables';
import { Select } from '../choices/Select';
import { IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';
import { CELL_PADDING, nextSort } from '../lists/table';
import { TableHead } from '../lists/TableHead';
import type { FigureColumn } from './figure-column';
import { BY_NAME } from './sorting';

interface Props {
  title: string;
  columns: FigureColumn[];
  sort: Sort;
  onSort: (sort: Sort) => void;
}

/** Heads a table of people where there is no room for its columns. */
export function SortMenu({ title, columns, sort, onSort }: Props) {
  const t = useTexts(tableTexts);
  const choices = [{ key: BY_NAME, name: t('name') }, ...columns];
  const sortBy = (key: string) => onSort(nextSort(sort, key, key !== BY_NAME));
  return (
    <TableHead>
      <Row
        wrap
        fill
        justify="space-between"
        gap={0}
        style={{ paddingLeft: 4, marginRight: -CELL_PADDING }}
      >
        <Text variant="labelLarge" tone="neutral">
          {title}
        </Text>
        <Row gap={0}>
          <Select
            chip
            label={t('sort')}
            value={sort.key}
            options={choices.map(({ key, name }) => ({ value: key, label: name }))}
            onChange={sortBy}
          />
          <IconButton
            icon={sort.descending ? arrowDown : arrowUp}
            tone="primary"
            label={t(sort.descending ? 'descending' : 'ascending', {
              column: choices.find(({ key }) => key === sort.key)?.name ?? '',
            })}
            onPress={() => sortBy(sort.key)}
          />
        </Row>
      </Row>
    </TableHead>
  );
}
