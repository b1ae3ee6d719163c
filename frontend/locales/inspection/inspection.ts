import { defineTexts } from '../texts';

export const inspectionTexts = defineTexts('inspection', {
  intro: {
    pt: 'Os arquivos que a fiscalização do trabalho pede, nos leiautes da Portaria 671.',
    en: 'The files that a labour inspector asks for, in the layouts of Portaria 671.',
  },
  managerIntro: {
    pt: 'Espelhos e marcações das suas equipes. Os arquivos da empresa toda ficam com o administrador.',
    en: 'Your teams’ mirrors and punches. Company-wide files are for admins.',
  },
  period: { pt: 'Período', en: 'Period' },
  from: { pt: 'De', en: 'From' },
  to: { pt: 'Até', en: 'To' },
  lastMonth: { pt: 'Mês passado', en: 'Last month' },
  thisMonth: { pt: 'Este mês', en: 'This month' },
  twelveMonths: { pt: '12 meses', en: '12 months' },
  file: { pt: 'Arquivo', en: 'File' },
  people: { pt: 'Pessoas', en: 'People' },
  everyone: { pt: 'Todos', en: 'Everyone' },
  download: { pt: 'Gerar e baixar', en: 'Create and download' },
  writing: { pt: 'Gerando o arquivo', en: 'Creating the file' },

  'name.pack': { pt: 'Pacote completo', en: 'Whole inspection pack' },
  'about.pack': {
    pt: 'AFD, AEJ e o espelho de cada colaborador, em um só ZIP.',
    en: 'The AFD, the AEJ and everyone’s mirror, in one zip.',
  },
  'name.mirrors': { pt: 'Espelhos de ponto', en: 'Mirrors' },
  'about.mirrors': {
    pt: 'Um PDF por pessoa: de todos, ou de quem você escolher abaixo.',
    en: 'A PDF for each person: everyone, or those you choose below.',
  },
  'name.afd': { pt: 'AFD (Arquivo Fonte de Dados)', en: 'AFD (source data file)' },
  'about.afd': {
    pt: 'As marcações originais. Deve ser entregue ao fiscal na hora.',
    en: 'The original punches. An inspector must get it at once.',
  },
  'name.aej': { pt: 'AEJ (Arquivo Eletrônico de Jornada)', en: 'AEJ (working time file)' },
  'about.aej': {
    pt: 'A jornada tratada, com correções, faltas e banco de horas.',
    en: 'Treated time, with corrections, absences and the time bank.',
  },
  'name.extract': { pt: 'Extrato no leiaute do AFD', en: 'Extract in the AFD layout' },
  'about.extract': {
    pt: 'Só as marcações de quem você escolher. Não substitui o AFD.',
    en: 'Only the punches of those you choose. It does not replace the AFD.',
  },
  'name.afd1510': { pt: 'AFD da Portaria 1510', en: 'AFD of Portaria 1510' },
  'about.afd1510': {
    pt: 'O leiaute antigo, para sistemas de folha que ainda o pedem.',
    en: 'The old layout, for payroll software that still asks for it.',
  },

  'gap.unsigned': {
    pt: 'Os arquivos saem sem assinatura digital.',
    en: 'Files are issued unsigned.',
  },
  'gap.untrusted_certificate': {
    pt: 'O certificado das assinaturas não é da ICP-Brasil.',
    en: 'The signing certificate is not from ICP-Brasil.',
  },
  'gap.unregistered': {
    pt: 'O programa está sem registro no INPI.',
    en: 'The program has no INPI registration.',
  },
  'gap.no_developer': {
    pt: 'O desenvolvedor não foi informado.',
    en: 'The developer is not named.',
  },
  seeGaps: { pt: 'Ver o que falta', en: 'See what is missing' },
  withoutPosition_one: { pt: '{{count}} pessoa sem cargo', en: '{{count}} person has no position' },
  withoutPosition_other: {
    pt: '{{count}} pessoas sem cargo',
    en: '{{count}} people have no position',
  },
  withoutPositionHint: {
    pt: 'O espelho deve trazer o cargo (Portaria 671, art.\u00a084). Falta o de {{names}}',
    en: 'A mirror must give the position (Portaria 671, art.\u00a084). It is missing for {{names}}',
  },
  incompleteDays_one: { pt: '{{count}} dia incompleto', en: '{{count}} incomplete day' },
  incompleteDays_other: { pt: '{{count}} dias incompletos', en: '{{count}} incomplete days' },
  incompleteDaysHint: {
    pt: 'O fiscal espera marcações aos pares. Falta uma para {{names}}',
    en: 'An inspector expects punches in pairs. One is missing for {{names}}',
  },
});
