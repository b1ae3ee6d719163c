import { authenticatorCode } from '@prumo/dev/server/authenticator';

/** Reads the key off the screen, as someone would type it into their authenticator. */
export async function authenticatorFrom(page, { clock }) {
  const key = await page.getByText(/^([A-Z2-7]{4}\s?){8}$/).textContent();
  const uri = `otpauth://totp/Prumo?secret=${key.replace(/\s/g, '')}`;
  return function nextCode() {
    clock.moveTo(clock.now() + 30_000);
    return authenticatorCode(uri, clock.now());
  };
}
