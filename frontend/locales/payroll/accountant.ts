import { defineTexts } from '../texts';

export const accountantTexts = defineTexts('accountant', {
  ready: { pt: '{{month}} está fechado', en: '{{month}} is closed' },
  'ready.why': {
    pt: 'Todas as equipes fecharam as horas. A folha já pode ser gerada.',
    en: 'Every team has closed its hours. Payroll can be exported.',
  },
  waiting: { pt: '{{month}} está em aberto', en: '{{month}} is still open' },
  'waiting.why': {
    pt: 'Equipes fechadas: {{closed}} de {{total}}. Até o fechamento, os totais são provisórios.',
    en: 'Teams closed: {{closed}} of {{total}}. Until then, the totals are provisional.',
  },
  empty: { pt: '{{month}} não tem horas', en: '{{month}} has no hours' },
  'empty.why': {
    pt: 'Ninguém trabalhava nesta empresa nesse mês.',
    en: 'Nobody worked for this company that month.',
  },
  openPayroll: { pt: 'Abrir a folha', en: 'Open payroll' },
  teams: { pt: 'Fechamento por equipe', en: 'Closing by team' },
  people: {
    pt: 'Pessoas com o mês fechado: {{closed}} de {{total}}',
    en: 'People closed: {{closed}} of {{total}}',
  },
  leavers: { pt: 'Desligamentos recentes', en: 'Recent leavers' },
  lastDay: { pt: 'Último dia: {{date}}', en: 'Last day: {{date}}' },
  shortcuts: { pt: 'Consultar e exportar', en: 'Read and export' },
  'about.Reports': {
    pt: 'Extras, faltas e banco, em Excel ou PDF',
    en: 'Overtime, absences and bank, in Excel or PDF',
  },
  'about.TeamMirrors': {
    pt: 'O mês de cada pessoa, dia a dia',
    en: 'Each person’s month, day by day',
  },
  'about.Bank': { pt: 'Saldos, vencimentos e pagamentos', en: 'Balances, expiries and payouts' },
  'about.Inspection': { pt: 'AFD, AEJ e todos os espelhos', en: 'AFD, AEJ and everyone’s mirrors' },
});
