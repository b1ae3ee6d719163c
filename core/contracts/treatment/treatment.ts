import * as z from 'zod';
import { problems } from '../../rules/treatment/problems';
import type { Suggestion } from '../../rules/treatment/suggestion';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { settledDay } from '../hours/settled-day';
import { pageOf, pageQuery } from '../paging';
import { problem, refusalBody } from '../refusal';
import { MOST_CORRECTED_PUNCHES, requestDraft } from '../requests/requests';

export const MOST_DAYS_AT_ONCE = 100;

const add = z.object({
  kind: z.literal('add'),
  times: z.array(field.time).min(1).max(MOST_CORRECTED_PUNCHES),
});
const annul = z.object({ kind: z.literal('annul'), punchId: field.id });
/** Only the move that is suggested. */
const move = z.object({ kind: z.literal('move'), punchId: field.id });
const check = z.object({ kind: z.literal('check') });

/** An approved absence, which excuses, deducts or banks the missed time as its reason says. */
const cover = z.object({
  kind: z.literal('cover'),
  /** None for the whole day, a start and an end, or a start alone. */
  times: z.array(field.time).max(2).default([]),
  /** An incomplete day first gets a punch at the start, as when a power cut sent everyone home. */
  addsExit: z.boolean().default(false),
});

const ask = z.object({ kind: z.literal('ask') });

const fix = z.discriminatedUnion('kind', [add, annul, move, cover, check, ask]);
export type Fix = z.output<typeof fix>;

const suggestion = z.discriminatedUnion('kind', [
  add,
  annul.extend({ time: z.string() }),
  move.extend({ time: z.string(), from: z.string(), to: z.string() }),
  check,
]) satisfies z.ZodType<Suggestion>;

const personsDay = { employeeId: z.string(), date: z.string() };

const dayToTreat = settledDay
  .pick({ times: true, plannedMin: true, marks: true, balanceMin: true, warnings: true })
  .extend({
    ...personsDay,
    employeeName: z.string(),
    /** Changes with the day's marks. */
    version: z.string(),
    problems: z.array(z.enum(problems)),
    /** Time short that no request covers, and whether the bank or the pay bears it. */
    uncoveredMin: z.number(),
    debitsBank: z.boolean(),
    suggestion: suggestion.nullable(),
    /** Why the caller cannot treat it. */
    heldBy: z.enum(['own_hours', 'pending_request']).nullable(),
    /** When the employee was last asked about it. */
    askedAt: z.string().nullable(),
  });
export type DayToTreat = z.infer<typeof dayToTreat>;

const dayFilter = pageQuery
  .pick({ cursor: true })
  .extend({
    from: field.date,
    to: field.date,
    teamId: field.id.optional(),
    problem: z.enum(problems).optional(),
  })
  .refine(({ from, to }) => from <= to, problem('ends_before_start', 'to'));

export const listDaysToTreat = endpoint({
  method: 'GET',
  path: '/treatment/days',
  summary: 'Open days that have a problem, by name and date, each with a suggested fix',
  access: 'hours:change',
  query: dayFilter.safeExtend({ limit: pageQuery.shape.limit }),
  response: pageOf(dayToTreat),
});

export const countDaysToTreat = endpoint({
  method: 'GET',
  path: '/treatment/days/count',
  summary: 'How many open days have a problem, or how many of them follow a page’s cursor',
  access: 'hours:change',
  slow: true,
  query: dayFilter,
  response: z.object({ count: z.number() }),
});

const chosenFix = z.object({
  employeeId: field.id,
  date: field.date,
  /** As it was listed. A day whose marks have changed since is refused. */
  version: field.line(32),
  fix,
});
export type ChosenFix = z.output<typeof chosenFix>;

export const stepReason = z.object({
  reasonCode: requestDraft.shape.reasonCode,
  text: requestDraft.shape.text,
});
export type StepReason = z.output<typeof stepReason>;

const step = stepReason.extend({
  id: field.id,
  days: z.array(chosenFix).min(1).max(MOST_DAYS_AT_ONCE),
});
export type TreatmentStep = z.output<typeof step>;

const stepOutcome = z.object({
  /** The step's days and those beside them, as they stand afterwards. */
  days: z.array(dayToTreat),
  refused: z.array(refusalBody.extend(personsDay)),
});
export type StepOutcome = z.infer<typeof stepOutcome>;

export const takeStep = endpoint({
  method: 'POST',
  path: '/treatment/steps',
  summary: 'Treat some days together, except those that are refused; the same id treats none twice',
  access: 'hours:change',
  body: step,
  response: stepOutcome,
  previewable: true,
});

export const undoStep = endpoint({
  method: 'POST',
  path: '/treatment/steps/:id/undo',
  summary: 'Take back a step of one’s own',
  access: 'hours:change',
  response: stepOutcome,
  previewable: true,
});

export type PersonsDay = Pick<DayToTreat, 'employeeId' | 'date'>;

export const keyOfDay = ({ employeeId, date }: PersonsDay) => `${employeeId}_${date}`;
