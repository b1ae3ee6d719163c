import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PaperWidth } from '../../devices/printer/printer';

/** In the printer's larger font: Portaria 671 wants letters 3 mm high, which the smaller is not. */
const columnsOn: Record<PaperWidth, number> = { 58: 32, 80: 48 };

export type SlipPart =
  { kind: 'heading' | 'large' | 'line' | 'qr'; text: string } | { kind: 'rule' };

/** ASCII, and the Portuguese letters of code page 860. No printer command starts with any of them. */
const UNPRINTABLE = /[^ -~ÁÀÂÃÇÉÈÊÍÌÑÓÒÔÕÚÙÜáàâãçéèêíìñóòôõúùüªº]/gu;

const lookalikes: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '°': 'º',
};

function nearestPrintable(character: string) {
  const [base = ''] = character.normalize('NFD');
  return lookalikes[character] ?? (/[a-z]/i.test(base) ? base : '?');
}

const printable = (text: string) =>
  text.normalize().replace(/\s+/g, ' ').replace(UNPRINTABLE, nearestPrintable);

export function encodeSlip(parts: readonly SlipPart[], paper: PaperWidth): Uint8Array {
  const columns = columnsOn[paper];
  const encoder = new ReceiptPrinterEncoder({ columns, newline: '\n', feedBeforeCut: 4 });
  encoder.initialize().codepage('cp860');
  for (const part of parts) {
    const text = part.kind === 'rule' ? '-'.repeat(columns) : printable(part.text);
    encoder.align(part.kind === 'line' ? 'left' : 'center');
    if (part.kind === 'qr') encoder.qrcode(text, { size: 5, errorlevel: 'm' });
    else if (part.kind === 'large') encoder.size(2).line(text).size(1);
    else if (part.kind === 'heading') encoder.bold(true).line(text).bold(false);
    else encoder.line(text);
  }
  return encoder.cut('partial').encode();
}
