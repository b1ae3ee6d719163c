import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { drawPdf, ink } from './document';
import { drawTask } from './draw-task';
import { cutToFit, drawText, linesOf, widthOf } from './text';

const style = { font: 'regular', size: 10, color: ink.text };

async function print(text) {
  const page = () =>
    drawPdf({ title: 'Test' }, (pdf) => drawText(pdf, text, { x: 10, width: 590 }, 72, style));
  const bytes = await drawTask({ page }, { template: 'page' });
  const hasEmbeddedFont = bytes.includes('/FontFile');
  return { hasEmbeddedFont, pages: (await extractText(new Uint8Array(bytes))).text };
}

test.each([
  ['Saldo −00:27, das 08:00–12:00 — “São João” ‘d’Ávila’ • § 1º…', false],
  ['(I)) Tj \\ ((', false],
  ['Łukasz Wałęsa −00:27', true],
])('a reader gets back %s', async (text, hasEmbeddedFont) => {
  expect(await print(text)).toEqual({ pages: [text], hasEmbeddedFont });
});

test('a long text runs on to the next page, in either typeface', async () => {
  const lines = Array.from({ length: 60 }, (_, index) => `${index % 2 ? 'Łódź' : 'Poá'} ${index}`);
  const { pages } = await print(lines.join('\n'));
  expect(pages).toHaveLength(2);
  expect(pages.join('\n').split('\n')).toEqual(lines);
});

test('lines break at spaces, and inside a word only if no line holds it', () => {
  const width = widthOf('08:00  12:00', style);
  expect(linesOf('08:00  12:00  13:00\n\nfim', width, style)).toEqual([
    '08:00  12:00',
    '13:00',
    '',
    'fim',
  ]);
  expect(linesOf('0'.repeat(12), width + 1, style)).toEqual(['0'.repeat(10), '00']);
  expect(cutToFit('Maria da Conceição', width, style)).toBe('Maria da…');
  expect(cutToFit('Maria', width, style)).toBe('Maria');
});
