import { defineTexts } from '../texts';

export const terminalDeviceTexts = defineTexts('terminalDevice', {
  preparing: { pt: 'Preparando o terminal…', en: 'Getting the terminal ready…' },
  showBadge: { pt: 'Mostre o crachá', en: 'Show your badge' },
  tapBadge: { pt: 'Aproxime o crachá', en: 'Tap your badge' },
  aimQrCode: { pt: 'Aponte o QR code para a câmera.', en: 'Point its QR code at the camera.' },
  orAimQrCode: {
    pt: 'Ou aponte o QR code para a câmera.',
    en: 'Or point its QR code at the camera.',
  },
  useKeypad: { pt: 'Digite a sua matrícula', en: 'Type your registration number' },
  noCamera: {
    pt: 'Câmera indisponível. O ponto é registrado sem foto.',
    en: 'The camera is unavailable. Punches are recorded without a photo.',
  },
  checking: { pt: 'Um instante…', en: 'One moment…' },
  readTag: { pt: 'Ler crachá NFC', en: 'Read an NFC tag' },

  registration: { pt: 'Matrícula', en: 'Registration number' },
  askRegistration: {
    pt: 'Sem crachá? Digite a matrícula',
    en: 'No badge? Type your registration number',
  },
  pin: { pt: 'PIN', en: 'PIN' },
  askPin: {
    pt: 'Matrícula {{registration}}. Digite o PIN',
    en: 'Number {{registration}}. Type your PIN',
  },
  askPinBriefly: { pt: 'PIN de {{registration}}', en: 'PIN for {{registration}}' },
  erase: { pt: 'Apagar', en: 'Erase' },
  next: { pt: 'Avançar', en: 'Next' },
  punch: { pt: 'Bater o ponto', en: 'Punch' },
  letters: { pt: 'Digitar letras', en: 'Type letters' },

  recorded: { pt: 'Ponto registrado', en: 'Punch recorded' },
  recordedAloud: {
    pt: '{{name}}, {{time}}. Ponto registrado.',
    en: '{{name}}, {{time}}. Punch recorded.',
  },
  previousPerson: { pt: 'Pessoa anterior', en: 'The person before' },
  photo: { pt: 'Foto da marcação', en: 'Punch photo' },
  repeated: { pt: 'Ponto já registrado', en: 'Punch already recorded' },
  repeatedHint: {
    pt: 'Você bateu o ponto há menos de um minuto.',
    en: 'You punched less than a minute ago.',
  },
  not_recognised: { pt: 'Não reconhecido', en: 'Not recognised' },
  unknownBadge: {
    pt: 'Digite a matrícula e o PIN, ou procure o seu gestor.',
    en: 'Type your registration number and PIN, or see your manager.',
  },
  wrongDetails: {
    pt: 'Confira a matrícula e o PIN e tente de novo.',
    en: 'Check your registration number and PIN, and try again.',
  },
  locked: { pt: 'PIN bloqueado', en: 'PIN locked' },
  lockedHint_one: {
    pt: 'Muitas tentativas erradas. Aguarde {{count}} minuto.',
    en: 'Too many wrong tries. Wait {{count}} minute.',
  },
  lockedHint_other: {
    pt: 'Muitas tentativas erradas. Aguarde {{count}} minutos.',
    en: 'Too many wrong tries. Wait {{count}} minutes.',
  },
  notRecorded: { pt: 'Ponto não registrado', en: 'Punch not recorded' },
  queue_full: {
    pt: 'O terminal está cheio e precisa de internet. Use o aplicativo ou outro terminal, e avise o seu gestor.',
    en: 'This terminal is full and needs the internet. Use the app or another terminal, and tell your manager.',
  },
  not_saved: {
    pt: 'O aparelho não conseguiu gravar. Tente de novo e, se continuar, avise o seu gestor.',
    en: 'The device could not store it. Try again and, if it keeps happening, tell your manager.',
  },

  synced: { pt: 'Sincronizado', en: 'Synced' },
  offline: { pt: 'Sem conexão', en: 'Offline' },
  toSend: { pt: '{{number}} a enviar', en: '{{number}} to send' },
  refused_one: { pt: '{{count}} recusada', en: '{{count}} refused' },
  refused_other: { pt: '{{count}} recusadas', en: '{{count}} refused' },
  nearlyFull: {
    pt: 'O terminal está quase cheio e precisa de internet. Avise o seu gestor.',
    en: 'This terminal is nearly full and needs the internet. Tell your manager.',
  },
  sync: { pt: 'Sincronização', en: 'Sync' },
  knownPeople: { pt: 'Colaboradores na lista', en: 'Employees on the list' },
  peopleUpdated: { pt: 'Lista atualizada em', en: 'List updated' },
  refusedHint: {
    pt: 'Uma marcação recusada não entra no espelho de ponto. Se ela fizer falta, solicite a correção no aplicativo ou ao gestor.',
    en: 'A refused punch is not on the mirror. If it should be, request a correction in the app or from a manager.',
  },
  dismiss: { pt: 'Dispensar', en: 'Dismiss' },

  revoked: { pt: 'Este terminal foi revogado', en: 'This terminal was revoked' },
  revokedIntro: {
    pt: 'Ele não registra mais marcações. Use o aplicativo ou outro terminal, e avise o seu gestor.',
    en: 'It takes no more punches. Use the app or another terminal, and tell your manager.',
  },
  stranded_one: {
    pt: '{{count}} marcação aguarda neste aparelho',
    en: '{{count}} punch waits on this device',
  },
  stranded_other: {
    pt: '{{count}} marcações aguardam neste aparelho',
    en: '{{count}} punches wait on this device',
  },
  howToSend: {
    pt: 'Para enviar, um administrador gera uma credencial em Terminais e ativa este aparelho de novo. Até lá, não desinstale o Prumo nem apague os dados dele.',
    en: 'To send what waits, an admin issues a credential in Terminals and enrols this device again. Until then, do not uninstall Prumo or clear its data.',
  },
  noneStranded: {
    pt: 'Nenhuma marcação aguarda neste aparelho.',
    en: 'No punch waits on this device.',
  },
  enrolAgain: { pt: 'Ativar de novo', en: 'Enrol again' },
  usePersonally: { pt: 'Entrar com uma conta pessoal', en: 'Sign in with a personal account' },

  unprinted_one: {
    pt: 'O comprovante de {{name}} não saiu',
    en: 'The slip for {{name}} did not print',
  },
  unprinted_other: { pt: '{{count}} comprovantes não saíram', en: '{{count}} slips did not print' },
  punchStands: { pt: 'O ponto foi registrado.', en: 'The punch was recorded.' },
  printAgain: { pt: 'Imprimir de novo', en: 'Print again' },
  'printer.no_bluetooth': {
    pt: 'Este aparelho não tem Bluetooth LE.',
    en: 'This device has no Bluetooth LE.',
  },
  'printer.bluetooth_off': {
    pt: 'Ligue o Bluetooth do aparelho.',
    en: 'Switch on the device’s Bluetooth.',
  },
  'printer.not_allowed': {
    pt: 'Permita o uso do Bluetooth nos ajustes do aparelho.',
    en: 'Allow Bluetooth in the device’s settings.',
  },
  'printer.location_off': {
    pt: 'Ligue a localização do aparelho para procurar impressoras.',
    en: 'Switch on the device’s location to look for printers.',
  },
  'printer.not_a_printer': {
    pt: 'Este dispositivo não é uma impressora compatível.',
    en: 'That device is not a compatible printer.',
  },
  'printer.unreachable': {
    pt: 'Veja se a impressora está ligada e por perto.',
    en: 'Check that the printer is on and nearby.',
  },
});
