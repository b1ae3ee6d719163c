import type { Sort } from '@prumo/core/contracts/paging';
import type { Month } from '@prumo/core/time/units';
import { useMemo, useState, type ReactNode } from 'react';
import { screenIcons } from '../../constants/screen-icons';
import { useFigureText } from '../../hooks/reports/useFigureText';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { PageMessage, type Query } from '../layouts/States';
import { PagedList } from '../lists/PagedList';
import type { Column } from '../lists/table';
import { TableRow } from '../lists/TableRow';
import type { FigureColumn, PersonFigures } from './figure-column';
import { FigureCell, Identity, StackedFigures } from './PersonFigures';
import { BY_NAME, sortPeople } from './sorting';
import { SortMenu } from './SortMenu';

interface Props {
  people: Query<PersonFigures[]>;
  columns: FigureColumn[];
  month: Month;
  /** Why there may be nobody. */
  emptyText: string;
  /** Everything above the table, which scrolls with it. */
  children: ReactNode;
}

const FROM_A_TO_Z: Sort = { key: BY_NAME, descending: false };

const tableColumns = (title: string, figures: FigureColumn[]): Column<PersonFigures>[] => [
  { title, width: 200, sortKey: BY_NAME, cell: (person) => <Identity person={person} /> },
  ...figures.map((column) => ({
    title: column.name,
    width: 90,
    numeric: true,
    sortKey: column.key,
    cell: (person: PersonFigures) => <FigureCell person={person} column={column} />,
  })),
];

/** A whole page that ends in a sortable table of people. A row opens the person's mirror. */
export function PeopleTable({ people, columns, month, emptyText, children }: Props) {
  const t = useTexts(reportTexts);
  const screens = useScreens();
  const textOf = useFigureText();
  const [chosenSort, onSort] = useState(FROM_A_TO_Z);

  const sorted = columns.find(({ key }) => key === chosenSort.key);
  const lead = sorted ?? columns[0];
  const sort = sorted || chosenSort.key === BY_NAME ? chosenSort : FROM_A_TO_Z;
  const rows = useMemo(() => people.data && sortPeople(people.data, sort), [people.data, sort]);
  const title = t('people', { count: rows?.length ?? 0 });
  const spread = useMemo(() => tableColumns(title, columns), [title, columns]);
  const onOpen = ({ employeeId }: PersonFigures) =>
    screens.navigate('Mirror', { employeeId, month });
  const labelOf = ({ name, caption, figures }: PersonFigures) => {
    const spoken = columns.map((each) => `${each.name} ${textOf(figures[each.key], each.unit)}`);
    return [name, caption, ...spoken].join(', ');
  };

  return (
    <PagedList
      width="full"
      gap={0}
      list={{ ...people, data: rows }}
      keyOf={({ employeeId }) => employeeId}
      header={children}
      empty={<PageMessage icon={screenIcons.Teams} title={t('nobody')} text={emptyText} />}
      table={{ columns: spread, sort, onSort, onOpen, labelOf }}
      itemsHead={<SortMenu title={title} columns={columns} sort={sort} onSort={onSort} />}
      renderItem={(person) => (
        <TableRow
          label={labelOf(person)}
          last={person === rows?.at(-1)}
          onPress={() => onOpen(person)}
        >
          {lead && <StackedFigures person={person} columns={columns} lead={lead} />}
        </TableRow>
      )}
    />
  );
}
