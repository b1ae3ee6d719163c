import download from '@iconify-icons/mdi/tray-arrow-down';
import upload from '@iconify-icons/mdi/tray-arrow-up';
import { exportEmployees } from '@prumo/core/contracts/employees/import';
import { employeeEndpoints, type Employee } from '@prumo/core/contracts/employees/employees';
import { screenIcons } from '../../../constants/screen-icons';
import { useDownload } from '../../../hooks/api/useDownload';
import { useRecordSearch } from '../../../hooks/api/useRecordSearch';
import { useEmployeeSelection } from '../../../hooks/employees/useEmployeeSelection';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { employeeTexts } from '../../../locales/employees/employees';
import { Button } from '../../common/Button';
import { Stack } from '../../layouts/Stack';
import { RecordList } from '../../lists/RecordList';
import { EmployeeCard } from './EmployeeCard';
import { EmployeeFilters } from './EmployeeFilters';
import { SelectionBar } from './SelectionBar';
import { useEmployeeColumns } from './useEmployeeColumns';

export function EmployeeList() {
  const t = useTexts(employeeTexts);
  const screens = useScreens();
  const { teamId, shiftId, only } = useParams<'Employees'>();
  const chosen = {
    teamId,
    shiftId,
    ...(only === 'no-account' && { hasAccount: false }),
    ...(only === 'not-started' && { started: false }),
    ...(only === 'mail-refused' && { mailRefused: true }),
  };
  const records = useRecordSearch(employeeEndpoints.list, chosen);
  const filter = { ...chosen, search: records.search, active: records.active };
  const selection = useEmployeeSelection(filter);
  const sheet = useDownload(exportEmployees);
  const narrowed = records.narrowed || Boolean(teamId ?? shiftId ?? only);
  const hasPeople = Boolean(records.list.data?.length);
  const mayEdit = useMember().can(employeeEndpoints.update.access);
  const selecting = selection.ids.size > 0;
  const onOpen = ({ id }: Employee) => screens.navigate('Employee', { id });
  const boxes = {
    all: {
      label: t(narrowed ? 'selectMatching' : 'selectAll'),
      value: selection.hasAll,
      onChange: (all: boolean) => (all ? selection.selectAll() : selection.clear()),
    },
    of: ({ id, name }: Employee) => ({
      label: t('select', { name }),
      value: selection.ids.has(id),
      onChange: () => selection.toggle(id),
    }),
  };

  return (
    <>
      <RecordList
        records={{ ...records, narrowed }}
        icon={screenIcons.Employees}
        texts={{
          intro: t('intro'),
          add: t('add'),
          empty: t('empty'),
          search: t('search'),
          inactive: t('leavers'),
        }}
        onAdd={selecting || !mayEdit ? undefined : () => screens.navigate('EmployeeEditor')}
        actions={
          mayEdit && (
            <>
              <Button
                mode="tonal"
                icon={upload}
                label={t('import')}
                onPress={() => screens.navigate('EmployeeImport')}
              />
              <Button
                mode="outlined"
                icon={download}
                label={t('export')}
                disabled={!hasPeople}
                busy={sheet.busy}
                onPress={() => sheet.start({ query: { ...filter, format: 'xlsx' } })}
              />
            </>
          )
        }
        filters={
          (hasPeople || narrowed) && (
            <Stack style={{ marginVertical: -6 }}>
              <EmployeeFilters />
            </Stack>
          )
        }
        selection={records.active && mayEdit ? boxes : undefined}
        table={{ columns: useEmployeeColumns(), onOpen }}
        renderItem={(person) => <EmployeeCard person={person} onPress={() => onOpen(person)} />}
      />
      {selecting && <SelectionBar employeeIds={[...selection.ids]} onClear={selection.clear} />}
    </>
  );
}
