import { expect } from 'vitest';
import { foundCompany } from '../../support/company';

export const GUARD_NIGHTS = {
  start: '19:00',
  breakStart: '01:00',
  breakEnd: '02:00',
  end: '07:00',
};

/** A company where Ana has been on the standard shift since 1 March 2027. */
export async function companyWithAna(server) {
  const company = await foundCompany(server);
  const { admin } = company;
  const shift = await company.addShift();
  const ana = await company.addEmployee({
    name: 'Ana',
    shiftId: shift.id,
    trackedFrom: '2027-03-01',
  });
  const dayOf = (employee, date) => admin.get(`/employees/${employee.id}/days/${date}`);
  return {
    company,
    admin,
    shift,
    ana,
    dayOf,
    expectedOn: (...dates) =>
      Promise.all(dates.map(async (date) => (await dayOf(ana, date)).expectedMin)),
    closeMarch: () => admin.post('/periods/close', { month: '2027-03', acknowledged: true }),
    logOf: (subject) =>
      server.sql(
        'select action, changes, reason from change_log where company_id = $1 and subject = $2 order by position',
        [company.id, subject],
      ),
  };
}

export const refusedAt = (field, code) => ({ code, fields: { [field]: expect.any(String) } });
