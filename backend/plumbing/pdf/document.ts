import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { encode } from 'uqr';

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

function nunito(weight: string) {
  const file = `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`;
  const bytes = readFileSync(createRequire(import.meta.url).resolve(file));
  // pdfkit takes a font that is already parsed, which its typings do not know yet. Parsing it for
  // each document would cost more than drawing the document.
  return parseFont(bytes) as unknown as Uint8Array;
}

// Embedded, because the built-in Helvetica drops the minus of "−00:27".
const fonts = { regular: nunito('400Regular'), bold: nunito('700Bold') };

/** A Portuguese document unless `lang` says otherwise, with the fonts `regular` and `bold`. */
export function drawPdf(
  { title, ...options }: PDFKit.PDFDocumentOptions & { title: string },
  draw: (pdf: Pdf) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    pdfVersion: '1.7',
    lang: 'pt-BR',
    displayTitle: true,
    info: { Title: title, Creator: 'Prumo' },
    ...options,
  });
  for (const [name, font] of Object.entries(fonts)) pdf.registerFont(name, font);
  draw(pdf.font('regular'));
  pdf.end();
  return buffer(pdf);
}

/** Drawn as shapes, so it is sharp on any printer. Leave some blank paper around it. */
export function drawQrCode(pdf: Pdf, text: string, box: { x: number; y: number; size: number }) {
  const modules = encode(text, { ecc: 'M', border: 0 });
  pdf
    .save()
    .translate(box.x, box.y)
    .scale(box.size / modules.size);
  for (const [row, squares] of modules.data.entries()) {
    for (const [column, dark] of squares.entries()) {
      if (dark) pdf.rect(column, row, 1, 1);
    }
  }
  pdf.fill('black').restore();
}
