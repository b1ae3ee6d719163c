import type { Catalogue } from './catalogue';

export const employeeMessages = {
  cpf_taken: {
    status: 409,
    pt: 'Outro colaborador já tem este CPF.',
    en: 'Another employee already has this CPF.',
  },
  pis_taken: {
    status: 409,
    pt: 'Outro colaborador já tem este PIS.',
    en: 'Another employee already has this PIS.',
  },
  registration_taken: {
    status: 409,
    pt: 'Outro colaborador já tem esta matrícula.',
    en: 'Another employee already has this registration number.',
  },
  employee_email_taken: {
    status: 409,
    pt: 'Outro colaborador já usa este e-mail.',
    en: 'Another employee already uses this e-mail.',
  },
  tag_taken: {
    status: 409,
    pt: 'Este crachá NFC já é de outro colaborador.',
    en: 'This NFC tag already belongs to another employee.',
  },
  before_hiring: {
    pt: 'A data não pode ser anterior à admissão.',
    en: 'The date cannot be before the hiring date.',
  },
  born_after_hiring: {
    pt: 'O nascimento deve ser anterior à admissão. Confira o ano.',
    en: 'The birth date must come before the hiring date. Check the year.',
  },
  tracked_too_early: {
    pt: 'O início do controle recua no máximo {years} anos. Use {earliest:date} ou uma data posterior.',
    en: 'Tracking goes back {years} years at most. Use {earliest:date} or a later date.',
  },
  last_day_while_active: {
    pt: 'O último dia só vale para quem é desligado.',
    en: 'A last day goes with deactivating the employee.',
  },
  last_day_required: { pt: 'Informe o último dia de trabalho.', en: 'Give the last day of work.' },
  cannot_invite: {
    status: 409,
    pt: 'Só é possível convidar quem está ativo, tem e-mail e ainda não tem conta.',
    en: 'Only an active employee with an e-mail and no account can be invited.',
  },
  no_login: {
    status: 409,
    pt: 'Este colaborador não tem conta vinculada.',
    en: 'No account is linked to this employee.',
  },
  nothing_to_move: { pt: 'Escolha uma equipe ou uma escala.', en: 'Choose a team or a shift.' },
  not_a_leaver: {
    status: 409,
    pt: 'O demonstrativo final só existe para quem foi desligado.',
    en: 'Only someone who has left has a final statement.',
  },
  no_badges: {
    pt: 'Não há nenhum colaborador ativo nesta seleção.',
    en: 'There is no active employee in this selection.',
  },
  too_many_badges: {
    pt: 'Um arquivo leva até {limit} crachás. Imprima por equipe ou selecione menos pessoas.',
    en: 'One file holds up to {limit} badges. Print by team, or select fewer people.',
  },
} satisfies Catalogue;
