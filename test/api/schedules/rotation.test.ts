import { expect, test } from 'vitest';
import { foundCompany, STANDARD_SHIFT } from '../../support/company';
import { useServer } from '../../support/use-server';

const server = await useServer({ now: '2027-01-08 10:00' });
const company = await foundCompany(server);
const { admin } = company;

test('two people on one rotation take every second Sunday in turns, and it can change from a date', async () => {
  const shift = await company.addShift({
    ...STANDARD_SHIFT,
    weekDays: [0, 1, 2, 3, 4, 5, 6],
    rotation: {
      startsOn: '2027-02-17',
      daysOff: [
        [3, 0],
        [3, 4],
      ],
    },
  });
  await company.addEmployee({ name: 'Ana', sex: 'female', shiftId: shift.id });
  const bia = await company.addEmployee({ name: 'Bia', shiftId: shift.id, startingWeek: 2 });
  const february = async () => (await admin.get(`/rosters/${company.team.id}/2027-02`)).people;
  const daysOff = async () =>
    (await february()).map(({ days }) =>
      days.flatMap(({ kind }, index) => (kind === 'rest' ? index + 1 : [])).join(' '),
    );
  expect(await daysOff()).toEqual(['3 7 10 11 17 21 24 25', '3 4 10 14 17 18 24 28']);
  expect((await february()).flatMap(({ warnings }) => warnings)).toEqual([]);

  await admin.patch(`/employees/${bia.id}`, { startingWeek: 1, effectiveFrom: '2027-02-15' });
  await admin.patch(`/shifts/${shift.id}`, {
    rotation: null,
    weekDays: [1, 2, 3, 4, 5],
    effectiveFrom: '2027-02-22',
  });
  expect(await daysOff()).toEqual(['3 7 10 11 17 21 27 28', '3 4 10 14 17 21 27 28']);
});
