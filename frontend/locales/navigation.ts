import { defineTexts } from './texts';

export const navigationTexts = defineTexts('navigation', {
  menu: { pt: 'Menu principal', en: 'Main menu' },
  openMenu: { pt: 'Abrir o menu', en: 'Open the menu' },
  closeMenu: { pt: 'Fechar o menu', en: 'Close the menu' },
  account: { pt: 'Minha conta', en: 'My account' },
  signOut: { pt: 'Sair', en: 'Sign out' },
  switchCompany: { pt: 'Trocar para {{name}}', en: 'Switch to {{name}}' },
  darkTheme: { pt: 'Tema escuro', en: 'Dark theme' },
  lightTheme: { pt: 'Tema claro', en: 'Light theme' },
  pending_one: { pt: '{{label}}, {{count}} pendente', en: '{{label}}, {{count}} pending' },
  pending_other: { pt: '{{label}}, {{count}} pendentes', en: '{{label}}, {{count}} pending' },
  notices_zero: { pt: 'Avisos', en: 'Notices' },
  notices_one: { pt: 'Avisos, 1 novo', en: 'Notices, 1 new' },
  notices_other: { pt: 'Avisos, {{count}} novos', en: 'Notices, {{count}} new' },
  'group.personal': { pt: 'Meu ponto', en: 'My time' },
  'group.management': { pt: 'Gestão', en: 'Management' },
  'group.monthEnd': { pt: 'Fim do mês', en: 'Month end' },
  'group.records': { pt: 'Cadastros', en: 'Records' },
  'group.company': { pt: 'Administração', en: 'Administration' },
  secondFactor: { pt: 'Ative a verificação em duas etapas', en: 'Turn on two-step verification' },
  'secondFactor.why': {
    pt: 'Esta empresa exige isso dos administradores. Suas telas voltam assim que você ativar.',
    en: 'This company requires it of its admins. Your screens come back as soon as it is on.',
  },
  'secondFactor.action': { pt: 'Ativar no perfil', en: 'Go to my profile' },
});
