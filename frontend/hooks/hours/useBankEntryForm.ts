import { percent } from '@prumo/core/contracts/agreements/hour-rules';
import { bankEntryFields, postBankEntry, type Bank } from '@prumo/core/contracts/hours/bank';
import { clearsDebt } from '@prumo/core/rules/hours/bank/movements';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { bankTexts } from '../../locales/hours/bank';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import { useSchemaForm } from '../useSchemaForm';
import { useGoBack } from '../useScreens';

/** The others have one sign only, which the server gives them. */
const hasDirection = (origin: string) => origin === 'adjustment' || origin === 'opening';

const isCredit = (origin: string, direction: string) =>
  hasDirection(origin) && direction === 'credit';

/** A number pad has neither a minus nor a colon, so the amount is typed in parts. */
const typedEntry = z
  .object({
    origin: bankEntryFields.shape.origin,
    direction: z.enum(['credit', 'debit']),
    hours: z.int().min(0).nullable(),
    minutes: z.int().min(0).nullable(),
    overtimeClass: percent.nullable(),
    restDay: z.boolean(),
    date: z.string(),
    expiresOn: z.string(),
    reason: z.string(),
  })
  .transform(({ origin, direction, hours, minutes, ...rest }): z.input<typeof bankEntryFields> => ({
    ...rest,
    origin,
    minutes: ((hours ?? 0) * 60 + (minutes ?? 0)) * (isCredit(origin, direction) ? 1 : -1),
    overtimeClass: rest.overtimeClass ?? undefined,
    expiresOn: isCredit(origin, direction) ? rest.expiresOn : null,
  }))
  .pipe(bankEntryFields);

/** With `payingDue`, it starts as a payout of all that is due. */
export function useBankEntryForm(
  { employee, dueMin, today, usualPercent }: Bank,
  payingDue: boolean,
) {
  const post = useApiMutation(postBankEntry);
  const goBack = useGoBack();
  const [id] = useState(randomUUID);
  const form = useSchemaForm({
    schema: typedEntry,
    defaultValues: {
      origin: payingDue ? 'payout' : 'adjustment',
      direction: 'credit',
      hours: payingDue ? Math.floor(dueMin / 60) : null,
      minutes: payingDue ? dueMin % 60 : null,
      overtimeClass: usualPercent,
      restDay: false,
      date: today,
      expiresOn: '',
      reason: '',
    },
    async onSubmit(entry) {
      await post.mutateAsync({ params: { id: employee.id }, body: { ...entry, id } });
      notify(bankTexts.t('posted'));
      goBack();
    },
  });
  const [origin, direction] = useWatch({ control: form.control, name: ['origin', 'direction'] });
  return {
    ...form,
    isPayout: origin === 'payout',
    clearsDebt: clearsDebt(origin),
    isCredit: isCredit(origin, direction),
    isDebit: hasDirection(origin) && direction === 'debit',
  };
}

export type BankEntryForm = ReturnType<typeof useBankEntryForm>;
