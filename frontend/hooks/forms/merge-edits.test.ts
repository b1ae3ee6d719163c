import { expect, test } from 'vitest';
import { editedPart, mergeEdits } from './merge-edits';

const opened = { name: 'Loja', managers: ['ana'], codes: { night: '25', absence: '40' } };

test.each([
  ['different fields', { name: 'Balcão' }, { managers: [] }, { name: 'Balcão' }, []],
  ['the same change', { name: 'Balcão' }, { name: 'Balcão' }, {}, []],
  ['one field', { name: 'Balcão' }, { name: 'Caixa' }, {}, ['name']],
  ['one list', { managers: ['ana', 'bia'] }, { managers: ['ana', 'rui'] }, {}, ['managers']],
  [
    'different parts of a field',
    { codes: { night: '26', absence: '40' } },
    { codes: { night: '25', absence: '41', rest: '9' } },
    { codes: { night: '26', absence: '41', rest: '9' } },
    [],
  ],
  [
    'one part of a field',
    { codes: { night: '26', absence: '41' } },
    { codes: { night: '27', absence: '40' } },
    { codes: { night: '27', absence: '41' } },
    ['codes.night'],
  ],
])('two people edit %s', (_, mine, theirs, left, expectedClashes) => {
  const latest = { ...opened, ...theirs };
  const { merged, clashes } = mergeEdits(opened, { ...opened, ...mine }, latest);
  expect(editedPart(merged, merged, latest)).toEqual(left);
  expect(clashes).toEqual(expectedClashes);
});
