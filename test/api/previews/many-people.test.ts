import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { formWith } from '@prumo/dev/server/api-client';
import { expect, test } from 'vitest';
import { foundCompany } from '../../support/company';
import { useServer } from '../../support/use-server';

// More people than a preview, a list or the notes of rewritten days take at a time.

const [YESTERDAY, HEADCOUNT] = ['2027-03-31', 210];
const server = await useServer({ now: '2027-04-01 10:00' });
const company = await foundCompany(server);
const { admin } = company;
const shift = await company.addShift();
const names = Array.from({ length: HEADCOUNT }, (_, number) => `Pessoa ${100 + number}`);
const rows = names.map(
  (name, number) => `${name};${generateCpf()};N${number};01/03/2021;Loja;${shift.name};31/03/2027`,
);
await admin.post(
  '/employees/import',
  formWith(['Nome;CPF;Matrícula;Admissão;Equipe;Escala;Início do controle', ...rows].join('\n')),
);

test('pages of days to treat hold everyone’s absence once, by name', async () => {
  const path = `/treatment/days?from=${YESTERDAY}&to=${YESTERDAY}&limit=150`;
  const first = await admin.get(path);
  const second = await admin.get(`${path}&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((day) => day.employeeName)).toEqual(names);
  expect(second.nextCursor).toBeNull();
});

test('a back-dated move is previewed, and then noted, for everyone', async () => {
  const weekends = await company.addShift({ start: '08:00', end: '12:00', weekDays: [0, 6] });
  const { employeeIds } = await admin.get('/employees/ids');
  const move = { employeeIds, shiftId: weekends.id, effectiveFrom: YESTERDAY, reason: 'A slip' };
  const { effect } = await admin.post('/employees/move?dryRun=true', move);
  expect(effect.people).toMatchObject(names.map((name) => ({ name, absentDays: -1 })));

  await admin.post('/employees/move', move);
  expect(await server.sql('select from plan_rewrites where date = $1', [YESTERDAY])).toHaveLength(
    HEADCOUNT,
  );
});
