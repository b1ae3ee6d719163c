import city from '@iconify-icons/mdi/city-variant-outline';
import flag from '@iconify-icons/mdi/flag-outline';
import {
  holidayEndpoints,
  holidayFields,
  holidayScopes,
  type Holiday,
} from '@prumo/core/contracts/schedules/holidays';
import { weekdayOf } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { screenIcons } from '../../../../constants/screen-icons';
import { useRecordSearch } from '../../../../hooks/api/useRecordSearch';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../../hooks/useFormat';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { holidayTexts } from '../../../../locales/schedules/calendar';
import { tableTexts } from '../../../../locales/tables';
import { FilterChip } from '../../../choices/FilterChip';
import { Select } from '../../../choices/Select';
import { Button } from '../../../common/Button';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { DateField, SegmentsField, TextField } from '../../../forms/fields';
import { RecordEditor } from '../../../forms/RecordEditor';
import { Row, Stack } from '../../../layouts/Stack';
import { RecordCard } from '../../../lists/RecordCard';
import { RecordList } from '../../../lists/RecordList';
import type { Column } from '../../../lists/table';
import { NationalHolidaysDialog } from './NationalHolidaysDialog';

const scopeLooks = {
  national: { icon: flag, tone: 'success' },
  local: { icon: city, tone: 'primary' },
} as const;

/** From this year. Labour claims reach five years back. */
const YEARS_OFFERED = [2, 1, 0, -1, -2, -3, -4, -5];

function HolidayCard({
  holiday: { date, name, scope },
  onPress,
}: {
  holiday: Holiday;
  onPress: () => void;
}) {
  const t = useTexts(holidayTexts);
  const format = useFormat();
  const [day, month] = format.dayAndMonth(date).split(' ');
  return (
    <RecordCard
      title={name}
      stripe={scopeLooks[scope].tone}
      onPress={onPress}
      leading={
        <Stack gap={0} align="center" style={{ minWidth: 40 }}>
          <Text variant="titleLarge">{day}</Text>
          <Text variant="labelMedium" tone="neutral">
            {month}
          </Text>
        </Stack>
      }
    >
      <Tag label={t(scope)} {...scopeLooks[scope]} />
      <Text tone="neutral">{format.weekday(weekdayOf(date))}</Text>
    </RecordCard>
  );
}

function useColumns(): Column<Holiday, 'date' | 'name' | 'scope'>[] {
  const t = useTexts(holidayTexts);
  const tTable = useTexts(tableTexts);
  const format = useFormat();
  return [
    { title: t('date'), width: 100, sortKey: 'date', cell: ({ date }) => format.date(date) },
    { title: t('weekday'), width: 120, cell: ({ date }) => format.weekday(weekdayOf(date)) },
    { title: tTable('name'), width: 260, sortKey: 'name', cell: ({ name }) => name },
    {
      title: t('scope'),
      width: 120,
      sortKey: 'scope',
      cell: ({ scope }) => <Tag label={t(scope)} {...scopeLooks[scope]} />,
    },
  ];
}

export function HolidayList() {
  const t = useTexts(holidayTexts);
  const screens = useScreens();
  const thisYear = Number(useCurrentDate().slice(0, 4));
  const year = Number(useParams<'Holidays'>().year) || thisYear;
  const [scope, setScope] = useState<Holiday['scope']>();
  const [filling, setFilling] = useState(false);
  const onOpen = ({ id }: Holiday) => screens.navigate('HolidayEditor', { id });
  const years = YEARS_OFFERED.map((ahead) => String(thisYear + ahead));
  return (
    <>
      <RecordList
        records={useRecordSearch(holidayEndpoints.list, { year, scope })}
        icon={screenIcons.Holidays}
        texts={{ intro: t('intro'), add: t('add'), empty: t('empty', { year }) }}
        onAdd={() => screens.navigate('HolidayEditor')}
        table={{ columns: useColumns(), onOpen, usualSort: { key: 'date', descending: false } }}
        renderItem={(holiday) => <HolidayCard holiday={holiday} onPress={() => onOpen(holiday)} />}
        actions={
          <Button mode="tonal" icon={flag} label={t('fill')} onPress={() => setFilling(true)} />
        }
        filters={
          <Row wrap>
            <Select
              chip
              label={t('year')}
              value={String(year)}
              options={years.map((value) => ({ value, label: value }))}
              onChange={(chosen) => screens.setParams({ year: chosen })}
            />
            {holidayScopes.map((option) => (
              <FilterChip
                key={option}
                icon={scopeLooks[option].icon}
                label={t(option)}
                selected={scope === option}
                onPress={() => setScope(scope === option ? undefined : option)}
              />
            ))}
          </Row>
        }
      />
      {filling && <NationalHolidaysDialog year={year} onClose={() => setFilling(false)} />}
    </>
  );
}

export function HolidayEditor() {
  const t = useTexts(holidayTexts);
  return (
    <RecordEditor
      endpoints={holidayEndpoints}
      schema={holidayFields}
      newTitle={t('add')}
      valuesOf={(holiday) => holiday ?? { name: '', date: '', scope: 'local' as const }}
    >
      {(form) => (
        <>
          <TextField form={form} name="name" label={t('name')} />
          <DateField form={form} name="date" label={t('date')} />
          <SegmentsField
            form={form}
            name="scope"
            showLabel
            label={t('scope')}
            hint={t('scopeHint')}
            options={holidayScopes.map((value) => ({ value, label: t(value) }))}
          />
        </>
      )}
    </RecordEditor>
  );
}
