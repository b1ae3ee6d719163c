import { defineTexts } from '../texts';

export const syncTexts = defineTexts('sync', {
  intro: {
    pt: 'Tudo o que você registra fica guardado neste aparelho até o servidor confirmar.',
    en: 'Whatever you record stays on this device until the server confirms it.',
  },
  indicator: { pt: 'Sincronização: {{summary}}', en: 'Sync: {{summary}}' },
  allSent: { pt: 'Tudo enviado', en: 'Everything is sent' },
  allSentHint: {
    pt: 'Nada neste aparelho aguarda envio.',
    en: 'Nothing on this device is waiting.',
  },
  waiting_one: { pt: '{{count}} item aguarda envio', en: '{{count}} item waiting' },
  waiting_other: { pt: '{{count}} itens aguardam envio', en: '{{count}} items waiting' },
  refused_one: { pt: '{{count}} item recusado', en: '{{count}} item refused' },
  refused_other: { pt: '{{count}} itens recusados', en: '{{count}} items refused' },
  leftBehind_one: {
    pt: '{{count}} item ficou neste aparelho. Entre de novo na mesma conta para enviá-lo.',
    en: '{{count}} item is still on this device. Sign in to the same account again to send it.',
  },
  leftBehind_other: {
    pt: '{{count}} itens ficaram neste aparelho. Entre de novo na mesma conta para enviá-los.',
    en: '{{count}} items are still on this device. Sign in to the same account again to send them.',
  },
  punches: { pt: 'Marcações', en: 'Punches' },
  requests: { pt: 'Solicitações', en: 'Requests' },
  files: { pt: 'Fotos e documentos', en: 'Photos and documents' },
  nextTry: { pt: 'Próxima tentativa', en: 'Next try' },
  sendNow: { pt: 'Enviar agora', en: 'Send now' },
  more_one: { pt: 'e mais {{count}}', en: 'and {{count}} more' },
  more_other: { pt: 'e mais {{count}}', en: 'and {{count}} more' },

  'failure.unreachable': {
    pt: 'Sem conexão com o servidor. O envio recomeça sozinho, e o horário de cada marcação é mantido.',
    en: 'No connection to the server. Sending resumes by itself, and each punch keeps its time.',
  },
  'failure.signed_out': {
    pt: 'A sessão precisa ser renovada. Nada se perde enquanto isso.',
    en: 'The session has to be renewed. Nothing is lost meanwhile.',
  },
  'failure.server_busy': {
    pt: 'O servidor está ocupado. O envio recomeça sozinho.',
    en: 'The server is busy. Sending resumes by itself.',
  },
  'failure.server_error': {
    pt: 'O servidor teve um problema. O envio recomeça sozinho.',
    en: 'The server had a problem. Sending resumes by itself.',
  },
  'failure.device_error': {
    pt: 'O aparelho não conseguiu usar o armazenamento. Libere espaço, sem apagar os dados do Prumo.',
    en: 'The device could not use its storage. Free some space, without clearing Prumo’s data.',
  },
  nearlyFull: {
    pt: 'Este aparelho guarda {{held}} de no máximo {{capacity}} marcações. Conecte-o à internet logo.',
    en: 'This device holds {{held}} of at most {{capacity}} punches. Connect it to the internet soon.',
  },

  'item.punch': { pt: 'Marcação das {{time}}', en: 'Punch at {{time}}' },
  'item.photo': { pt: 'Foto da marcação das {{time}}', en: 'Photo of the punch at {{time}}' },
  'item.request': { pt: 'Solicitação feita às {{time}}', en: 'Request made at {{time}}' },
  'item.document': { pt: 'Documento anexado às {{time}}', en: 'Document attached at {{time}}' },
  punchStands: {
    pt: 'A marcação foi registrada sem a foto.',
    en: 'The punch is recorded without it.',
  },
  askCorrection: { pt: 'Solicitar correção', en: 'Request a correction' },
  askAgain: { pt: 'Editar e reenviar', en: 'Edit and resend' },
  dismiss: { pt: 'Dispensar', en: 'Dismiss' },
  dismissTitle: { pt: 'Dispensar este item?', en: 'Dismiss this item?' },
  dismissText: {
    pt: 'O servidor não o registrou, e ele será apagado deste aparelho.',
    en: 'The server did not record it, and it will be erased from this device.',
  },

  'storage.in_other_tab': {
    pt: 'O Prumo está aberto em outra aba',
    en: 'Prumo is open in another tab',
  },
  'storage.in_other_tab.why': {
    pt: 'Bata o ponto por lá, ou feche aquela aba para continuar aqui.',
    en: 'Punch there, or close that tab to carry on here.',
  },
  'storage.unavailable': {
    pt: 'Não é possível guardar marcações aqui',
    en: 'Punches cannot be stored here',
  },
  'storage.unavailable.why': {
    pt: 'Libere espaço ou saia da navegação privada, e abra o Prumo de novo.',
    en: 'Free some space or leave private browsing, then open Prumo again.',
  },
});
