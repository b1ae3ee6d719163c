import { button, expect, test } from '../e2e/support/fixtures';

test('the API reference makes a call under the CSP, and contacts no other host', async ({
  page,
  server,
}) => {
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  page.on(
    'request',
    (request) => request.url().startsWith(server.origin) || complaints.push(request.url()),
  );

  await page.goto('/api/docs');
  await page.locator('.opblock-summary-control').filter({ hasText: 'activation-codes' }).click();
  await button(page, 'Try it out').click();
  await button(page, 'Execute').click();
  await expect(page.locator('.live-responses-table')).toContainText('not_signed_in');
  expect(complaints).toEqual([expect.stringContaining('status of 401')]);
});
