import type { LocalDate } from '@prumo/core/time/units';
import type { SQLWrapper } from 'drizzle-orm';
import { bankEntries } from '../../models/hours';
import { subquery } from '../subquery';
import type { SealSummary } from './format';

/** What was posted to a person's bank between two dates, as a seal keeps it. */
export const postedBetween = (
  employeeId: SQLWrapper,
  from: LocalDate | SQLWrapper,
  to: LocalDate | SQLWrapper,
) =>
  subquery<SealSummary['bankEntries']>`select coalesce(json_agg(
      json_build_object('date', date, 'origin', origin, 'minutes', minutes) order by date, position), '[]')
    from ${bankEntries} where ${bankEntries.employeeId} = ${employeeId} and date between ${from} and ${to}`;
