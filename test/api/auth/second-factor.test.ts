import { ApiClient } from '@prumo/dev/server/api-client';
import { authenticatorCode } from '@prumo/dev/server/authenticator';
import { expect, onTestFinished, test } from 'vitest';
import { foundCompany, PASSWORD } from '../../support/company';
import { useServer } from '../../support/use-server';

const STEP_MS = 30_000;
const password = PASSWORD;

const server = await useServer();
const company = await foundCompany(server);

const outcomeOf = (call) =>
  call.then(
    () => 'ok',
    ({ code }) => code,
  );
const enter = (way, body) =>
  outcomeOf(server.anonymous.post(`/auth/${way}`, { password, ...body }));

/** The clock runs on, so a code is judged in the step in which it was made or in the next. */
async function turnOn(client) {
  const { key, uri } = await client.post('/me/second-factor', { password });
  const codeAt = (steps) => authenticatorCode(uri, server.clock.now() + steps * STEP_MS);
  const firstCode = codeAt(0);
  const { recoveryCodes } = await client.post('/me/second-factor/confirm', { code: firstCode });
  function nextCode() {
    server.clock.moveTo(server.clock.now() + STEP_MS);
    return codeAt(0);
  }
  return { key, codeAt, firstCode, nextCode, recoveryCodes };
}

async function guardedUser() {
  const user = await company.addUser();
  return { ...user, ...(await turnOn(user.client)) };
}

const mailedWays = Object.entries({
  'reset-password': (email) => server.anonymous.post('/auth/forgot-password', { email }),
  'accept-invite': async (email) => (await foundCompany(server)).addEmployee({ email }),
});

test('it takes the password to start, and nothing changes until a right code confirms it', async () => {
  const { client, email } = await company.addUser();
  const post = (path, body) => outcomeOf(client.post(`/me/second-factor${path}`, body));
  expect(await post('', { password: 'wrong' })).toBe('wrong_password');
  expect(await post('', { password })).toBe('ok');
  expect(await post('/confirm', { code: '12345' })).toBe('wrong_second_factor');
  expect(await client.get('/me/second-factor')).toMatchObject({ on: false });
  expect(await enter('login', { email })).toBe('ok');
});

test('turning it on ends the other sessions, is mailed, and cannot be done over', async () => {
  const { client, email } = await company.addUser();
  const elsewhere = await server.anonymous.post('/auth/login', { email, password });
  const { nextCode } = await turnOn(client);

  expect(await outcomeOf(new ApiClient(server.origin, elsewhere).get('/me'))).toBe('not_signed_in');
  expect((await client.send('GET', '/me/second-factor')).body).toEqual({
    on: true,
    recoveryCodesLeft: 8,
    emailUnproven: false,
  });
  expect(await server.mailTo(email)).toMatchObject([{ subject: 'Two-step verification is on' }]);
  const code = nextCode();
  for (const path of ['/me/second-factor', '/me/second-factor/confirm']) {
    expect(await outcomeOf(client.post(path, { password, code }))).toBe('second_factor_already_on');
  }
  expect(await enter('login', { email, code })).toBe('ok');
});

test('signing in, by e-mail or CPF, asks for a code only after the right password', async () => {
  const { email, cpf, nextCode } = await guardedUser();
  for (const who of [{ email }, { companyCode: company.code, cpf }]) {
    const code = nextCode();
    expect(await enter('login', { ...who, password: 'wrong' })).toBe('invalid_credentials');
    expect(await enter('login', { ...who, password: 'wrong', code })).toBe('invalid_credentials');
    expect(await enter('login', who)).toBe('second_factor_required');
    expect(await enter('login', { ...who, code: code.replace(/^.../, '$& ') })).toBe('ok');
  }
});

test('a phone’s clock may be one step off, and no code older than the last one works', async () => {
  const { email, codeAt, firstCode } = await guardedUser();
  expect(await enter('login', { email, code: firstCode })).toMatch(/second_factor/);
  server.setTime('2027-04-05 10:10');
  const skipped = codeAt(0);
  expect(await enter('login', { email, code: codeAt(-2) })).toBe('wrong_second_factor');
  expect(await enter('login', { email, code: codeAt(3) })).toBe('wrong_second_factor');
  expect(await enter('login', { email, code: codeAt(1) })).toBe('ok');
  expect(await enter('login', { email, code: skipped })).toBe('second_factor_used');
});

test('a code of either kind works once, even when it is sent many times at once', async () => {
  const { client, email, nextCode, recoveryCodes } = await guardedUser();
  for (const code of [nextCode(), recoveryCodes[3]]) {
    const outcomes = await Promise.all([1, 2, 3, 4].map(() => enter('login', { email, code })));
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  }
  expect(await client.get('/me/second-factor')).toMatchObject({ recoveryCodesLeft: 7 });
});

test.each([['login', () => {}], ...mailedWays])(
  '%s counts wrong codes, but not being asked for one',
  async (way, mailLink) => {
    const { email, nextCode } = await guardedUser();
    await mailLink(email);
    const body = way === 'login' ? { email } : { token: await server.lastTokenOf(email) };
    const tenTries = async (code) =>
      new Set(await Promise.all(Array.from({ length: 10 }, () => enter(way, { ...body, code }))));
    expect(await tenTries()).toEqual(new Set(['second_factor_required']));
    expect(await tenTries('12345')).toEqual(new Set(['wrong_second_factor']));
    expect(await enter(way, { ...body, code: nextCode() })).toBe('too_many_attempts');
  },
);

test.each(mailedWays)('%s changes nothing without the code', async (way, mailLink) => {
  const { client, email, nextCode } = await guardedUser();
  await mailLink(email);
  const token = await server.lastTokenOf(email);
  expect(await enter(way, { token })).toBe('second_factor_required');
  expect((await client.send('GET', '/me')).body.companies).toHaveLength(1);
  expect(await enter(way, { token, code: nextCode() })).toBe('ok');
  expect(await enter('login', { email })).toBe('second_factor_required');
});

test.each(mailedWays)(
  '%s takes the code even where the address was never proven',
  async (way, mailLink) => {
    const { client, email, nextCode } = await guardedUser();
    // Version 1.0 let a founder turn it on first.
    await server.sql('update accounts set email_proven_at = null where email = $1', [email]);
    await mailLink(email);
    const token = await server.lastTokenOf(email);
    expect(await enter(way, { token })).toBe('second_factor_required');
    expect((await client.send('GET', '/me')).status).toBe(200);
    expect(await enter(way, { token, code: nextCode() })).toBe('ok');
    expect(await enter('login', { email })).toBe('second_factor_required');
  },
);

test('a founder first proves the address from their own session, and a reset then takes the code', async () => {
  const { admin, adminEmail: email } = await foundCompany(server);
  expect(await outcomeOf(turnOn(admin))).toBe('email_unproven');
  await admin.post('/me/email-proof');
  const proof = { token: await server.lastTokenOf(email) };
  expect(await outcomeOf(company.admin.post('/me/email-proof/confirm', proof))).toBe(
    'invalid_code',
  );
  expect(await enter('reset-password', proof)).toBe('invalid_code');
  expect(await admin.get('/me/second-factor')).toMatchObject({ emailUnproven: true });

  await admin.post('/me/email-proof/confirm', proof);
  await turnOn(admin);
  await server.anonymous.post('/auth/forgot-password', { email });
  expect(await enter('reset-password', { token: await server.lastTokenOf(email) })).toBe(
    'second_factor_required',
  );
});

test('an admin’s new activation code resets the factor of a CPF account', async () => {
  const { id, cpf } = await company.addEmployee();
  const who = { companyCode: company.code, cpf };
  async function activate() {
    const { code } = await company.admin.post(`/employees/${id}/activation-code`);
    return server.anonymous.post('/auth/activate', { ...who, code, password });
  }
  await turnOn(new ApiClient(server.origin, await activate()));
  expect(await enter('login', who)).toBe('second_factor_required');
  await activate();
  expect(await enter('login', who)).toBe('ok');
});

test('turning it off takes the password and a code, is mailed, and voids the old codes', async () => {
  const { client, email, nextCode, recoveryCodes } = await guardedUser();
  await server.runJobs();
  const code = nextCode();
  const turnOff = (body) => outcomeOf(client.post('/me/second-factor/turn-off', body));
  expect(await turnOff({ password: 'wrong', code })).toBe('wrong_password');
  expect(await turnOff({ password, code: '12345' })).toBe('wrong_second_factor');
  expect(await turnOff({ password, code })).toBe('ok');
  expect(await enter('login', { email })).toBe('ok');
  expect((await server.mailTo(email)).at(-1).subject).toBe('Two-step verification is off');

  await turnOn(client);
  for (const code of [nextCode(), recoveryCodes[0]]) {
    expect(await enter('login', { email, code })).toBe('wrong_second_factor');
  }
});

test('the database holds no key or code, and only recovery codes outlast APP_SECRET', async () => {
  const { email, key, nextCode, recoveryCodes } = await guardedUser();
  const stored = JSON.stringify(await server.sql('select * from second_factors'));
  for (const secret of [key, recoveryCodes[0], recoveryCodes[0].replaceAll('-', '')]) {
    expect(stored).not.toContain(secret);
  }

  const { settings } = server.context;
  const { APP_SECRET } = settings;
  onTestFinished(() => void Object.assign(settings, { APP_SECRET }));
  settings.APP_SECRET = `another-${APP_SECRET}`;
  expect(await enter('login', { email, code: nextCode() })).toBe('wrong_second_factor');
  expect(await enter('login', { email, code: recoveryCodes[0] })).toBe('ok');
});
