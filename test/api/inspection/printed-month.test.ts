import { datesIn, weekdayOf } from '@prumo/core/time/calendar';
import { expect, test } from 'vitest';
import { download, pagesOf } from '../../support/documents';
import { absence, correction, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer();
const { company, admin, ana, ask, approve, close } = await foundTeam(server);

// A crowded month: most days have a correction, and so a line of notes.
const special = {
  '2027-03-01': '08:03 12:00 13:00 17:00',
  '2027-03-02': '08:00 12:00 13:00',
  '2027-03-03': '08:00 12:00 13:00 19:00',
  '2027-03-05': '08:00 12:00 13:00 17:00 23:00',
};
for (const date of datesIn({ from: '2027-03-01', to: '2027-03-31' })) {
  if (weekdayOf(date) % 6 === 0 || date === '2027-03-04') continue;
  await company.punch(ana, date, special[date] ?? '08:00');
  if (!special[date]) await approve(await ask(correction(date, '12:00 13:00 17:00')));
}
const [stray] = await company.punch(ana, '2027-03-06', '05:00');
await admin.post(`/punches/${stray.id}/workday`, { date: '2027-03-05', reason: 'Virou a noite' });
await approve(
  await admin.post(
    '/requests',
    absence('2027-03-04', '', { employeeId: ana.id, reasonCode: 'unexcused' }),
  ),
);
await admin.post(`/employees/${ana.id}/bank`, {
  origin: 'payout',
  date: '2027-03-31',
  minutes: 60,
  reason: 'Acerto',
});
const { id } = await close();
await ana.client.post(`/periods/${id}/sign`, { objection: 'Trabalhei no dia 4. '.repeat(12) });
await admin.patch(`/employees/${ana.id}`, { active: false, terminatedOn: '2027-03-31' });

const pagesAt = async (path) =>
  pagesOf((await download(admin, `/employees/${ana.id}/${path}`)).bytes);

function minutesAfter(label, page) {
  const [, sign, hours, minutes] = new RegExp(`${label} ([+−-]?)(\\d+):(\\d\\d)`).exec(page);
  return (Number(hours) * 60 + Number(minutes)) * (sign && sign !== '+' ? -1 : 1);
}

const sumOf = (labels, page) => labels.reduce((sum, label) => sum + minutesAfter(label, page), 0);

test('a crowded mirror fits one page with its signature, and adds up', async () => {
  const [page, ...more] = await pagesAt('mirror/pdf?month=2027-03');
  expect(more).toEqual([]);
  expect(sumOf(['Trabalhado', 'Previsto', 'Tolerância', 'Dias incompletos'], page)).toBe(
    minutesAfter('Saldo do período', page),
  );
  for (const text of [
    'Folha: Dias de falta 1',
    'Folha: DSR descontado 1',
    'Folha: Banco pago 50% 01:00',
    'Marcação de 06/03/2027 às 05:00 movida para este dia',
    'Trabalhador Empregador',
  ])
    expect(page).toContain(text);
});

test('so does the final statement', async () => {
  const [page, ...more] = await pagesAt('final-statement/pdf');
  expect(more).toEqual([]);
  expect(sumOf(['Worked', 'Expected', 'Tolerance', 'Incomplete days'], page)).toBe(
    minutesAfter('Balance of the period', page),
  );
  expect(sumOf(['Opening balance', 'From the days', 'Adjustments and payouts'], page)).toBe(
    minutesAfter('Final balance', page),
  );
  expect(page).toMatch(/Absent days 1 Weeks with lost rest 1 Bank payout 50% 01:00/);
});
