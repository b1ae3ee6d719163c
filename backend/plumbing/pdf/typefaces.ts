import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit/function/memoize';
import { create as parseFont } from 'fontkit';

export type Typeface = Record<'regular' | 'bold', string | Uint8Array>;

/** Room for every time of day, and a few megabytes at most. */
const MOST_WORDS_KEPT = 4000;

function loadNunito(weight: string) {
  const file = `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`;
  const font = parseFont(readFileSync(createRequire(import.meta.url).resolve(file)));
  if ('fonts' in font) throw new Error(`${file} holds several fonts`);

  // pdfkit remembers a word's shape for one document only. It scales each in place to 1,000 units
  // an em, which Nunito has already, so documents can share them.
  const shapeOf = memoize(font.layout.bind(font));
  function layout(word: string) {
    if (shapeOf.cache.size >= MOST_WORDS_KEPT) shapeOf.cache.clear();
    return shapeOf(word);
  }
  // pdfkit takes a font that is already parsed, which its typings do not know yet.
  return Object.assign(font, { layout }) as unknown as Uint8Array;
}

/** Embedded, because the built-in Helvetica drops the minus of "−00:27" and the Ł of Łukasz. */
export const nunito: Typeface = { regular: loadNunito('400Regular'), bold: loadNunito('700Bold') };

const helvetica: Typeface = { regular: 'Helvetica', bold: 'Helvetica-Bold' };

const LATIN_1 = /^[ -~\u00a0-ÿ]*$/;

/** For a small document, half of whose cost and size would be an embedded font. Every reader has Helvetica. */
export const lightestTypefaceFor = (texts: string[]) =>
  texts.every((text) => LATIN_1.test(text)) ? helvetica : nunito;
