import type { QueryOf } from '@prumo/core/contracts/endpoint';
import {
  LINES_SHOWN,
  type getPayrollCheck,
  type PayrollCheck,
} from '@prumo/core/contracts/payroll/check';
import { sumItems, usualPayDate } from '@prumo/core/rules/payroll/pay-run';
import { presetIds } from '@prumo/core/rules/payroll/presets';
import { writePayroll } from '@prumo/core/rules/payroll/write-payroll';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pick } from 'es-toolkit/object/pick';
import type { Queryable } from '../../data/database';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { readPresetOrLayout } from './layouts';
import { loadPayrollMonth } from './totals';

/** One that has been deactivated since it was chosen gives way to the first preset. */
async function readUsualLayout(db: Queryable, actor: Actor, id: string) {
  const usual = await readPresetOrLayout(db, actor, id);
  return 'active' in usual && !usual.active ? readPresetOrLayout(db, actor, presetIds[0]) : usual;
}

/** Writes the whole file as its download does, and answers only what a clerk looks at first. */
export async function checkPayroll(
  { db }: Context,
  actor: Actor,
  { layout: layoutId, payDate, month, teamId, limit }: QueryOf<typeof getPayrollCheck>,
): Promise<PayrollCheck> {
  const { totals, notes, settings } = await loadPayrollMonth(db, actor, { month, teamId });
  const { definition: layout } = await (layoutId
    ? readPresetOrLayout(db, actor, layoutId)
    : readUsualLayout(db, actor, settings.layout));
  const run = { ...totals, month, payDate: payDate ?? usualPayDate(month) };
  const { lines, problems } = writePayroll({ layout, settings, run });
  const toMend = new Set(problems.map(({ employeeId }) => employeeId));
  const { openMonths, ...lists } = notes;
  return {
    ...pick(run, ['month', 'from', 'to', 'provisional', 'leftOut']),
    openMonths,
    counts: mapValues(lists, ({ length }) => length),
    latePunches: lists.latePunches.slice(0, limit),
    incompleteDays: lists.incompleteDays.slice(0, limit),
    leaves: lists.leaves.slice(0, limit),
    teamId,
    items: sumItems(run.people),
    problems,
    people: run.people
      .filter(({ employeeId }) => toMend.has(employeeId))
      .map((person) => pick(person, ['employeeId', 'name', 'registration', 'code'])),
    firstLines: lines.slice(0, LINES_SHOWN),
    lineCount: lines.length,
    separator: layout.separator,
  };
}
