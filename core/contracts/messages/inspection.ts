import type { Catalogue } from './catalogue';

export const inspectionMessages = {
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
  inspection_range_too_long: {
    pt: 'Escolha um período de até 6 anos.',
    en: 'Choose a period of up to 6 years.',
  },
  nobody_in_range: {
    pt: 'Ninguém desta seleção tem dias registrados nesse período.',
    en: 'Nobody in this selection has recorded days in that period.',
  },
} satisfies Catalogue;
