import type { QueryOf } from '@prumo/core/contracts/endpoint';
import type { exportLeaves } from '@prumo/core/contracts/payroll/leaves';
import { effectNames } from '@prumo/core/rules/requests/reason-names';
import { formatCpf } from '@prumo/core/rules/tax-ids';
import { keyBy } from 'es-toolkit/array/keyBy';
import { loadPayMonth } from '../../data/closed-periods';
import { spreadsheetDownload } from '../../plumbing/spreadsheets/download';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { findLeftOut, isProvisional, loadCoverage } from '../reports/coverage';
import { fileNameOf, readFileScope } from '../reports/file-name';
import { loadPayrollIdentities } from './employee-codes';
import { findLeaves } from './leaves';

const wording = {
  pt: {
    title: 'Afastamentos',
    code: 'Código do colaborador',
    name: 'Nome',
    reason: 'Motivo',
    payrollCode: 'Código do motivo',
    effect: 'Efeito',
    from: 'Primeiro dia',
    to: 'Último dia',
    times: 'Horário',
    untilEnd: 'fim da jornada',
    days: 'Dias no mês',
    sixteenthDay: '16º dia',
  },
  en: {
    title: 'Leaves',
    code: 'Employee code',
    name: 'Name',
    reason: 'Reason',
    payrollCode: 'Reason code',
    effect: 'Effect',
    from: 'First day',
    to: 'Last day',
    times: 'Times',
    untilEnd: 'end of shift',
    days: 'Days in the month',
    sixteenthDay: '16th day',
  },
};

export async function downloadLeaves(
  { db }: Context,
  actor: Actor,
  { month, teamId, format }: QueryOf<typeof exportLeaves>,
) {
  const { range } = await loadPayMonth(db, actor, month);
  const coverage = await loadCoverage(db, actor, range, { teamId });
  const leaves = await findLeaves(actor, coverage);
  const people = keyBy(
    await loadPayrollIdentities(db, [...new Set(leaves.map(({ employeeId }) => employeeId))]),
    ({ employeeId }) => employeeId,
  );
  const text = wording[actor.language];
  const scope = await readFileScope(db, actor, teamId);
  const provisional = await isProvisional(coverage.db, coverage);
  const leftOut = await findLeftOut(coverage, actor, teamId);
  const name = fileNameOf(text.title, scope, { month, provisional, leftOut }, actor.language);
  return spreadsheetDownload(name, format, {
    title: text.title,
    rows: leaves.map((leave) => ({ ...people[leave.employeeId], ...leave })),
    columns: [
      { header: text.code, type: 'code', value: (row) => row.code },
      { header: text.name, type: 'text', value: (row) => row.name },
      { header: 'CPF', type: 'text', value: (row) => row.cpf && formatCpf(row.cpf) },
      { header: text.reason, type: 'text', value: (row) => row.reasonName },
      { header: text.payrollCode, type: 'code', value: (row) => row.payrollCode },
      {
        header: text.effect,
        type: 'text',
        value: (row) => effectNames[row.effect][actor.language],
      },
      { header: text.from, type: 'date', value: (row) => row.from },
      { header: text.to, type: 'date', value: (row) => row.to },
      {
        header: text.times,
        type: 'text',
        value: ({ times: [start, end = text.untilEnd] }) => start && `${start}–${end}`,
      },
      { header: text.days, type: 'integer', value: (row) => row.days },
      { header: text.sixteenthDay, type: 'date', value: (row) => row.sixteenthDay },
    ],
  });
}
