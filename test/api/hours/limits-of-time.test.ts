import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { NIGHT_SHIFT } from '../../support/requests';
import { useServer } from '../../support/use-server';

const NOW = '2027-04-06 03:00';

const server = await useServer({ now: NOW });
const company = await foundCompany(server);
const { admin } = company;

test.each(['2027-04-06 15:00', '2027-04-07 03:00', '2027-05-20 03:00'])(
  'a night that is under way reads as before, once the clock is back from %s',
  async (wrongTime) => {
    const shift = await company.addShift({ ...NIGHT_SHIFT, weekDays: [1, 2, 3, 4, 5] });
    const person = await company.addEmployee({ shiftId: shift.id, trackedFrom: '2027-03-29' });
    await company.punch(person, '2027-04-05', shift.start);
    const read = () =>
      Promise.all(
        ['mirror?month=2027-04', 'bank'].map((path) =>
          admin.get(`/employees/${person.id}/${path}`),
        ),
      );
    const before = await read();

    server.setTime(wrongTime);
    expect(await read()).not.toEqual(before);
    server.setTime(NOW);
    expect(await read()).toEqual(before);
  },
);

test('tracking is put back six years at most, but an older start can stay', async () => {
  const refusal = {
    code: 'tracked_too_early',
    fields: { trackedFrom: expect.stringContaining('06/04/2021') },
  };
  await expect(company.addEmployee({ trackedFrom: '2021-04-05' })).rejects.toMatchObject(refusal);
  const { id } = await company.addEmployee({ hiredOn: '2021-04-06', trackedFrom: '2000-01-01' });
  const edit = (change) => admin.patch(`/employees/${id}`, change);
  await expect(edit({ hiredOn: '2000-01-01' })).rejects.toMatchObject(refusal);

  server.setTime('2027-05-20 10:00');
  expect(await edit({ trackedFrom: '2021-04-07' })).toMatchObject({ trackedFrom: '2021-04-07' });
});
