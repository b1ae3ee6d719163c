import * as field from '@prumo/core/contracts/fields';
import { exportPayroll, getPayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import { usesField } from '@prumo/core/rules/payroll/layout';
import { usualPayDate } from '@prumo/core/rules/payroll/pay-run';
import { useState } from 'react';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useDownload } from '../../../hooks/api/useDownload';
import { useMonthAndTeam } from '../../../hooks/reports/useMonthAndTeam';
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
import { FileCheck } from './FileCheck';
import { ItemTotals } from './ItemTotals';
import { MonthLeaves } from './MonthLeaves';
import { SystemChoice } from './SystemChoice';

function PayrollSteps({ setup }: { setup: PayrollSetup }) {
  const t = useTexts(payrollTexts);
  const leaves = useTexts(payrollLeaveTexts);
  const { month, teamId } = useMonthAndTeam('previous');
  const totals = useApiQuery(getPayrollTotals, { query: { month, teamId } });
  const file = useDownload(exportPayroll);
  const [payDates, setPayDates] = useState<Record<string, string>>({});

  const asksPayDate = usesField(setup.layout, 'payDate');
  const typedDate = (asksPayDate ? payDates[month] : undefined) ?? usualPayDate(month);
  const { data: payDate } = field.date.safeParse(typedDate);
  const dateError = useErrorText(payDate ? undefined : { message: 'invalid_date' });

  function submit() {
    if (!totals.data) return void totals.refetch();
    const { from, to } = totals.data;
    if (payDate)
      file.start({ params: { layout: setup.layoutId }, query: { from, to, teamId, payDate } });
  }

  return (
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
              <ItemTotals totals={data} settings={setup.settings} teamId={teamId} />
            </FormSection>
            <FormSection step={4} legend={t('check')}>
              <FileCheck
                {...setup}
                totals={data}
                teamId={teamId}
                payDate={payDate ?? usualPayDate(month)}
              />
            </FormSection>
            {data.leaves.length > 0 && (
              <FormSection step={5} legend={leaves('legend')}>
                <MonthLeaves totals={data} teamId={teamId} />
              </FormSection>
            )}
          </>
        )}
      </Loaded>
    </FormPage>
  );
}

export function PayrollScreen() {
  return <Loaded query={usePayrollSetup()}>{(setup) => <PayrollSteps setup={setup} />}</Loaded>;
}
