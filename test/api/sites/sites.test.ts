import { workdayRulesAt } from '@prumo/core/rules/punches/workday-rules';
import { describe, expect, test } from 'vitest';
import { foundCompany, phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

const kmNorth = (km) => ({ ...SITE, lat: SITE.lat + 0.009 * km });
const NIGHTS = { weekDays: [0, 1, 2, 3, 4, 5, 6], start: '22:00', end: '06:00' };
const FENCED_OUT = { code: 'outside_allowed_area' };

/** A supervisor whose shift is at Centro, and who also has Lapa, 2 km north. */
async function supervisor(times = STANDARD_SHIFT) {
  const company = await foundCompany(server);
  const { admin } = company;
  await admin.patch('/parameters', {
    photoRequired: false,
    geofenceRequired: true,
    effectiveFrom: '2027-01-01',
  });
  const centro = await admin.post('/sites', { name: 'Centro', ...SITE, radiusM: 200 });
  const lapa = await admin.post('/sites', { name: 'Lapa', ...kmNorth(2), radiusM: 200 });
  const shift = await company.addShift({ ...times, siteIds: [centro.id] });
  const ana = await company.addUser({ shiftId: shift.id, siteIds: [lapa.id] });
  function punchAt(time, position) {
    server.setTime(time);
    return ana.client.post('/punches', phonePunch(server, position));
  }
  return { company, admin, centro, lapa, shift, ana, punchAt };
}

test('a supervisor is on site at both stores, and each punch keeps the name of its own', async () => {
  const { admin, ana, lapa, punchAt } = await supervisor();
  expect(await punchAt('2027-04-05 10:05', SITE)).toMatchObject({
    events: [],
    site: { name: 'Centro' },
  });
  await expect(punchAt('2027-04-05 12:00', kmNorth(1))).rejects.toMatchObject(FENCED_OUT);
  const last = await punchAt('2027-04-05 17:00', kmNorth(2));
  expect(last).toMatchObject({ events: [], site: { id: lapa.id, name: 'Lapa' }, distanceM: 0 });

  await admin.post('/sites', { name: 'Not hers', ...kmNorth(1), radiusM: 200 });
  await admin.patch(`/sites/${lapa.id}`, { name: 'Lapa nova', ...kmNorth(3) });
  expect((await admin.get(`/punches/${last.id}`)).site).toEqual(last.site);
  const { timesheet } = await ana.client.get(`/employees/${ana.id}/today`);
  expect(workdayRulesAt(timesheet, server.clock.now()).sites).toMatchObject([
    { name: 'Centro' },
    { name: 'Lapa nova' },
  ]);
  expect(Object.keys(timesheet.sites)).toHaveLength(2);
});

test('a night keeps the person’s sites of the date on which it began', async () => {
  const { admin, ana, punchAt } = await supervisor(NIGHTS);
  await admin.patch(`/employees/${ana.id}`, { siteIds: [], effectiveFrom: '2027-04-06' });
  expect(await punchAt('2027-04-06 06:00', kmNorth(2))).toMatchObject({ events: [] });
  await expect(punchAt('2027-04-06 22:00', kmNorth(2))).rejects.toMatchObject(FENCED_OUT);
  expect((await admin.get(`/employees/${ana.id}/timeline`)).changes.at(-1).lines).toMatchObject([
    { field: 'siteNames', from: ['Lapa'], to: [] },
  ]);
});

test.each([
  ['their own site is taken away', 2, ({ ana }) => [`/employees/${ana.id}`, { siteIds: [] }]],
  ['their own site moves', 2, ({ lapa }) => [`/sites/${lapa.id}`, kmNorth(5)]],
  ['the shift’s site is taken away', 0, ({ shift }) => [`/shifts/${shift.id}`, { siteIds: [] }]],
  ['the shift’s site shrinks', 0.1, ({ centro }) => [`/sites/${centro.id}`, { radiusM: 20 }]],
])('a punch that waited on its device is recorded and flagged when %s', async (_, km, change) => {
  const scene = await supervisor();
  const queued = phonePunch(server, kmNorth(km));
  server.setTime('2027-04-05 10:30');
  await scene.admin.patch(...change(scene));
  expect(await scene.ana.client.post('/punches', queued)).toMatchObject({
    events: ['offline', 'off_site'],
  });
  await expect(scene.punchAt('2027-04-05 11:00', kmNorth(km))).rejects.toMatchObject(FENCED_OUT);
});

test('a site that is in use stays active, and only the company’s active ones can be chosen', async () => {
  const { company, admin, centro, lapa, ana } = await supervisor();
  expect((await admin.get('/sites?sort=headcount')).items).toMatchObject([
    { headcount: 1 },
    { headcount: 1 },
  ]);
  for (const { id } of [centro, lapa])
    await expect(admin.patch(`/sites/${id}`, { active: false })).rejects.toMatchObject({
      code: 'site_in_use',
    });
  await admin.patch(`/employees/${ana.id}`, { siteIds: [] });
  await admin.patch(`/sites/${lapa.id}`, { active: false });

  const stranger = await foundCompany(server);
  for (const [{ addEmployee, addShift }, code] of [
    [company, 'inactive_choice'],
    [stranger, 'access_denied'],
  ]) {
    await expect(addEmployee({ siteIds: [lapa.id] })).rejects.toMatchObject({ code });
    await expect(addShift({ ...STANDARD_SHIFT, siteIds: [lapa.id] })).rejects.toMatchObject({
      code,
    });
  }
});

describe('a shift’s coordinates and radius', () => {
  const fields = { siteLat: SITE.lat, siteLng: SITE.lng, radiusM: 200 };

  test('make one site for the shifts that share them', async () => {
    const { admin, addShift } = await foundCompany(server);
    const first = await addShift({ ...STANDARD_SHIFT, ...fields, name: 'Loja' });
    expect(await addShift({ ...STANDARD_SHIFT, ...fields })).toMatchObject({
      ...fields,
      siteIds: first.siteIds,
    });
    expect((await admin.get('/sites')).items).toMatchObject([
      { name: 'Loja', ...SITE, radiusM: 200 },
    ]);
  });

  test('name its first site, and leave the others and the site itself alone', async () => {
    const { admin, shift, centro, lapa } = await supervisor();
    const patch = (change) => admin.patch(`/shifts/${shift.id}`, change);
    expect(shift).toMatchObject(fields);
    expect(await patch({ ...fields, siteIds: [centro.id, lapa.id] })).toMatchObject({
      siteIds: [centro.id, lapa.id],
    });
    const widened = await patch({ radiusM: 500 });
    expect(widened).toMatchObject({
      ...fields,
      radiusM: 500,
      siteIds: [expect.any(String), lapa.id],
    });
    expect(await admin.get(`/sites/${centro.id}`)).toMatchObject({ radiusM: 200 });
    expect(await patch({ siteLat: null, siteLng: null })).toMatchObject({
      siteLat: lapa.lat,
      siteIds: [lapa.id],
    });
  });
});
