import { expect, test } from 'vitest';
import { describeDays } from './days';
import { drawMirror } from './draw-mirror';

const march = { from: '2027-03-01', to: '2027-03-31' };
const zone = 'America/Sao_Paulo';
const employer = { name: 'Padaria Sol', cnpj: '11222333000181', address: 'Rua A, 1' };
const person = { name: 'Ana', cpf: '52998224725', registration: '1', hiredOn: '2020-01-01' };

function pagesWith(notedDays) {
  const days = describeDays(march, [], undefined, zone);
  for (const row of days.rows.slice(0, notedDays)) row.note = '12:00(I) Esquecimento';
  const bank = { bankOpeningMin: 0, bankRevisedMin: 0, bankClosingMin: 0 };
  const sheets = [{ ...march, ...days, ...bank, pay: {}, planRewrites: [] }];
  const facts = { employer, zone, madeAt: 0 };
  return drawMirror({ person, sheets, facts, signatureNote: '' }).bufferedPageRange().count;
}

test('a month and its signature lines fit one page, however many days have a note', () => {
  const pages = Array.from({ length: 32 }, (_, notedDays) => pagesWith(notedDays));
  expect(new Set(pages)).toEqual(new Set([1]));
});
