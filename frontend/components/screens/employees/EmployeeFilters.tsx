import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { employeeTexts } from '../../../locales/employees/employees';
import { FilterChip } from '../../choices/FilterChip';
import { FilterRow } from '../../choices/FilterRow';
import { RecordSelect } from '../../choices/RecordSelect';
import { TeamFilter } from '../../choices/TeamFilter';

const usualNarrowings = ['no-account', 'not-started'] as const;

export function EmployeeFilters() {
  const t = useTexts(employeeTexts);
  const common = useTexts(commonTexts);
  const screens = useScreens();
  const { shiftId, only } = useParams<'Employees'>();
  const refused = useApiQuery(employeeEndpoints.list, {
    query: { mailRefused: true, active: true, limit: 1 },
  });
  const narrowings =
    refused.data?.items.length || only === 'mail-refused'
      ? (['mail-refused', ...usualNarrowings] as const)
      : usualNarrowings;
  return (
    <FilterRow>
      <TeamFilter />
      <RecordSelect
        chip
        kind="shift"
        label={common('shift')}
        noneLabel={t('allShifts')}
        value={shiftId}
        onChange={(id) => screens.setParams({ shiftId: id || undefined })}
      />
      {narrowings.map((choice) => (
        <FilterChip
          key={choice}
          label={t(`only.${choice}`)}
          selected={only === choice}
          onPress={() => screens.setParams({ only: only === choice ? undefined : choice })}
        />
      ))}
    </FilterRow>
  );
}
