import download from '@iconify-icons/mdi/tray-arrow-down';
import { exportPayrollTotals, getPayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import type { ReportQuery, TableFileQuery } from '@prumo/core/contracts/reports/reports';
import { isCountedItem, payItemName } from '@prumo/core/rules/payroll/pay-items';
import { itemsWithTotals } from '@prumo/core/rules/payroll/pay-run';
import { useMemo, useState } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useDownload } from '../../../hooks/api/useDownload';
import { useMonthAndTeam } from '../../../hooks/reports/useMonthAndTeam';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { reportTexts } from '../../../locales/reports/reports';
import { useLanguage } from '../../../stores/preferences';
import { Button } from '../../common/Button';
import { ExportDialog, tableFormats } from '../../reports/ExportDialog';
import type { FigureColumn } from '../../reports/figure-column';
import { LeftOut } from '../../reports/LeftOut';
import { MonthAndTeam, PeriodStatus } from '../../reports/MonthAndTeam';
import { PeopleTable } from '../../reports/PeopleTable';

function ExportButton({ query, disabled }: { query: ReportQuery; disabled: boolean }) {
  const [format, setFormat] = useState<TableFileQuery['format']>();
  const file = useDownload(exportPayrollTotals, { showsError: true });
  return (
    <>
      <Button
        icon={download}
        label={useTexts(reportTexts)('export')}
        disabled={disabled}
        onPress={() => setFormat('xlsx')}
      />
      {format && (
        <ExportDialog
          formats={tableFormats}
          format={format}
          onChoose={setFormat}
          download={file}
          onExport={() => file.start({ query: { ...query, format } })}
          onClose={() => setFormat(undefined)}
        />
      )}
    </>
  );
}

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
        .filter((person) => Object.values(person.totals).some(Boolean))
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
      <MonthAndTeam {...query}>
        <ExportButton query={query} disabled={!people?.length} />
      </MonthAndTeam>
      <LeftOut names={totals?.leftOut} />
      {totals && <PeriodStatus {...totals} />}
    </PeopleTable>
  );
}
