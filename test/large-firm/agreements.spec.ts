import { ON_TIME, openOffice } from '../api/reports/office';
import { dropWaitingJobs } from '../support/requests';
import { button, expect, field, shown, signIn, test } from '../e2e/support/fixtures';

const LONG_DAY = '08:00 12:00 13:00 20:00';

async function choose(page, select, option) {
  await page.getByRole('button', { name: select }).click();
  await page.getByRole('radio', { name: option }).click();
}

test('an agreement is made from a preset, assigned late, and changed after seeing its effect', async ({
  page,
  server,
}) => {
  const office = await openOffice(server);
  const { admin } = office;
  const ana = await office.hire('Ana Souza', {
    '2027-03-31': LONG_DAY,
    '2027-04-01': LONG_DAY,
    '2027-04-02': ON_TIME,
  });
  await office.close('2027-03');
  await dropWaitingJobs(server);
  const example = page.getByRole('region', { name: 'Example day' });
  const effect = page.getByRole('dialog', { name: 'What saving changes' });
  const secondBand = page.getByRole('button', { name: /^100% on working days/ });

  await signIn(page, office.adminEmail, '/agreements/edit');
  await field(page, 'Agreement name').fill('Bakers');
  await choose(page, /^Start from/, /^Tiered overtime/);
  await expect(example).toContainText(/Overtime 60%.*02:00.*Overtime 100%.*01:00/);
  await secondBand.click();
  await field(page, 'Starts after').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Band 1' })).toContainText('would never apply');
  await field(page, 'Starts after').last().fill('1:30');
  await expect(example).toContainText(/Overtime 60%.*01:30.*Overtime 100%.*01:30/);
  await button(page, 'Save').click();
  await expect(shown(page, 'Overtime 60%, 100%')).toBeVisible();
  const [agreement] = (await admin.get('/agreements')).items;
  expect(agreement).not.toHaveProperty('toleranceMin');

  await page.goto('/employees');
  await page.getByRole('checkbox', { name: 'Select everyone' }).click();
  await button(page, 'Move').click();
  await page.getByRole('switch', { name: 'Change the agreement' }).click();
  await choose(page, /^Agreement/, 'Bakers');
  await field(page, 'Change applies from').fill('01032027');
  await button(page.getByRole('dialog'), 'Move').click();
  await expect(effect).toContainText(
    /saved from 01\/04\/2027.*March 2027.*Overtime 60%\+01:30.*Open days.*Overtime 60%\+01:30/,
  );
  const download = page.waitForEvent('download');
  await button(effect, 'Download the differences as CSV').click();
  expect((await download).suggestedFilename()).toBe('differences-since-2027-03-01.csv');
  await button(effect, 'Confirm').click();
  await expect(shown(page, '1 person moved')).toBeVisible();

  await page.goto(`/agreements/edit/${agreement.id}`);
  await secondBand.click();
  await field(page, 'Premium').fill('75');
  await button(page, 'Save').click();
  await expect(effect).toContainText(/last 30 days.*Overtime 75%\+03:00/);
  await button(effect, 'Back').click();
  expect((await admin.get(`/agreements/${agreement.id}`)).overtime[1].percent).toBe(100);
  await field(page, 'Applies from').fill('01042027');
  await button(page, 'Save').click();
  await expect(effect).toContainText('Overtime 75%+01:30');
  await button(effect, 'Confirm').click();
  await expect(shown(page, 'Overtime 60%, 75%, 100%')).toBeVisible();
  expect((await office.payroll('2027-04')).people).toMatchObject([
    { employeeId: ana.id, totals: { overtime60: 90, overtime75: 90 } },
  ]);
});

test('a hundred banks are settled from Closing in four clicks, and a slip is undone', async ({
  page,
  server,
}) => {
  const office = await openOffice(server);
  const opening = {
    origin: 'opening',
    date: '2027-03-01',
    expiresOn: '2027-03-20',
    reason: 'Old system',
  };
  await Promise.all(
    Array.from({ length: 100 }, async (_, index) => {
      const { id } = await office.addEmployee({ name: `Person ${100 + index}` });
      await office.admin.post(`/employees/${id}/bank`, {
        ...opening,
        minutes: index < 90 ? 60 : -30,
      });
    }),
  );
  const totalOf = async (item) =>
    (await office.payroll()).people.reduce((sum, { totals }) => sum + totals[item], 0);

  await signIn(page, office.adminEmail, '/closing');
  await expect(shown(page, '90 people have a time bank to settle')).toBeVisible();
  await page.evaluate(() => {
    globalThis.clicks = 0;
    addEventListener('pointerdown', () => globalThis.clicks++, true);
  });
  await button(page, 'Settle the bank').click();
  await expect(shown(page, '90 people · payout of 90:00')).toBeVisible();
  await button(page, 'Deduct').click();
  await button(page, 'Settle').click();
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Nothing to settle')).toBeVisible();
  expect(await page.evaluate(() => globalThis.clicks)).toBe(4);
  expect([await totalOf('bankPayout50'), await totalOf('bankDeduction')]).toEqual([5400, 300]);

  await button(page, 'Undo').click();
  await field(page, 'Reason').fill('Debts were to be carried');
  await button(page.getByRole('dialog'), 'Undo').click();
  await expect(shown(page, 'Settlement undone')).toBeVisible();
  expect(await totalOf('bankPayout50')).toBe(0);
  await page.goto('/payroll');
  await expect(shown(page, /Person 100 \(\+01:00\).* and 85 more/)).toBeVisible();
});

test('a shift is given hours only, and a punch moves to the workday that it ends', async ({
  page,
  server,
}) => {
  const office = await openOffice(server);
  const ana = await office.hire('Ana Souza', {
    '2027-04-01': `${ON_TIME} 23:00 04:30`,
    '2027-04-02': ON_TIME,
  });
  await dropWaitingJobs(server);
  const dialog = page.getByRole('dialog');

  await signIn(page, office.adminEmail, `/days/${ana.id}/2027-04-02`);
  await button(page, 'Move a punch').click();
  await expect(dialog).toContainText('2 incomplete');
  await field(page, 'Reason').fill('A call-out');
  await button(dialog, 'Move').click();
  await expect(shown(page, 'Punch moved to the workday of 01/04/2027')).toBeVisible();
  expect((await office.payroll('2027-04')).incompleteDays).toEqual([]);

  await page.goto(`/shifts/edit/${ana.shiftId}`);
  await page.getByRole('switch', { name: /^No fixed times/ }).click();
  await field(page, 'Hours a day').fill('7:20');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await office.admin.get(`/shifts/${ana.shiftId}`)).toMatchObject({
    start: null,
    dailyMin: 440,
    weekDays: [1, 2, 3, 4],
  });

  await page.goto(`/shifts/edit/${ana.shiftId}`);
  await page.getByRole('switch', { name: /^No fixed times/ }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(await office.admin.get(`/shifts/${ana.shiftId}`)).toMatchObject({
    start: '08:00',
    dailyMin: null,
  });
});
