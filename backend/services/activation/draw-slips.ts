import type { Language } from '@prumo/core/contracts/language';
import { dayFirst } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { CARD_BODY, drawCardSheet } from '../../plumbing/pdf/card-sheet';
import { drawQrCode, ink, mm } from '../../plumbing/pdf/document';

interface Slips {
  company: { name: string; code: string };
  holders: { name: string; registration: string; teamName: string; code: string }[];
  /** Of the Activate screen. */
  address: string;
  validThrough: LocalDate;
  language: Language;
}

const wording = {
  pt: {
    title: 'Códigos de ativação',
    companyCode: 'Código da empresa',
    code: 'Código de ativação',
    validity: (date: string) => `Vale até ${date}`,
    steps: 'Informe seu CPF e crie sua senha pelo QR code ou em',
  },
  en: {
    title: 'Activation codes',
    companyCode: 'Company code',
    code: 'Activation code',
    validity: (date: string) => `Use by ${date}`,
    steps: 'Enter your CPF and choose a password with the QR code, or at',
  },
};

const QR_SIZE = mm(22);

/** A slip leaves the CPF out, so that it is not enough for whoever finds it. */
export function drawActivationSlips({ company, holders, address, validThrough, language }: Slips) {
  const words = wording[language];
  const { x, y, width, height } = CARD_BODY;
  const qrLeft = x + width - QR_SIZE;
  const textWidth = width - QR_SIZE - mm(3);
  const clipped = (lineWidth: number, height: number) => ({
    width: lineWidth,
    height,
    ellipsis: true,
  });

  return drawCardSheet(
    { title: words.title, heading: company.name, cards: holders },
    (pdf, holder) => {
      pdf
        .font('bold', 9.5)
        .fillColor(ink.text)
        .text(holder.name, x, y - 3, clipped(textWidth, 27));
      pdf.font('regular', 7.5).fillColor(ink.muted);
      pdf.text(`${holder.registration} · ${holder.teamName}`, clipped(textWidth, 11));

      const drawCode = (label: string, code: string, left: number) => {
        pdf
          .font('regular', 7)
          .fillColor(ink.muted)
          .text(label, left, y + mm(15), { lineBreak: false });
        pdf
          .font('Courier-Bold', 13)
          .fillColor(ink.text)
          .text(code, left, y + mm(19), { lineBreak: false });
      };
      drawCode(words.companyCode, company.code, x);
      drawCode(words.code, holder.code, x + mm(25));

      const link = `${address}?companyCode=${company.code}&code=${holder.code}`;
      drawQrCode(pdf, link, { x: qrLeft, y: y - 1, size: QR_SIZE });
      pdf.font('regular', 6.5).fillColor(ink.muted);
      pdf.text(words.validity(dayFirst(validThrough)), qrLeft - 4, y + QR_SIZE + 4, {
        ...clipped(QR_SIZE + 8, 10),
        align: 'center',
      });
      pdf.fontSize(7.5).text(words.steps, x, y + height - 18, clipped(width, 11));
      pdf.font('bold').fillColor(ink.text).text(address, clipped(width, 11));
    },
  );
}
