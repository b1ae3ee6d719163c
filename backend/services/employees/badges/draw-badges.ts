import type { Language } from '@prumo/core/contracts/language';
import { CARD_BODY, drawCardSheet } from '../../../plumbing/pdf/card-sheet';
import { drawQrCode, ink, mm, type Pdf } from '../../../plumbing/pdf/document';

interface Badge {
  name: string;
  registration: string;
  position: string | null;
  qrToken: string;
}

const wording = {
  pt: { title: 'Crachás', registration: 'Matrícula' },
  en: { title: 'Badges', registration: 'Registration' },
};

const QR_SIZE = mm(31);
const TEXT_WIDTH = CARD_BODY.width - QR_SIZE - mm(4.5);
const NAME_HEIGHT = mm(20);
const NAME_SIZES = [14, 12, 10, 8];

/** A long name gets smaller letters before it loses any. */
function drawName(pdf: Pdf, name: string) {
  pdf.font('bold').fillColor(ink.text);
  for (const size of NAME_SIZES) {
    if (pdf.fontSize(size).heightOfString(name, { width: TEXT_WIDTH }) <= NAME_HEIGHT) break;
  }
  const { x, y } = CARD_BODY;
  pdf.text(name, x, y, { width: TEXT_WIDTH, height: NAME_HEIGHT, ellipsis: true });
}

export function drawBadges(sheet: { companyName: string; language: Language; badges: Badge[] }) {
  const { title, registration } = wording[sheet.language];
  const { x, y, width, height } = CARD_BODY;
  const oneLine = { width: TEXT_WIDTH, height: 16, ellipsis: true };

  return drawCardSheet({ title, heading: sheet.companyName, cards: sheet.badges }, (pdf, badge) => {
    drawName(pdf, badge.name);
    pdf.font('regular').fontSize(8.5).fillColor(ink.muted);
    pdf.text(badge.position ?? '', oneLine);
    pdf.fontSize(7.5).text(registration, x, y + height - 24, oneLine);
    pdf.font('bold').fontSize(9.5).fillColor(ink.text).text(badge.registration, oneLine);
    drawQrCode(pdf, badge.qrToken, {
      x: x + width - QR_SIZE,
      y: y + (height - QR_SIZE) / 2,
      size: QR_SIZE,
    });
  });
}
