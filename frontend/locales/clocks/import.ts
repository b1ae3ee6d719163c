import { defineTexts } from '../texts';

export const clockImportTexts = defineTexts('clock-import', {
  edit: { pt: 'Editar relógio', en: 'Edit the clock' },
  howTo: { pt: 'Como funciona', en: 'How it works' },
  'tip.export': {
    pt: 'Exporte o AFD do relógio, pelo pen drive ou pelo programa dele. Servem os leiautes das Portarias 671 e 1510 e do INMETRO, até 50\u00a0MB.',
    en: 'Export the clock’s AFD, to a memory stick or from its software. The layouts of Portarias 671 and 1510 and of INMETRO all work, up to 50\u00a0MB.',
  },
  'tip.people': {
    pt: 'Cada pessoa é reconhecida pelo CPF ou pelo PIS do cadastro.',
    en: 'Each person is matched by the CPF or PIS on their record.',
  },
  'tip.preview': {
    pt: 'Você confere o efeito nas horas antes de salvar.',
    en: 'You check the effect on people’s hours before anything is saved.',
  },
  'tip.again': {
    pt: 'Pode enviar sempre o arquivo inteiro: nenhuma marcação entra duas vezes.',
    en: 'Send the whole file every time if you like: no punch comes in twice.',
  },
  checking: { pt: 'Conferindo as marcações…', en: 'Checking the punches…' },
  saving: { pt: 'Salvando as marcações…', en: 'Saving the punches…' },

  previewOnly: {
    pt: 'Prévia: nenhuma marcação foi salva ainda',
    en: 'Preview: no punch is saved yet',
  },
  'outcome.added': { pt: 'Novas', en: 'New' },
  'outcome.repeated': { pt: 'Repetidas', en: 'Repeated' },
  'outcome.unmatched': { pt: 'Sem cadastro', en: 'Unmatched' },
  'outcome.refused': { pt: 'Recusadas', en: 'Refused' },
  from: { pt: 'Importar a partir de', en: 'Import from' },
  fromHint: {
    pt: 'Em branco, entram as marcações desde a admissão de cada pessoa.',
    en: 'Left blank, each person’s punches come in from their hiring date.',
  },
  fromUnfinished: {
    pt: 'Complete a data, ou apague-a, para importar.',
    en: 'Finish the date, or clear it, to import.',
  },
  effect: { pt: 'Efeito nas horas', en: 'Effect on hours' },
  questionTitle: { pt: 'É este o arquivo certo?', en: 'Is this the right file?' },
  'question.other_clock': {
    pt: 'Ele traz marcações de outro relógio, nº\u00a0{{serial}}.',
    en: 'It holds punches of another clock, no. {{serial}}.',
  },
  'question.other_employer': {
    pt: 'Ele é de outro empregador, {{employer}}.',
    en: 'It belongs to another employer, {{employer}}.',
  },
  acceptOthers: { pt: 'Importar mesmo assim', en: 'Import them anyway' },
  skipped_one: {
    pt: '{{number}} marcação anterior a essa data fica de fora.',
    en: '{{number}} punch from before that date is left out.',
  },
  skipped_other: {
    pt: '{{number}} marcações anteriores a essa data ficam de fora.',
    en: '{{number}} punches from before that date are left out.',
  },
  inClosedMonths_one: {
    pt: '{{number}} marcação é de um mês fechado. Ela fica guardada, mas só conta se o mês for reaberto.',
    en: '{{number}} punch is in a closed month. It is kept, but counts only if the month is reopened.',
  },
  inClosedMonths_other: {
    pt: '{{number}} marcações são de meses fechados. Elas ficam guardadas, mas só contam se o mês for reaberto.',
    en: '{{number}} punches are in closed months. They are kept, but count only if the month is reopened.',
  },
  started_one: {
    pt: 'Este arquivo inicia o controle de {{count}} pessoa',
    en: 'This file starts tracking {{count}} person',
  },
  started_other: {
    pt: 'Este arquivo inicia o controle de {{count}} pessoas',
    en: 'This file starts tracking {{count}} people',
  },
  startedHint: {
    pt: 'Dessa data em diante, um dia de trabalho sem marcação conta como falta.',
    en: 'From that date on, a workday with no punch counts as an absence.',
  },
  startedLater_one: {
    pt: '{{count}} pessoa tem marcações de antes do início do controle',
    en: '{{count}} person has punches from before their tracking began',
  },
  startedLater_other: {
    pt: '{{count}} pessoas têm marcações de antes do início do controle',
    en: '{{count}} people have punches from before their tracking began',
  },
  startedLaterHint: {
    pt: 'Elas ficam guardadas, sem gerar saldo. Para que contem, antecipe o início do controle no cadastro da pessoa.',
    en: 'They are kept, and earn no balance. To count them, set an earlier start of tracking on the person’s record.',
  },
  since: { pt: 'desde {{date}}', en: 'from {{date}}' },
  apply_one: { pt: 'Importar {{number}} marcação', en: 'Import {{number}} punch' },
  apply_other: { pt: 'Importar {{number}} marcações', en: 'Import {{number}} punches' },
  noteRead: { pt: 'Concluir leitura', en: 'Finish reading' },
  finished: { pt: 'Importação concluída', en: 'Import finished' },
  counted: {
    pt: 'As novas marcações já estão nos espelhos.',
    en: 'The new punches are in the mirrors.',
  },
  nothingNew: { pt: 'Nenhuma marcação foi incluída.', en: 'No punch was added.' },
});
