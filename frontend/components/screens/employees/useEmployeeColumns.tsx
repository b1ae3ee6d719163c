import type { Employee, employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { useMemo } from 'react';
import type { SortKeyOf } from '../../../hooks/api/useRecordSearch';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { tableTexts } from '../../../locales/tables';
import type { Column } from '../../lists/table';
import { StandingTags } from './EmployeeCard';

export function useEmployeeColumns() {
  const t = useTexts(employeeTexts);
  const common = useTexts(commonTexts);
  const tTable = useTexts(tableTexts);
  const format = useFormat();
  return useMemo<Column<Employee, SortKeyOf<typeof employeeEndpoints.list>>[]>(
    () => [
      { title: tTable('name'), width: 170, sortKey: 'name', cell: ({ name }) => name },
      {
        title: t('column.registration'),
        width: 94,
        sortKey: 'registration',
        cell: ({ registration }) => registration,
      },
      { title: common('team'), width: 112, sortKey: 'team', cell: ({ teamName }) => teamName },
      {
        title: common('position'),
        width: 112,
        minor: true,
        sortKey: 'position',
        cell: ({ positionTitle }) => positionTitle,
      },
      {
        title: common('shift'),
        width: 108,
        sortKey: 'shift',
        cell: ({ shiftName }) => shiftName ?? t('noShift'),
      },
      {
        title: t('column.hiredOn'),
        width: 94,
        minor: true,
        sortKey: 'hiredOn',
        cell: ({ hiredOn }) => format.date(hiredOn),
      },
      { title: common('status'), width: 206, cell: (person) => <StandingTags person={person} /> },
    ],
    [t, common, tTable, format],
  );
}
