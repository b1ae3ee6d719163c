import * as field from '@prumo/core/contracts/fields';
import { exportPayroll } from '@prumo/core/contracts/payroll/payroll';
import { usesField } from '@prumo/core/rules/payroll/layout';
import { usualPayDate } from '@prumo/core/rules/payroll/pay-run';
import { useState } from 'react';
import { useDownload } from '../../../hooks/api/useDownload';
import { useMonthAndTeam } from '../../../hooks/reports/useMonthAndTeam';
import { usePayrollCheck } from '../../../hooks/payroll/usePayrollCheck';
import { usePayrollSetup, type PayrollSetup } from '../../../hooks/payroll/usePayrollSetup';
import { useTexts } from '../../../hooks/useTexts';
import { payrollLeaveTexts } from '../../../locales/payroll/leaves';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { useErrorText } from '../../forms/asField';
import { FormPage } from '../../forms/FormPage';
import { DateInput } from '../../inputs/DateInput';
import { FormSection } from '../../layouts/FormSection';
import { Loaded } from '../../layouts/States';
import { MonthAndTeam, PeriodStatus } from '../../reports/MonthAndTeam';
import { SHOWN_AT_FIRST } from './CheckList';
import { FileCheck } from './FileCheck';
import { ItemTotals } from './ItemTotals';
import { MonthLeaves } from './MonthLeaves';
import { SystemChoice } from './SystemChoice';

export function PayrollScreen() {
  const t = useTexts(payrollTexts);
  const leaves = useTexts(payrollLeaveTexts);
  const { month, teamId } = useMonthAndTeam('previous');
  const setupQuery = usePayrollSetup();
  const chosen = setupQuery.data;
  const file = useDownload(exportPayroll);
  const [payDates, setPayDates] = useState<Record<string, string>>({});

  const asksPayDate = chosen && usesField(chosen.layout, 'payDate');
  const usualDate = usualPayDate(month);
  const typedDate = (asksPayDate ? payDates[month] : undefined) ?? usualDate;
  const { data: payDate } = field.date.safeParse(typedDate);
  const dateError = useErrorText(payDate ? undefined : { message: 'invalid_date' });
  const totals = usePayrollCheck({
    month,
    teamId,
    layout: chosen?.isPicked ? chosen.layoutId : undefined,
    payDate: payDate ?? usualDate,
    limit: SHOWN_AT_FIRST,
  });

  function submit() {
    if (!totals.data) return void totals.refetch();
    const { from, to } = totals.data;
    if (chosen && payDate)
      file.start({ params: { layout: chosen.layoutId }, query: { from, to, teamId, payDate } });
  }

  const stepsOf = (setup: PayrollSetup) => (
    <FormPage
      intro={t('intro')}
      form={{ submit, busy: file.busy, unsaved: false, failure: undefined }}
      submitLabel={t(totals.data?.provisional ? 'downloadProvisional' : 'download')}
    >
      <FormSection step={1} legend={t('period')}>
        <MonthAndTeam month={month} teamId={teamId} />
        {totals.data && <PeriodStatus {...totals.data} />}
      </FormSection>
      <FormSection step={2} legend={t('system')}>
        <SystemChoice {...setup}>
          {asksPayDate && (
            <DateInput
              label={t('payDate')}
              value={typedDate}
              error={dateError}
              onChange={(date) => setPayDates({ [month]: date })}
            />
          )}
        </SystemChoice>
      </FormSection>
      <Loaded query={totals}>
        {(data) => (
          <>
            <FormSection step={3} legend={t('items')}>
              <ItemTotals totals={data} settings={setup.settings} />
            </FormSection>
            <FormSection step={4} legend={t('check')}>
              <FileCheck layoutId={setup.layoutId} totals={data} rechecking={totals.rechecking} />
            </FormSection>
            {data.leaves.length > 0 && (
              <FormSection step={5} legend={leaves('legend')}>
                <MonthLeaves totals={data} />
              </FormSection>
            )}
          </>
        )}
      </Loaded>
    </FormPage>
  );
  return <Loaded query={setupQuery}>{stepsOf}</Loaded>;
}
