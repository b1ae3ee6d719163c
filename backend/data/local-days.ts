import { addDays } from '@prumo/core/time/calendar';
import type { DateRange, Zone } from '@prumo/core/time/units';
import { instantOf } from '@prumo/core/time/zone';
import { and, gte, lt, type Column } from 'drizzle-orm';

/** Whether an instant column falls on the company's calendar dates `from` to `to`. */
export const fallsOn = (column: Column, { from, to }: DateRange, zone: Zone) =>
  and(
    gte(column, new Date(instantOf(from, '00:00', zone))),
    lt(column, new Date(instantOf(addDays(to, 1), '00:00', zone))),
  );
