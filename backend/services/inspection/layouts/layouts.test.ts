import { hash } from 'node:crypto';
import { fiscalChainInput, fiscalRecordOf } from '@prumo/core/rules/punches/chains';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as aej from './aej';
import { afd, crcOf } from './afd';
import { afd1510 } from './afd-1510';
import { latin1Text } from './fields';

const ZONE = 'America/Sao_Paulo';

test('the CRC is KERMIT over Latin-1 bytes', () => {
  expect(crcOf('123456789')).toBe('2189');
  expect(crcOf('JOÃO')).toBe('DC99');
});

test('the fiscal chain gives the known hashes', () => {
  const on4January = (time) => Date.parse(`2027-01-04T${time}-03:00`);
  let previous = '';
  const hashes = [
    [4, '08:03:41', '08:03:42', 'app', false],
    [5, '12:00:00', '12:00:00', 'terminal', false],
    [7, '13:00:59', '13:20:00', 'terminal', true],
  ].map(([nsr, at, receivedAt, collector, offline]) => {
    const times = { at: on4January(at), receivedAt: on4January(receivedAt) };
    const record = fiscalRecordOf({ nsr, ...times, cpf: '52998224725', collector, offline }, ZONE);
    return (previous = hash('sha256', fiscalChainInput(previous, record)));
  });
  expect(hashes).toEqual([
    '140402dc616e02fc239665e440fd1a153cf6cc232fb6c8ede45dc96e3e4a982c',
    'b2725653515fd31684443f373aa3766e26977ee36d98dbd35cafab8b9526e047',
    '4d58de6b33765863ab52e405824727c732651c855dde4ce6c0341d81166219c5',
  ]);
});

test.each([
  ['Conceic\u0327a\u0303o', 'Conceição'],
  ['Dvořák D’Ávila – Jr', "Dvorák D'Ávila - Jr"],
  ['Ana 😀\r\nLima', 'Ana ?  Lima'],
  ['1ª Travessa, nº 5', '1ª Travessa, nº 5'],
])('%j is written as %j', (text, written) => {
  expect(latin1Text(text)).toBe(written);
});

test('no name can shift a field, add one or break a line', () => {
  const unit = fc.oneof(
    fc.constantFrom('|', '\n', '\r', '\u0085', '\u2028', '👩‍👩‍👧', 'ﬃ'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  const property = fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), (name) => {
    const person = { type: 'employee', change: 'added', cpf: '52998224725', pis: null, name };
    const employer = { type: 'employer', cnpj: '12ABC34501DE35', name, address: name };
    const lines = [afd, afd1510].flatMap((layout) =>
      [employer, person].map((content) =>
        layout.change({ nsr: 1, recordedAt: new Date(0), authorCpf: '11144477735', content }, ZONE),
      ),
    );
    expect(lines.map(({ length }) => length)).toEqual([331, 118, 299, 87]);
    expect(lines.join('')).toMatch(/^[ -~¡-ÿ]+$/);
    expect(aej.employment(1, person)).toMatch(/^03\|1\|52998224725\|[ -{}~¡-ÿ]{1,150}$/);
  });
  fc.assert(property, { seed: 671 });
});
