import type { PayrollLeave } from '@prumo/core/contracts/payroll/leaves';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import { effectOf, type GivenReason } from '@prumo/core/rules/requests/reasons';
import { daysBetween, earlierOf, laterOf } from '@prumo/core/time/calendar';
import { and, eq, gte, isNull, lte, ne, or } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { employees } from '../../models/employees';
import { requests } from '../../models/requests';
import type { Actor } from '../actor';
import type { Coverage } from '../reports/coverage';
import { selectRequests, warningsOf } from '../requests/view';

const selectApprovedAbsences = ({ db, employeeIds, range }: Coverage, companyId: string) =>
  selectRequests(db)
    .where(
      and(
        eq(requests.companyId, companyId),
        isAnyOf(requests.employeeId, employeeIds),
        eq(requests.status, 'approved'),
        ne(requests.type, 'correction'),
        lte(requests.date, range.to),
        gte(requests.endDate, range.from),
        or(
          isNull(employees.terminatedOn),
          and(lte(requests.date, employees.terminatedOn), gte(employees.terminatedOn, range.from)),
        ),
      ),
    )
    .orderBy(employees.foldedName, requests.date, requests.id);

/** Work done elsewhere is no leave, and an unexcused absence is a pay item already. */
const isLeave = (reason: GivenReason) =>
  effectOf(reason) !== 'explain' && !['external_work', 'unexcused'].includes(reason.reasonCode);

export async function findLeaves({ companyId, language }: Actor, coverage: Coverage) {
  const { range } = coverage;
  const rows = await selectApprovedAbsences(coverage, companyId);
  return rows
    .filter(({ request, settings }) => settings?.payrollCode ?? isLeave(request))
    .map((row): PayrollLeave => {
      const { id, employeeId, reasonCode, companyReason, date: from, endDate } = row.request;
      const to = earlierOf(endDate, row.terminatedOn ?? endDate);
      return {
        requestId: id,
        employeeId,
        name: row.employeeName,
        reasonCode,
        reasonName: reasonNameOf(reasonCode, companyReason?.name, language),
        payrollCode: row.settings?.payrollCode ?? null,
        effect: effectOf(row.request),
        from,
        to,
        times: row.request.times,
        days: daysBetween(laterOf(from, range.from), earlierOf(to, range.to)) + 1,
        sixteenthDay:
          warningsOf(row).find((warning) => warning.code === 'sixteenth_day')?.date ?? null,
      };
    });
}
