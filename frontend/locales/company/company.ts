import { defineTexts } from '../texts';

export const companyTexts = defineTexts('company', {
  intro: {
    pt: 'Os dados desta empresa, as filiais e quem tem acesso.',
    en: 'This company’s details, its branches and who has access.',
  },
  editDetails: { pt: 'Editar os dados da empresa', en: 'Edit the company’s details' },
  code: { pt: 'Código da empresa', en: 'Company code' },
  codeHint: {
    pt: 'Quem não tem e-mail entra com este código, o CPF e a senha.',
    en: 'People with no e-mail sign in with this code, their CPF and their password.',
  },

  branches: { pt: 'Matriz e filiais', en: 'Branches' },
  branchesHint: {
    pt: 'Cada CNPJ tem os seus colaboradores, feriados e arquivos de fiscalização.',
    en: 'Each CNPJ has its own employees, holidays and inspection files.',
  },
  current: { pt: 'Atual', en: 'Current' },
  open: { pt: 'Abrir', en: 'Open' },
  addBranch: { pt: 'Nova filial', en: 'New branch' },
  branchDetails: { pt: 'Dados da filial', en: 'The branch' },
  createBranch: { pt: 'Criar a filial', en: 'Create the branch' },
  branchCreated: {
    pt: 'Filial criada. Agora você está em {{name}}',
    en: 'Branch created. You are now in {{name}}',
  },
  copy: { pt: 'O que copiar', en: 'What to copy' },
  copyFrom: {
    pt: 'A cópia vem de {{name}} e depois segue independente.',
    en: 'The copy comes from {{name}} and is independent from then on.',
  },
  'copy.shifts': { pt: 'Escalas', en: 'Shifts' },
  'copy.shifts.hint': {
    pt: 'Só os horários. Marque depois o local da filial em cada uma.',
    en: 'Only their times. Set the branch’s own site on each afterwards.',
  },
  'copy.positions': { pt: 'Cargos', en: 'Positions' },
  'copy.positions.hint': { pt: 'Os que estão ativos.', en: 'The active ones.' },
  'copy.parameters': { pt: 'Parâmetros', en: 'Parameters' },
  'copy.parameters.hint': {
    pt: 'Tolerância, banco de horas, fechamento, motivos, foto e privacidade.',
    en: 'Tolerance, time bank, closing day, reasons, photo and privacy.',
  },
  'copy.holidays': { pt: 'Feriados', en: 'Holidays' },
  'copy.holidays.hint': {
    pt: 'Todos. Em outra cidade, revise depois os municipais e estaduais.',
    en: 'All of them. In another city, review the local ones afterwards.',
  },
  'copy.agreements': { pt: 'Acordos', en: 'Agreements' },
  'copy.agreements.hint': {
    pt: 'Os ativos, com as regras de hoje e as agendadas.',
    en: 'The active ones, with today’s rules and those scheduled.',
  },
  'copy.payroll': { pt: 'Configurações da folha', en: 'Payroll settings' },
  'copy.payroll.hint': {
    pt: 'Códigos das rubricas, formato das horas e leiautes. Informe depois o código da filial na folha.',
    en: 'Item codes, hour format and layouts. Enter the branch’s own company code afterwards.',
  },

  admins: { pt: 'Administradores e contadores', en: 'Admins and accountants' },
  adminsHint: {
    pt: 'Convide quem é de fora, como o contador. O perfil de um colaborador muda no cadastro dele.',
    en: 'Invite an outsider, such as your accountant. An employee’s role is set in their record.',
  },
  inviteAdmin: { pt: 'Convidar usuário externo', en: 'Invite an outsider' },
  'about.accountant': {
    pt: 'Consulta e exporta horas e folha. Não vê fotos, localizações nem documentos.',
    en: 'Reads and exports hours and payroll. Sees no photos, locations or documents.',
  },
  'about.admin': {
    pt: 'Vê e altera tudo nesta empresa.',
    en: 'Sees and changes everything in this company.',
  },
  you: { pt: 'Você', en: 'You' },
  invited: { pt: 'Convidado', en: 'Invited' },
  resend: { pt: 'Reenviar', en: 'Send again' },
  'end.invited': { pt: 'Revogar', en: 'Withdraw' },
  'end.invited.title': {
    pt: 'Revogar o convite de {{name}}?',
    en: 'Withdraw the invite to {{name}}?',
  },
  'end.invited.text': {
    pt: 'O link enviado por e-mail deixa de funcionar.',
    en: 'The link that was e-mailed stops working.',
  },
  'end.active': { pt: 'Remover', en: 'Remove' },
  'end.active.title': { pt: 'Remover {{name}}?', en: 'Remove {{name}}?' },
  'end.active.text': {
    pt: 'O acesso a esta empresa termina agora. O que a pessoa alterou continua no histórico.',
    en: 'Their access to this company ends now. What they changed stays in the log.',
  },

  policy: { pt: 'Segurança', en: 'Security' },
  medicalDocumentsForAdmins: {
    pt: 'Só administradores abrem documentos médicos',
    en: 'Only admins open medical documents',
  },
  'medicalDocumentsForAdmins.hint': {
    pt: 'O gestor continua vendo a solicitação e que há um anexo.',
    en: 'A manager still sees the request, and that it has a document.',
  },
  adminsNeedSecondFactor: {
    pt: 'Exigir verificação em duas etapas dos administradores',
    en: 'Require two-step verification of admins',
  },
  'adminsNeedSecondFactor.hint': {
    pt: 'Quem ainda não ativou continua entrando e batendo ponto, e volta a administrar ao ativar.',
    en: 'Those without it can still sign in and punch, and are admins again once they turn it on.',
  },
});
