import { foundCompany, PASSWORD } from '../support/company';
import { button, expect, field, fillIn, shown, signIn, signOut, test } from './support/fixtures';
import { authenticatorFrom } from './support/second-factor';

test('a founder turns the second factor on, signs in with it, and turns it off with a recovery code', async ({
  page,
  server,
}) => {
  const { adminEmail: email } = await foundCompany(server);
  const dialog = page.getByRole('dialog');
  await signIn(page, email, '/profile');
  await expect(button(page, 'Turn on')).toBeDisabled();
  await button(page, 'Send the link').click();
  await expect(shown(page, 'Link sent')).toBeVisible();
  await page.goto(`/profile?token=${await server.lastTokenOf(email)}`);
  await button(page, 'Confirm now').click();
  await expect(shown(page, 'Confirm your e-mail')).toBeHidden();

  await button(page, 'Turn on').click();
  await field(dialog, 'Password').fill(PASSWORD);
  await button(dialog, 'Continue').click();
  const nextCode = await authenticatorFrom(page, server);
  await field(dialog, 'Verification code').fill(nextCode());
  await button(dialog, 'Turn on').click();
  const [recoveryCode] = (await shown(dialog, /\d{5}-\d{5}/).textContent()).split('\n');
  await button(dialog, 'I have kept them').click();
  await signOut(page);

  await page.goto('/profile');
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign in').click();
  await expect(field(page, 'Verification code')).toBeFocused();
  await page.keyboard.type(`${nextCode()}\n`);

  await button(page, 'Turn off').click();
  await fillIn(dialog, { Password: PASSWORD, 'Verification code': recoveryCode });
  await button(dialog, 'Turn off').click();
  await expect(button(page, 'Turn on')).toBeVisible();
});
