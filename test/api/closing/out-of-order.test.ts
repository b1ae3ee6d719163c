import { expect, test } from 'vitest';
import { download, pagesOf } from '../../support/documents';
import { absence, foundTeam } from '../../support/requests';
import { useServer } from '../../support/use-server';

const server = await useServer({ now: '2027-05-03 10:00' });

const MARCH_MIN = -23 * 480;
const APRIL_MIN = -22 * 480;
const SIGNED_MIN = -240 + MARCH_MIN;

/** Ana leaves at noon on 26 February and never comes back. A certificate excuses that afternoon. */
async function anaWithAnOpenFebruary() {
  const team = await foundTeam(server);
  const { company, admin, ana, ask, approve } = team;
  await company.punch(ana, '2027-02-26', '08:00 12:00');
  return {
    ...team,
    excuseFebruary: async () => approve(await ask(absence('2027-02-26', '13:00 17:00'))),
    reported: async (month) =>
      (await admin.get(`/reports/bank?month=${month}`)).rows.find((row) => row.name === ana.name),
    printed: async (month) =>
      pagesOf((await download(admin, `/employees/${ana.id}/mirror/pdf?month=${month}`)).bytes),
  };
}

test('a change to an open February leaves March as it was closed, and is named in April', async () => {
  const { close, mirror, excuseFebruary, reported, printed } = await anaWithAnOpenFebruary();
  await close();
  const march = await reported('2027-03');
  expect(await reported('2027-04')).toMatchObject({ openingMin: SIGNED_MIN, revisedMin: 0 });
  await excuseFebruary();

  expect(await reported('2027-03')).toEqual(march);
  expect(await mirror()).toMatchObject({
    bankOpeningMin: -240,
    bankRevisedMin: 0,
    bankClosingMin: SIGNED_MIN,
    bankRevisedSinceMin: 240,
  });
  const balanceMin = MARCH_MIN + APRIL_MIN;
  async function expectAprilToAddUp() {
    expect(await mirror('2027-04')).toMatchObject({
      bankOpeningMin: SIGNED_MIN,
      bankRevisedMin: 240,
      bankClosingMin: balanceMin,
      bankRevisedSinceMin: 0,
    });
    expect(await reported('2027-04')).toMatchObject({
      openingMin: SIGNED_MIN,
      revisedMin: 240,
      adjustedMin: 0,
      balanceMin,
    });
    const [page] = await printed('2027-04');
    expect(page).toContain('Revisão de meses anteriores +04:00');
    expect(page).toContain('Ajustes e pagamentos 00:00');
    expect(await reported('2027-05')).toMatchObject({ openingMin: balanceMin, revisedMin: 0 });
  }
  await expectAprilToAddUp();
  await close('2027-04');
  await expectAprilToAddUp();
});

test('closing March after April does not change what April was closed with', async () => {
  const { close, mirror, excuseFebruary, reported } = await anaWithAnOpenFebruary();
  await close('2027-04');
  const april = await reported('2027-04');
  await excuseFebruary();
  server.setTime('2027-05-03 18:00');
  await close();

  expect(await reported('2027-04')).toEqual(april);
  expect(await mirror('2027-04')).toMatchObject({
    bankOpeningMin: SIGNED_MIN,
    bankRevisedMin: 0,
    bankRevisedSinceMin: 240,
  });
  expect(await reported('2027-05')).toMatchObject({
    openingMin: april.balanceMin,
    revisedMin: 240,
  });
});

test('the statement shows the closed balance beside the month’s last line, however it is paged', async () => {
  const { admin, ana, close, excuseFebruary } = await anaWithAnOpenFebruary();
  await close();
  async function notedLines(limit) {
    const lines = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await admin.get(`/employees/${ana.id}/bank?limit=${limit}${cursor}`);
      lines.push(...page.items.filter(({ closedWith }) => closedWith));
      cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
    }
    return lines;
  }
  expect(await notedLines(100)).toEqual([]);

  await excuseFebruary();
  for (const limit of [22, 23, 100]) {
    expect(await notedLines(limit)).toMatchObject([
      {
        date: '2027-03-31',
        balanceAfterMin: MARCH_MIN,
        closedWith: { to: '2027-03-31', balanceMin: SIGNED_MIN },
      },
    ]);
  }
});
