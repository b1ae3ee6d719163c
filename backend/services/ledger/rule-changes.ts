import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { agreementVersions } from '../../models/agreements';
import { changeLog } from '../../models/change-log';
import { parameterVersions } from '../../models/company';
import { assignments, employees } from '../../models/employees';
import { shiftVersions } from '../../models/schedules/shifts';
import { firstWorkdayReaching, lastWorkdayReaching } from '../../data/local-days';
import { siteIdsIn } from '../../data/sites';

// Conditions on a row of `employees` and their row of `assignments`.

const startsNear = (effectiveFrom: SQLWrapper, date: SQL) =>
  sql`${effectiveFrom} between ${firstWorkdayReaching(date)} + 1 and ${lastWorkdayReaching(date)}`;

/**
 * The workdays that a punch of this date could belong to are not all under the same rules. Any
 * dated input of `workdayRulesAt` must be listed here.
 */
export const rulesChangeNear = (date: SQL) => sql`(
  coalesce(${employees.terminatedOn} < ${date}, false)
  or ${startsNear(assignments.effectiveFrom, date)} or ${assignments.effectiveTo} <= ${date}
  or exists (select from ${shiftVersions} where ${shiftVersions.shiftId} = ${assignments.shiftId}
    and ${startsNear(shiftVersions.effectiveFrom, date)})
  or exists (select from ${agreementVersions}
    where ${agreementVersions.agreementId} = ${assignments.agreementId}
      and ${startsNear(agreementVersions.effectiveFrom, date)})
  or exists (select from ${parameterVersions}
    where ${parameterVersions.companyId} = ${employees.companyId}
      and ${startsNear(parameterVersions.effectiveFrom, date)}))`;

/** The logged fields that can put a position outside the fence. A day's times decide its workday. */
const FENCE_FIELDS = [
  'geofenceRequired',
  'siteLat',
  'siteLng',
  'radiusM',
  'siteNames',
  'shiftName',
  'agreementName',
  'times',
];

/** Every shift, agreement and site that was ever theirs. */
const theirRecords = sql`select unnest(array[own.shift_id, own.agreement_id] || own.site_ids
    || array(select unnest(${siteIdsIn(shiftVersions.value)}) from ${shiftVersions}
      where ${shiftVersions.shiftId} = own.shift_id))
  from ${assignments} own where own.employee_id = ${employees.id}`;

/** The log is read backwards only as far as `at`, and an hour more for entries that committed late. */
export const fenceSavedAfter = (at: SQL) => sql`exists (select from ${changeLog} saved
  where saved.company_id = ${employees.companyId} and saved.at > ${at}
    and saved.position > coalesce((select earlier.position from ${changeLog} earlier
      where earlier.company_id = ${employees.companyId} and earlier.at < ${at} - interval '1 hour'
      order by earlier.position desc limit 1), 0)
    and saved.changes ?| ${`{${FENCE_FIELDS.join()}}`}::text[]
    and coalesce(saved.employee_id = ${employees.id}, true)
    and (saved.subject not in ('shift', 'agreement', 'site') or saved.subject_id in (${theirRecords})))`;
