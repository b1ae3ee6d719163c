import { expect, shown } from './fixtures';

const NO_CHANGE = /\/(refresh|withdraw|inspect-invite|differences)\b|dryRun=true/;

/**
 * The next change gets no reply, though it `arrives`. Nothing loads until a later change goes out,
 * as on a connection that has dropped. `changes` lists each one with what the server answered.
 */
export async function loseNextReply(page, { arrives = true } = {}) {
  const changes = [];
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route('**/api/**', async (route) => {
    const request = route.request();
    if (NO_CHANGE.test(request.url())) return route.continue();
    if (request.method() === 'GET') return changes.length === 1 ? route.abort() : route.continue();
    const change = { key: request.headers()['idempotency-key'] };
    const isLost = changes.push(change) === 1;
    if (isLost && !arrives) return route.abort();
    const response = await route.fetch();
    change.succeeded = response.ok();
    return isLost ? route.abort() : route.fulfill({ response });
  });
  return changes;
}

export const expectLostReply = (page) => expect(shown(page, 'not be done twice')).toBeVisible();

/** Both presses come before the screen can show that it is busy. */
export const pressTwiceAtOnce = (control) =>
  control.evaluate((element) => [element.click(), element.click()]);
