import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../support/company';
import { startServer } from '../../support/server';
import { watchForFaults } from './faults';
import { webAppOf } from './web-builds';

export { expect };

/** Each test gets the real server, on its own database, at 10:00 on Monday 5 April 2027. */
export const test = base.extend({
  /** `test.use({ entry: 'dev' })` serves the dev entry, which hands in a tag reader and a printer. */
  entry: ['release', { option: true }],
  async server({ entry }, use) {
    const server = await startServer({ webApp: webAppOf(entry) });
    server.setTime('2027-04-05 10:00');
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.origin),
  async context({ context, server }, use) {
    const faults = await watchForFaults(context, server.origin);
    await use(context);
    expect(faults).toEqual([]);
  },
});

// Screens further back in the stack stay in the page, hidden; these find only what is in view.

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Opens `path`, which asks for a sign-in first. */
export async function signIn(page, email, path = '/') {
  await page.goto(path);
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(button(page, 'My account')).toBeVisible();
}

export async function signOut(page) {
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}
