import { defineTexts } from '../texts';

export const apiKeyTexts = defineTexts('api-keys', {
  keys: { pt: 'Chaves de API', en: 'API keys' },
  hint: {
    pt: 'Para um programa, como o de folha, buscar os dados sem usar a senha de ninguém.',
    en: 'For a program, such as payroll, to fetch the data without anyone’s password.',
  },
  add: { pt: 'Nova chave', en: 'New key' },
  name: { pt: 'Nome da chave', en: 'Name of the key' },
  nameHint: {
    pt: 'O que ela alterar aparece no histórico com este nome.',
    en: 'What it changes is logged under this name.',
  },
  role: { pt: 'Perfil', en: 'Role' },
  create: { pt: 'Criar a chave', en: 'Create the key' },
  shownOnce: {
    pt: 'Copie a chave agora: ela não será mostrada de novo. Guarde-a como uma senha.',
    en: 'Copy the key now: it will not be shown again. Keep it like a password.',
  },
  copy: { pt: 'Copiar', en: 'Copy' },
  copied: { pt: 'Copiada', en: 'Copied' },
  detail: {
    pt: 'Final {{ending}} · criada por {{name}}',
    en: 'Ends in {{ending}} · made by {{name}}',
  },
  lastUsed: { pt: 'Último uso: {{at}}', en: 'Last used: {{at}}' },
  neverUsed: { pt: 'Nunca usada', en: 'Never used' },
  suspended: { pt: 'Suspensa', en: 'Suspended' },
  whySuspended: { pt: 'Quem a criou deixou de administrar', en: 'Its maker is no longer an admin' },
  revoke: { pt: 'Revogar', en: 'Revoke' },
  revokeTitle: { pt: 'Revogar a chave {{name}}?', en: 'Revoke the key {{name}}?' },
  revokeText: {
    pt: 'O programa que a usa perde o acesso agora. Não é possível desfazer.',
    en: 'The program that uses it loses access now. This cannot be undone.',
  },
});
