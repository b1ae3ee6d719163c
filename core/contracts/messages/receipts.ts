import type { Catalogue } from './catalogue';

export const receiptMessages = {
  correction_has_no_receipt: {
    pt: 'Uma marcação incluída por correção não tem comprovante. Ela aparece no espelho de ponto.',
    en: 'A punch added by a correction has no receipt. It shows in the mirror.',
  },
  clock_punch_has_no_receipt: {
    pt: 'O comprovante desta marcação é o que o próprio relógio de ponto emitiu.',
    en: 'This punch’s receipt is the one that the hardware clock itself issued.',
  },
  receipt_has_no_address: {
    pt: 'Não há e-mail no cadastro. Baixe o PDF do comprovante.',
    en: 'There is no e-mail address on file. Download the receipt’s PDF.',
  },
  invalid_receipt_code: {
    pt: 'O código tem 64 caracteres: algarismos e letras de A a F.',
    en: 'The code has 64 characters: digits and the letters A to F.',
  },
  receipt_not_confirmed: {
    status: 404,
    pt: 'Não encontramos uma marcação que corresponda a este comprovante.',
    en: 'We found no punch that matches this receipt.',
  },
} satisfies Catalogue;
