import { datesIn, weekdayOf } from '@prumo/core/time/calendar';
import { foundCompany } from '../support/company';
import { button, expect, field, shown, signIn, test } from '../e2e/support/fixtures';
import { loseReply } from '../e2e/support/lost-replies';

const FRIDAY = '2027-04-02';

test.use({ viewport: { width: 1366, height: 768 }, serviceWorkers: 'block' });

const addedTimes = async (server) =>
  (
    await server.sql(`select to_char(at at time zone 'America/Sao_Paulo', 'HH24:MI') as time
      from punches where source = 'manual' and id not in (select punch_id from annulments) order by at`)
  ).map(({ time }) => time);

test('150 incomplete days take 150 keys, none of which waits for the server', async ({
  page,
  server,
}) => {
  test.slow();
  const company = await foundCompany(server);
  const shift = await company.addShift({ weekDays: [1, 2, 3, 4, 5], start: '12:00', end: '16:00' });
  const dates = datesIn({ from: '2027-03-15', to: FRIDAY }).filter((date) => weekdayOf(date) % 6);
  for (let number = 0; number < 10; number++) {
    const details = { name: `Pessoa ${number}`, shiftId: shift.id, trackedFrom: dates[0] };
    const person = await company.addEmployee(details);
    for (const date of dates) await company.punch(person, date, '12:00');
  }
  let answer;
  const silence = new Promise((resolve) => (answer = resolve));
  await page.route('**/treatment/steps', (route) => silence.then(() => route.continue()));
  await signIn(page, company.adminEmail, '/dashboard');
  await shown(page, 'Incomplete days').click();
  await expect(shown(page, '150 to treat')).toBeVisible();
  await expect(page.getByRole('row').nth(15)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('grid')).toBeFocused();

  await page.evaluate(() =>
    addEventListener('keydown', () => (window.keys = (window.keys ?? 0) + 1)),
  );
  for (let day = 0; day < 150; day++) await page.keyboard.press('Enter');
  await expect(shown(page, 'Saving 150…')).toBeVisible();
  await expect(page.getByText('16:00 added')).toHaveCount(0);

  answer();
  await expect(shown(page, 'All saved')).toBeVisible({ timeout: 120_000 });
  await expect(shown(page, /^0 to treat/)).toBeVisible();
  expect(await page.evaluate(() => window.keys)).toBe(150);
  expect(await addedTimes(server)).toEqual(Array(150).fill('16:00'));
});

test('a clerk slips, undoes it through a lost reply, excuses a power cut and pages through mirrors', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const shiftId = (await company.addShift()).id;
  for (const [name, exit] of Object.entries({ Ana: '', Bia: ' 15:00', Caio: ' 15:00' }))
    await company.punch(
      await company.addEmployee({ name, shiftId }),
      FRIDAY,
      `08:00 12:00 13:00${exit}`,
    );
  const row = (name) => page.getByRole('row').filter({ hasText: name });
  const { keyboard } = page;
  await signIn(page, company.adminEmail, '/closing?month=2027-04');
  await button(page, 'Treat the days').click();
  await expect(page.getByRole('grid')).toBeFocused();

  await page.route('**/treatment/steps', loseReply, { times: 1 });
  await keyboard.press('Enter');
  await expect(shown(page, 'No connection: 1 unsaved')).toBeVisible();
  await keyboard.press('Control+z');
  await keyboard.type('1775\n');
  await expect(row('Ana')).toContainText('Type it as');
  for (const key of ['Backspace', 'Backspace', '3', '0', 'Enter']) await keyboard.press(key);
  await expect(row('Ana')).toContainText(/\+00:30.*17:30 added/);
  expect(await addedTimes(server)).toEqual(['17:30']);

  await keyboard.press('Control+a');
  await keyboard.press('e');
  await expect(page.getByRole('dialog', { name: 'Excuse 2 days' })).toContainText('+02:00');
  await field(page, 'Explanation').fill('The power was cut at three.');
  await keyboard.press('Enter');
  await expect(row('Caio')).toContainText('Excused');
  await keyboard.press('Control+z');
  await expect(shown(page, 'All saved')).toBeVisible();
  await expect(row('Caio')).toContainText('−02:00');

  await keyboard.press('End');
  await page.reload();
  await expect(page.getByRole('grid')).toBeFocused();
  await keyboard.press('e');
  await expect(page.getByRole('dialog')).toContainText('Caio');
  await expect(field(page, 'Explanation')).toHaveValue('The power was cut at three.');
  await button(page, 'Cancel').click();

  await button(page.getByRole('navigation'), 'Management').click();
  await button(page.getByRole('navigation'), 'Team mirrors').click();
  await expect(page.getByRole('heading', { name: 'Ana' })).toBeVisible();
  await expect(button(page, 'Previous person')).toBeDisabled();
  await button(page, 'Next person').click();
  await expect(page.getByRole('heading', { name: 'Bia' })).toBeVisible();
  await expect(page.getByRole('row').nth(16)).toBeInViewport({ ratio: 1 });
});
