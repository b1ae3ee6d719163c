import { expect, test } from 'vitest';
import { readFixture, useUpgradedServer } from './released-server';

const { cast } = JSON.parse(await readFixture('released.json'));
const { ana } = cast.people;

const saturday = { weekday: 6, start: '08:00', breakStart: null, breakEnd: null, end: '12:00' };
const sixDays = { weekDays: [1, 2, 3, 4, 5, 6], weekdayTimes: [saturday] };
const cycle = { workDays: 4, restDays: 2, startsOn: '2027-07-01', holidaysAreOrdinary: false };
const laterShifts = {
  '2027-05-17': sixDays,
  '2027-06-01': { ...sixDays, start: '07:00' },
  '2027-07-01': { weekDays: [], cycle, end: '19:00' },
  '2027-08-01': { weekDays: [2, 3], radiusM: 300 },
};

const { server, signIn } = await useUpgradedServer(`
  insert into shift_versions select shift_id, later.key::date, first.value || later.value
    from shift_versions first, jsonb_each('${JSON.stringify(laterShifts)}') later
    where effective_from = '1900-01-01'
      and shift_id = (select shift_id from assignments where employee_id = '${ana}' order by effective_from desc limit 1);
  insert into parameter_versions select company_id, '2027-05-17', value || '{"toleranceMin": 3}'
    from parameter_versions where effective_from = '1900-01-01';
  insert into assignments (employee_id, effective_from, effective_to, team_id, shift_id)
    select employee_id, '2027-09-01', effective_to, team_id, null from assignments
    where employee_id = '${ana}' and effective_to > '2027-09-01';
  update assignments set effective_to = '2027-08-31'
    where employee_id = '${ana}' and effective_from < '2027-09-01' and effective_to > '2027-09-01';
  update employees set tracked_from = null where id = '${ana}';
  insert into annulments select (jsonb_populate_record(sample, jsonb_build_object('punch_id', punches.id))).*
    from (select annulments as sample from annulments limit 1) one, punches
    where employee_id = '${ana}' and punches.at < (select min(at) + interval '20 hours' from punches where employee_id = '${ana}')
    on conflict do nothing`);
const admin = await signIn(cast.adminEmail);
const { shiftId, trackedFrom } = await admin.get(`/employees/${ana}`);

test.each([
  ['shift_versions', `/shifts/${shiftId}`, { breakMode: 'preassigned' }],
  ['parameter_versions', '/parameters', { dailyToleranceMin: 7 }],
  ['assignments', `/employees/${ana}`, { regime: 'apprentice' }],
])('%s come out the same when they are rebuilt from their changes', async (table, path, edit) => {
  const rows = () =>
    server.sql(`select to_jsonb(stored) as stored from ${table} stored order by 1`);
  const released = await rows();
  await admin.patch(path, { ...edit, effectiveFrom: '2028-01-01' });
  const { changes } = await admin.get(`${path}/timeline`);
  expect(changes.length).toBeGreaterThan(1);
  await admin.post(`/dated-changes/${changes.at(-1).id}/cancel`, {});
  expect(await rows()).toEqual(released);
});

test('a start that annulled punches had put off stays where it was', async () => {
  const [{ first }] = await server.sql(
    'select min(at)::date::text as first from punches where employee_id = $1',
    [ana],
  );
  expect(trackedFrom > first).toBe(true);
});

test('each place that a shift had is a site, and the shift still tells its first one', async () => {
  const { siteIds, siteLat: lat, siteLng: lng, radiusM } = await admin.get(`/shifts/${shiftId}`);
  const { items } = await admin.get('/sites');
  expect(items).toHaveLength(2);
  expect(items).toContainEqual(expect.objectContaining({ id: siteIds[0], lat, lng, radiusM }));
  expect(items).toContainEqual(expect.objectContaining({ lat, lng, radiusM: 300 }));
});
