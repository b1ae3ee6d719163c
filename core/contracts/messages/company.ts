import type { Catalogue } from './catalogue';

export const companyMessages = {
  already_admin: {
    status: 409,
    pt: 'Esta pessoa já administra a empresa.',
    en: 'This person is already an admin of the company.',
  },
  already_member: {
    status: 409,
    pt: 'Esta pessoa já tem acesso à empresa. Remova-o antes, ou use outro e-mail.',
    en: 'This person already has access to the company. Remove it first, or use another e-mail.',
  },
  admin_needs_second_factor: {
    status: 403,
    pt: 'Esta empresa exige a verificação em duas etapas dos administradores. Ative-a no seu perfil.',
    en: 'This company requires two-step verification of its admins. Turn it on in your profile.',
  },
  own_second_factor_first: {
    status: 409,
    pt: 'Ative antes a sua própria verificação em duas etapas, no seu perfil.',
    en: 'Turn on your own two-step verification first, in your profile.',
  },
  document_for_admins: {
    status: 403,
    pt: 'Nesta empresa, só os administradores abrem documentos médicos.',
    en: 'In this company, only admins open medical documents.',
  },
  leads_no_team: {
    pt: 'Só quem é gestor de uma equipe pode ter um substituto.',
    en: 'Only the manager of a team can have a deputy.',
  },
  own_deputy: {
    pt: 'Escolha outra pessoa como substituta.',
    en: 'Choose someone else as the deputy.',
  },
  deputy_dates_over: { pt: 'Esta data já passou.', en: 'This date has passed.' },
  already_deputy: {
    status: 409,
    pt: 'Esta pessoa já é substituta em parte dessas datas.',
    en: 'This person is already the deputy on some of these dates.',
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
  employer_cpf_taken: {
    status: 409,
    pt: 'Já existe um empregador com este CPF.',
    en: 'An employer with this CPF is already registered.',
  },
  cnpj_and_cpf: {
    pt: 'Informe o CNPJ ou o CPF do empregador, não os dois.',
    en: 'Give the employer’s CNPJ or CPF, not both.',
  },
  invalid_caepf: {
    pt: 'CAEPF inválido. Confira os 14 dígitos.',
    en: 'Invalid CAEPF. Check the 14 digits.',
  },
  invalid_cno: {
    pt: 'CNO inválido. Confira os 12 dígitos.',
    en: 'Invalid CNO. Check the 12 digits.',
  },
  caepf_without_cpf: {
    pt: 'Só o empregador pessoa física tem CAEPF.',
    en: 'Only an individual employer has a CAEPF.',
  },
  caepf_and_cno: {
    pt: 'Informe o CAEPF ou o CNO: o AFD só tem lugar para um.',
    en: 'Give the CAEPF or the CNO: the AFD has room for only one.',
  },
  team_in_use: {
    status: 409,
    pt: 'Ainda há pessoas nesta equipe ({count}). Remaneje-as antes de desativá-la.',
    en: 'This team still has people in it ({count}). Move them before deactivating it.',
  },
  position_in_use: {
    status: 409,
    pt: 'Ainda há pessoas neste cargo ({count}). Troque o cargo delas antes de desativá-lo.',
    en: 'People still hold this position ({count}). Change theirs before deactivating it.',
  },
} satisfies Catalogue;
