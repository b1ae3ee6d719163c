import { foundCompany, SITE, STANDARD_SHIFT } from '../../support/company';
import { button, expect, shown, signIn } from './fixtures';

export const AT_THE_SITE = { latitude: SITE.lat, longitude: SITE.lng, accuracy: 10 };
export const NUMBERED = /^NSR \d{9}$/;

export const A_PHONE = {
  viewport: { width: 390, height: 844 },
  permissions: ['geolocation', 'camera'],
  geolocation: AT_THE_SITE,
};

export async function anaSignsIn(page, server, parameters = undefined) {
  const company = await foundCompany(server);
  if (parameters) await company.admin.patch('/parameters', parameters);
  const shift = await company.addShift({ ...STANDARD_SHIFT, siteLat: SITE.lat, siteLng: SITE.lng });
  const ana = await company.addUser({ name: 'Ana Souza', shiftId: shift.id });
  await signIn(page, ana.email);
  await expect(shown(page, 'No punches yet.')).toBeVisible();
  const ledger = async () => (await company.admin.get('/punches?month=2027-04')).items;
  return { company, ana, ledger };
}

export async function punchFromHome(page) {
  await button(page, 'Punch').click();
  await button(page, 'Punch now').click();
}
