import * as z from 'zod';
import { endpoint, type Answer, type QueryOf } from '../endpoint';
import * as field from '../fields';
import { MANAGE_CLOCKS } from './clocks';

export const MAX_CLOCK_FILE_BYTES = 50 * 1024 * 1024;

/** Of each cause's lines, and of the unmatched ids. The counts take in all of them. */
export const MOST_LISTED = 1000;

export const refusalCauses = [
  'damaged_line',
  'impossible_date',
  'future_date',
  'too_old',
  'before_hiring',
  'after_leaving',
  'other_clock',
  'other_employer',
] as const;
export type RefusalCause = (typeof refusalCauses)[number];

/** Real clocks do both, so the punch is added all the same. */
export const warningCauses = ['wrong_checksum', 'reused_nsr'] as const;
export type WarningCause = (typeof warningCauses)[number];

const fileLine = z.object({
  line: z.number(),
  /** How the line starts. */
  text: z.string(),
  /** Null where they are not known. */
  at: z.string().nullable(),
  employeeName: z.string().nullable(),
});
export type FileLine = z.infer<typeof fileLine>;

const question = z.object({
  line: z.number(),
  cause: z.enum(refusalCauses).extract(['other_clock', 'other_employer']),
  serial: z.string(),
  employerId: z.string(),
});
export type HeaderQuestion = z.infer<typeof question>;

const unmatchedId = z.object({
  workerId: z.string(),
  /** As the clock knows them, if the file says. */
  name: z.string().nullable(),
  punches: z.number(),
  /** Of the first one. */
  line: z.number(),
  from: z.string(),
  to: z.string(),
});
export type UnmatchedId = z.infer<typeof unmatchedId>;

const trackedPerson = z.object({
  employeeId: z.string(),
  name: z.string(),
  trackedFrom: z.string(),
});
export type TrackedPerson = z.infer<typeof trackedPerson>;

export const importClockFile = endpoint({
  method: 'POST',
  path: '/clocks/:id/import',
  summary: 'Add the punches of a clock’s AFD, in layout 671, 1510 or INMETRO 595',
  access: MANAGE_CLOCKS,
  upload: true,
  streamed: { maxBytes: MAX_CLOCK_FILE_BYTES, tooLarge: 'clock_file_too_large' },
  slow: true,
  previewable: true,
  query: z.object({
    /** Earlier punches are skipped. By default, each person's come in from their hiring date. */
    from: field.clearable(field.date),
    /** Answers the `questions`: punches under another clock's or employer's header come in too. */
    acceptOthers: field.flag.optional(),
  }),
  response: z.object({
    added: z.number(),
    repeated: z.number(),
    unmatched: z.number(),
    refused: z.number(),
    skipped: z.number(),
    /** Of those added. They change no figure until the month is reopened. */
    inClosedMonths: z.number(),
    questions: z.array(question),
    unmatchedIds: z.array(unmatchedId),
    refusals: z.array(fileLine.extend({ cause: z.enum(refusalCauses) })),
    warnings: z.array(fileLine.extend({ cause: z.enum(warningCauses) })),
    /** How many lines have each cause. */
    causes: z.partialRecord(z.enum([...refusalCauses, ...warningCauses]), z.number()),
    /** People who had not started, and whose time this file begins to track. */
    started: z.array(trackedPerson),
    /** People with punches from before their tracking began, which earn no balance. */
    startedLater: z.array(trackedPerson),
  }),
});

export type ClockImportOptions = QueryOf<typeof importClockFile>;
export type ClockImportReport = Answer<typeof importClockFile>;
