import { defineTexts } from '../texts';

export const dayDetailTexts = defineTexts('day-details', {
  previousDay: { pt: 'Dia anterior', en: 'Previous day' },
  nextDay: { pt: 'Próximo dia', en: 'Next day' },
  dayBalance: { pt: 'Saldo do dia', en: 'Day’s balance' },
  closed: { pt: 'Mês fechado', en: 'Month closed' },
  punches: { pt: 'Marcações', en: 'Punches' },
  noPunches: { pt: 'Nenhuma marcação neste dia.', en: 'No punches on this day.' },
  receipt: { pt: 'Comprovante das {{time}}', en: 'Receipt of {{time}}' },
  review: { pt: 'Revisar a marcação das {{time}}', en: 'Review the punch of {{time}}' },
  fromClock: { pt: 'Relógio {{serial}} · NSR {{nsr}}', en: 'Clock {{serial}} · NSR {{nsr}}' },
  nsr: { pt: 'NSR {{nsr}}', en: 'NSR {{nsr}}' },
  annulled: { pt: 'Anulada: {{reason}}', en: 'Annulled: {{reason}}' },
  annulledPlain: { pt: 'Anulada', en: 'Annulled' },
  unaccepted: {
    pt: 'O horário do aparelho não pôde ser confirmado. Só conta depois que um gestor aceitar.',
    en: 'The device’s time could not be confirmed. It counts once a manager accepts it.',
  },
  afterClosing: {
    pt: 'O dia foi fechado sem esta marcação, que só conta se o mês for reaberto.',
    en: 'The day was closed without this punch, which counts only if the month is reopened.',
  },

  why: { pt: 'Por que este saldo?', en: 'Why this balance?' },
  stepExpected: { pt: 'O que era previsto', en: 'What was expected' },
  stepWorked: { pt: 'O que foi trabalhado', en: 'What was worked' },
  stepTolerance: { pt: 'A tolerância', en: 'Tolerance' },
  stepBalance: { pt: 'O saldo', en: 'The balance' },
  stepDestination: { pt: 'Para onde foi', en: 'Where it went' },

  'plan.work': { pt: 'Escala: {{shift}}', en: 'Shift: {{shift}}' },
  'plan.changed': {
    pt: 'Um gestor alterou o horário só para este dia.',
    en: 'A manager changed the plan for this day alone.',
  },
  'plan.rest': {
    pt: 'Dia de folga: nada é previsto, e todo trabalho vira crédito.',
    en: 'A day off: nothing is expected, and all work is credit.',
  },
  'plan.free': {
    pt: 'Dia livre, além do descanso semanal: nada é previsto, e todo trabalho é hora extra comum.',
    en: 'A free day, beyond the weekly rest: nothing is expected, and all work is ordinary overtime.',
  },
  extraAgreed: {
    pt: 'Trabalho extra combinado: {{duty}}.',
    en: 'Extra work agreed: {{duty}}.',
  },
  'plan.holidayWork': {
    pt: 'Feriado com jornada prevista: o trabalho no feriado é todo extra, e não comparecer é falta.',
    en: 'A holiday with planned work: all work on the holiday is extra, and a no-show is an absence.',
  },
  hoursOnly: { pt: 'Horas do dia, sem horário fixo', en: 'The day’s hours, at no fixed times' },
  onHoliday: { pt: 'Cai no feriado', en: 'Falls on the holiday' },
  underAgreement: {
    pt: 'Pelas regras do acordo “{{name}}”.',
    en: 'By the rules of the agreement “{{name}}”.',
  },
  'plan.holiday': {
    pt: 'Feriado: nada é previsto, e todo trabalho vira crédito.',
    en: 'A holiday: nothing is expected, and all work is credit.',
  },
  'plan.vacation': {
    pt: 'Férias: nada é previsto, e todo trabalho vira crédito.',
    en: 'On vacation: nothing is expected, and all work is credit.',
  },
  'plan.no_shift': {
    pt: 'Quem não tem escala registra o ponto, mas não tem horas previstas nem saldo.',
    en: 'Someone with no shift may punch, but has no expected time and no balance.',
  },
  'plan.untracked': {
    pt: 'Esta data é anterior ao início do controle de ponto ou está fora do contrato, e por isso não tem saldo.',
    en: 'This date is before time tracking began or outside the employment, so it has no balance.',
  },
  'leave.excuse': { pt: 'Abonado: {{reason}}', en: 'Excused: {{reason}}' },
  'leave.debit_bank': {
    pt: 'Inclui {{time}} de folga aprovada para compensação.',
    en: 'It includes {{time}} of approved time off in lieu.',
  },
  'leave.unpaid': {
    pt: 'Inclui {{time}} de ausência aprovada sem remuneração.',
    en: 'It includes {{time}} of approved unpaid leave.',
  },
  'leave.unexcused': {
    pt: 'Inclui {{time}} de ausência injustificada.',
    en: 'It includes {{time}} of unexcused absence.',
  },
  'leave.explain': {
    pt: 'A justificativa “{{reason}}” foi aceita. Ela explica o dia, mas não altera as horas.',
    en: 'The justification “{{reason}}” was accepted. It explains the day, but changes no hours.',
  },

  openPair: { pt: '{{time}}, sem par', en: '{{time}}, with no pair' },
  nightBonus: { pt: 'Hora noturna reduzida', en: 'Reduced night hour' },
  nightRule: {
    pt: 'Foram {{night}} em horário noturno, que vai das {{nightStart}} às {{nightEnd}}.',
    en: '{{night}} fell at night, which runs from {{nightStart}} to {{nightEnd}}.',
  },
  nightRanOn: {
    pt: 'As horas em prorrogação também contam como noturnas.',
    en: 'The hours that carried the night on count as night too.',
  },
  nightReduced: {
    pt: 'Cada 52\u00a0min\u00a030\u00a0s valem uma hora.',
    en: 'Every 52\u00a0min\u00a030\u00a0s count as an hour.',
  },
  paidPause: { pt: 'Pausa remunerada, {{times}}', en: 'Paid pause, {{times}}' },

  planned: { pt: 'Previsto', en: 'Planned' },
  actual: { pt: 'Marcado', en: 'Actual' },
  distance: { pt: 'Diferença', en: 'Difference' },
  minutes: { pt: '{{minutes}} min', en: '{{minutes}} min' },
  breakByLength: {
    pt: 'No intervalo, só a duração é comparada.',
    en: 'For the break, only its length is compared.',
  },
  'verdict.within': {
    pt: 'A tolerância vale: nenhuma marcação variou mais de {{perMark}} min, e a soma, {{total}} min, não passa de {{perDay}}.',
    en: 'Tolerance applies: no punch is more than {{perMark}} min off, and their sum, {{total}} min, is within {{perDay}}.',
  },
  'verdict.mark_too_far': {
    pt: 'A tolerância não vale, porque houve marcação a mais de {{perMark}} min do previsto. Nesse caso, todos os minutos do dia contam.',
    en: 'Tolerance does not apply, because a punch is more than {{perMark}} min from its planned time. Every minute of the day then counts.',
  },
  'verdict.sum_too_far': {
    pt: 'A tolerância não vale, porque as diferenças somam {{total}} min e o limite do dia é {{perDay}}. Nesse caso, todos os minutos contam.',
    en: 'Tolerance does not apply, because the differences add up to {{total}} min and the day’s limit is {{perDay}}. Every minute then counts.',
  },
  'verdict.other_mark_count': {
    pt: 'A tolerância não vale, porque eram previstas {{due}} marcações e houve {{made}}. Nesse caso, todos os minutos contam.',
    en: 'Tolerance does not apply, because {{due}} punches were planned and {{made}} were made. Every minute then counts.',
  },
  'verdict.total_within': {
    pt: 'A tolerância vale: o total do dia ficou a até {{perDay}} min do previsto.',
    en: 'Tolerance applies: the day’s total is within {{perDay}} min of what was expected.',
  },
  'verdict.total_too_far': {
    pt: 'A tolerância não vale, porque o total do dia ficou a mais de {{perDay}} min do previsto. Nesse caso, todos os minutos contam.',
    en: 'Tolerance does not apply, because the day’s total is more than {{perDay}} min from what was expected. Every minute then counts.',
  },
  'verdict.nothing_expected': {
    pt: 'Sem horário a cumprir não há tolerância: todos os minutos contam.',
    en: 'With no times to keep there is no tolerance: every minute counts.',
  },

  forgiven: { pt: 'Desconsiderado pela tolerância', en: 'Set aside by tolerance' },
  notOver: {
    pt: 'O dia ainda não terminou. Só depois disso o saldo vai para o banco ou para a folha.',
    en: 'The day is not over yet. Only then does its balance go to the bank or to payroll.',
  },
  incomplete: {
    pt: 'O número de marcações é ímpar. O dia fica sem saldo e fora do banco até ser corrigido.',
    en: 'The number of punches is odd. The day has no balance, and stays out of the bank, until it is corrected.',
  },
  toPayroll: { pt: 'Folha · {{item}}', en: 'Payroll · {{item}}' },
  toBank: { pt: 'Banco · crédito a {{rate}}', en: 'Bank · credit at {{rate}}' },
  fromBank: { pt: 'Banco · débito', en: 'Bank · debit' },
  byAgreement: { pt: '{{name}}: {{rule}}.', en: '{{name}}: {{rule}}.' },
  byParameters: { pt: 'Parâmetros da empresa: {{rule}}.', en: 'Company parameters: {{rule}}.' },
  factor: {
    pt: 'Foram {{time}} de trabalho, e cada hora vale {{factor}} no banco.',
    en: '{{time}} were worked, and each hour is worth {{factor}} in the bank.',
  },
  'because.rule': {
    pt: 'Pela regra, estas horas não entram no banco.',
    en: 'By the rule, these hours do not enter the bank.',
  },
  'because.bank_off': {
    pt: 'O banco de horas estava desativado nesta data.',
    en: 'The time bank was off on this date.',
  },
  'because.regime': {
    pt: 'Aprendizes e contratos de tempo parcial não têm banco de horas.',
    en: 'Apprentices and part-timers have no time bank.',
  },
  'because.long_day': {
    pt: 'Por lei, o que passa de {{limit}} horas de trabalho no dia não entra no banco: é pago.',
    en: 'By law, work beyond {{limit}} hours in a day is not banked: it is paid.',
  },
  'because.seventh_day': {
    pt: 'A folga trabalhada depois de seis dias seguidos não entra no banco: é paga.',
    en: 'A rest day worked after six days in a row is not banked: it is paid.',
  },
  'because.bank_cap': {
    pt: 'O banco chegou ao teto de {{cap}}, e o que passa dele é pago.',
    en: 'The bank reached its cap of {{cap}}, and whatever passes it is paid.',
  },
  'owed.missingBreakMin': {
    pt: 'O que faltou do intervalo mínimo é pago à parte.',
    en: 'What was missing of the minimum break is paid by itself.',
  },
  'owed.missingRestMin': {
    pt: 'O que faltou das 11 horas de interjornada é pago à parte.',
    en: 'What was missing of the 11 hours’ rest since the previous workday is paid by itself.',
  },
  'owed.payrollNightMin': {
    pt: 'Horas noturnas de relógio, fora as pagas como extras noturnas.',
    en: 'Night hours by the clock, apart from any paid as night overtime.',
  },
  'owed.onCallMin': {
    pt: 'O tempo de sobreaviso, menos o que foi trabalhado nele.',
    en: 'The time on call, less what was worked during it.',
  },
  losesRest: {
    pt: 'Como não houve justificativa, o DSR da semana também é descontado.',
    en: 'As it is unexcused, this deduction also costs the week’s paid rest.',
  },
  creditExpires: {
    pt: 'Se não for compensado antes de {{date}}, o crédito é pago com o seu adicional.',
    en: 'Unless it is used before {{date}}, the credit is paid at its rate.',
  },
  restDayCredit: {
    pt: 'Só um dia inteiro de folga, aprovado, usa este crédito.',
    en: 'Only an approved whole day off uses this credit.',
  },
  inverted: {
    pt: 'Entradas e saídas parecem trocadas. Confira se a primeira marcação não é a saída da jornada anterior: um gestor pode movê-la.',
    en: 'Ins and outs look swapped. Check whether the first punch ends the previous workday: a manager can move it.',
  },
});
