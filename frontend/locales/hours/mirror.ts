import { figures } from '@prumo/core/rules/reports/figures';
import { defineTexts } from '../texts';

export const mirrorTexts = defineTexts('mirror', {
  intro: {
    pt: 'O mês inteiro, dia a dia. Abra um dia para entender o saldo.',
    en: 'The whole month, day by day. Open a day to understand its balance.',
  },
  recordsIntro: {
    pt: 'Abra um dia para ver comprovantes, localizações e solicitações.',
    en: 'Open a day for its receipts, places and requests.',
  },
  choosePerson: { pt: 'Escolha um colaborador', en: 'Choose an employee' },
  choosePersonHint: {
    pt: 'Busque pelo nome ou pela matrícula para ver as horas da pessoa.',
    en: 'Search by name or registration to see their hours.',
  },
  nobody: { pt: 'Ninguém nesta equipe neste mês', en: 'Nobody in this team this month' },
  previousPerson: { pt: 'Pessoa anterior', en: 'Previous person' },
  nextPerson: { pt: 'Próxima pessoa', en: 'Next person' },
  noRecords: { pt: 'Nenhum registro neste mês', en: 'No records in this month' },
  noRecordsHint: {
    pt: 'Os dias passam a contar a partir da primeira marcação, ou da data definida no cadastro.',
    en: 'Days count from the first punch, or from the date set in the employee’s record.',
  },
  notEmployee: { pt: 'Você não bate ponto nesta empresa', en: 'You do not punch at this company' },
  notEmployeeHint: {
    pt: 'Para bater ponto e ter registros, cadastre-se como colaborador.',
    en: 'To punch and have records, add yourself as an employee.',
  },
  download: { pt: 'Baixar PDF', en: 'Download PDF' },
  period: { pt: '{{from}} a {{to}}', en: '{{from}} to {{to}}' },
  monthBalance: { pt: 'Saldo do mês', en: 'Month’s balance' },
  day: { pt: 'Dia', en: 'Day' },
  punches: { pt: 'Marcações', en: 'Punches' },
  days: { pt: 'Dias do mês', en: 'Days of the month' },
  totals: { pt: 'Total dos dias encerrados', en: 'Total of the days that are over' },
  incompleteDays_one: {
    pt: '1 dia está incompleto e ficou fora do saldo.',
    en: '1 day is incomplete and is left out of the balance.',
  },
  incompleteDays_other: {
    pt: '{{count}} dias estão incompletos e ficaram fora do saldo.',
    en: '{{count}} days are incomplete and are left out of the balance.',
  },

  bankOpening: { pt: 'Saldo anterior', en: 'Opening balance' },
  bankRevised: figures.revisedMin.name,
  bankRevisedSince: {
    pt: 'Um mês anterior mudou depois deste fechamento. A diferença, de {{change}}, entra em um mês seguinte.',
    en: 'An earlier month changed after this one was closed. The difference, {{change}}, enters a later month.',
  },
  bankDays: { pt: 'Movimento dos dias', en: 'From the days' },
  bankPosted: { pt: 'Ajustes e pagamentos', en: 'Adjustments and payouts' },
  bankClosing: { pt: 'Saldo final', en: 'Closing balance' },
  openBank: { pt: 'Ver o extrato', en: 'See the statement' },
  payroll: { pt: 'Para a folha de pagamento', en: 'For payroll' },
  nothingForPayroll: {
    pt: 'Os dias deste mês não geraram nada a pagar nem a descontar.',
    en: 'This month’s days left nothing to pay or to deduct.',
  },
  warnings: { pt: 'Alertas de limites legais', en: 'Legal-limit warnings' },
});
