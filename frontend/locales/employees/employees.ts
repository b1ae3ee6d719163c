import { defineTexts } from '../texts';

export const employeeTexts = defineTexts('employees', {
  intro: {
    pt: 'Quem bate ponto na empresa.',
    en: 'Everyone whose hours the company records.',
  },
  add: { pt: 'Novo colaborador', en: 'New employee' },
  empty: { pt: 'Nenhum colaborador ainda', en: 'No employees yet' },
  search: { pt: 'Buscar por nome, matrícula ou CPF', en: 'Search by name, registration or CPF' },
  leavers: { pt: 'Desligados', en: 'Deactivated' },
  'column.registration': { pt: 'Matrícula', en: 'Registration' },
  'column.hiredOn': { pt: 'Admissão', en: 'Hired' },
  notStarted: { pt: 'Ponto não iniciado', en: 'Not started' },
  identity: { pt: 'Identificação', en: 'Identity' },
  name: { pt: 'Nome completo', en: 'Full name' },
  cpf: { pt: 'CPF', en: 'CPF' },
  pis: { pt: 'PIS', en: 'PIS' },
  registration: { pt: 'Matrícula', en: 'Registration number' },
  showAll: { pt: 'Nascimento, sexo e regime', en: 'Birth date, sex and regime' },
  birthDateHint: {
    pt: 'Para alertar sobre trabalho noturno de menores.',
    en: 'To warn of night work by a minor.',
  },
  sexHint: {
    pt: 'Para alertar sobre a folga quinzenal aos domingos.',
    en: 'To warn when a fortnightly Sunday off is due.',
  },
  notGiven: { pt: 'Não informado', en: 'Not given' },
  regimeHint: {
    pt: 'Sem banco de horas, e horas extras geram alerta.',
    en: 'No time bank, and overtime raises a warning.',
  },
  work: { pt: 'Trabalho', en: 'Work' },
  hiredOn: { pt: 'Data de admissão', en: 'Hiring date' },
  trackedFrom: { pt: 'Início do controle', en: 'Track from' },
  trackedFromHint: {
    pt: 'Em branco, vale o dia da primeira marcação.',
    en: 'If left blank, it is the day of the first punch.',
  },
  noShift: { pt: 'Sem escala', en: 'No shift' },
  shiftHint: {
    pt: 'Sem escala, não há horas previstas, faltas nem banco.',
    en: 'With no shift there is no expected time, absence or bank.',
  },
  effectiveFrom: { pt: 'Mudança vale a partir de', en: 'Change applies from' },
  effectiveFromHint: {
    pt: 'Os dias anteriores ficam como estão.',
    en: 'Earlier days stay as they are.',
  },
  access: { pt: 'Acesso', en: 'Access' },
  email: { pt: 'E-mail', en: 'E-mail' },
  role: { pt: 'Perfil', en: 'Role' },
  'role.employee': {
    pt: 'Bate ponto e vê só os próprios registros.',
    en: 'Punches, and sees only their own records.',
  },
  'role.manager': {
    pt: 'Também acompanha e aprova as equipes que lidera.',
    en: 'Also follows and approves the teams that they manage.',
  },
  'role.admin': { pt: 'Vê e configura a empresa toda.', en: 'Sees and sets up the whole company.' },
  'emailHint.none': {
    pt: 'Recebe o convite e os comprovantes. Sem e-mail, a pessoa entra com o CPF.',
    en: 'The invite and receipts go here. Without one, they sign in with their CPF.',
  },
  'emailHint.cpf': {
    pt: 'Recebe os comprovantes. A pessoa continua entrando com o CPF.',
    en: 'Receipts go here. They still sign in with their CPF.',
  },
  'emailHint.email': {
    pt: 'Alterá-lo aqui não muda o e-mail da conta, que recebe os comprovantes.',
    en: 'This does not change their account’s e-mail, where receipts go.',
  },
  nextMove: {
    pt: 'Há uma mudança de equipe, escala, acordo ou regime agendada para {{date}}. Ela está na linha do tempo da pessoa.',
    en: 'A change of team, shift, agreement or regime is set for {{date}}. It is on their timeline.',
  },
  personalData: { pt: 'Dados pessoais', en: 'Personal data' },
  personalDataHint: {
    pt: 'Tudo o que a empresa guarda sobre esta pessoa, para entregar quando ela pedir.',
    en: 'All that the company holds about this person, to hand over when they ask.',
  },
  downloadData: { pt: 'Baixar os dados', en: 'Download the data' },

  import: { pt: 'Importar', en: 'Import' },
  export: { pt: 'Exportar', en: 'Export' },
  allShifts: { pt: 'Todas as escalas', en: 'All shifts' },
  'only.no-account': { pt: 'Ainda sem acesso', en: 'Not signed in yet' },
  'only.mail-refused': { pt: 'Com e-mail recusado', en: 'With e-mail refused' },
  'only.not-started': { pt: 'Ponto não iniciado', en: 'Not started yet' },
  select: { pt: 'Selecionar {{name}}', en: 'Select {{name}}' },
  selectAll: { pt: 'Selecionar todos', en: 'Select everyone' },
  selectMatching: { pt: 'Selecionar todos deste filtro', en: 'Select all that match' },

  'signIn.none': { pt: 'Sem acesso ao app', en: 'No app access' },
  'signIn.invited': { pt: 'Convite pendente', en: 'Invite pending' },
  'signIn.code_issued': { pt: 'Código pendente', en: 'Code pending' },
  'signIn.email': { pt: 'Entra com o e-mail', en: 'Signs in by e-mail' },
  'signIn.cpf': { pt: 'Entra com o CPF', en: 'Signs in by CPF' },
  'about.invite': {
    pt: 'Envie o convite para que a pessoa crie a senha.',
    en: 'Send the invite so that they can choose a password.',
  },
  'about.code': {
    pt: 'Quem não tem e-mail cria a senha com um código de ativação.',
    en: 'Someone with no e-mail chooses a password with an activation code.',
  },
  'about.invited': {
    pt: 'Enviado em {{date}}. O link vale por 7 dias.',
    en: 'Sent on {{date}}. The link lasts 7 days.',
  },
  'about.code_issued': {
    pt: 'O código ainda não foi usado. Gerar outro cancela o anterior.',
    en: 'The code has not been used yet. Making another cancels it.',
  },
  'about.cpf': {
    pt: 'Esqueceu a senha? Um novo código de ativação a redefine.',
    en: 'Forgotten password? A new activation code resets it.',
  },
  'about.email': {
    pt: 'Se esquecer a senha, a própria pessoa a redefine na tela de login.',
    en: 'If they forget their password, they can reset it on the sign-in screen.',
  },
  'next.invite': { pt: 'Enviar convite', en: 'Send the invite' },
  'next.invited': { pt: 'Reenviar convite', en: 'Send it again' },
  'next.code': { pt: 'Gerar código de ativação', en: 'Make an activation code' },
  'next.code_issued': { pt: 'Gerar outro código', en: 'Make another code' },
  'next.cpf': { pt: 'Gerar novo código', en: 'Make a new code' },
  printCode: { pt: 'Imprimir um novo código', en: 'Print a new code' },
  inviteSent: { pt: 'O convite está sendo enviado', en: 'The invite is being sent' },
  mailRefused: { pt: 'E-mail recusado', en: 'E-mail refused' },
  'mailRefused.typed': {
    pt: 'A mensagem para {{address}} foi recusada em {{date}}. Confira o endereço e corrija-o, se for o caso.',
    en: 'The message to {{address}} was refused on {{date}}. Check the address, and correct it if need be.',
  },
  'mailRefused.account': {
    pt: 'A mensagem para {{address}} foi recusada em {{date}}. Peça à pessoa que verifique a caixa de e-mail. Os comprovantes continuam no aplicativo.',
    en: 'The message to {{address}} was refused on {{date}}. Ask them to check their mailbox. Their receipts are still in the app.',
  },

  leave: { pt: 'Desligar', en: 'Deactivate' },
  leaveTitle: { pt: 'Desligar {{name}}?', en: 'Deactivate {{name}}?' },
  leaveText: {
    pt: 'Depois do último dia, não há horas previstas, e o crachá e o PIN deixam de funcionar. O histórico é mantido.',
    en: 'After the last day no time is expected, and their badge and PIN stop working. Their history is kept.',
  },
  undoLeave: { pt: 'Reativar', en: 'Reactivate' },
  undoLeaveTitle: {
    pt: 'Desfazer o desligamento de {{name}}?',
    en: 'Undo the deactivation of {{name}}?',
  },
  undoLeaveText: {
    pt: 'Use só se o desligamento foi um engano: os dias desde então voltam a contar, e os que não têm marcação viram faltas. Para uma recontratação, cadastre um novo colaborador.',
    en: 'Only if it was a mistake: the days since then count again, and those with no punch become absences. To hire this person again, add a new employee.',
  },
  lastDay: { pt: 'Último dia de trabalho', en: 'Last day of work' },
  lastDayHint: {
    pt: 'O acesso ao aplicativo termina no fim desse dia de trabalho.',
    en: 'App access ends when that workday does.',
  },
  lastDayOn: { pt: 'Último dia: {{date}}', en: 'Last day: {{date}}' },
  statementIntro: {
    pt: 'As horas do último período e o saldo do banco, para a rescisão.',
    en: 'The last period’s hours and the bank’s balance, for the final pay.',
  },
  employedBetween: {
    pt: 'Na empresa de {{from}} a {{to}}',
    en: 'Employed from {{from}} to {{to}}',
  },
  payCredit: {
    pt: 'O crédito é pago como hora extra na rescisão.',
    en: 'Credit is paid as overtime on leaving.',
  },
  downloadPdf: { pt: 'Baixar PDF', en: 'Download the PDF' },
});
