import { defineTexts } from './texts';

export const employeeTexts = defineTexts('employees', {
  intro: {
    pt: 'Quem bate ponto na empresa, com a sua equipe e a sua escala.',
    en: 'Who punches in the company, with their team and shift.',
  },
  add: { pt: 'Novo colaborador', en: 'New employee' },
  empty: { pt: 'Nenhum colaborador ainda', en: 'No employees yet' },
  search: { pt: 'Buscar por nome, matrícula ou CPF', en: 'Search by name, registration or CPF' },
  notStarted: { pt: 'Ainda não começou', en: 'Not started' },
  identity: { pt: 'Identificação', en: 'Identity' },
  name: { pt: 'Nome completo', en: 'Full name' },
  cpf: { pt: 'CPF', en: 'CPF' },
  pis: { pt: 'PIS', en: 'PIS' },
  registration: { pt: 'Matrícula', en: 'Registration number' },
  work: { pt: 'Trabalho', en: 'Work' },
  hiredOn: { pt: 'Data de admissão', en: 'Hiring date' },
  trackedFrom: { pt: 'Controlar a partir de', en: 'Track from' },
  trackedFromHint: {
    pt: 'Em branco, vale o dia do primeiro ponto.',
    en: 'Left empty, it is the day of the first punch.',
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
  emailHint: {
    pt: 'Recebe o convite e os comprovantes.',
    en: 'It receives the invite and the receipts.',
  },
  role: { pt: 'Perfil', en: 'Role' },
});
