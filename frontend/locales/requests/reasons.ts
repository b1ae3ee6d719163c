import { reasonNames } from '@prumo/core/rules/requests/reason-names';
import { defineTexts } from '../texts';

/** By reason code, and by the effect that a reason has. */
export const reasonTexts = defineTexts('reasons', {
  ...reasonNames,

  'effect.excuse': { pt: 'Pede o abono das horas', en: 'Asks for the time to be excused' },
  'effect.debit_bank': {
    pt: 'Pede o débito no banco de horas',
    en: 'Asks for a debit in the time bank',
  },
  'effect.unpaid': { pt: 'Pede o desconto na folha', en: 'Asks for a deduction from pay' },
  'effect.unexcused': {
    pt: 'Desconta as horas na folha e pode custar o DSR',
    en: 'Deducts the time from pay, and can cost the weekly rest',
  },
  'effect.explain': {
    pt: 'Só explica; o saldo não muda',
    en: 'It only explains; the balance stays',
  },
});
