import { updateCompany } from '@prumo/core/contracts/company/companies';
import { updateParameters } from '@prumo/core/contracts/agreements/parameters';
import { changeActions, changeSubjects } from '@prumo/core/contracts/change-log/change-log';
import { holidayEndpoints } from '@prumo/core/contracts/schedules/holidays';
import { shiftEndpoints } from '@prumo/core/contracts/schedules/shifts';
import { dayFirst } from '@prumo/core/time/calendar';
import { expect, test } from 'vitest';
import { describeChange } from './describe-change';

const format = {
  date: dayFirst,
  dateTime: String,
  shortWeekday: (day) => ['Dom', 'Seg', 'Ter'][day],
};

const described = (entry) =>
  describeChange({ subject: 'shift', action: 'changed', changes: {}, ...entry }, format, 'pt');

test('every subject and action reads as words', () => {
  for (const subject of changeSubjects) {
    for (const action of changeActions)
      expect(described({ subject, action }).deed).not.toMatch(/[._]/);
  }
});

test('every setting that an admin can change has a name', () => {
  const fields = [updateCompany, updateParameters, shiftEndpoints.update, holidayEndpoints.update]
    .flatMap(({ body }) => Object.keys(body.shape))
    .filter((field) => !['active', 'effectiveFrom', 'reason'].includes(field))
    // The log holds the sites' names, not their ids.
    .map((field) => (field === 'siteIds' ? 'siteNames' : field));
  const changes = Object.fromEntries(fields.map((field) => [field, {}]));
  expect(described({ changes }).fields.filter(({ label }) => label === 'Outro dado')).toEqual([]);
});

test.each([
  ['weekDays', [1], [1, 2], 'Seg → Seg, Ter'],
  ['end', '2027-03-10', '2027-03-12', '10/03/2027 → 12/03/2027'],
  ['end', '17:00', '18:00', '17:00 → 18:00'],
  ['role', 'employee', 'manager', 'Colaborador → Gestor'],
  ['bankEnabled', true, false, 'Sim → Não'],
  ['closingDay', null, 20, 'Último dia do mês → 20'],
  ['overtime50', '150', false, '150 → Não enviado'],
  ['name', 'approved', '$t(empty)', 'approved → $t(empty)'],
])('a change of %s from %j to %j reads "%s"', (field, from, to, value) => {
  expect(described({ changes: { [field]: { from, to } } }).fields).toMatchObject([{ value }]);
});
