import { issueLinkToken } from '@prumo/backend/services/auth/one-time-codes';
import type { Context } from '@prumo/backend/services/context';
import { acceptInvite, register, type Tokens } from '@prumo/core/contracts/auth/auth';
import { createCompany } from '@prumo/core/contracts/company/companies';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import type { Employee } from '@prumo/core/contracts/employees/employees';
import { ApiClient } from './api-client';

export async function enrolFounder(
  origin: string,
  account: BodyOf<typeof register>,
  details: BodyOf<typeof createCompany>,
) {
  const admin = new ApiClient(origin, undefined, account);
  admin.tokens = await admin.call(register, { body: account });
  const { company, ...tokens } = await admin.call(createCompany, { body: details });
  admin.tokens = tokens;
  return { admin, company };
}

/** Accepts the invite without waiting for its mail. No job worker may be running meanwhile. */
export async function enrolEmployee(
  context: Context,
  origin: string,
  employee: Pick<Employee, 'id' | 'email'>,
  password: string,
  kind: 'invite' | 'admin_invite' = 'invite',
) {
  const token = await issueLinkToken(context, kind, employee.id);
  const client = new ApiClient(origin, undefined, { email: employee.email ?? '', password });
  client.tokens = await client.call(acceptInvite, { body: { token, password } });
  return client;
}

export async function enrolTerminal(admin: ApiClient, name: string) {
  const { id, credential } = await admin.post<{ id: string; credential: string }>('/terminals', {
    name,
  });
  const tokens = await new ApiClient(admin.origin).post<Tokens>('/auth/terminal', { credential });
  return { id, client: new ApiClient(admin.origin, tokens) };
}
