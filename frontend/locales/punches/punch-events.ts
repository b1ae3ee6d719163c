import { defineTexts } from '../texts';

export const punchEventTexts = defineTexts('punch-events', {
  late: { pt: 'Atraso', en: 'Late' },
  off_site: { pt: 'Fora do local', en: 'Off-site' },
  manual: { pt: 'Inclusão manual', en: 'Manual entry' },
  offline: { pt: 'Sem conexão', en: 'Offline' },
  clock_drift: { pt: 'Relógio divergente', en: 'Clock drift' },
  low_accuracy: { pt: 'Localização imprecisa', en: 'Low accuracy' },
  mocked_position: { pt: 'Localização simulada', en: 'Simulated location' },
  outdated_identification: { pt: 'Identificação desatualizada', en: 'Outdated identification' },
  no_photo: { pt: 'Sem foto', en: 'No photo' },
  closed_period: { pt: 'Após o fechamento', en: 'After closing' },
  annulled: { pt: 'Anulada', en: 'Annulled' },
  unaccepted: { pt: 'Aguardando aceite', en: 'Awaiting acceptance' },

  'method.gps': { pt: 'Celular ou computador', en: 'Phone or computer' },
  'method.nfc': { pt: 'Terminal, com crachá NFC', en: 'Terminal, by NFC tag' },
  'method.qr': { pt: 'Terminal, com QR code', en: 'Terminal, by QR code' },
  'method.registration': {
    pt: 'Terminal, com matrícula e PIN',
    en: 'Terminal, by registration and PIN',
  },
  'method.clock': { pt: 'Relógio de ponto', en: 'Hardware clock' },
  'method.correction': { pt: 'Correção aprovada', en: 'Approved correction' },
});
