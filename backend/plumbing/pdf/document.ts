import PDFDocument from 'pdfkit';
import { encode } from 'uqr';
import { nunito } from './typefaces';

export type Pdf = PDFKit.PDFDocument;

export const ink = {
  text: '#181c20',
  muted: '#41484f',
  brand: '#006ca5',
  rule: '#c1c7ce',
  tint: '#eef4fa',
  alert: '#b3261e',
  paper: '#ffffff',
};

/** Millimetres as points. */
export const mm = (length: number): number => (length * 72) / 25.4;

/**
 * A Portuguese document unless `lang` says otherwise, with the fonts `regular` and `bold`. It is left
 * open, so that `drawTask` can add the room for a signature.
 */
export function drawPdf(
  { title, ...options }: PDFKit.PDFDocumentOptions & { title: string },
  draw: (pdf: Pdf) => void,
): Pdf {
  const pdf = new PDFDocument({
    pdfVersion: '1.7',
    lang: 'pt-BR',
    displayTitle: true,
    info: { Title: title, Creator: 'Prumo' },
    font: '',
    ...options,
  });
  for (const [name, font] of Object.entries(nunito)) {
    // pdfkit takes a font that is already parsed, which its typings do not know yet.
    pdf.registerFont(name, font as unknown as Uint8Array);
  }
  draw(pdf);
  return pdf;
}

/**
 * Drawn as shapes, so it is sharp on any printer. Leave some blank paper around it. Without a
 * `maskPattern`, all eight are tried for the one that reads best.
 */
export function drawQrCode(
  pdf: Pdf,
  text: string,
  box: { x: number; y: number; size: number },
  maskPattern?: number,
) {
  const modules = encode(text, { ecc: 'M', border: 0, maskPattern });
  let bars = '';
  for (const [row, squares] of modules.data.entries()) {
    for (let start = squares.indexOf(true); start >= 0;) {
      let end = start;
      while (end < squares.length && squares[end]) end++;
      bars += `${start} ${row} ${end - start} 1 re\n`;
      start = squares.indexOf(true, end);
    }
  }
  pdf
    .save()
    .translate(box.x, box.y)
    .scale(box.size / modules.size);
  pdf.addContent(bars).fill('black').restore();
}
