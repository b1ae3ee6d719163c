import type { Employee } from '@prumo/core/contracts/employees/employees';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { transfers } from '../models/branches';
import { companies } from '../models/company';
import { employees } from '../models/employees';
import { subquery } from './subquery';

// Of a row of `employees`.

export const transferredTo = subquery<Employee['transferredTo']>`
  select json_build_object('companyId', branch.id, 'date', ${transfers.date},
    'name', coalesce(branch.nickname, branch.name))
  from ${transfers} join ${employees} there on there.id = ${transfers.toEmployeeId}
  join ${companies} branch on branch.id = there.company_id
  where ${transfers.fromEmployeeId} = ${employees.id}`;

/** Earlier dates belong to the branch that the person came from. */
export function assertArrivedBy(
  { arrivedOn }: { arrivedOn: LocalDate | null },
  date: LocalDate,
  field: string,
) {
  if (arrivedOn && date < arrivedOn) throw new Refusal('before_arrival', { field, arrivedOn });
}

/** Itself and those that it continues, each as `employment_id` with the last date that is its own. */
export const employmentsSoFar = sql`(with recursive chain(employment_id, through) as (
    select ${employees.id}, 'infinity'::date
    union all select from_employee_id, date - 1 from ${transfers} join chain on to_employee_id = employment_id)
  select * from chain)`;
