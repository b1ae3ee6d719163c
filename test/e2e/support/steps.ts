import { button, expect, fillIn, shown } from './fixtures';

/** The topmost dialog, or else the page. */
export async function inFront(page) {
  const dialog = page.getByRole('dialog').last();
  return (await dialog.count()) > 0 ? dialog : page;
}

export const tick = (name) => (page) => page.getByRole('checkbox', { name }).click();

export const choose = (select, name) => async (page) => {
  await button(await inFront(page), new RegExp(`^${select}\\b`)).click();
  await page.getByRole('radio', { name }).click();
};

export const chooseFile = (name, mimeType, content) => async (page) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(content) });
};

export const seeing = (text) => (page) => expect(shown(page, text)).toBeVisible();

export const isGone = (text) => (page) => expect(shown(page, text)).toBeHidden();

export const isAddress = (step) => typeof step === 'string' && step.startsWith('/');

/** A step is an address to open, a button's name, fields to fill in, or a function of the page. */
export async function follow(page, steps) {
  for (const step of steps) {
    if (typeof step === 'function') await step(page);
    else if (isAddress(step)) await page.goto(step);
    else if (typeof step === 'string' || step instanceof RegExp)
      await button(page, step).last().click();
    else await fillIn(await inFront(page), step);
  }
}
