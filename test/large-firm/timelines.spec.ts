import { foundCompany, STANDARD_SHIFT } from '../support/company';
import {
  button,
  expect,
  field,
  fillIn,
  shown,
  signIn,
  signOut,
  test,
} from '../e2e/support/fixtures';

test('an admin re-dates a move, unlinks a login and corrects a last day on the person’s page', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const days = await company.addShift({ ...STANDARD_SHIFT, name: 'Days' });
  const short = await company.addShift({ ...STANDARD_SHIFT, name: 'Short', end: '15:00' });
  const ana = await company.addUser({
    name: 'Ana Lima',
    shiftId: days.id,
    trackedFrom: '2027-04-01',
  });
  const path = `/employees/${ana.id}`;
  await company.admin.patch(path, {
    shiftId: short.id,
    effectiveFrom: '2027-05-03',
    active: false,
    terminatedOn: '2027-06-30',
  });
  await signIn(page, company.adminEmail, path);
  const dialog = page.getByRole('dialog');

  await button(page, 'Change the date of the change of 03/05/2027').click();
  await expect(button(dialog, 'Save the date')).toBeDisabled();
  await fillIn(page, { 'New date': '02042027' });
  await expect(dialog).toContainText('02/04/2027 – 02/05/2027');
  await expect(dialog).toContainText('+02:00');
  await fillIn(page, { 'Reason (optional)': 'Agreed in March' });
  await button(dialog, 'Save the date').click();
  await expect(shown(page, 'The change applies from 02/04/2027')).toBeVisible();

  await expect(shown(page, ana.email)).toBeVisible();
  await button(page, 'Unlink').click();
  await button(dialog, 'Unlink').click();
  await expect(button(page, 'Make an activation code')).toBeVisible();

  await button(page, 'Correct the last day').click();
  await fillIn(page, { 'Last day of work': '31052027' });
  await button(dialog, 'Save').click();
  await expect(shown(page, 'Works until 31/05/2027')).toBeVisible();

  await button(page.getByRole('main'), 'Mirror').click();
  await expect(shown(page, 'Back-dated move to another shift: Agreed in March')).toBeVisible();
});

test('cancelling a shift’s change shows in its form, and saving only a date claims nothing', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const { id } = await company.addShift({
    ...STANDARD_SHIFT,
    name: 'Loja',
    siteLat: -23.5,
    siteLng: -46.6,
  });
  await company.admin.patch(`/shifts/${id}`, { radiusM: 400 });
  await signIn(page, company.adminEmail, `/shifts/edit/${id}`);
  await expect(shown(page, 'Loja (2) · -23.5')).toBeVisible();

  await button(page, 'Cancel the change of 05/04/2027').click();
  await button(page.getByRole('dialog'), 'Cancel the change').click();
  await expect(shown(page, 'Loja · -23.5')).toBeVisible();

  await field(page, 'Applies from').fill('01/06/2027');
  await button(page, 'Save').click();
  await expect(shown(page, 'Nothing was changed')).toBeVisible();
});

test('a manager reads their people’s pages, and can be taken off the team once demoted', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const manager = await company.addManager();
  const ana = await company.addEmployee({ name: 'Ana Lima' });
  await company.admin.post('/vacations', {
    employeeId: ana.id,
    start: '2027-05-03',
    end: '2027-05-12',
  });
  await signIn(page, manager.email, '/employees');
  await page.getByRole('button', { name: /Ana Lima/ }).click();
  await expect(shown(page, '03/05/2027 – 12/05/2027')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();

  await company.admin.patch(`/employees/${manager.id}`, { role: 'employee' });
  await signOut(page);
  await signIn(page, company.adminEmail, `/teams/edit/${company.team.id}`);
  await page.getByRole('button', { name: /^Managers/ }).click();
  await page.getByRole('checkbox', { name: manager.name }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => company.admin.get(`/teams/${company.team.id}`))
    .toMatchObject({ managerIds: [] });
});
