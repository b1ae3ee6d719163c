import type { Catalogue } from './catalogue';

export const terminalMessages = {
  invalid_terminal_credential: {
    status: 401,
    pt: 'Esta credencial não confere, já foi usada ou expirou. Gere outra em Terminais.',
    en: 'This credential is wrong, was already used or has expired. Issue a new one in Terminals.',
  },
  terminal_revoked: {
    status: 409,
    pt: 'Este terminal está revogado. Reative-o antes de gerar uma credencial.',
    en: 'This terminal is revoked. Reactivate it before issuing a credential.',
  },
} satisfies Catalogue;
