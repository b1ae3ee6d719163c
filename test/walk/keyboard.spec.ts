import { button, expect, field, shown, test } from '../e2e/support/fixtures';
import { PASSWORD } from '../support/company';
import { foundTeam } from '../support/requests';

const MOST_TABS = 60;

/** A text field shows its caret and thickens its border. All else needs the two-tone ring. */
function focusShows() {
  const focused = document.activeElement;
  const { outlineStyle, boxShadow } = getComputedStyle(focused);
  const ringed = outlineStyle === 'solid' && boxShadow.includes('inset');
  return focused.matches('body, input, textarea') || ringed;
}

async function tabTo(control) {
  await expect(control).toBeVisible();
  const page = control.page();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    expect(await page.evaluate(focusShows)).toBe(true);
  }
  throw new Error(`Tab never reached ${control}`);
}

async function press(control, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

async function type(page, values) {
  for (const [label, text] of Object.entries(values)) {
    await tabTo(field(page, label));
    await page.keyboard.type(text);
  }
}

async function signIn(page, email) {
  await page.goto('/');
  await type(page, { 'E-mail': email, Password: `${PASSWORD}\n` });
  await expect(button(page, 'My account')).toBeVisible();
}

async function openFromMenu(page, name, group = undefined) {
  const menu = page.getByRole('navigation');
  if (page.viewportSize().width < 768) {
    await press(page.getByRole('button', { name: 'Open the menu' }));
    await expect(menu).toBeFocused();
  }
  if (group) await press(menu.getByRole('button', { name: group }));
  await press(menu.getByRole('button', { name }));
  await expect(page.getByRole('main')).toBeFocused();
}

async function fileAnAbsence(page) {
  await press(button(page, 'New request'));
  await press(button(page, 'Absence'), 'Space');
  await type(page, { 'First day': '06042027' });

  const calendar = button(page, 'Open the calendar').first();
  await press(calendar);
  await press(page.getByRole('radio', { name: 'Wednesday, 7 April 2027' }));
  await expect(calendar).toBeFocused();
  await expect(field(page, 'First day')).toHaveValue('07/04/2027');

  const reason = page.getByRole('button', { name: /^Reason/ });
  await press(reason);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(reason).toBeFocused();
  await press(reason);
  await press(page.getByRole('radio', { name: 'Medical' }), 'Space');
  await expect(reason).toBeFocused();

  await type(page, { 'What happened': 'At the doctor’s.' });
  await press(button(page, 'Send request'));
  await expect(button(page, 'Cancel request')).toBeVisible();
}

for (const width of [360, 1366]) {
  test(`at ${width} wide, keys alone punch, file a request and approve it`, async ({
    page,
    server,
  }) => {
    const { admin, ana, marcos } = await foundTeam(server);
    // On a busy machine the camera can outlast the app's patience, and it is not the subject here.
    await admin.patch('/parameters', { photoRequired: false });
    await page.setViewportSize({ width, height: 768 });
    await signIn(page, ana.email);
    await press(page.getByRole('main').getByRole('button', { name: 'Punch', exact: true }));
    await expect(button(page, 'Punch now')).toBeEnabled();
    await press(button(page, 'Punch now'));
    await expect(shown(page, /^NSR \d{9}$/)).toBeVisible();
    await press(button(page, 'Back'));
    await expect(page.getByRole('main')).toBeFocused();

    await openFromMenu(page, 'Requests');
    await fileAnAbsence(page);
    await press(button(page, 'My account'));
    await press(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
    await expect(button(page, 'Sign in')).toBeVisible();

    await signIn(page, marcos.email);
    await openFromMenu(page, 'Approvals', 'Management');
    await press(page.getByRole('button', { name: 'Approve: Ana Lima' }));
    await expect(shown(page, 'All caught up')).toBeVisible();
    const { items } = await admin.get('/requests');
    expect(items).toMatchObject([{ date: '2027-04-07', status: 'approved' }]);
  });
}
