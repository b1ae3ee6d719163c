import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { Language } from '@prumo/core/contracts/language';
import {
  importHeadings,
  type exportEmployees,
  type ImportField,
} from '@prumo/core/contracts/employees/import';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import type { SpreadsheetFormat } from '@prumo/core/contracts/spreadsheets';
import { formatCpf, formatPis } from '@prumo/core/rules/tax-ids';
import { eq } from 'drizzle-orm';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { passesFilter, selectEmployees } from '../read';
import { spreadsheetDownload } from '../../../plumbing/spreadsheets/download';
import type { Table } from '../../../plumbing/spreadsheets/table';
import { openingColumns, type StoredEmployee } from './plan/directory';

const wording = {
  pt: {
    title: 'Colaboradores',
    template: 'modelo-colaboradores',
    roles: { employee: 'Colaborador', manager: 'Gestor', admin: 'Administrador' },
    regimes: { standard: 'Padrão', part_time: 'Tempo parcial', apprentice: 'Aprendiz' },
    sexes: { female: 'Feminino', male: 'Masculino' },
  },
  en: {
    title: 'Employees',
    template: 'employees-template',
    roles: { employee: 'Employee', manager: 'Manager', admin: 'Admin' },
    regimes: { standard: 'Standard', part_time: 'Part-time', apprentice: 'Apprentice' },
    sexes: { female: 'Female', male: 'Male' },
  },
};

type Row = Employee & Partial<Pick<StoredEmployee, keyof typeof openingColumns>>;

function staffTable(rows: Row[], language: Language): Table<Row> {
  const { title, roles, regimes, sexes } = wording[language];
  const heading = (field: ImportField) => importHeadings[field][language];
  return {
    title,
    rows,
    columns: [
      { header: heading('name'), type: 'text', value: (row) => row.name },
      { header: heading('cpf'), type: 'text', value: (row) => formatCpf(row.cpf) },
      { header: heading('registration'), type: 'code', value: (row) => row.registration },
      { header: heading('hiredOn'), type: 'date', value: (row) => row.hiredOn },
      { header: heading('team'), type: 'code', value: (row) => row.teamName },
      { header: heading('position'), type: 'code', value: (row) => row.positionTitle },
      { header: heading('shift'), type: 'code', value: (row) => row.shiftName },
      { header: heading('email'), type: 'text', value: (row) => row.email },
      { header: heading('pis'), type: 'text', value: (row) => row.pis && formatPis(row.pis) },
      { header: heading('role'), type: 'text', value: (row) => roles[row.role] },
      { header: heading('trackedFrom'), type: 'date', value: (row) => row.trackedFrom },
      { header: heading('openingBalance'), type: 'duration', value: (row) => row.openingBalance },
      // Either would let a reader punch as the person, and an empty cell imports back as unchanged.
      { header: heading('pin'), type: 'code', value: () => null },
      { header: heading('nfcTagId'), type: 'code', value: () => null },
      { header: heading('terminatedOn'), type: 'date', value: (row) => row.terminatedOn },
      { header: heading('agreement'), type: 'code', value: (row) => row.agreementName },
      { header: heading('regime'), type: 'text', value: (row) => regimes[row.regime] },
      { header: heading('birthDate'), type: 'date', value: (row) => row.birthDate },
      { header: heading('sex'), type: 'text', value: (row) => row.sex && sexes[row.sex] },
      { header: heading('openingExpiry'), type: 'date', value: (row) => row.openingExpiry },
      {
        header: heading('openingPercent'),
        type: 'text',
        value: ({ openingPercent }) => (openingPercent == null ? null : `${openingPercent}%`),
      },
      // The stored figure is of its own date, and a sheet's is taken as today's.
      { header: heading('vacationDays'), type: 'integer', value: () => null },
    ],
  };
}

export const staffSheetTemplate = ({ language }: Actor, format: SpreadsheetFormat) =>
  spreadsheetDownload(wording[language].template, format, staffTable([], language));

export async function exportStaffSheet(
  { db }: Context,
  actor: Actor,
  { format, ...filter }: QueryOf<typeof exportEmployees>,
) {
  const people = await selectEmployees(db, actor)
    .where(passesFilter(actor, filter))
    .orderBy(employees.foldedName, employees.id);
  const balances = await db
    .select({ id: employees.id, ...openingColumns })
    .from(employees)
    .where(eq(employees.companyId, actor.companyId));
  const openings = new Map(balances.map((opening) => [opening.id, opening]));
  const rows = people.map((person) => ({ ...person, ...openings.get(person.id) }));
  const table = staffTable(rows, actor.language);
  return spreadsheetDownload(`${table.title.toLowerCase()}-${actor.today}`, format, table);
}
