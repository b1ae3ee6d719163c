import { defineTexts } from '../texts';

export const reportTexts = defineTexts('reports', {
  kind: { pt: 'Relatório', en: 'Report' },
  'about.attendance': {
    pt: 'Presenças, faltas e horas trabalhadas.',
    en: 'Days attended, absences and hours worked.',
  },
  'about.overtime': {
    pt: 'Horas além da jornada, e se foram para o banco ou para a folha.',
    en: 'Hours past the plan, and whether they went to the bank or to payroll.',
  },
  'about.absences': {
    pt: 'Faltas, abonos, folgas e férias, e o que é descontado na folha.',
    en: 'Absences, excuses, time off and vacations, and what payroll deducts.',
  },
  'about.bank': {
    pt: 'O saldo de cada pessoa, e o que já venceu e precisa ser pago.',
    en: 'Each person’s balance, and what has expired and must be paid.',
  },
  'about.performance': {
    pt: 'Pontualidade, atrasos e respeito aos limites legais.',
    en: 'Punctuality, lateness and keeping to the legal limits.',
  },
  'about.breaches': {
    pt: 'Limites legais descumpridos. Abra um número para ver os dias e as pessoas.',
    en: 'Legal limits that were broken. Open a figure for its days and people.',
  },
  range: { pt: '{{from}} a {{to}}', en: '{{from}} to {{to}}' },
  provisional: { pt: 'Provisório', en: 'Provisional' },
  final: { pt: 'Mês fechado', en: 'Month closed' },
  leftOn: { pt: 'último dia em {{date}}', en: 'last day {{date}}' },
  nobody: { pt: 'Nada a mostrar neste mês', en: 'Nothing to show for this month' },
  nobodyHint: {
    pt: 'Escolha outro mês ou outra equipe. Só aparece quem tinha vínculo no período.',
    en: 'Choose another month or team. Only people employed during it are listed.',
  },

  people_one: { pt: '{{count}} colaborador', en: '{{count}} employee' },
  people_other: { pt: '{{count}} colaboradores', en: '{{count}} employees' },

  byDay: { pt: 'Dia a dia', en: 'Day by day' },
  chart: { pt: 'Gráfico de barras por dia.', en: 'Bar chart by day.' },
  peak: {
    pt: '{{name}}: máximo de {{value}}, em {{date}}.',
    en: '{{name}}: at most {{value}}, on {{date}}.',
  },
  nothingToChart: {
    pt: 'Nada a mostrar nos dias já encerrados deste mês.',
    en: 'Nothing to show for the days of this month that are over.',
  },
  showNumbers: { pt: 'Ver números', en: 'Show numbers' },
  showChart: { pt: 'Ver gráfico', en: 'Show chart' },
  hours: { pt: '{{hours}} h', en: '{{hours}} h' },

  export: { pt: 'Exportar', en: 'Export' },
  exportTitle: { pt: 'Exportar o relatório', en: 'Export the report' },
  download: { pt: 'Baixar', en: 'Download' },
  continue: { pt: 'Continuar', en: 'Continue' },
  'as.xlsx': { pt: 'Excel', en: 'Excel' },
  'about.xlsx': {
    pt: 'A tabela, com horas e datas prontas para somar e filtrar.',
    en: 'The table, with hours and dates ready to add up and filter.',
  },
  leftOut_one: { pt: '{{count}} pessoa ficou de fora', en: '{{count}} person is left out' },
  leftOut_other: { pt: '{{count}} pessoas ficaram de fora', en: '{{count}} people are left out' },
  leftOutWhy_one: {
    pt: '{{names}} era da equipe neste período e hoje está em outra. Peça essas horas a um administrador.',
    en: '{{names}} was in the team in this period and is in another today. Ask an admin for those hours.',
  },
  leftOutWhy_other: {
    pt: '{{names}} eram da equipe neste período e hoje estão em outra. Peça essas horas a um administrador.',
    en: '{{names}} were in the team in this period and are in another today. Ask an admin for those hours.',
  },
  'as.pdf': { pt: 'PDF', en: 'PDF' },
  'about.pdf': {
    pt: 'A tabela com os totais, para imprimir ou enviar.',
    en: 'The table with its totals, to print or send.',
  },
  'as.csv': { pt: 'CSV', en: 'CSV' },
  'about.csv': {
    pt: 'A tabela em texto, com as horas em decimais.',
    en: 'The table as text, with decimal hours.',
  },
  'as.afd': { pt: 'Extrato no leiaute do AFD', en: 'AFD extract' },
  'about.afd': {
    pt: 'As marcações originais destas pessoas no período.',
    en: 'These people’s original punches in the period.',
  },
  'as.payroll': { pt: 'Arquivo da folha', en: 'Payroll file' },
  'about.payroll': {
    pt: 'Totais por rubrica, no leiaute do seu sistema de folha.',
    en: 'Totals by pay item, in your payroll system’s layout.',
  },
});
