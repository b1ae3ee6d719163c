import type { Language } from '@prumo/core/contracts/language';
import { messageOf, type MessageCode } from '@prumo/core/contracts/messages/index';
import {
  importFields,
  type ImportField,
  type ImportOutcome,
  type ImportQuestion,
  type ImportRow,
} from '@prumo/core/contracts/employees/import';
import { HIDDEN } from '../edit-trail';
import { shownAs } from './file/sheet';
import type { Plan } from './plan/plan';
import { storedValuesOf, type RowStep } from './plan/step';
import { mapInTurns } from './turns';

const questionsByProblem: Partial<Record<MessageCode, ImportQuestion>> = {
  import_ambiguous_date: 'dateOrder',
  import_ambiguous_balance: 'balanceUnit',
};

function shown(fields: ImportField[], values: ReturnType<typeof storedValuesOf>) {
  const texts: ImportRow['values'] = {};
  for (const field of fields) {
    if (values[field] != null) texts[field] = field === 'pin' ? HIDDEN : String(values[field]);
  }
  return texts;
}

function describeStep({ row, person, changes }: RowStep, language: Language): ImportRow {
  const who = { row: row.number, name: row.values.name ?? person?.name ?? shownAs(row.cells.name) };
  const problems = row.problems.map(({ field, code, values }) => ({
    field,
    value: field && field !== 'pin' ? shownAs(row.cells[field]) : '',
    message: messageOf(code, language, values),
  }));
  if (problems.length > 0) return { ...who, outcome: 'refused', values: {}, problems };

  const fields = importFields.filter((field) => field in changes);
  const values = shown(fields, changes);
  if (!person) return { ...who, outcome: 'created', values, problems };
  if (fields.length === 0) return { ...who, outcome: 'unchanged', values, problems };
  const previous = shown(fields, storedValuesOf(person));
  return { ...who, outcome: 'changed', values, previous, problems };
}

export async function describePlan(plan: Plan, language: Language) {
  const rows = await mapInTurns(plan.steps, (step) => describeStep(step, language));
  const count = (outcome: ImportOutcome) => rows.filter((row) => row.outcome === outcome).length;
  const questions = plan.steps
    .flatMap(({ row }) => row.problems)
    .flatMap(({ code }) => questionsByProblem[code] ?? []);
  return {
    created: count('created'),
    changed: count('changed'),
    unchanged: count('unchanged'),
    refused: count('refused'),
    invitable: plan.invitableIds.length,
    newTeams: plan.newTeams.map(({ name }) => name),
    newPositions: plan.newPositions.map(({ name }) => name),
    questions: [...new Set(questions)],
    rows,
  };
}
