import { describe, expect, test } from 'vitest';
import { foundCompany, phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer();

const ELSEWHERE = { lat: SITE.lat + 0.018 };
const NIGHTS = { weekDays: [0, 1, 2, 3, 4, 5, 6], start: '22:00', end: '06:00' };
const siteAt = ({ lat }) => ({ siteLat: lat, siteLng: SITE.lng, radiusM: 200 });
const FENCED_OUT = { code: 'outside_allowed_area' };

async function personOn(times, parameters = {}) {
  const company = await foundCompany(server);
  await company.admin.patch('/parameters', {
    photoRequired: false,
    effectiveFrom: '2027-01-01',
    ...parameters,
  });
  const shift = await company.addShift({ ...times, ...siteAt(SITE) });
  const other = await company.addShift({ ...times, ...siteAt(ELSEWHERE) });
  const ana = await company.addUser({ shiftId: shift.id });
  const send = (draft) => ana.client.post('/punches', draft);
  function punchAt(time, details = {}) {
    server.setTime(time);
    return send(phonePunch(server, details));
  }
  return { company, admin: company.admin, shift, other, ana, send, punchAt };
}

const siteChanges = {
  'the shift’s site moves': ({ admin, shift }, dated = {}) =>
    admin.patch(`/shifts/${shift.id}`, { ...siteAt(ELSEWHERE), ...dated }),
  'they move to a shift elsewhere': ({ admin, ana, other }, dated = {}) =>
    admin.patch(`/employees/${ana.id}`, { shiftId: other.id, ...dated }),
};

describe('a night is judged by the rules of the date on which it began', () => {
  test.each(Object.entries(siteChanges))('when %s tomorrow', async (_name, change) => {
    const scene = await personOn(NIGHTS, { geofenceRequired: true });
    await change(scene, { effectiveFrom: '2027-04-06' });

    for (const time of ['2027-04-05 22:00', '2027-04-06 06:00']) {
      expect(await scene.punchAt(time)).toMatchObject({ events: [], site: SITE });
    }
    await expect(scene.punchAt('2027-04-06 22:00')).rejects.toMatchObject(FENCED_OUT);
    expect(await scene.punchAt('2027-04-06 22:00', ELSEWHERE)).toMatchObject({ events: [] });
  });

  test('when their agreement asks for a photo, and for the fence from tomorrow', async () => {
    const { admin, ana, punchAt } = await personOn(NIGHTS);
    const { id } = await admin.post('/agreements', { name: 'Guards', photoRequired: true });
    await admin.patch(`/employees/${ana.id}`, { agreementId: id, effectiveFrom: '2027-03-01' });
    await admin.patch(`/agreements/${id}`, { geofenceRequired: true, effectiveFrom: '2027-04-06' });
    const { events } = await punchAt('2027-04-06 06:00', ELSEWHERE);
    expect(events.sort()).toEqual(['no_photo', 'off_site']);
    for (const time of ['2027-04-06 22:00', '2027-04-12 22:00']) {
      await expect(punchAt(time, ELSEWHERE)).rejects.toMatchObject(FENCED_OUT);
    }
  });

  test('when the fence starts tomorrow', async () => {
    const { admin, punchAt } = await personOn(NIGHTS);
    await admin.patch('/parameters', { geofenceRequired: true, effectiveFrom: '2027-04-06' });
    expect(await punchAt('2027-04-06 06:00', ELSEWHERE)).toMatchObject({ events: ['off_site'] });
    await expect(punchAt('2027-04-06 22:00', ELSEWHERE)).rejects.toMatchObject(FENCED_OUT);
  });

  test.each(Object.entries(siteChanges))(
    'and arriving before midnight by the next date’s, when %s',
    async (_name, change) => {
      const scene = await personOn({ ...NIGHTS, start: '00:00' }, { geofenceRequired: true });
      await change(scene, { effectiveFrom: '2027-04-06' });
      expect(await scene.punchAt('2027-04-05 23:55', ELSEWHERE)).toMatchObject({ events: [] });
    },
  );
});

describe('a punch that waited on its device is recorded and flagged', () => {
  test('when the fence is switched on meanwhile', async () => {
    const { admin, send, punchAt } = await personOn(STANDARD_SHIFT);
    const queued = phonePunch(server, ELSEWHERE);
    server.setTime('2027-04-05 14:00');
    await admin.patch('/parameters', { geofenceRequired: true });

    await expect(punchAt('2027-04-05 14:01', ELSEWHERE)).rejects.toMatchObject(FENCED_OUT);
    expect(await send(queued)).toMatchObject({
      nsr: 3,
      events: ['offline', 'off_site'],
      counted: true,
    });
  });

  test.each(Object.entries(siteChanges))('when %s meanwhile', async (_name, change) => {
    const scene = await personOn(STANDARD_SHIFT, { geofenceRequired: true });
    const queued = phonePunch(server);
    server.setTime('2027-04-05 10:30');
    await change(scene);
    expect(await scene.send(queued)).toMatchObject({ events: ['offline', 'off_site'] });
  });
});

test('changes that leave a person’s fence alone let no punch through it', async () => {
  const { company, admin, other, send } = await personOn(STANDARD_SHIFT, {
    geofenceRequired: true,
  });
  const queued = phonePunch(server, ELSEWHERE);
  server.setTime('2027-04-05 10:30');
  await admin.patch('/parameters', { toleranceMin: 4 });
  await admin.patch(`/shifts/${other.id}`, { radiusM: 300 });
  await admin.patch(`/employees/${(await company.addEmployee()).id}`, { shiftId: other.id });
  await expect(send(queued)).rejects.toMatchObject(FENCED_OUT);
});
