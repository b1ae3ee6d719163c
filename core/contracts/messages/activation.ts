import type { Catalogue } from './catalogue';

export const activationMessages = {
  nobody_to_activate: {
    status: 409,
    pt: 'O código de ativação é para quem trabalha aqui e não tem e-mail. Quem tem e-mail entra pelo convite.',
    en: 'An activation code is for current staff without an e-mail. Those who have one join by invite.',
  },
  invalid_activation: {
    pt: 'Os dados não conferem, ou o código já foi usado ou expirou. Confira ou peça um novo ao RH.',
    en: 'These details do not match, or the code was used or has expired. Check them or ask HR for a new one.',
  },
} satisfies Catalogue;
