import type { Month } from '@prumo/core/time/units';
import { useMemo, useState, type ReactNode } from 'react';
import { SectionList, useWindowDimensions, View } from 'react-native';
import { screenIcons } from '../../constants/screen-icons';
import { GUTTER } from '../../constants/theme';
import { useOwnWidth } from '../../hooks/useOwnWidth';
import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { isFinalRefusal } from '../../services/api/errors';
import { usePageStyle } from '../layouts/Page';
import { Stack } from '../layouts/Stack';
import { PageMessage, Loaded, type Query } from '../layouts/States';
import type { FigureColumn, PersonFigures } from './figure-column';
import { cells, PersonRow } from './PersonRow';
import { BY_NAME, nextSort, sortPeople, type Sort } from './sorting';
import { TableHead } from './TableHead';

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

/** A whole page that ends in a sortable, virtualised table of people. */
export function PeopleTable({ people, columns, month, emptyText, children }: Props) {
  const t = useTexts(reportTexts);
  const pageStyle = usePageStyle('full');
  const window = useWindowDimensions();
  const { width, onLayout } = useOwnWidth();
  const [chosenSort, setSort] = useState(FROM_A_TO_Z);

  const sorted = columns.find(({ key }) => key === chosenSort.key);
  const sort = sorted || chosenSort.key === BY_NAME ? chosenSort : FROM_A_TO_Z;
  const rows = useMemo(() => sortPeople(people.data ?? [], sort), [people.data, sort]);
  const neededWidth = cells.name.flexBasis + columns.length * cells.figure.flexBasis;
  const spread = width - 2 * pageStyle.padding >= neededWidth * window.fontScale;

  return (
    <SectionList
      tabIndex={0}
      sections={rows.length === 0 || isFinalRefusal(people.error) ? [] : [{ data: rows }]}
      keyExtractor={({ employeeId }) => employeeId}
      onLayout={onLayout}
      contentContainerStyle={pageStyle}
      keyboardShouldPersistTaps="handled"
      windowSize={7}
      stickySectionHeadersEnabled
      ListHeaderComponent={<Stack style={{ paddingBottom: GUTTER }}>{children}</Stack>}
      renderSectionHeader={() => (
        <TableHead
          columns={columns}
          count={rows.length}
          spread={spread}
          sort={sort}
          onSort={(key) => setSort(nextSort(sort, key))}
        />
      )}
      renderItem={({ item, index }) => (
        <PersonRow
          person={item}
          columns={columns}
          month={month}
          lead={spread ? undefined : (sorted ?? columns[0])}
          last={index === rows.length - 1}
        />
      )}
      ListEmptyComponent={
        <View>
          <Loaded query={people}>
            {() => <PageMessage icon={screenIcons.Teams} title={t('nobody')} text={emptyText} />}
          </Loaded>
        </View>
      }
    />
  );
}
