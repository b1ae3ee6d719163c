import { foundCompany } from '../../support/company';
import { button, expect, field } from './fixtures';

const ADMIN_PIN = '7531';

/** A company with a terminal that is yet to be enrolled, and Helena, whose PIN is 0042. */
export async function prepareGate(server, employee = {}) {
  const company = await foundCompany(server);
  const helena = await company.addEmployee({
    name: 'Helena Prado',
    registration: '101',
    pin: '0042',
    ...employee,
  });
  const terminal = await company.admin.post('/terminals', {
    name: 'Portaria',
    adminPin: ADMIN_PIN,
  });
  const punches = async () => (await company.admin.get('/punches?month=2027-04')).items;
  return { company, helena, terminal, punches };
}

export async function enrol(page, credential, opener = 'Use as a terminal') {
  await button(page, opener).click();
  await field(page, 'Terminal credential').fill(credential);
  await button(page, 'Enrol').click();
  await expect(page.getByRole('timer')).toHaveText(/^10:\d\d:\d\d$/);
}

export async function openSettings(page, pin = ADMIN_PIN) {
  await button(page, 'Terminal settings').click();
  await expect(field(page, 'Admin PIN')).toBeFocused();
  await page.keyboard.type(`${pin}\n`);
}

export async function typeDetails(page, registration, pin) {
  await page.keyboard.type(`${registration}\n${pin}\n`);
}

export const announcement = (page) => page.getByRole('alert');
