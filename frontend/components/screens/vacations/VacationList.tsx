import calendarRange from '@iconify-icons/mdi/calendar-range';
import check from '@iconify-icons/mdi/check';
import pencil from '@iconify-icons/mdi/pencil-outline';
import {
  vacationDays,
  vacationDraft,
  vacationEndpoints,
  vacationStatuses,
  type Vacation,
} from '@prumo/core/contracts/vacations/vacations';
import { isWithin } from '@prumo/core/time/calendar';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { screenIcons } from '../../../constants/screen-icons';
import { useRecordSearch, type SortKeyOf } from '../../../hooks/api/useRecordSearch';
import { useCurrentDate } from '../../../hooks/time/useCurrentDate';
import { useFormat } from '../../../hooks/useFormat';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { vacationTexts } from '../../../locales/schedules/calendar';
import { FilterChip } from '../../choices/FilterChip';
import { Avatar } from '../../common/Avatar';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { DateField, OptionCardsField, RecordField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { Grid } from '../../layouts/Grid';
import { Row } from '../../layouts/Stack';
import { RecordCard } from '../../lists/RecordCard';
import { RecordList } from '../../lists/RecordList';
import type { Column } from '../../lists/table';

const statusLooks = {
  planned: { icon: pencil, tone: 'neutral' },
  approved: { icon: check, tone: 'success' },
} as const;

function StatusTag({ vacation: { start, end, status, active } }: { vacation: Vacation }) {
  const t = useTexts(vacationTexts);
  const underWay =
    isWithin(useCurrentDate(), { from: start, to: end }) && status === 'approved' && active;
  return underWay ? (
    <Tag tone="primary" icon={screenIcons.Vacations} label={t('underWay')} />
  ) : (
    <Tag label={t(status)} {...statusLooks[status]} />
  );
}

function VacationCard({ vacation, onPress }: { vacation: Vacation; onPress: () => void }) {
  const t = useTexts(vacationTexts);
  const format = useFormat();
  const { employeeName, start, end, status } = vacation;
  return (
    <RecordCard
      title={employeeName}
      stripe={statusLooks[status].tone}
      leading={<Avatar name={employeeName} />}
      onPress={onPress}
    >
      <Fact
        icon={calendarRange}
        text={t('range', { start: format.date(start), end: format.date(end) })}
      />
      <Text tone="neutral">{t('days', { count: vacationDays(vacation) })}</Text>
      <StatusTag vacation={vacation} />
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

interface FieldsProps {
  form: SchemaForm<z.input<typeof vacationDraft>, z.output<typeof vacationDraft>>;
  isNew: boolean;
}

function VacationFields({ form, isNew }: FieldsProps) {
  const t = useTexts(vacationTexts);
  const tCommon = useTexts(commonTexts);
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const complete = [start, end].every((date) => vacationDraft.shape.start.safeParse(date).success);
  return (
    <>
      <RecordField
        form={form}
        name="employeeId"
        kind="employee"
        label={tCommon('employee')}
        disabled={!isNew}
      />
      <Grid>
        <DateField form={form} name="start" label={t('start')} />
        <DateField
          form={form}
          name="end"
          label={t('end')}
          hint={
            complete && start <= end
              ? t('days', { count: vacationDays({ start, end }) })
              : undefined
          }
        />
      </Grid>
      <OptionCardsField
        form={form}
        name="status"
        label={tCommon('status')}
        options={vacationStatuses.map((value) => ({
          value,
          label: t(value),
          description: t(`hint.${value}`),
        }))}
      />
    </>
  );
}

export function VacationEditor() {
  const t = useTexts(vacationTexts);
  const tCommon = useTexts(commonTexts);
  return (
    <RecordEditor
      endpoints={vacationEndpoints}
      schema={vacationDraft}
      newTitle={t('add')}
      valuesOf={(vacation) =>
        vacation ?? { employeeId: '', start: '', end: '', status: 'planned' as const }
      }
      deactivation={{
        action: tCommon('deactivate'),
        title: t('deactivateTitle'),
        text: t('deactivateText'),
      }}
    >
      {(form, vacation) => <VacationFields form={form} isNew={!vacation} />}
    </RecordEditor>
  );
}
