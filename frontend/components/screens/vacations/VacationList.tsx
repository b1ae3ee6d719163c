import calendarRange from '@iconify-icons/mdi/calendar-range';
import {
  vacationDays,
  vacationEndpoints,
  type Vacation,
} from '@prumo/core/contracts/vacations/vacations';
import { useState } from 'react';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch, type SortKeyOf } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { useVacationFacts } from '../../../hooks/vacations/useVacationFacts';
import { commonTexts } from '../../../locales/common';
import { vacationTexts } from '../../../locales/vacations/vacations';
import { FilterChip } from '../../choices/FilterChip';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { Row } from '../../layouts/Stack';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import type { Column } from '../../lists/table';

const StatusTag = ({ vacation }: { vacation: Vacation }) => (
  <Tag {...useVacationFacts(vacation).tag} />
);

function VacationCard({ vacation, onPress }: { vacation: Vacation; onPress: () => void }) {
  const { employeeName } = vacation;
  const { dates, length, tag } = useVacationFacts(vacation);
  return (
    <RecordCard
      title={employeeName}
      stripe={tag.tone}
      leading={<Avatar name={employeeName} />}
      onPress={onPress}
    >
      <Fact icon={calendarRange} text={dates} />
      <Text tone="neutral">{length}</Text>
      <Tag {...tag} />
    </RecordCard>
  );
}

function useColumns(): Column<Vacation, SortKeyOf<typeof vacationEndpoints.list>>[] {
  const t = useTexts(vacationTexts);
  const tCommon = useTexts(commonTexts);
  const format = useFormat();
  return [
    {
      title: tCommon('employee'),
      width: 220,
      sortKey: 'name',
      cell: ({ employeeName }) => employeeName,
    },
    {
      title: tCommon('status'),
      width: 130,
      sortKey: 'status',
      cell: (vacation) => <StatusTag vacation={vacation} />,
    },
    { title: t('start'), width: 104, sortKey: 'start', cell: ({ start }) => format.date(start) },
    { title: t('end'), width: 104, sortKey: 'end', cell: ({ end }) => format.date(end) },
    {
      title: t('length'),
      width: 90,
      numeric: true,
      sortKey: 'days',
      cell: (vacation) => format.number(vacationDays(vacation)),
    },
  ];
}

export function VacationList() {
  const t = useTexts(vacationTexts);
  const screens = useScreens();
  const [over, setOver] = useState(false);
  const onOpen = ({ id }: Vacation) => screens.navigate('VacationEditor', { id });
  return (
    <RecordList
      records={useRecordSearch(vacationEndpoints.list, { over })}
      icon={screenIcons.Vacations}
      texts={{
        intro: t('intro'),
        add: t('add'),
        search: t('search'),
        empty: t(over ? 'noneOver' : 'empty'),
      }}
      onAdd={() => screens.navigate('VacationEditor')}
      table={{ columns: useColumns(), onOpen, usualSort: { key: 'start', descending: over } }}
      renderItem={(vacation) => (
        <VacationCard vacation={vacation} onPress={() => onOpen(vacation)} />
      )}
      filters={
        <Row wrap>
          <FilterChip label={t('coming')} selected={!over} onPress={() => setOver(false)} />
          <FilterChip label={t('over')} selected={over} onPress={() => setOver(true)} />
        </Row>
      }
    />
  );
}
