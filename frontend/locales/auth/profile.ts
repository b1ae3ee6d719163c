import { defineTexts } from '../texts';

export const profileTexts = defineTexts('profile', {
  preferences: { pt: 'Preferências', en: 'Preferences' },
  language: { pt: 'Idioma', en: 'Language' },
  'language.pt': { pt: 'Português', en: 'Português' },
  'language.en': { pt: 'English', en: 'English' },
  theme: { pt: 'Tema', en: 'Theme' },
  'theme.system': { pt: 'Automático', en: 'Automatic' },
  'theme.light': { pt: 'Claro', en: 'Light' },
  'theme.dark': { pt: 'Escuro', en: 'Dark' },
  password: { pt: 'Senha', en: 'Password' },
  currentPassword: { pt: 'Senha atual', en: 'Current password' },
  newPassword: { pt: 'Nova senha', en: 'New password' },
  newPasswordHint: {
    pt: 'Pelo menos 8 caracteres. Os outros aparelhos terão de entrar de novo.',
    en: 'At least 8 characters. Other devices will have to sign in again.',
  },
  changePassword: { pt: 'Alterar a senha', en: 'Change the password' },
  passwordChanged: { pt: 'Senha alterada', en: 'Password changed' },
  ownData: { pt: 'Meus dados', en: 'My data' },
  ownDataHint: {
    pt: 'Uma cópia de tudo o que a empresa guarda sobre você: cadastro, marcações, fotos, localizações e solicitações.',
    en: 'A copy of all that the company holds about you: your record, punches, photos, locations and requests.',
  },
  downloadOwnData: { pt: 'Baixar meus dados', en: 'Download my data' },
  companyCode: { pt: 'Código da empresa: {{code}}', en: 'Company code: {{code}}' },
});
