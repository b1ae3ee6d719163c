import { defineTexts } from '../texts';

export const badgeTexts = defineTexts('badges', {
  legend: { pt: 'Ponto no terminal', en: 'Punching at a terminal' },
  pin: { pt: 'PIN', en: 'PIN' },
  firstPinHint: {
    pt: 'De 4 a 8 dígitos, para bater o ponto pela matrícula.',
    en: '4 to 8 digits, to punch by registration number.',
  },
  newPinHint: {
    pt: 'Já existe um PIN. Preencha só para trocá-lo.',
    en: 'A PIN is set. Fill in only to replace it.',
  },
  removePin: { pt: 'Remover o PIN', en: 'Remove the PIN' },
  removePinTitle: { pt: 'Remover o PIN?', en: 'Remove the PIN?' },
  removePinText: {
    pt: '{{name}} só poderá usar o terminal com o crachá.',
    en: '{{name}} will need a badge to use a terminal.',
  },
  removePinDone: { pt: 'PIN removido', en: 'PIN removed' },
  tag: { pt: 'Crachá NFC', en: 'NFC tag' },
  tagHint: {
    pt: 'O número de série do cartão ou chaveiro, como 04A21B9C.',
    en: 'The serial number of the card or fob, such as 04A21B9C.',
  },
  readTag: { pt: 'Ler o crachá NFC', en: 'Read the NFC tag' },
  holdTag: { pt: 'Encoste o crachá no aparelho.', en: 'Hold the tag against the device.' },
  nfcOff: {
    pt: 'O NFC está desligado. Ligue-o nos ajustes do aparelho.',
    en: 'NFC is off. Switch it on in the device’s settings.',
  },
  print: { pt: 'Imprimir crachá', en: 'Print the badge' },
  reissue: { pt: 'Trocar o QR code', en: 'Replace the QR code' },
  reissueTitle: { pt: 'Trocar o QR code?', en: 'Replace the QR code?' },
  reissueText: {
    pt: 'O crachá impresso de {{name}} deixa de funcionar, e será preciso imprimir outro.',
    en: 'The badge printed for {{name}} stops working, and a new one must be printed.',
  },
  reissueDone: {
    pt: 'QR code trocado. Imprima o novo crachá.',
    en: 'QR code replaced. Print the new badge.',
  },

  printMany: { pt: 'Imprimir crachás', en: 'Print badges' },
  sheetText: {
    pt: 'Dez crachás com QR code por folha A4, no tamanho de um cartão. Quem tem o crachá bate o ponto com ele: entregue em mãos.',
    en: 'Ten QR badges to an A4 sheet, each the size of a bank card. Whoever holds a badge can punch with it, so hand them out in person.',
  },
  download: { pt: 'Baixar PDF', en: 'Download PDF' },
});
