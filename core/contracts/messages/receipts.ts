import type { Catalogue } from './catalogue';

export const receiptMessages = {
  correction_has_no_receipt: {
    pt: 'Uma marcação incluída por ajuste não tem comprovante. Ela aparece no espelho de ponto.',
    en: 'A punch added by a correction has no receipt. It shows in the mirror.',
  },
  receipt_has_no_address: {
    pt: 'Não há e-mail no cadastro. Baixe o PDF do comprovante.',
    en: 'There is no e-mail address on file. Download the receipt’s PDF.',
  },
  receipt_not_confirmed: {
    status: 404,
    pt: 'Não encontramos uma marcação que corresponda a este comprovante.',
    en: 'We found no punch that matches this receipt.',
  },
} satisfies Catalogue;
