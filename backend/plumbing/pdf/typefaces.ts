import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as parseFont } from 'fontkit';

export type Weight = 'regular' | 'bold';

function loadNunito(weight: string) {
  const file = `@expo-google-fonts/nunito/${weight}/Nunito_${weight}.ttf`;
  const font = parseFont(readFileSync(createRequire(import.meta.url).resolve(file)));
  if ('fonts' in font) throw new Error(`${file} holds several fonts`);
  return font;
}

/** The app's typeface. A document that uses it embeds it, which takes several milliseconds. */
export const nunito = { regular: loadNunito('400Regular'), bold: loadNunito('700Bold') };
