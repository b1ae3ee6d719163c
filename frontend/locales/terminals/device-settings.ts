import { defineTexts } from '../texts';

export const terminalSettingsTexts = defineTexts('terminal-settings', {
  adminPin: { pt: 'PIN do administrador', en: 'Admin PIN' },
  askAdminPin: { pt: 'Digite o PIN do administrador', en: 'Type the admin PIN' },
  wrongPin: { pt: 'PIN incorreto. Tente de novo.', en: 'Wrong PIN. Try again.' },
  unlock: { pt: 'Abrir os ajustes', en: 'Open the settings' },
  backToClock: { pt: 'Voltar ao ponto', en: 'Back to the clock' },

  accessibility: { pt: 'Acessibilidade', en: 'Accessibility' },
  voice: { pt: 'Voz', en: 'Voice' },
  voiceHint: {
    pt: 'Fala o nome, a hora e cada aviso.',
    en: 'Speaks the name, the time and every notice.',
  },
  voiceOn: { pt: 'A voz está ligada.', en: 'The voice is on.' },
  highContrast: { pt: 'Alto contraste', en: 'High contrast' },
  highContrastHint: { pt: 'Branco e amarelo sobre preto.', en: 'White and yellow on black.' },
  textSize: { pt: 'Tamanho da letra', en: 'Font size' },
  'textSize.normal': { pt: 'Normal', en: 'Normal' },
  'textSize.large': { pt: 'Grande', en: 'Large' },
  'textSize.largest': { pt: 'Maior', en: 'Largest' },

  printer: { pt: 'Impressora', en: 'Printer' },
  noPrinter: {
    pt: 'Pareie uma impressora térmica Bluetooth LE para entregar um comprovante a cada marcação.',
    en: 'Pair a Bluetooth LE thermal printer to hand out a slip for every punch.',
  },
  findPrinters: { pt: 'Procurar impressoras', en: 'Find printers' },
  searching: {
    pt: 'Ligue a impressora e escolha-a quando aparecer.',
    en: 'Switch the printer on, and choose it when it appears.',
  },
  paired: { pt: 'Pareada', en: 'Paired' },
  unpair: { pt: 'Remover', en: 'Unpair' },
  paperWidth: { pt: 'Largura do papel', en: 'Paper width' },
  millimetres: { pt: '{{width}} mm', en: '{{width}} mm' },
  testPage: { pt: 'Imprimir página de teste', en: 'Print a test page' },
  testPageSent: { pt: 'Página de teste enviada', en: 'Test page sent' },

  leave: { pt: 'Sair do modo terminal', en: 'Leave terminal mode' },
  leaveTitle: { pt: 'Sair do modo terminal?', en: 'Leave terminal mode?' },
  leaveText: {
    pt: 'Para voltar a usar este aparelho como terminal, será preciso uma nova credencial.',
    en: 'This device will need a new credential to be a terminal again.',
  },
  leaveWithQueue: {
    pt: 'Há marcações ou fotos ainda não enviadas. Elas ficam neste aparelho e só seguem quando ele voltar a ser um terminal desta empresa.',
    en: 'Some punches or photos have not been sent. They stay on this device, and are sent only once it is a terminal of this company again.',
  },
  confirmLeave: { pt: 'Sair', en: 'Leave' },
});
