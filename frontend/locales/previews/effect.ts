import { defineTexts } from '../texts';

export const effectTexts = defineTexts('effect', {
  before: { pt: 'Como está', en: 'As it is' },
  after: { pt: 'Como fica', en: 'As it would be' },
  daysChange: { pt: '{{count}} dias mudam: {{dates}}', en: '{{count}} days change: {{dates}}' },
  incomplete_one: { pt: 'Incompleto', en: 'Incomplete' },
  incomplete_other: { pt: '{{count}} incompletos', en: '{{count}} incomplete' },
  absent_one: { pt: 'Falta', en: 'Absent' },
  absent_other: { pt: '{{count}} faltas', en: '{{count}} days absent' },

  balanceChange: { pt: 'Mudança no saldo', en: 'Change in balance' },
  bankChange: { pt: 'Mudança no banco de horas', en: 'Change in the time bank' },
  bankDue: { pt: 'Horas vencidas no banco', en: 'Bank hours due' },
  leaveToCome: { pt: 'Horas de trabalho liberadas', en: 'Working time released' },
  absentDays: { pt: 'Faltas', en: 'Days absent' },
  incompleteDays: { pt: 'Dias incompletos', en: 'Incomplete days' },
  payItem: { pt: 'Na folha: {{item}}', en: 'Payroll: {{item}}' },

  nothing: {
    pt: 'Não muda as horas, o banco nem a folha até aqui.',
    en: 'Hours, time bank and payroll so far stay as they are.',
  },
  people: { pt: 'Muda as horas de {{count}} pessoas', en: 'It changes {{count}} people’s hours' },
  notOver: {
    pt: 'Dias que ainda não terminaram só entram no saldo depois.',
    en: 'Days that are not over join the balance later.',
  },
  failed: {
    pt: 'Não foi possível calcular o efeito nas horas.',
    en: 'The effect on the hours could not be worked out.',
  },
  beforeSaving: { pt: 'O que muda ao salvar', en: 'What saving changes' },
  confirm: { pt: 'Confirmar', en: 'Confirm' },
});
