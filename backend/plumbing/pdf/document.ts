import PDFDocument from 'pdfkit';
import { encode } from 'uqr';
import { nunito, type Typeface } from './typefaces';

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
  {
    title,
    typeface = nunito,
    ...options
  }: PDFKit.PDFDocumentOptions & { title: string; typeface?: Typeface },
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
  for (const [name, font] of Object.entries(typeface)) pdf.registerFont(name, font);
  draw(pdf.font('regular'));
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
  const bars = modules.data.flatMap((squares, row) =>
    [...squares.map(Number).join('').matchAll(/1+/g)].map(
      (bar) => `${bar.index} ${row} ${bar[0].length} 1 re`,
    ),
  );
  pdf
    .save()
    .translate(box.x, box.y)
    .scale(box.size / modules.size);
  pdf.addContent(bars.join('\n')).fill('black').restore();
}
