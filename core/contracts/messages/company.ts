import type { Catalogue } from './catalogue';

export const companyMessages = {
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
  cnpj_taken: {
    status: 409,
    pt: 'Este CNPJ já está cadastrado.',
    en: 'This CNPJ is already registered.',
  },
  team_in_use: {
    status: 409,
    pt: 'Ainda há pessoas nesta equipe ({count}). Transfira-as antes de desativá-la.',
    en: 'This team still has people in it ({count}). Move them before deactivating it.',
  },
  position_in_use: {
    status: 409,
    pt: 'Ainda há pessoas neste cargo ({count}). Troque o cargo delas antes de desativá-lo.',
    en: 'People still hold this position ({count}). Change theirs before deactivating it.',
  },
} satisfies Catalogue;
