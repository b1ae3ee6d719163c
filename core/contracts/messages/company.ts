import type { Catalogue } from './catalogue';
import { importMessages } from './employee-import';

export const companyMessages = {
  ...importMessages,
  nothing_to_move: { pt: 'Escolha uma equipe ou uma escala.', en: 'Choose a team or a shift.' },
  nobody_to_activate: {
    status: 409,
    pt: 'O código de ativação é para quem trabalha aqui e não tem e-mail. Quem tem e-mail entra pelo convite.',
    en: 'An activation code is for current staff without an e-mail. Those who have one join by invite.',
  },
  invalid_activation: {
    pt: 'Os dados não conferem, ou o código já foi usado ou expirou. Confira ou peça um novo ao RH.',
    en: 'These details do not match, or the code was used or has expired. Check them or ask HR for a new one.',
  },
  already_admin: {
    status: 409,
    pt: 'Esta pessoa já administra a empresa.',
    en: 'This person is already an admin of the company.',
  },
  admin_is_employee: {
    status: 409,
    pt: 'Esta pessoa é colaboradora. Mude o perfil de acesso no cadastro dela.',
    en: 'This person is an employee. Change the access role in their record.',
  },
  not_a_leaver: {
    status: 409,
    pt: 'O demonstrativo final só existe para quem foi desligado.',
    en: 'Only someone who has left has a final statement.',
  },
} satisfies Catalogue;
