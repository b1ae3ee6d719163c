import { button, expect, field } from '../e2e/support/fixtures';
import { authenticatorFrom } from '../e2e/support/second-factor';
import { foundCompany, PASSWORD } from '../support/company';
import { describeIn, signInAs, test } from './support/fixtures';
import { looks } from './support/itinerary';

async function accountSecurity({ page, context, server, walk }) {
  const { admin, adminEmail: email } = await foundCompany(server);
  const onAndroid = { 'user-agent': 'okhttp/4.12.0' };
  await server.anonymous.send('POST', '/auth/login', { email, password: PASSWORD }, onAndroid);
  const dialog = page.getByRole('dialog');
  const password = field(page, /^(Password|Senha)$/);
  const code = field(page, /^(Verification code|Código de verificação)$/);
  const submit = (input, text) => input.fill(text).then(() => input.press('Enter'));

  await signInAs(page, email);
  await context.route('**/api/me/*', (route) => route.abort());
  await walk.open('/profile');
  await expect(button(page, /^(Try again|Tentar de novo): /)).toHaveCount(2);
  await walk.inspect('unreachable', { failingCalls: true });
  await context.unrouteAll();
  await page.reload();

  const endOthers = button(page, /the others|os outros/);
  await endOthers.scrollIntoViewIfNeeded();
  await walk.inspect('devices');
  await endOthers.click();
  await walk.inspect('devices-ending');
  await button(dialog, /Disconnect|Desconectar/).click();
  await expect(endOthers).toBeHidden();

  await admin.post('/me/email-proof');
  await walk.open(`/profile?token=${await server.lastTokenOf(email)}`);
  await button(page, /^(Confirm now|Confirmar agora)$/).click();
  await button(page, /^(Turn on|Ativar)$/).click();
  await walk.inspect('password');
  await submit(password, PASSWORD);
  const nextCode = await authenticatorFrom(page, server);
  await walk.inspect('key');
  await submit(code, nextCode());
  const kept = button(dialog, /I have kept them|Já guardei/);
  await expect(kept).toBeVisible();
  await walk.inspect('recovery-codes');
  await kept.click();
  await walk.inspect('on');
  await button(page, /^(Turn off|Desativar)$/).click();
  await walk.inspect('turning-off');

  await context.clearCookies();
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(email);
  await submit(password, PASSWORD);
  await submit(code, '12345');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await walk.inspect('SignIn-code', { failingCalls: true });
}

for (const look of looks) describeIn(look, () => test('account security', accountSecurity));
