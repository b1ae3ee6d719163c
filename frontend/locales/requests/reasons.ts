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
    pt: 'Desconta na folha as horas e, se for o caso, o DSR',
    en: 'Deducts the time from pay, and can cost the weekly rest',
  },
  'effect.explain': {
    pt: 'Só explica; o saldo não muda',
    en: 'It only explains; the balance stays',
  },

  needsDocument: { pt: 'Exige documento', en: 'Needs a document' },
  upTo: { pt: 'Até {{limit}}', en: 'Up to {{limit}}' },
  'limit.occasion_one': { pt: '{{count}} dia por vez', en: '{{count}} day at a time' },
  'limit.occasion_other': { pt: '{{count}} dias seguidos', en: '{{count}} days in a row' },
  'limit.year_one': { pt: '{{count}} dia em 12 meses', en: '{{count}} day in 12 months' },
  'limit.year_other': { pt: '{{count}} dias em 12 meses', en: '{{count}} days in 12 months' },
  overLimit: {
    pt: 'Este motivo dá direito a {{limit}}. Com esta solicitação, são {{days}}.',
    en: 'This reason allows {{limit}}. With this request, there are {{days}}.',
  },
  overTwoHours: {
    pt: 'A redução do aviso prévio é de 2 horas por dia, e esta passa disso.',
    en: 'The notice period’s reduction is 2 hours a day, and this is more.',
  },
  sixteenthDay: {
    pt: '{{date}} é o 16º dia de afastamento em 60 dias. Se a causa for a mesma, a partir dele quem paga é o INSS.',
    en: '{{date}} is the 16th day of sick leave in 60 days. If the cause is the same, social security (INSS) pays from then on.',
  },
});
