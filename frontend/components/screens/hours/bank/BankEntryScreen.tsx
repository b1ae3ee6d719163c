import type { Bank } from '@prumo/core/contracts/hours/bank';
import { clearsDebt, postedOrigins } from '@prumo/core/rules/hours/bank/movements';
import { formatDuration } from '@prumo/core/time/minutes';
import { useBankEntryForm, type BankEntryForm } from '../../../../hooks/hours/useBankEntryForm';
import { useBankSummary } from '../../../../hooks/hours/useBankSummary';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { Text } from '../../../common/Text';
import {
  DateField,
  NumberField,
  OptionCardsField,
  SegmentsField,
  SwitchField,
} from '../../../forms/fields';
import { FreeTextField } from '../../../forms/FreeTextField';
import { FormPage } from '../../../forms/FormPage';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { Loaded } from '../../../layouts/States';
import { BankBanner } from './BankBanner';

function AmountFields({ form, bank }: { form: BankEntryForm; bank: Bank }) {
  const t = useTexts(bankTexts);
  return (
    <FormSection legend={t('amount')}>
      {form.clearsDebt && (
        <Text tone="neutral">{t('owed', { time: formatDuration(bank.debtMin) })}</Text>
      )}
      {form.isPayout && (
        <Text tone="neutral">
          {t('payable', {
            payable: formatDuration(bank.payableMin),
            due: formatDuration(bank.dueMin),
          })}
        </Text>
      )}
      {(form.isCredit || form.isDebit) && (
        <SegmentsField
          form={form}
          name="direction"
          label={t('direction')}
          options={(['credit', 'debit'] as const).map((value) => ({ value, label: t(value) }))}
        />
      )}
      <Grid minColumnWidth={120}>
        <NumberField form={form} name="hours" label={t('hours')} />
        <NumberField form={form} name="minutes" label={t('minutes')} />
      </Grid>
      {form.isCredit && (
        <NumberField
          inputMode="decimal"
          form={form}
          name="overtimeClass"
          label={t('overtimeClass')}
          unit="%"
        />
      )}
      {form.isCredit && (
        <SwitchField
          form={form}
          name="restDay"
          label={t('restDay.credit')}
          hint={t('restDayHint')}
        />
      )}
      {form.isDebit && bank.expiries.some(({ restDay }) => restDay) && (
        <SwitchField form={form} name="restDay" label={t('restDay.debit')} />
      )}
    </FormSection>
  );
}

function EntryForm({ bank }: { bank: Bank }) {
  const t = useTexts(bankTexts);
  const form = useBankEntryForm(bank, useParams<'BankEntry'>().origin === 'payout');
  const origins = postedOrigins
    .filter((origin) => bank.debtMin > 0 || !clearsDebt(origin))
    .map((value) => ({
      value,
      label: t(`origin.${value}`),
      description: t(`about.${value}`),
    }));
  return (
    <FormPage form={form} intro={t('entryIntro')} submitLabel={t('post')}>
      <BankBanner bank={bank} />
      <OptionCardsField form={form} name="origin" label={t('kind')} options={origins} />
      <AmountFields form={form} bank={bank} />
      <FormSection legend={t('details')}>
        <Grid>
          <DateField form={form} name="date" label={t('date')} />
          {form.isCredit && (
            <DateField
              optional
              form={form}
              name="expiresOn"
              label={t('expiresOn')}
              hint={t('expiresOnHint')}
            />
          )}
        </Grid>
        <FreeTextField form={form} name="reason" label={t('reason')} readers="person" />
      </FormSection>
    </FormPage>
  );
}

export function BankEntryScreen() {
  const summary = useBankSummary(useParams<'BankEntry'>().employeeId);
  return <Loaded query={summary}>{(bank) => <EntryForm bank={bank} />}</Loaded>;
}
