import { getToday } from '@prumo/core/contracts/hours/today';
import { always, at, punchesOn, standard, times } from '@prumo/core/rules/hours/timesheet.fixtures';
import { outlookAt } from '@prumo/core/rules/hours/today/outlook';
import { workdayRulesAt } from '@prumo/core/rules/punches/workday-rules';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../database.fixtures';
import { migrate } from '../migrate';
import { readSnapshot, writeSnapshot } from '../snapshots';
import { migrations } from './index';

const { dailyMin, siteIds, ...shift } = standard;
const keptByFirstRelease = {
  timesheet: {
    zone: '-03:00',
    hiredOn: '2020-01-06',
    trackedFrom: '2027-01-01',
    terminatedOn: null,
    firstPunchAt: null,
    assignments: always('shift'),
    shifts: {
      shift: [
        ...always({ ...shift, siteLat: -23.566212, siteLng: -46.6861 }),
        { effectiveFrom: '2027-03-03', value: { ...shift, siteLat: null, siteLng: null } },
      ],
    },
    parameters: always({
      toleranceMin: 5,
      dailyToleranceMin: 10,
      bankEnabled: true,
      bankExpiryMonths: 6,
      geofenceRequired: true,
      photoRequired: false,
    }),
    planChanges: { '2027-03-01': times('09:00 12:00'), '2027-03-02': null },
    holidays: {},
    vacations: [],
    absences: [],
    punches: punchesOn('2027-03-01', '09:00'),
    pinnedWorkdays: [],
    closedMonths: [],
  },
  validThrough: '2027-03-31',
  punches: [],
  bank: {
    balanceMin: 50,
    dueMin: 90,
    due50Min: 0,
    due100Min: 90,
    payableMin: 90,
    expiringSoonMin: 0,
    nextExpiryOn: null,
  },
};

test('the day that the first release kept still shows offline, under the company’s own rules', async () => {
  const database = await openTestDatabase(':memory:', migrations.slice(0, 3));
  await writeSnapshot(database, 'ana', '/employees/ana/today', keptByFirstRelease);
  await migrate(database);

  const { timesheet, bank } = getToday.response.parse(
    await readSnapshot(database, 'ana', '/employees/ana/today'),
  );
  expect(timesheet.parameters).toMatchObject(keptByFirstRelease.timesheet.parameters);
  expect(bank).toMatchObject({ due: [{ percent: 100, minutes: 90 }], debtMin: 40 });
  expect(outlookAt(timesheet, at('2027-03-01 12:30')).rates).toMatchObject([
    { percent: 50, overtimeMin: 30 },
  ]);
  expect(outlookAt(timesheet, at('2027-03-02 12:30')).state).toBe('off');
  const sitesAt = (time) => workdayRulesAt(timesheet, at(time)).sites;
  expect(sitesAt('2027-03-01 12:30')).toEqual([{ lat: -23.566212, lng: -46.6861, radiusM: 100 }]);
  expect(sitesAt('2027-03-03 12:30')).toEqual([]);
});
