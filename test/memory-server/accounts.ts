import { randomUUID } from 'node:crypto';
import { getProfile, login, refresh } from '@prumo/core/contracts/auth/auth';
import { getServerInfo } from '@prumo/core/contracts/server/status';
import { Refusal } from '@prumo/core/contracts/refusal';
import { monthOf } from '@prumo/core/time/calendar';
import { isoOf, localDateOf } from '@prumo/core/time/zone';
import { ZONE } from './state';

const TOKEN_SECONDS = 15 * 60;

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

function openSession({ sessions, company, clock }, person) {
  const sid = randomUUID();
  const exp = Math.floor(clock.now() / 1000) + TOKEN_SECONDS;
  const claims = { sub: person.accountId, sid, role: 'employee', companyId: company.id, exp };
  const accessToken = `${encode({ alg: 'none' })}.${encode(claims)}.`;
  sessions.set(sid, { person, accessToken, exp });
  return { accessToken, refreshToken: sid };
}

export function personOf({ sessions, clock }, authorization) {
  const session = [...sessions.values()].find(
    ({ accessToken }) => authorization === `Bearer ${accessToken}`,
  );
  if (!session || session.exp * 1000 <= clock.now()) throw new Refusal('not_signed_in');
  return session.person;
}

export const accountRoutes = new Map()
  .set(getServerInfo, ({ clock }) => ({
    now: isoOf(clock.now()),
    signUpOpen: true,
    mapboxToken: null,
  }))
  .set(login, (state, { body: { email, password } }) => {
    const person = state.people.find((one) => one.email === email && one.password === password);
    if (!person) throw new Refusal('invalid_credentials');
    return openSession(state, person);
  })
  .set(refresh, (state, { body }) => {
    const session = state.sessions.get(body.refreshToken);
    if (!session) throw new Refusal('not_signed_in');
    return openSession(state, session.person);
  })
  .set(getProfile, ({ company, clock }, { person }) => ({
    id: person.accountId,
    name: person.name,
    email: person.email,
    language: 'en',
    membership: {
      companyId: company.id,
      companyName: company.name,
      role: 'employee',
      employeeId: person.id,
      utcOffset: ZONE,
      currentMonth: monthOf(localDateOf(clock.now(), ZONE)),
    },
    companies: [company],
  }));
