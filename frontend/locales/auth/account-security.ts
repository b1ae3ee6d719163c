import { defineTexts } from '../texts';

export const secondFactorTexts = defineTexts('second-factor', {
  title: { pt: 'Verificação em duas etapas', en: 'Two-step verification' },
  on: { pt: 'Ativada', en: 'On' },
  offHint: {
    pt: 'Proteja sua conta: além da senha, entrar passa a pedir um código de um app autenticador.',
    en: 'Protect your account: besides the password, signing in will take a code from an authenticator app.',
  },
  onHint: {
    pt: 'Para entrar, você precisa da senha e de um código do app autenticador.',
    en: 'Signing in takes your password and a code from your authenticator app.',
  },
  codesLeft_one: { pt: '{{count}} código de recuperação', en: '{{count}} recovery code' },
  codesLeft_other: { pt: '{{count}} códigos de recuperação', en: '{{count}} recovery codes' },
  fewCodes: {
    pt: 'Para ter novos códigos de recuperação, desative a verificação e ative de novo.',
    en: 'For new recovery codes, turn verification off and on again.',
  },
  turnOn: { pt: 'Ativar', en: 'Turn on' },
  turnOff: { pt: 'Desativar', en: 'Turn off' },
  passwordTitle: { pt: 'Confirme sua senha', en: 'Confirm your password' },
  passwordText: {
    pt: 'Tenha à mão um app autenticador, como o Google Authenticator ou o Microsoft Authenticator. Ao ativar, sua conta sai dos outros aparelhos.',
    en: 'Have an authenticator app at hand, such as Google Authenticator or Microsoft Authenticator. Turning this on signs your other devices out.',
  },
  next: { pt: 'Continuar', en: 'Continue' },
  keyTitle: { pt: 'Configure o autenticador', en: 'Set up your authenticator' },
  openApp: { pt: 'Abrir no autenticador', en: 'Open in the authenticator' },
  noApp: {
    pt: 'Nenhum app autenticador abriu. Instale um, ou copie a chave.',
    en: 'No authenticator app opened. Install one, or copy the key.',
  },
  keyText: {
    pt: 'No app autenticador, leia o QR code ou digite a chave.',
    en: 'In the authenticator app, scan the QR code or type the key.',
  },
  keyTextOnPhone: {
    pt: 'Ou, no app, leia o QR code ou digite a chave.',
    en: 'Or, in the app, scan the QR code or type the key.',
  },
  keyQr: { pt: 'QR code da chave', en: 'QR code of the key' },
  copyKey: { pt: 'Copiar a chave', en: 'Copy the key' },
  copied: { pt: 'Copiado', en: 'Copied' },
  firstCodeHint: { pt: 'Os 6 dígitos que o app mostra.', en: 'The 6 digits that the app shows.' },
  codesTitle: { pt: 'Guarde seus códigos de recuperação', en: 'Keep your recovery codes' },
  codesText: {
    pt: 'A verificação está ativada. Se você ficar sem o celular, use um destes códigos no lugar do app. Cada um vale uma vez.',
    en: 'Verification is on. If you lose your phone, use one of these in place of the app. Each works once.',
  },
  copyCodes: { pt: 'Copiar os códigos', en: 'Copy the codes' },
  codesKept: { pt: 'Já guardei', en: 'I have kept them' },
  shownOnce: {
    pt: 'Eles não serão mostrados de novo. Guarde-os antes de fechar.',
    en: 'They will not be shown again. Keep them before you close this.',
  },
  turnOffTitle: { pt: 'Desativar a verificação?', en: 'Turn verification off?' },
  turnOffText: {
    pt: 'Bastará a senha para entrar, e os códigos de recuperação deixarão de valer.',
    en: 'Your password alone will sign you in, and the recovery codes will stop working.',
  },
  turnedOff: { pt: 'Verificação desativada', en: 'Verification turned off' },
  unprovenTitle: { pt: 'Confirme seu e-mail', en: 'Confirm your e-mail' },
  unproven: {
    pt: 'Para ativar a verificação, peça o link de confirmação e abra-o pelo seu e-mail.',
    en: 'To turn this on, ask for the confirmation link and open it from your e-mail.',
  },
  sendProof: { pt: 'Enviar o link', en: 'Send the link' },
  proofSent: { pt: 'Link enviado. Confira seu e-mail.', en: 'Link sent. Check your e-mail.' },
  prove: { pt: 'Confirmar agora', en: 'Confirm now' },
  proven: { pt: 'E-mail confirmado', en: 'E-mail confirmed' },
});

export const sessionTexts = defineTexts('sessions', {
  title: { pt: 'Aparelhos conectados', en: 'Signed-in devices' },
  unknown: { pt: 'Aparelho não identificado', en: 'Unidentified device' },
  current: { pt: 'Este aparelho', en: 'This device' },
  signedIn: { pt: 'Desde {{when}}', en: 'Since {{when}}' },
  lastUsed: { pt: 'Último uso em {{when}}', en: 'Last used {{when}}' },
  end: { pt: 'Desconectar', en: 'Disconnect' },
  endOthers: { pt: 'Desconectar os outros', en: 'Disconnect the others' },
  hint: {
    pt: 'Não reconhece algum? Desconecte-o e altere sua senha.',
    en: 'If you do not know one of these, disconnect it and change your password.',
  },
  endTitle: { pt: 'Desconectar {{name}}?', en: 'Disconnect {{name}}?' },
  endOthersTitle: { pt: 'Desconectar os outros aparelhos?', en: 'Disconnect the other devices?' },
  endText: {
    pt: 'Marcações ainda não enviadas ficam guardadas no aparelho até você entrar nele de novo.',
    en: 'Punches not yet sent stay on a device until you sign in on it again.',
  },
});
