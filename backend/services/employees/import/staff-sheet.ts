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
import type { Minutes } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { employees } from '../../../models/employees';
import type { Actor } from '../../actor';
import type { Context } from '../../context';
import { passesFilter, selectEmployees } from '../read';
import { spreadsheetDownload } from '../../../plumbing/spreadsheets/download';
import type { Table } from '../../../plumbing/spreadsheets/table';
import { openingBalanceMin } from './plan/directory';

const wording = {
  pt: {
    title: 'Colaboradores',
    template: 'modelo-colaboradores',
    roles: { employee: 'Colaborador', manager: 'Gestor', admin: 'Administrador' },
  },
  en: {
    title: 'Employees',
    template: 'employees-template',
    roles: { employee: 'Employee', manager: 'Manager', admin: 'Admin' },
  },
};

type Row = Employee & { openingMin?: Minutes | null };

function staffTable(rows: Row[], language: Language): Table<Row> {
  const { title, roles } = wording[language];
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
      { header: heading('openingBalance'), type: 'duration', value: (row) => row.openingMin },
      // Either would let a reader punch as the person, and an empty cell imports back as unchanged.
      { header: heading('pin'), type: 'code', value: () => null },
      { header: heading('nfcTagId'), type: 'code', value: () => null },
      { header: heading('terminatedOn'), type: 'date', value: (row) => row.terminatedOn },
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
    .select({ id: employees.id, minutes: openingBalanceMin })
    .from(employees)
    .where(eq(employees.companyId, actor.companyId));
  const openings = new Map(balances.map(({ id, minutes }) => [id, minutes]));
  const rows = people.map((person) => ({ ...person, openingMin: openings.get(person.id) }));
  const table = staffTable(rows, actor.language);
  return spreadsheetDownload(`${table.title.toLowerCase()}-${actor.today}`, format, table);
}
