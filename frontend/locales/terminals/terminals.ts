import { defineTexts } from '../texts';

export const terminalTexts = defineTexts('terminals', {
  intro: {
    pt: 'Tablets e computadores em que todos batem o ponto, com ou sem internet.',
    en: 'Tablets and computers where everyone punches, with or without the internet.',
  },
  add: { pt: 'Novo terminal', en: 'New terminal' },
  empty: { pt: 'Nenhum terminal ainda', en: 'No terminals yet' },
  'state.revoked': { pt: 'Revogado', en: 'Revoked' },
  'state.waiting': { pt: 'Aguardando ativação', en: 'Awaiting enrolment' },
  'state.online': { pt: 'Conectado', en: 'Online' },
  'state.silent': { pt: 'Sem contato', en: 'Not heard from' },
  'column.lastSeen': { pt: 'Último contato', en: 'Last seen' },
  'column.queue': { pt: 'Marcações na fila', en: 'Queued punches' },
  lastSeen: { pt: 'Contato em {{when}}', en: 'Last seen {{when}}' },
  queued_zero: { pt: 'Nada na fila', en: 'Nothing queued' },
  queued_one: { pt: '{{count}} marcação na fila', en: '{{count}} punch queued' },
  queued_other: { pt: '{{count}} marcações na fila', en: '{{count}} punches queued' },
  maybeStranded: { pt: 'Pode haver marcações retidas', en: 'Punches may be stranded' },
  stranded_one: { pt: '{{count}} marcação retida', en: '{{count}} punch stranded' },
  stranded_other: { pt: '{{count}} marcações retidas', en: '{{count}} punches stranded' },
  strandedText: {
    pt: 'Um aparelho desconectado, visto em {{when}}, pode guardar marcações. Para recebê-las, ative-o de novo com uma credencial. O fechamento avisa até isso ser resolvido.',
    en: 'A signed-out device, last seen {{when}}, may hold punches. To receive them, enrol it again with a credential. Closing warns until this is settled.',
  },
  settle: { pt: 'Dar por resolvido', en: 'Mark as settled' },
  settleTitle: { pt: 'Deixar de esperar por esse aparelho?', en: 'Stop waiting for that device?' },
  settleText: {
    pt: 'Faça isso se ele foi perdido ou quebrou. O fechamento deixa de avisar, e cada marcação que faltar precisa de uma solicitação de correção.',
    en: 'Do this if it was lost or is broken. Closing stops warning, and each missing punch needs a correction request.',
  },
  confirmSettle: { pt: 'Deixar de esperar', en: 'Stop waiting' },

  name: { pt: 'Nome do terminal', en: 'Terminal name' },
  nameHint: { pt: 'Onde ele fica, como “Portaria”.', en: 'Where it stands, such as “Main gate”.' },
  adminPin: { pt: 'PIN do administrador', en: 'Admin PIN' },
  firstPinHint: {
    pt: 'De 4 a 8 dígitos, para abrir os ajustes no aparelho. Em branco, criamos um para você.',
    en: '4 to 8 digits, to open the settings on the device. If left blank, one is made for you.',
  },
  newPinHint: {
    pt: 'Preencha só para trocar o atual. Vale assim que o aparelho se conectar.',
    en: 'Fill in only to replace the current one. It applies once the device connects.',
  },
  revoke: { pt: 'Revogar', en: 'Revoke' },
  revokeTitle: { pt: 'Revogar este terminal?', en: 'Revoke this terminal?' },
  signsDeviceOut: {
    pt: 'O aparelho em uso é desconectado. Marcações que ele ainda não enviou ficam guardadas nele até uma nova ativação.',
    en: 'The device in use is signed out. Punches that it has not sent stay on it until it is enrolled again.',
  },
  device: { pt: 'Aparelho', en: 'Device' },
  reissue: { pt: 'Gerar nova credencial', en: 'Issue a new credential' },
  reissueTitle: { pt: 'Gerar uma nova credencial?', en: 'Issue a new credential?' },
  confirmReissue: { pt: 'Gerar', en: 'Issue' },

  credential: { pt: 'Credencial do terminal', en: 'Terminal credential' },
  credentialSteps: {
    pt: 'No aparelho, abra o Prumo, escolha “Usar como terminal” e leia este QR code ou digite a credencial.',
    en: 'On the device, open Prumo, choose “Use as a terminal”, then scan this QR code or type the credential.',
  },
  shownOnce: {
    pt: 'Ela só aparece agora, serve para um aparelho e vale até {{when}}.',
    en: 'It is shown only now, enrols one device, and is valid until {{when}}.',
  },
  credentialQr: { pt: 'QR code da credencial', en: 'The credential as a QR code' },
  copy: { pt: 'Copiar', en: 'Copy' },
  copied: { pt: 'Credencial copiada', en: 'Credential copied' },
  madePin: { pt: 'PIN do administrador: {{pin}}', en: 'Admin PIN: {{pin}}' },
  madePinHint: {
    pt: 'Anote agora. Ele abre os ajustes no aparelho e não aparece de novo.',
    en: 'Note it now. It opens the settings on the device, and is not shown again.',
  },
  enrolled: {
    pt: 'Aparelho ativado. Já dá para bater o ponto nele.',
    en: 'Device enrolled. People can punch on it now.',
  },

  enrolIntro: {
    pt: 'Este aparelho vira um terminal de ponto para toda a empresa. O administrador gera a credencial em Terminais.',
    en: 'This device becomes a time clock for the whole company. An admin issues the credential in Terminals.',
  },
  enrol: { pt: 'Ativar', en: 'Enrol' },
  scan: { pt: 'Ler o QR code', en: 'Scan the QR code' },
  stopScanning: { pt: 'Fechar a câmera', en: 'Close the camera' },
  cannotScan: {
    pt: 'Não foi possível usar a câmera. Digite a credencial.',
    en: 'The camera could not be used. Type the credential.',
  },
});
