import { originNames } from '@prumo/core/rules/hours/bank/origin-names';
import { defineTexts } from '../texts';

export const bankTexts = defineTexts('bank', {
  intro: {
    pt: 'Créditos e débitos de horas. Os débitos compensam primeiro os créditos mais antigos.',
    en: 'Credits and debits of hours. A debit uses the oldest credit that it may.',
  },
  registration: { pt: 'Matrícula {{registration}}', en: 'Registration {{registration}}' },
  balance: { pt: 'Saldo atual', en: 'Current balance' },
  off: {
    pt: 'O banco de horas está desativado: extras, atrasos e faltas vão direto para a folha.',
    en: 'The time bank is off: overtime and deficits go straight to payroll.',
  },
  due: { pt: 'Horas vencidas: {{time}}', en: 'Hours due for payout: {{time}}' },
  dueText: {
    pt: 'Não foram compensadas no prazo e devem ser pagas como extras: {{classes}}.',
    en: 'They were not used in time, and are owed as overtime: {{classes}}.',
  },
  pay: { pt: 'Registrar pagamento', en: 'Record a payout' },
  holdings: { pt: 'O que compõe o saldo', en: 'What the balance holds' },
  creditAt: { pt: 'Crédito a {{rate}}', en: 'Credit at {{rate}}' },
  restDayCreditAt: { pt: 'Feriados e folgas a {{rate}}', en: 'Holidays and rest days at {{rate}}' },
  dueCredit: { pt: 'Vencido, a pagar', en: 'Due for payout' },
  debt: { pt: 'Saldo devedor', en: 'Hours owed' },
  restDayHint: {
    pt: 'O crédito de feriados e folgas só é usado por um dia inteiro de folga, nunca por atrasos ou faltas.',
    en: 'Holiday and rest-day credit is used only by a whole day off, never by lateness or absence.',
  },
  cap: {
    pt: 'O teto do banco é de {{time}}; as extras que passam dele são pagas.',
    en: 'The bank’s cap is {{time}}; overtime past it is paid.',
  },
  expiries: { pt: 'Próximos vencimentos', en: 'What expires when' },
  expiringSoon: { pt: '{{time}} em até {{days}} dias', en: '{{time}} within {{days}} days' },
  expiriesHint: {
    pt: 'O crédito que não for compensado até vencer é pago como hora extra.',
    en: 'Credit that is not used before it expires is paid as overtime.',
  },
  byDate: { pt: 'Ver por dia', en: 'Show by day' },
  byMonth: { pt: 'Ver por mês', en: 'Show by month' },
  statement: { pt: 'Extrato', en: 'Statement' },
  empty: { pt: 'Nenhum lançamento ainda', en: 'No entries yet' },
  emptyHint: {
    pt: 'O saldo de cada dia entra aqui quando o dia termina.',
    en: 'Each day’s balance arrives here once the day is over.',
  },
  dailyCredit: { pt: 'Crédito do dia', en: 'Day’s credit' },
  dailyDebit: { pt: 'Débito do dia', en: 'Day’s debit' },
  'origin.adjustment': originNames.adjustment,
  'origin.opening': originNames.opening,
  'origin.payout': originNames.payout,
  'origin.deduction': originNames.deduction,
  'origin.transfer': originNames.transfer,
  'origin.forgiveness': originNames.forgiveness,
  balanceAfter: { pt: 'Saldo {{balance}}', en: 'Balance {{balance}}' },
  closedWith: {
    pt: 'O período até {{date}} foi fechado com saldo de {{balance}}. A diferença, de {{change}}, vem de um mês anterior alterado depois.',
    en: 'The period to {{date}} was closed at {{balance}}. The difference, {{change}}, comes from an earlier month that changed afterwards.',
  },

  add: { pt: 'Novo lançamento', en: 'New entry' },
  entryIntro: {
    pt: 'Um lançamento não pode ser editado nem apagado. Para desfazer um engano, lance um ajuste.',
    en: 'An entry cannot be edited or removed. To undo a mistake, post an adjustment.',
  },
  kind: { pt: 'Tipo', en: 'Kind' },
  'about.adjustment': {
    pt: 'Soma ou retira horas do banco.',
    en: 'Adds hours to the bank or takes them out.',
  },
  'about.opening': {
    pt: 'Traz o saldo do sistema anterior.',
    en: 'Brings the balance over from a previous system.',
  },
  'about.payout': {
    pt: 'Tira horas do banco e as envia à folha como extras.',
    en: 'Takes hours out of the bank and sends them to payroll as overtime.',
  },
  'about.deduction': {
    pt: 'Quita o saldo devedor e o envia à folha para desconto.',
    en: 'Clears hours owed and sends them to payroll to be deducted.',
  },
  'about.forgiveness': {
    pt: 'Quita o saldo devedor sem descontar nada.',
    en: 'Clears hours owed, and deducts nothing.',
  },
  owed: { pt: 'O saldo devedor hoje é de {{time}}.', en: 'The debt today is {{time}}.' },
  'restDay.credit': { pt: 'Horas de feriado ou folga', en: 'Holiday or rest-day hours' },
  'restDay.debit': {
    pt: 'Pode usar crédito de feriados e folgas',
    en: 'May use holiday and rest-day credit',
  },
  amount: { pt: 'Quantidade', en: 'Amount' },
  direction: { pt: 'Crédito ou débito', en: 'Credit or debit' },
  credit: { pt: 'Crédito', en: 'Credit' },
  debit: { pt: 'Débito', en: 'Debit' },
  hours: { pt: 'Horas', en: 'Hours' },
  minutes: { pt: 'Minutos', en: 'Minutes' },
  payable: {
    pt: 'Há {{payable}} de crédito hoje. As horas vencidas ({{due}}) são pagas primeiro.',
    en: 'The bank holds {{payable}} of credit today. What is due ({{due}}) is paid first.',
  },
  overtimeClass: { pt: 'Adicional, se vier a ser pago', en: 'Premium, should it be paid out' },
  details: { pt: 'Detalhes', en: 'Details' },
  date: { pt: 'Data', en: 'Date' },
  expiresOn: { pt: 'Vencimento', en: 'Expiry' },
  expiresOnHint: {
    pt: 'Em branco, vale o prazo normal do banco.',
    en: 'If left blank, it follows the bank’s usual term.',
  },
  reason: { pt: 'Motivo', en: 'Reason' },
  post: { pt: 'Lançar', en: 'Post' },
  posted: { pt: 'Lançamento registrado', en: 'Entry posted' },
});
