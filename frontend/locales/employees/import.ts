import { defineTexts } from '../texts';

export const importTexts = defineTexts('employee-import', {
  intro: {
    pt: 'Use a planilha que o RH já tem. Você confere tudo antes de salvar.',
    en: 'Use the spreadsheet that HR already has. You check everything before it is saved.',
  },
  sheetOf: { pt: 'Colaboradores de {{company}}', en: 'Employees of {{company}}' },
  limits: {
    pt: 'Excel (.xlsx) ou CSV, até 20.000 linhas e 10\u00a0MB',
    en: 'Excel (.xlsx) or CSV, up to 20,000 rows and 10\u00a0MB',
  },
  howTo: { pt: 'O que a planilha precisa ter', en: 'What the spreadsheet needs' },
  'tip.needed': {
    pt: 'Nome, CPF, matrícula e data de admissão, em qualquer ordem.',
    en: 'Name, CPF, registration number and hiring date, in any order.',
  },
  'tip.optional': {
    pt: 'Se quiser: equipe, cargo, escala, e-mail, PIS, PIN e saldo inicial do banco, como 12:30 ou -04:15.',
    en: 'If you like: team, position, shift, e-mail, PIS, PIN and opening bank balance, such as 12:30 or -04:15.',
  },
  'tip.created': {
    pt: 'Equipes e cargos novos são criados. As escalas já devem existir.',
    en: 'New teams and positions are created. Shifts must exist already.',
  },
  'tip.again': {
    pt: 'Quem já está cadastrado é reconhecido pelo CPF. Célula vazia não apaga nada.',
    en: 'People who are already here are recognised by CPF. An empty cell erases nothing.',
  },
  'template.xlsx': { pt: 'Modelo Excel', en: 'Excel template' },
  'template.csv': { pt: 'Modelo CSV', en: 'CSV template' },

  checking: { pt: 'Conferindo as linhas…', en: 'Checking the rows…' },
  saving: { pt: 'Salvando os colaboradores…', en: 'Saving the employees…' },

  previewOnly: { pt: 'Prévia: nada foi salvo ainda', en: 'Preview: nothing is saved yet' },
  imported: { pt: 'Importado', en: 'Imported' },
  sheet: { pt: 'Aba da planilha', en: 'Sheet' },
  columnsRead_one: { pt: '{{count}} coluna reconhecida.', en: '{{count}} column recognised.' },
  columnsRead_other: { pt: '{{count}} colunas reconhecidas.', en: '{{count}} columns recognised.' },
  columnsUnused: { pt: 'Fora da importação: {{headings}}.', en: 'Left out: {{headings}}.' },
  adjustColumns: { pt: 'Ajustar colunas', en: 'Match columns' },
  columnsTitle: { pt: 'Colunas da planilha', en: 'The spreadsheet’s columns' },
  columnsText: { pt: 'Diga o que há em cada coluna.', en: 'Say what each column holds.' },
  column: { pt: 'Coluna {{column}}', en: 'Column {{column}}' },
  example: { pt: 'Ex.: {{example}}', en: 'Such as {{example}}' },
  emptyColumn: { pt: 'Coluna vazia', en: 'Empty column' },
  skipColumn: { pt: 'Não importar', en: 'Leave out' },
  useColumns: { pt: 'Aplicar', en: 'Apply' },
  'question.dateOrder': { pt: 'Qual é a ordem das datas?', en: 'Which order do the dates use?' },
  'answer.day_first': { pt: 'Dia, mês, ano', en: 'Day, month, year' },
  'answer.day_first.example': { pt: '01/03/2027 é 1º de março.', en: '01/03/2027 is 1 March.' },
  'answer.month_first': { pt: 'Mês, dia, ano', en: 'Month, day, year' },
  'answer.month_first.example': {
    pt: '01/03/2027 é 3 de janeiro.',
    en: '01/03/2027 is 3 January.',
  },
  'question.balanceUnit': {
    pt: 'Qual é a unidade dos saldos?',
    en: 'What unit are the balances in?',
  },
  'answer.hours': { pt: 'Horas decimais', en: 'Decimal hours' },
  'answer.hours.example': { pt: '1,50 é uma hora e meia.', en: '1.50 is an hour and a half.' },
  'answer.minutes': { pt: 'Minutos', en: 'Minutes' },
  'answer.minutes.example': { pt: '90 é uma hora e meia.', en: '90 is an hour and a half.' },
  effectiveFrom: { pt: 'Mudanças valem a partir de', en: 'Moves apply from' },
  effectiveFromHint: {
    pt: 'Antes de {{date}}, cada pessoa fica na equipe e na escala em que estava.',
    en: 'Before {{date}}, everyone stays in the team and on the shift that they had.',
  },

  show: { pt: 'Linhas a mostrar', en: 'Rows to show' },
  'outcome.created_one': { pt: 'Novo', en: 'New' },
  'outcome.created_other': { pt: 'Novos', en: 'New' },
  'outcome.changed_one': { pt: 'Alterado', en: 'Changed' },
  'outcome.changed_other': { pt: 'Alterados', en: 'Changed' },
  'outcome.unchanged_one': { pt: 'Sem mudança', en: 'Unchanged' },
  'outcome.unchanged_other': { pt: 'Sem mudança', en: 'Unchanged' },
  'outcome.refused_one': { pt: 'Recusado', en: 'Refused' },
  'outcome.refused_other': { pt: 'Recusados', en: 'Refused' },
  noRows: { pt: 'Nenhuma linha neste grupo.', en: 'No rows in this group.' },
  row: { pt: 'Linha {{row}}', en: 'Row {{row}}' },
  noName: { pt: 'Sem nome', en: 'No name' },
  blank: { pt: '(vazio)', en: '(empty)' },
  change: { pt: 'de {{from}} para {{to}}', en: 'from {{from}} to {{to}}' },
  newTeams_one: { pt: 'Equipe nova: {{names}}', en: 'New team: {{names}}' },
  newTeams_other: {
    pt: '{{count}} equipes novas: {{names}}',
    en: '{{count}} new teams: {{names}}',
  },
  newPositions_one: { pt: 'Cargo novo: {{names}}', en: 'New position: {{names}}' },
  newPositions_other: {
    pt: '{{count}} cargos novos: {{names}}',
    en: '{{count}} new positions: {{names}}',
  },
  shiftless_one: {
    pt: '{{count}} pessoa fica sem escala, e sem horas previstas, até você definir uma.',
    en: '{{count}} person has no shift, and no expected time, until you give them one.',
  },
  shiftless_other: {
    pt: '{{count}} pessoas ficam sem escala, e sem horas previstas, até você definir uma.',
    en: '{{count}} people have no shift, and no expected time, until you give them one.',
  },
  fixRefused_one: {
    pt: 'A linha recusada fica de fora. Corrija-a e envie a planilha de novo: ninguém é duplicado.',
    en: 'The refused row is left out. Fix it and send the file again: nobody is added twice.',
  },
  fixRefused_other: {
    pt: 'As linhas recusadas ficam de fora. Corrija-as e envie a planilha de novo: ninguém é duplicado.',
    en: 'Refused rows are left out. Fix them and send the file again: nobody is added twice.',
  },
  invite_one: {
    pt: 'Convidar {{count}} pessoa por e-mail',
    en: 'Invite {{count}} person by e-mail',
  },
  invite_other: {
    pt: 'Convidar {{count}} pessoas por e-mail',
    en: 'Invite {{count}} people by e-mail',
  },
  onlyInvite: { pt: 'Enviar os convites', en: 'Send the invites' },
  apply_zero: { pt: 'Nada a importar', en: 'Nothing to import' },
  apply_one: { pt: 'Importar {{number}} pessoa', en: 'Import {{number}} person' },
  apply_other: { pt: 'Importar {{number}} pessoas', en: 'Import {{number}} people' },

  finished: { pt: 'Importação concluída', en: 'Import finished' },
  invited_one: { pt: '{{count}} convite sendo enviado.', en: '{{count}} invite being sent.' },
  invited_other: { pt: '{{count}} convites sendo enviados.', en: '{{count}} invites being sent.' },
  nextStep: {
    pt: 'Na lista, selecione as pessoas para definir a escala, convidar ou imprimir crachás e códigos de ativação.',
    en: 'On the list, select people to give them a shift, invite them, or print badges and activation codes.',
  },
  toEmployees: { pt: 'Ver colaboradores', en: 'See the employees' },
});
