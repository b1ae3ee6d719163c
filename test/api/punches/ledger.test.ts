import { hash, randomUUID } from 'node:crypto';
import { logChanges } from '@prumo/backend/services/change-log/write';
import { appendCorrections } from '@prumo/backend/services/ledger/corrections';
import { appendRecords } from '@prumo/backend/services/ledger/records';
import { describe, expect, test } from 'vitest';
import { foundCompany, phonePunch, SITE, STANDARD_SHIFT } from '../../support/company';
import { saoPaulo } from '../../support/server';
import { useServer } from '../../support/use-server';

const server = await useServer();

async function personAtWork(parameters = {}) {
  const company = await foundCompany(server);
  await company.admin.patch('/parameters', {
    photoRequired: false,
    effectiveFrom: '2027-01-01',
    ...parameters,
  });
  const shift = await company.addShift({
    ...STANDARD_SHIFT,
    siteLat: SITE.lat,
    siteLng: SITE.lng,
    radiusM: 200,
  });
  const ana = await company.addUser({ shiftId: shift.id });
  const punch = (details = {}) => ana.client.post('/punches', phonePunch(server, details));
  const stored = async () => (await ana.client.get('/punches?month=2027-04')).items;
  return {
    company,
    ana,
    punch,
    stored,
    punchAt: (time) => punch({ at: saoPaulo(`2027-04-05 ${time}`) }),
  };
}

describe('the ledger', () => {
  test('numbers punches after the company and employee records, and chains their hashes', async () => {
    const { ana, punch, punchAt } = await personAtWork();
    const first = await punch({ at: '2027-04-05T08:00:00-03:00' });
    const second = await punchAt('09:00');
    expect([first.nsr, second.nsr]).toEqual([3, 4]);
    expect(first.hash).toBe(hash('sha256', `${ana.id}2027-04-05T11:00:00.000Zgps`));
    expect(second.hash).toBe(hash('sha256', `${first.hash}${ana.id}2027-04-05T12:00:00.000Zgps`));
  });

  test('answers every repeat of an id with the first answer', async () => {
    const { punch, stored } = await personAtWork();
    const draft = phonePunch(server);
    const [first, ...repeats] = await Promise.all(Array.from({ length: 20 }, () => punch(draft)));
    const retimed = await punch({ ...draft, at: saoPaulo('2027-04-05 08:00') });
    for (const repeat of [...repeats, await punch(draft), retimed]) expect(repeat).toEqual(first);
    expect(await stored()).toHaveLength(1);
  });

  test.each(['08:00-03:00', '08:00:00-0300', '08:00:00.000-03', '11:00Z'])(
    'reads the ISO 8601 time %s',
    async (time) => {
      const { punch } = await personAtWork();
      expect(await punch({ at: `2027-04-05T${time}` })).toMatchObject({
        at: '2027-04-05T11:00:00.000Z',
      });
    },
  );

  test('gives nobody another person’s punch for its id', async () => {
    const { id, at } = await (await personAtWork()).punch();
    await expect((await personAtWork()).punch({ id, at })).rejects.toMatchObject({
      code: 'id_reused',
    });
  });

  test('refuses a punch 59 s from another, on either side, and takes one at 60 s', async () => {
    const { punchAt, stored } = await personAtWork();
    await punchAt('08:00:00');
    for (const time of ['08:00:59.999', '07:59:00.001']) {
      await expect(punchAt(time)).rejects.toMatchObject({
        status: 409,
        code: 'punch_already_recorded',
      });
    }
    await punchAt('08:01:00');
    await punchAt('07:59:00');
    expect((await stored()).map(({ nsr }) => nsr)).toEqual([5, 3, 4]);
  });

  test('decides a punch again when another writer gets in between its read and its write', async () => {
    const { company, ana, punchAt, stored } = await personAtWork();
    const actor = {
      companyId: company.id,
      name: ana.name,
      cpf: ana.cpf,
      now: server.clock.now(),
      zone: '-03:00',
    };
    async function overtake(time, append) {
      let answer;
      await server.context.db.transaction(async (tx) => {
        await append(tx);
        answer = punchAt(time).catch((refusal) => refusal);
        await expect.poll(server.countLockWaits).toBe(1);
      });
      return answer;
    }

    const renaming = { type: 'employer', cnpj: company.cnpj, name: 'Ipê', address: 'Rua A' };
    expect(await overtake('08:00', (tx) => appendRecords(tx, actor, [renaming]))).toMatchObject({
      nsr: 4,
    });

    const at = Date.parse(saoPaulo('2027-04-05 09:00'));
    const correction = { id: randomUUID(), employeeId: ana.id, at, reason: 'Forgot' };
    async function correct(tx) {
      await appendCorrections(tx, actor, [correction]);
      await logChanges(tx, actor, [
        {
          subject: 'punch',
          action: 'created',
          subjectId: correction.id,
          reason: correction.reason,
        },
      ]);
    }
    expect(await overtake('09:00:30', correct)).toMatchObject({ code: 'punch_already_recorded' });
    expect((await stored()).map(({ nsr }) => nsr)).toEqual([4, null]);
    expect(await company.admin.get('/reports/audit')).toMatchObject({ intact: true });
  });

  test('cannot be changed, even in SQL', async () => {
    await (await personAtWork()).punch();
    for (const statement of [
      'update punches set at = now()',
      'delete from punches',
      'truncate punches cascade',
      'delete from ledger_records',
      'delete from annulments',
      'delete from bank_entries',
      'delete from change_log',
      'update ledger_heads set nsr = 0',
    ]) {
      await expect(server.sql(statement)).rejects.toThrow('append-only');
    }
  });
});

describe('events', () => {
  test.each([
    ['on time', { at: saoPaulo('2027-04-05 09:59') }, [], true],
    ['received late', { at: saoPaulo('2027-04-05 09:57') }, ['offline'], true],
    ['over a day late', { at: saoPaulo('2027-04-04 09:00') }, ['offline', 'clock_drift'], false],
    ['from the future', { at: saoPaulo('2027-04-05 10:05') }, ['clock_drift'], false],
    ['after the clock went back', { clockWentBack: true }, ['clock_drift'], false],
    ['with a weak signal', { accuracyM: 101 }, ['low_accuracy'], true],
    ['with a mocked position', { mocked: true }, ['mocked_position'], true],
    ['2 km away', { lat: SITE.lat + 0.018 }, ['off_site'], true],
  ])('a personal punch %s keeps its time', async (_name, details, events, counted) => {
    const draft = phonePunch(server, details);
    expect(await (await personAtWork()).punch(draft)).toMatchObject({
      at: draft.at,
      events,
      counted,
    });
  });

  test('the geofence refuses a phone and saves nothing, but never a terminal', async () => {
    const { company, ana, punch, stored } = await personAtWork({ geofenceRequired: true });
    await expect(punch({ lat: SITE.lat + 0.018 })).rejects.toMatchObject({
      status: 422,
      code: 'outside_allowed_area',
    });
    await expect(punch({ lat: null })).rejects.toMatchObject({ code: 'location_required' });
    await expect(punch({ method: 'nfc' })).rejects.toMatchObject({ code: 'wrong_punch_method' });
    expect(await stored()).toEqual([]);
    expect(await company.punch(ana, '2027-04-05', '08:00')).toMatchObject([
      { nsr: 3, offSite: false },
    ]);
  });

  test('a terminal’s queued punch counts after a long outage, and is judged by its own time', async () => {
    const { company, ana } = await personAtWork();
    const { client } = await company.addTerminal();
    await company.admin.patch(`/employees/${ana.id}`, {
      active: false,
      terminatedOn: '2027-04-01',
    });
    const queued = (time) =>
      client.post('/punches', {
        id: randomUUID(),
        at: saoPaulo(time),
        method: 'nfc',
        employeeId: ana.id,
      });
    expect(await queued('2027-04-01 17:00')).toMatchObject({
      events: ['offline', 'clock_drift'],
      counted: true,
    });
    await expect(queued('2027-04-02 08:00')).rejects.toMatchObject({ code: 'after_last_day' });
  });

  test('a leaver who works past midnight on their last evening can still punch out', async () => {
    const company = await foundCompany(server);
    const evenings = await company.addShift({ weekDays: [4], start: '17:30', end: '23:30' });
    const ana = await company.addEmployee({ shiftId: evenings.id });
    await company.admin.patch(`/employees/${ana.id}`, {
      active: false,
      terminatedOn: '2027-04-01',
    });

    expect(await company.punch(ana, '2027-04-01', '17:30 00:10')).toHaveLength(2);
    await expect(company.punch(ana, '2027-04-02', '03:30')).rejects.toThrow(
      'The punch is after the last day of work.',
    );
  });
});
