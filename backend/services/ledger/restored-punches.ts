import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { and, eq, notExists } from 'drizzle-orm';
import { insertMany, isAnyOf } from '../../data/bulk';
import type { Queryable } from '../../data/database';
import { changeLog } from '../../models/change-log';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import { punches } from '../../models/ledger';
import { terminals } from '../../models/terminals';
import { listener } from '../events';

function selectUnlogged(db: Queryable, punchIds: string[]) {
  const isItsEntry = and(
    eq(changeLog.employeeId, punches.employeeId),
    eq(changeLog.subjectId, punches.id),
    eq(changeLog.action, 'restored'),
  );
  return db
    .select({
      punch: punches,
      zone: companies.timezone,
      employeeName: employees.name,
      terminalName: terminals.name,
    })
    .from(punches)
    .innerJoin(companies, eq(companies.id, punches.companyId))
    .innerJoin(employees, eq(employees.id, punches.employeeId))
    .leftJoin(terminals, eq(terminals.id, punches.terminalId))
    .where(
      and(isAnyOf(punches.id, punchIds), notExists(db.select().from(changeLog).where(isItsEntry))),
    );
}

/** The entry ties the NSR on a receipt that someone holds to the one that the punch has now. */
export const logRestoredPunches = listener('log-restored-punches', async ({ db }, { punchIds }) => {
  const rows = await selectUnlogged(db, punchIds);
  await insertMany(
    db,
    changeLog,
    rows.map(({ punch, zone, employeeName, terminalName }) => {
      const at = punch.at.getTime();
      const lostNsrs = punch.lostReceipts?.map(({ nsr }) => nsr).join(', ');
      return {
        companyId: punch.companyId,
        at: punch.receivedAt,
        accountId: punch.accountId,
        authorName: terminalName ?? employeeName,
        subject: 'punch',
        action: 'restored',
        subjectId: punch.id,
        subjectName: localTimeOf(at, zone),
        employeeId: punch.employeeId,
        from: localDateOf(at, zone),
        to: localDateOf(at, zone),
        changes: { nsr: { from: lostNsrs, to: String(punch.nsr) } },
        ownHours: false,
      } as const;
    }),
  );
});
