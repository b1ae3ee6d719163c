import type { Vacation } from '@prumo/core/contracts/vacations/vacations';
import type { Booking, VacationRecord } from '@prumo/core/rules/vacations/earning-years';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { employmentsSoFar } from '../../data/transfers';
import { changeLog } from '../../models/change-log';
import { employees } from '../../models/employees';
import { vacationOpenings, vacations } from '../../models/vacations';
import type { CompanyNow } from '../company-now';
import { daysIn } from '../hours/settled-days';
import { ensureSettled } from '../hours/settlement/ensure-settled';

export type PersonsRecord = Omit<VacationRecord, 'bookings'> & {
  employeeId: string;
  employeeName: string;
  terminatedOn: LocalDate | null;
  /** Planned ones too. */
  bookings: (Booking & Pick<Vacation, 'id' | 'status'>)[];
};

/**
 * By name, in one statement. An absence that was not deducted from pay costs no vacation. Someone who
 * was transferred keeps what they earned and took at earlier branches.
 */
export async function loadVacationRecords(db: Queryable, company: CompanyNow, ids: string[]) {
  const settled = await ensureSettled(db, company, ids);
  const { rows } = await db.execute<PersonsRecord>(sql`
    select id as "employeeId", name as "employeeName", hired_on::text as "hiredOn",
      terminated_on::text as "terminatedOn",
      (select coalesce((min(at) at time zone ${company.zone})::date, ${company.today})::text
        from ${changeLog} where employee_id = any(theirs.ids) and from_date is null) as "registeredOn",
      (select json_build_object('date', date, 'days', days)
        from ${vacationOpenings} where employee_id = any(theirs.ids)
        order by array_position(theirs.ids, employee_id) limit 1) as opening,
      (select coalesce(json_agg(json_build_object('id', id, 'status', status,
          'from', starts_on, 'to', least(ends_on, through), 'soldDays', sold_days)), '[]')
        from ${vacations} cross join lateral (select ends[array_position(ids, employee_id)] as through) held
        where employee_id = any(theirs.ids) and active and starts_on <= through) as bookings,
      (select coalesce(json_agg(date), '[]') from ${daysIn(settled)}
        where employee_id = any(theirs.ids) and payroll_absence_min > 0 and unpaid_min = 0) as absences
    from ${employees}
    cross join lateral (select array_agg(employment_id) as ids, array_agg(through) as ends
      from ${employmentsSoFar} held) theirs
    where company_id = ${company.companyId} and ${isAnyOf(employees.id, ids)}
    order by folded_name, id`);
  return rows;
}
