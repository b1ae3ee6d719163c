import type { Catalogue } from './catalogue';

export const authMessages = {
  invalid_credentials: {
    status: 401,
    pt: 'Os dados de acesso não conferem. Confira e tente de novo.',
    en: 'These sign-in details do not match. Check them and try again.',
  },
  employment_ended: {
    status: 401,
    pt: 'O seu vínculo com a empresa foi encerrado. Em caso de dúvida, fale com o RH.',
    en: 'Your employment has ended. If that is unexpected, contact the company.',
  },
  wrong_password: { pt: 'Esta não é a sua senha atual.', en: 'This is not your current password.' },
  second_factor_required: {
    status: 401,
    pt: 'Digite o código do seu app autenticador.',
    en: 'Enter the code from your authenticator app.',
  },
  // Not 401, at which a signed-in caller would refresh and send the code again.
  wrong_second_factor: {
    status: 403,
    pt: 'Código incorreto. Confira e tente de novo.',
    en: 'This code is not right. Check it and try again.',
  },
  second_factor_used: {
    status: 403,
    pt: 'Este código já foi usado. Espere o app mostrar o próximo.',
    en: 'This code was already used. Wait for the app to show the next one.',
  },
  email_unproven: {
    status: 409,
    pt: 'Confirme seu e-mail antes de ativar a verificação em duas etapas.',
    en: 'Confirm your e-mail before turning two-step verification on.',
  },
  second_factor_already_on: {
    status: 409,
    pt: 'A verificação em duas etapas já está ativada. Para ter novos códigos, desative e ative de novo.',
    en: 'Two-step verification is already on. For new codes, turn it off and on again.',
  },
  common_password: {
    pt: 'Esta senha é muito comum e fácil de adivinhar. Escolha outra.',
    en: 'This password is very common and easy to guess. Choose another.',
  },
  email_taken: {
    status: 409,
    pt: 'Já existe uma conta com este e-mail. Entre ou redefina a senha.',
    en: 'This e-mail already has an account. Sign in or reset its password.',
  },
  sign_up_closed: {
    status: 403,
    pt: 'Este servidor só aceita contas por convite.',
    en: 'This server only takes accounts by invitation.',
  },
  invalid_code: {
    pt: 'Este link ou código já foi usado ou expirou. Peça um novo.',
    en: 'This link or code was already used or has expired. Ask for a new one.',
  },
  already_employed: {
    status: 409,
    pt: 'Sua conta já está ligada a outro colaborador desta empresa.',
    en: 'Your account is already linked to another employee of this company.',
  },
  last_admin: {
    status: 409,
    pt: 'A empresa precisa de pelo menos um administrador.',
    en: 'The company needs at least one admin.',
  },
} satisfies Catalogue;
