import { column, delimited } from '@prumo/core/rules/payroll/payroll.fixtures';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../support/use-server';
import { itemsWith, MARCH, openOffice } from '../reports/office';

const server = await useServer();
const office = await openOffice(server, { bankEnabled: false });
const { admin } = office;
const ana = await office.hire('Ana | "Zé"; 😀\nSá', { '2027-03-31': '08:00 12:00 13:00 18:30' });
const bia = await office.hire('Bia', {});

const refusedFields = (attempt) => attempt.catch(({ fields }) => Object.keys(fields));

describe('codes', () => {
  test('are plain, and never shared between hours and days', async () => {
    const change = (settings) => refusedFields(admin.patch('/payroll/settings', settings));
    expect(await change({ companyCode: '3;4' })).toEqual(['companyCode']);
    expect(await change({ items: itemsWith({ lateness: '040' }) })).toEqual([
      'items.absenceDays.code',
    ]);
  });

  test('of employees are unique, searchable, and can go back to the registration', async () => {
    const setCode = ({ id }, code) =>
      admin.request('PUT', `/payroll/employee-codes/${id}`, { code });
    await setCode(bia, '900');
    await expect(setCode(ana, '900')).rejects.toMatchObject({ code: 'payroll_code_taken' });
    expect((await admin.get('/payroll/employee-codes?search=900')).items).toMatchObject([
      { name: 'Bia', registration: '2', code: '900' },
    ]);
    await setCode(bia, '');
    expect((await office.payroll()).people.map(({ code }) => code)).toEqual(['1', '2']);
  });
});

describe('a layout of the company’s own', () => {
  const columns = ['employeeCode', 'employeeName', 'itemCode', 'clockHours'];

  test('is exported by its id, for that company alone', async () => {
    const definition = delimited(columns, { firstLine: 'code;name;item;hours' });
    const { id } = await admin.post('/payroll/layouts', { name: 'Escritório', definition });
    expect(await office.download(`/exports/${id}?${MARCH}`)).toMatchObject({
      name: 'payroll-escritorio-padaria-sao-joao-ltda-2027-03-provisional.csv',
      lines: ['code;name;item;hours', '1;Ana Ze Sa;150;01:30'],
    });

    const other = await openOffice(server);
    expect((await other.download(`/exports/${id}?${MARCH}`)).status).toBe(403);
    await expect(other.admin.patch('/payroll/settings', { layout: id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test.each([
    [delimited(['itemCode', 'quantity']), ['columns']],
    [delimited(['cpf', 'quantity']), ['columns']],
    [delimited(['cpf', 'itemCode', 'hoursOnly']), ['columns']],
    [delimited(columns, { separator: ',' }), ['decimalMark']],
    [delimited(columns, { firstLine: 'a\r\nb' }), ['firstLine']],
    [delimited([column('text', { text: 'a;b' }), ...columns]), ['columns.0.text']],
    [delimited([column('cpf', { width: 10 }), ...columns]), ['columns.0.width']],
    [
      delimited(['cpf', 'quantity'], { separator: '', linePer: 'employee' }),
      ['columns.0.width', 'columns.1.width', 'columns.1.item'],
    ],
  ])('is refused where it could only give a wrong file (%#)', async (definition, fields) => {
    const saving = admin.post('/payroll/layouts', { name: 'Bad', definition });
    expect(await refusedFields(saving)).toEqual(fields.map((field) => `definition.${field}`));
  });
});
