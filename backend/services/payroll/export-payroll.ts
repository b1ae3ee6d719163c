import type { QueryOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { exportPayroll } from '@prumo/core/contracts/payroll/payroll';
import { usualPayDate } from '@prumo/core/rules/payroll/pay-run';
import { problemValues } from '@prumo/core/rules/payroll/problems';
import { writePayroll } from '@prumo/core/rules/payroll/write-payroll';
import { payMonthOf } from '@prumo/core/time/pay-period';
import { loadPayCalendar } from '../../data/closed-periods';
import { oneStatementAtATime } from '../../data/database';
import type { Actor } from '../actor';
import type { Context } from '../context';
import type { Download } from '../../plumbing/download';
import { loadCoverage } from '../reports/coverage';
import { fileNameOf, readFileScope } from '../reports/file-name';
import { readPresetOrLayout } from './layouts';
import { readPayrollSettings } from './settings';
import { loadPayRun } from './totals';

const PAYROLL = { pt: 'folha', en: 'payroll' };

/** The file is whole before any of it is sent, since its last line can still refuse it. */
export async function downloadPayroll(
  context: Context,
  actor: Actor,
  layoutId: string,
  { from, to, teamId, payDate }: QueryOf<typeof exportPayroll>,
): Promise<Download> {
  const db = oneStatementAtATime(context.db);
  const { language } = actor;
  const { name, definition: layout } = await readPresetOrLayout(db, actor, layoutId);
  const settings = await readPayrollSettings(db, actor);
  const month = payMonthOf(to, await loadPayCalendar(db, actor.companyId));
  const coverage = await loadCoverage(db, actor, { from, to }, { teamId });
  const totals = await loadPayRun(actor, coverage, settings, teamId);
  const run = { ...totals, month, payDate: payDate ?? usualPayDate(month) };

  const { lines, problems } = writePayroll({ layout, settings, run });
  const [problem] = problems;
  if (problem) throw new Refusal(problem.code, problemValues(problem, language));

  const isCsv = layout.separator === ';' || layout.separator === ',';
  const scope = await readFileScope(db, actor, teamId);
  const fileName = fileNameOf(`${PAYROLL[language]} ${name}`, scope, run, language);
  return {
    filename: `${fileName}.${isCsv ? 'csv' : 'txt'}`,
    contentType: `text/${isCsv ? 'csv' : 'plain'}; charset=us-ascii`,
    content: Buffer.from(lines.map((cells) => `${cells.join(layout.separator)}\r\n`).join('')),
    headers: { 'x-provisional': String(run.provisional), 'x-left-out': String(run.leftOut.length) },
  };
}
