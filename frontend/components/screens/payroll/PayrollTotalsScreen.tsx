import { getPayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import { isCountedItem, payItemName } from '@prumo/core/rules/payroll/pay-items';
import { itemsWithTotals } from '@prumo/core/rules/payroll/pay-run';
import { useMemo } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useMonthAndTeam } from '../../../hooks/reports/useMonthAndTeam';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { useLanguage } from '../../../stores/preferences';
import type { FigureColumn } from '../../reports/figure-column';
import { MonthAndTeam, PeriodStatus } from '../../reports/MonthAndTeam';
import { PeopleTable } from '../../reports/PeopleTable';

export function PayrollTotalsScreen() {
  const t = useTexts(payrollTexts);
  const language = useLanguage();
  const query = useMonthAndTeam('previous');
  const { data: totals, error, refetch } = useApiQuery(getPayrollTotals, { query });

  const { columns, people } = useMemo(
    () => ({
      columns: itemsWithTotals(totals?.people ?? []).map((key): FigureColumn => ({
        key,
        name: payItemName(key, language),
        unit: isCountedItem(key) ? 'count' : 'minutes',
      })),
      people: totals?.people
        .filter((person) => itemsWithTotals([person]).length > 0)
        .map(({ employeeId, name, code, totals: figures }) => ({
          employeeId,
          name,
          figures,
          caption: t('code', { code }),
        })),
    }),
    [totals, language, t],
  );

  return (
    <PeopleTable
      people={{ data: people, error, refetch }}
      columns={columns}
      month={query.month}
      emptyText={t('nothingToSend')}
    >
      <MonthAndTeam {...query} />
      {totals && <PeriodStatus {...totals} />}
    </PeopleTable>
  );
}
