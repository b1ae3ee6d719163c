import { defineTexts } from '../texts';

export const syncTexts = defineTexts('sync', {
  intro: {
    pt: 'Tudo o que você registra fica guardado neste aparelho até o servidor confirmar.',
    en: 'Whatever you record stays on this device until the server confirms it.',
  },
  indicator: { pt: 'Sincronização: {{summary}}', en: 'Sync: {{summary}}' },
  reading: { pt: 'Verificando…', en: 'Checking…' },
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

  onlyHere_one: {
    pt: '{{count}} marcação ainda está só neste aparelho',
    en: '{{count}} punch is still only on this device',
  },
  onlyHere_other: {
    pt: '{{count}} marcações ainda estão só neste aparelho',
    en: '{{count}} punches are still only on this device',
  },
  seeQueue: { pt: 'Ver o envio', en: 'See what waits' },

  'other.company_one': {
    pt: '{{count}} item seu, de outra empresa',
    en: '{{count}} item of yours, for another company',
  },
  'other.company_other': {
    pt: '{{count}} itens seus, de outra empresa',
    en: '{{count}} items of yours, for another company',
  },
  'other.company.how': {
    pt: 'O envio continua quando você voltar para essa empresa.',
    en: 'Sending resumes when you switch back to that company.',
  },
  switchToSend: { pt: 'Trocar de empresa e enviar', en: 'Switch company and send' },
  'other.account_one': {
    pt: '{{count}} item de outra conta',
    en: '{{count}} item of another account',
  },
  'other.account_other': {
    pt: '{{count}} itens de outra conta',
    en: '{{count}} items of another account',
  },
  'other.account.how': {
    pt: 'O envio continua quando essa pessoa entrar neste aparelho.',
    en: 'Sending resumes when that person signs in on this device.',
  },
  'other.terminal_one': {
    pt: '{{count}} item de um terminal',
    en: '{{count}} item from a terminal',
  },
  'other.terminal_other': {
    pt: '{{count}} itens de um terminal',
    en: '{{count}} items from a terminal',
  },
  'other.terminal.how': {
    pt: 'O envio continua quando este aparelho voltar a ser um terminal daquela empresa.',
    en: 'Sending resumes when this device is enrolled again as a terminal of that company.',
  },

  'signOut.untilBack': {
    pt: 'Se você sair agora, o envio só continua quando entrar de novo neste aparelho. Uma marcação que leva mais de 24 horas para chegar só conta se o gestor aceitar.',
    en: 'If you sign out now, sending resumes only when you sign in again on this device. A punch that takes over 24 hours to arrive counts only if a manager accepts it.',
  },
  'signOut.forGood': {
    pt: 'Depois de sair você não poderá entrar de novo nesta empresa. Conecte-se à internet e espere o envio.',
    en: 'Once you sign out, you cannot sign in to this company again. Connect to the internet and let the sending finish.',
  },
  'signOut.safe': { pt: 'Você já pode sair.', en: 'You can sign out now.' },
  'signOut.anyway': { pt: 'Sair mesmo assim', en: 'Sign out anyway' },

  employmentEnded: {
    pt: 'A empresa registrou o seu último dia de trabalho. As marcações feitas até ele ainda são enviadas. Para obter os seus espelhos de ponto, fale com o RH.',
    en: 'The company has recorded your last day of work. Punches made up to then are still sent. For your mirrors, contact the company.',
  },
  tellTheCompany: {
    pt: 'Se isto deve contar, avise o RH.',
    en: 'If this should count, tell the company.',
  },

  update: { pt: 'Atualize o Prumo', en: 'Update Prumo' },
  'update.fromStore': {
    pt: 'O servidor usa regras mais novas. Instale a nova versão do aplicativo. Enquanto isso, o ponto continua funcionando.',
    en: 'The server uses newer rules. Install the new version of the app. Punching keeps working meanwhile.',
  },
  'update.inBrowser': {
    pt: 'O servidor usa regras mais novas. Feche as outras abas do Prumo e atualize. Enquanto isso, o ponto continua funcionando.',
    en: 'The server uses newer rules. Close Prumo’s other tabs and update. Punching keeps working meanwhile.',
  },
  'update.now': { pt: 'Carregar a nova versão', en: 'Load the new version' },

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
