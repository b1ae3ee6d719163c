import * as z from 'zod';
import { shortageCauses } from '../../rules/rosters/coverage';
import { solveModes } from '../../rules/rosters/problem';
import { dayLocks, rosterDayKinds } from '../../rules/rosters/rows';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { problem } from '../refusal';
import { datedPlan, datedWarning, dutyDraft, onCallDraft } from '../schedules/plan-changes';

export const solveOutcomes = ['best', 'timed_out', 'failed'] as const;

/** Flags that are false are left out, since a large team's month has 15,000 of these. */
const rosterDay = z.object({
  date: z.string(),
  kind: z.enum(rosterDayKinds),
  plan: datedPlan,
  lock: z.enum(dayLocks).optional(),
  pinned: z.boolean().optional(),
  askedOff: z.boolean().optional(),
  /** What holds until the roster is published, where that differs. */
  published: datedPlan.optional(),
  /** Someone changed the day outside the roster after it was painted. */
  overtaken: z.boolean().optional(),
});
export type RosterDay = z.infer<typeof rosterDay>;

const rosterPerson = z.object({
  employeeId: z.string(),
  name: z.string(),
  /** The `positionId` of the entry of `groups` that counts them. */
  groupId: z.string().nullable(),
  days: z.array(rosterDay),
  warnings: z.array(datedWarning),
});
export type RosterPerson = z.infer<typeof rosterPerson>;

const rosterGroup = z.object({
  positionId: z.string().nullable(),
  title: z.string().nullable(),
  days: z.array(
    z.object({
      date: z.string(),
      needed: z.number(),
      planned: z.number(),
      shortage: z
        .object({ cause: z.enum(shortageCauses), have: z.number(), want: z.number() })
        .optional(),
    }),
  ),
});
export type RosterGroup = z.infer<typeof rosterGroup>;

const roster = z.object({
  teamId: z.string(),
  teamName: z.string(),
  month: z.string(),
  status: z.enum(['draft', 'solving', 'published']),
  /** Grows with each change to the draft. */
  version: z.number(),
  publishedAt: z.string().nullable(),
  /** How the last solve ended. */
  outcome: z.enum(solveOutcomes).nullable(),
  needs: z.array(z.object({ positionId: z.string().nullable(), byWeekday: z.array(z.number()) })),
  sundayOffEveryWeeks: z.number(),
  opensOnHolidays: z.boolean(),
  /** The people missing, added up over the days from today on. */
  shortfall: z.number(),
  holidays: z.record(z.string(), z.string()),
  groups: z.array(rosterGroup),
  people: z.array(rosterPerson),
});
export type Roster = z.infer<typeof roster>;

const params = z.object({ teamId: field.id, month: field.month });
export type RosterKey = z.infer<typeof params>;

const ofMonth = { params, access: 'hours:change', response: roster, slow: true } as const;

export const getRoster = endpoint({
  ...ofMonth,
  method: 'GET',
  path: '/rosters/:teamId/:month',
  summary: 'A team’s month with its draft, headcounts and legal warnings',
});

export const rosterSettings = z.object({
  needs: z
    .array(
      z.object({
        positionId: field.clearable(field.id),
        byWeekday: z.array(z.int().min(0).max(10_000)).length(7),
      }),
    )
    .max(50)
    .refine(
      (needs) => new Set(needs.map((need) => need.positionId ?? null)).size === needs.length,
      problem('roster_position_twice'),
    ),
  sundayOffEveryWeeks: z.int().min(1).max(7),
  opensOnHolidays: z.boolean(),
});

export const putRoster = endpoint({
  ...ofMonth,
  method: 'PUT',
  path: '/rosters/:teamId/:month',
  summary: 'Say how many people each weekday needs; later months start from the same',
  body: rosterSettings.partial(),
});

export const MOST_CELLS_AT_ONCE = 2500;

const cellEdit = z.object({
  employeeId: field.id,
  date: field.date,
  /** The plan that the author saw. The edit is refused if the cell has another by now. */
  from: datedPlan,
  /** `usual` is a workday with the person's own times. */
  to: z.union([
    z.literal('usual'),
    dutyDraft
      .safeExtend({ onCall: onCallDraft.nullish(), extra: dutyDraft.nullish() })
      .refine((plan) => !plan.extra || !(plan.times ?? plan.dailyMin), problem('invalid_value')),
  ]),
  pinned: z.boolean().default(true),
});
export type CellEdit = z.input<typeof cellEdit>;

export const editRoster = endpoint({
  ...ofMonth,
  method: 'PATCH',
  path: '/rosters/:teamId/:month/cells',
  summary: 'Paint or pin days of the draft, all or none',
  body: z.object({ cells: z.array(cellEdit).min(1).max(MOST_CELLS_AT_ONCE) }),
});

export const solveRoster = endpoint({
  ...ofMonth,
  method: 'POST',
  path: '/rosters/:teamId/:month/solve',
  summary: 'Start filling the draft; a published roster is adjusted unless `mode` says otherwise',
  body: z.object({ mode: z.enum(solveModes).optional() }),
});

export const getSolveProgress = endpoint({
  method: 'GET',
  path: '/rosters/:teamId/:month/progress',
  summary: 'How far the solver is, from 0 to 1, or null when it is not running',
  access: 'hours:change',
  params,
  response: z.object({ progress: z.number().nullable() }),
});

export const publishRoster = endpoint({
  ...ofMonth,
  method: 'POST',
  path: '/rosters/:teamId/:month/publish',
  summary: 'Turn the draft into people’s plans, and tell each what changed',
  body: z.object({
    /** The version that was looked over. Any other is refused. */
    version: z.int().min(0).optional(),
  }),
  previewable: true,
});

export const printRoster = endpoint({
  method: 'GET',
  path: '/rosters/:teamId/:month/pdf',
  summary: 'The month as a PDF for the wall',
  access: 'hours:change',
  params,
  download: true,
});
