import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { exportedWebApp } from '@prumo/backend/http/web-app';
import { bundledWebApp } from '@prumo/dev/server/metro';
import { PASSWORD } from '../../support/company';
import { startServer } from '../../support/server';
import { WEB_APP_URL } from '../../support/web-release';
import { watchForFaults } from './faults';

export { expect };

const webAppOf = (workspace) =>
  WEB_APP_URL
    ? bundledWebApp(WEB_APP_URL)
    : exportedWebApp(fileURLToPath(new URL(`../../../${workspace}/dist`, import.meta.url)));

/** Each test gets the real server, on its own database, at 10:00 on Monday 5 April 2027. */
export const test = base.extend({
  /** `test.use({ workspace: 'dev' })` serves the dev entry, which hands in a tag reader and a printer. */
  workspace: ['frontend', { option: true }],
  async server({ workspace }, use) {
    const server = await startServer({ webApp: webAppOf(workspace) });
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
