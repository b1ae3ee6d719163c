import { defineTexts } from './texts';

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
});
