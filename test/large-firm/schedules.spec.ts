import { foundCompany } from '../support/company';
import { button, expect, field, fillIn, shown, signIn, test } from '../e2e/support/fixtures';

const dayOff = (page, weekday) => page.getByRole('group', { name: weekday }).getByRole('checkbox');

test('an admin builds a shop shift with a short Saturday, and later turns it into 12x36', async ({
  page,
  server,
}) => {
  const { admin, adminEmail } = await foundCompany(server);
  const savedShift = async () => (await admin.get('/shifts')).items[0];
  await signIn(page, adminEmail, '/shifts');
  await button(page, 'New shift').click();

  await button(page, '12x36 by day').click();
  await field(page, 'Days of work').fill('4');
  await expect(page.getByRole('switch', { name: 'Holidays are ordinary days' })).not.toBeChecked();
  await button(page, 'Weekly').click();

  await dayOff(page, 'Saturday').click();
  await expect(shown(page, '48:00 of 42:00')).toBeVisible();
  await expect(shown(page, '06:00 over the legal limit')).toBeVisible();
  await dayOff(page, 'Monday').click();
  await fillIn(page, { 'Shift name': 'Loja', 'Tuesday: Start': '0900', 'Tuesday: End': '1800' });
  await button(page, 'Copy to the other days').click();
  await fillIn(page, { 'Saturday: End': '1230', Latitude: '-23,5662', Longitude: '-46.6861' });
  await button(page, 'Save').click();
  await expect(shown(page, 'The break must fall between the start and the end.')).toBeVisible();

  await fillIn(page, { 'Saturday: Break': '', 'Saturday: Return': '' });
  await expect(field(page, 'Sat, 10 Apr: 09:00–12:30')).toBeVisible();
  await expect(shown(page, '35:30 of 42:00')).toBeVisible();
  await button(page, 'Save').click();
  await shown(page, 'Tue to Sat').click();
  expect(await savedShift()).toMatchObject({
    weekDays: [2, 3, 4, 5, 6],
    start: '09:00',
    end: '18:00',
    weekdayTimes: [{ weekday: 6, start: '09:00', end: '12:30', breakStart: null }],
    siteLat: -23.5662,
  });

  await button(page, '12x36 by night').click();
  await field(page, 'Applies from').fill('01052027');
  await expect(field(page, 'Sat, 1 May: 19:00–01:00, 02:00–07:00')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes on 01/05/2027')).toBeVisible();
  expect(await savedShift()).toMatchObject({ cycle: null, expectedMin: 480 });
  server.setTime('2027-05-01 10:00');
  expect(await savedShift()).toMatchObject({ weekDays: [], expectedMin: 711 });
});

test('one action fills the year’s holidays, and a local one is added beside them', async ({
  page,
  server,
}) => {
  await signIn(page, (await foundCompany(server)).adminEmail, '/holidays?year=2027');
  await button(page, 'Add national holidays').click();
  await page.getByRole('checkbox', { name: 'Carnival Tuesday' }).click();
  await button(page, 'Add').click();
  await expect(shown(page, '11 holidays added.')).toBeVisible();

  await button(page, 'New holiday').click();
  await fillIn(page, { 'Holiday name': 'Padroeira', Date: '02022027' });
  await button(page, 'Save').click();
  await expect(button(page, '02/02/2027 Tuesday Padroeira Local')).toBeVisible();
});

test('saved parameters hold from their date, and a wrong one is named at its field', async ({
  page,
  server,
}) => {
  const { admin, adminEmail } = await foundCompany(server);
  await signIn(page, adminEmail, '/parameters');
  await page.getByRole('switch', { name: /carries legal risk/ }).click();
  await field(page, 'Closing day').fill('32');
  await button(page, 'Save').click();
  await expect(shown(page, 'The maximum is 31.')).toBeVisible();

  await fillIn(page, { 'Closing day': '20', 'Applies from': '01052027' });
  await button(page, 'Save').click();
  await expect(button(page, 'Cancel the change of 01/05/2027')).toBeVisible();
  expect(await admin.get('/parameters')).toMatchObject({ closingDay: 20, geofenceRequired: false });
});
