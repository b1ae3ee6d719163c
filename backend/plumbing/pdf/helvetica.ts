import { memoize } from 'es-toolkit/function/memoize';
import PDFDocument from 'pdfkit';
import type { Pdf } from './document';
import type { Weight } from './typefaces';

// Every reader has Helvetica, so it needs no embedding. It is written here as plain operators
// (ISO 32000, 9.4), since pdfkit's `text` is far slower and drops the minus of "−00:27".

const fontNames = { regular: 'Helvetica', bold: 'Helvetica-Bold' };

/** A code that WinAnsi leaves free. */
const MINUS = 0x7f;
const beyondLatin1: Record<string, number | undefined> = {
  '−': MINUS,
  '…': 0x85,
  '‘': 0x91,
  '’': 0x92,
  '“': 0x93,
  '”': 0x94,
  '•': 0x95,
  '–': 0x96,
  '—': 0x97,
};
const extras = Object.keys(beyondLatin1).join('');
// A soft hyphen would show as a hard one.
const HELD = new RegExp(`^[ -~\u00a0-¬®-ÿ${extras}]*$`);
const ESCAPED = new RegExp(`[()\\\\${extras}]`, 'g');

export const holds = (text: string) => HELD.test(text);

const escape = (character: string) =>
  `\\${(beyondLatin1[character] ?? character.charCodeAt(0)).toString(8).padStart(3, '0')}`;

const ruler = new PDFDocument({ autoFirstPage: false });
const advances: Record<Weight, number[]> = { regular: [], bold: [] };

/** In ems. A minus is as wide as a plus. */
export function widthOf(text: string, weight: Weight) {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width += advances[weight][text.charCodeAt(index)] ??= ruler
      .font(fontNames[weight], 1)
      .widthOfString(text.charAt(index).replace('−', '+'));
  }
  return width;
}

const round = (number: number) => Math.round(number * 1000) / 1000;

const rgbOf = memoize((color: string) =>
  [...Buffer.from(color.slice(1), 'hex')].map((part) => round(part / 255)).join(' '),
);

function declareFont(pdf: Pdf, weight: Weight) {
  const font = pdf.ref({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: fontNames[weight],
    Encoding: { BaseEncoding: 'WinAnsiEncoding', Differences: [MINUS, 'minus'] },
  });
  font.end(undefined);
  return font;
}

export function show(
  pdf: Pdf,
  text: string,
  x: number,
  baseline: number,
  { font, size, color }: { font: Weight; size: number; color: string },
) {
  (pdf.page.fonts as Record<string, object>)[font] ??= declareFont(pdf, font);
  pdf.addContent(
    `BT /${font} ${round(size)} Tf ${rgbOf(color)} rg 1 0 0 -1 ${round(x)} ${round(baseline)} Tm ` +
      `(${text.replace(ESCAPED, escape)}) Tj ET`,
  );
}
