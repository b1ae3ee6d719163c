import { button, expect, shown } from './fixtures';
import { follow, inFront } from './steps';

// A document is uploaded ahead of the change that names it, and does nothing by itself.
const NO_CHANGE =
  /\/(refresh|heartbeat|withdraw|inspect-invite|differences)\b|dryRun=true|purpose=document/;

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

export const loseReply = (route) => route.fetch().then(() => route.abort());

export const expectLostReply = (page) => expect(shown(page, 'not be done twice')).toBeVisible();

/** Both presses come before the screen can show that it is busy. */
export const pressTwiceAtOnce = (control) =>
  control.evaluate((element) => [element.click(), element.click()]);

/**
 * A row is `[steps, button, text once it is done]`. In place of the button's name or the text, a
 * function of the page finds the control or checks the outcome.
 */
export async function expectToActOnce(page, [steps, control, outcome]) {
  // While a page has routes, Chromium caches nothing that it loads.
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await follow(page, steps);
  const submit =
    typeof control === 'function' ? control(page) : button(await inFront(page), control);
  const changes = await loseNextReply(page);
  await submit.dblclick();
  await expectLostReply(page);
  await pressTwiceAtOnce(submit);

  if (typeof outcome === 'function') await outcome(page);
  else await expect(shown(page, outcome)).toBeVisible();
  const once = { ...changes[0], succeeded: true };
  await expect.poll(() => changes).toEqual([once, once]);
  expect(once.key).toBeDefined();
  await expect(shown(page, 'not be done twice')).toBeHidden({ timeout: 4000 });
}
