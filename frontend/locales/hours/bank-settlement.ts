import { defineTexts } from '../texts';

export const settlementTexts = defineTexts('bank-settlement', {
  intro: {
    pt: 'Pague de uma vez os créditos do banco e decida o que fazer com os saldos devedores.',
    en: 'Pay what the bank owes in one step, and decide what becomes of debts.',
  },
  asOf: { pt: 'Saldos em {{date}}', en: 'Balances on {{date}}' },
  showEveryone: { pt: 'Ver todos', en: 'Show everyone' },
  monthClosed: {
    pt: 'Este mês está fechado. O que ficou pendente pode ser acertado em um mês aberto.',
    en: 'This month is closed. What is left can be settled in an open one.',
  },
  toCurrentMonth: { pt: 'Ir para o mês atual', en: 'Go to this month' },
  dueMin: { pt: 'Vencido', en: 'Overdue' },
  overCapMin: { pt: 'Acima do teto', en: 'Over the cap' },
  onLeavingMin: { pt: 'Na rescisão', en: 'On leaving' },
  debtMin: { pt: 'Saldo devedor', en: 'Debt' },
  paidMin: { pt: 'A pagar', en: 'To pay' },
  leftMin: { pt: 'Saldo final', en: 'Balance after' },
  hasLeft: { pt: 'Desligado', en: 'Has left' },
  'obstacle.settled_later': {
    pt: 'Banco acertado ou transferido em mês posterior',
    en: 'Settled or transferred in a later month',
  },
  'obstacle.period_closed': { pt: 'Mês fechado', en: 'The month is closed' },
  'obstacle.own_hours': {
    pt: 'Só outro administrador acerta o seu banco',
    en: 'Only another admin can settle your bank',
  },
  include: { pt: 'Incluir {{name}}', en: 'Include {{name}}' },
  includeAll: { pt: 'Incluir todos', en: 'Include everyone' },
  nothing: { pt: 'Nada a acertar', en: 'Nothing to settle' },
  'nothing.due': {
    pt: 'Não há horas vencidas, acima do teto ou de desligados, nem saldo devedor.',
    en: 'No hours are overdue, over the cap or a leaver’s, and there are no debts.',
  },
  'nothing.all': { pt: 'Todos os bancos estão zerados.', en: 'Every bank stands at zero.' },

  pay: { pt: 'O que pagar', en: 'What to pay' },
  'pay.due': { pt: 'Só o obrigatório', en: 'What is owed' },
  'pay.all': { pt: 'Todo o crédito', en: 'All credit' },
  'about.due': {
    pt: 'Horas vencidas, acima do teto e todo o crédito dos desligados.',
    en: 'Hours that are overdue or over the cap, and all of a leaver’s credit.',
  },
  'about.all': {
    pt: 'Também as horas que ainda poderiam virar folga.',
    en: 'Also the hours that could still be taken off.',
  },
  debts: { pt: 'O que fazer com os saldos devedores', en: 'What to do with debts' },
  'debts.carry': { pt: 'Manter', en: 'Carry' },
  'debts.forgive': { pt: 'Perdoar', en: 'Forgive' },
  'debts.deduct': { pt: 'Descontar', en: 'Deduct' },
  'about.carry': {
    pt: 'Ficam no banco, para compensar depois.',
    en: 'They stay in the bank, to be made up later.',
  },
  'about.forgive': {
    pt: 'São zerados para todos os selecionados, sem desconto.',
    en: 'They are cleared for everyone ticked, with no deduction.',
  },
  'about.deduct': {
    pt: 'Saem do salário de todos os selecionados. Exige cláusula em acordo coletivo.',
    en: 'They come out of the pay of everyone ticked. A collective agreement must allow it.',
  },

  people_one: { pt: '{{count}} pessoa', en: '{{count}} person' },
  people_other: { pt: '{{count}} pessoas', en: '{{count}} people' },
  'total.paidMin': { pt: 'pagamento de {{time}}', en: 'payout of {{time}}' },
  'total.forgivenMin': { pt: 'perdão de {{time}}', en: 'write-off of {{time}}' },
  'total.deductedMin': { pt: 'desconto de {{time}}', en: 'deduction of {{time}}' },
  settle: { pt: 'Acertar', en: 'Settle' },
  confirmTitle: { pt: 'Acertar o banco?', en: 'Settle the bank?' },
  confirmText: {
    pt: 'Folha: {{month}}. Você pode desfazer enquanto o mês estiver aberto.',
    en: 'It goes into the payroll of {{month}}. You can undo it while the month is open.',
  },
  confirm: { pt: 'Confirmar', en: 'Confirm' },
  reason: { pt: 'Motivo', en: 'Reason' },
  usualReason: { pt: 'Acerto do banco: {{month}}', en: 'Bank settlement: {{month}}' },
  settled: { pt: 'Banco acertado: {{totals}}', en: 'Bank settled: {{totals}}' },
  settledBy: { pt: 'Acertado por {{name}} em {{at}}.', en: 'Settled by {{name}} on {{at}}.' },
  undo: { pt: 'Desfazer', en: 'Undo' },
  undoTitle: { pt: 'Desfazer este acerto?', en: 'Undo this settlement?' },
  undoText: {
    pt: 'Créditos e débitos voltam ao banco como estavam. Se você já baixou o arquivo da folha, baixe-o de novo.',
    en: 'Credits and debts return to the bank as they were. If you have downloaded the payroll file, download it again.',
  },
  undone: { pt: 'Acerto desfeito', en: 'Settlement undone' },
});
