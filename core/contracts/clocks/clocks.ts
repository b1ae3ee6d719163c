import * as z from 'zod';
import * as field from '../fields';
import { sortableQuery } from '../paging';
import { changeOf, recordEndpoints } from '../records';
import { problem } from '../refusal';

/** Certified hardware, a recorder under a union's agreement, and another maker's software. */
export const clockKinds = ['rep_c', 'rep_a', 'rep_p'] as const;
export type ClockKind = (typeof clockKinds)[number];

export const SERIAL_DIGITS = 17;

const clock = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  serial: z.string(),
  kind: z.enum(clockKinds),
  active: z.boolean(),
  /** How far its files have reached. Closing warns while this is before the period's end. */
  readUntil: z.string().nullable(),
});
export type HardwareClock = z.infer<typeof clock>;

export const clockFields = z.object({
  name: field.line(100),
  serial: field
    .line(40)
    .overwrite((text) => text.replace(/\D/g, ''))
    .refine(({ length }) => length > 0 && length <= SERIAL_DIGITS, problem('invalid_serial')),
  kind: z.enum(clockKinds).optional(),
});

export const MANAGE_CLOCKS = 'terminals:manage';

export const clockEndpoints = recordEndpoints({
  path: '/clocks',
  noun: 'a hardware clock',
  access: { list: MANAGE_CLOCKS, read: MANAGE_CLOCKS, write: MANAGE_CLOCKS },
  record: clock,
  query: sortableQuery(['name']),
  create: clockFields,
  change: changeOf(clockFields),
});
