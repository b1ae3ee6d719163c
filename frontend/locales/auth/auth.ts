import { defineTexts } from '../texts';

export const authTexts = defineTexts('auth', {
  headline: { pt: 'Cada minuto no lugar certo', en: 'Every minute accounted for' },
  tagline: {
    pt: 'Ponto, jornada e fechamento do mês, com\u00a0ou\u00a0sem\u00a0internet.',
    en: 'Punches, hours and the month’s closing, online\u00a0or\u00a0not.',
  },
  name: { pt: 'Seu nome', en: 'Your name' },
  email: { pt: 'E-mail', en: 'E-mail' },
  cpf: { pt: 'CPF', en: 'CPF' },
  companyCode: { pt: 'Código da empresa', en: 'Company code' },
  password: { pt: 'Senha', en: 'Password' },
  newPassword: { pt: 'Nova senha', en: 'New password' },
  passwordHint: { pt: 'Pelo menos 8 caracteres.', en: 'At least 8 characters.' },
  code: { pt: 'Código de verificação', en: 'Verification code' },
  codeHint: {
    pt: 'Os 6 dígitos do seu app autenticador, ou um código de recuperação.',
    en: 'The 6 digits in your authenticator app, or a recovery code.',
  },
  signInWith: { pt: 'Entrar com', en: 'Sign in with' },
  signInTitle: { pt: 'Entre na sua conta', en: 'Sign in to your account' },
  signIn: { pt: 'Entrar', en: 'Sign in' },
  expired: {
    pt: 'Sua sessão terminou. Entre de novo: as marcações guardadas neste aparelho serão enviadas.',
    en: 'Your session has ended. Sign in again: punches kept on this device will be sent.',
  },
  forgot: { pt: 'Esqueci a senha', en: 'I forgot my password' },
  activate: { pt: 'Tenho um código de ativação', en: 'I have an activation code' },
  checkReceipt: { pt: 'Conferir comprovante', en: 'Check a receipt' },
  useAsTerminal: { pt: 'Usar como terminal', en: 'Use as a terminal' },
  signUp: { pt: 'Criar conta', en: 'Create account' },
  signUpIntro: {
    pt: 'Para quem vai administrar o ponto da empresa. Colaboradores entram por convite.',
    en: 'For whoever will run the company’s time clock. Employees join by invite.',
  },
  backToSignIn: { pt: 'Voltar para o login', en: 'Back to sign-in' },
  forgotIntro: {
    pt: 'Informe o seu e-mail e enviaremos um link para criar uma nova senha.',
    en: 'Enter your e-mail and we will send a link to choose a new password.',
  },
  forgotWithoutEmail: {
    pt: 'Você entra com CPF? Peça um novo código de ativação à sua empresa.',
    en: 'Do you sign in with a CPF? Ask your company for a new activation code.',
  },
  sendLink: { pt: 'Enviar o link', en: 'Send the link' },
  linkSent: {
    pt: 'Se {{email}} tiver uma conta, o link chega em instantes e vale por uma hora.',
    en: 'If {{email}} has an account, the link will arrive shortly and lasts one hour.',
  },
  resetIntro: {
    pt: 'Ao salvar, a sua conta sai de todos os outros aparelhos.',
    en: 'Saving signs your account out of every other device.',
  },
  savePassword: { pt: 'Salvar e entrar', en: 'Save and sign in' },
  inviteNew: {
    pt: 'Olá, {{name}}. Crie uma senha para entrar em {{companyName}} com {{email}}.',
    en: 'Hello, {{name}}. Choose a password to join {{companyName}} as {{email}}.',
  },
  inviteKnown: {
    pt: 'Olá, {{name}}. Digite a senha da sua conta {{email}} para entrar em {{companyName}}',
    en: 'Hello, {{name}}. Enter the password of your account {{email}} to join {{companyName}}',
  },
  acceptInvite: { pt: 'Aceitar o convite', en: 'Accept the invite' },
});
