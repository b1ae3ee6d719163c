import type { Language } from '@prumo/core/contracts/language';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { MemberRole } from '@prumo/core/rules/access';
import type { Instant, LocalDate, Zone } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { stillEmployedOn } from '../../data/headcount';
import { accounts, adminInvites, memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import type { ClientInfo } from '../actor';
import type { Context } from '../context';
import type { Job } from '../job-queue';
import { sendLetter } from '../../plumbing/mail/letter';
import { randomToken } from '../secrets';
import { attemptLimit, limitGuesses } from '../attempts';
import { inviteLetter } from './letters';
import { peekCode, storeCodes } from './one-time-codes';

export const inviteKinds: ('invite' | 'admin_invite')[] = ['invite', 'admin_invite'];

export interface Invitee {
  name: string;
  email: string;
  cpf: string;
  role: MemberRole;
  employeeId: string | null;
  companyId: string;
  companyName: string;
  zone: Zone;
  terminatedOn: LocalDate | null;
}

const inviter = { companyId: companies.id, companyName: companies.name, zone: companies.timezone };

const selectInvitedAdmin = (db: Queryable, id: string) =>
  db
    .select({
      ...inviter,
      name: adminInvites.name,
      email: adminInvites.email,
      cpf: adminInvites.cpf,
      role: adminInvites.role,
      employeeId: sql<null>`null`,
      terminatedOn: sql<null>`null`,
    })
    .from(adminInvites)
    .innerJoin(companies, eq(companies.id, adminInvites.companyId))
    .where(eq(adminInvites.id, id));

const selectInvitedEmployee = (db: Queryable, id: string, now: Instant) =>
  db
    .select({
      ...inviter,
      name: employees.name,
      email: sql<string>`${employees.email}`,
      cpf: employees.cpf,
      role: employees.role,
      employeeId: employees.id,
      terminatedOn: employees.terminatedOn,
    })
    .from(employees)
    .innerJoin(companies, eq(companies.id, employees.companyId))
    .leftJoin(memberships, eq(memberships.employeeId, employees.id))
    .where(
      and(
        eq(employees.id, id),
        stillEmployedOn(sql`(${isoOf(now)}::timestamptz at time zone ${companies.timezone})::date`),
        isNotNull(employees.email),
        isNull(memberships.id),
      ),
    )
    // Takes turns with an edit of the address, so that a link never opens one it was not sent to.
    .for('no key update', { of: employees });

/** Nobody, if they have left or joined since the invite was asked for. */
const selectInvitee = (
  { clock }: Context,
  db: Queryable,
  kind: string,
  subjectId: string,
): Promise<Invitee[]> =>
  kind === 'invite'
    ? selectInvitedEmployee(db, subjectId, clock.now())
    : selectInvitedAdmin(db, subjectId);

export async function inviteeOf(
  context: Context,
  db: Queryable,
  code: { kind: string; subjectId: string },
) {
  const [invitee] = await selectInvitee(context, db, code.kind, code.subjectId);
  if (!invitee) throw new Refusal('invalid_code');
  const [account] = await db.select().from(accounts).where(eq(accounts.email, invitee.email));
  return { invitee, account };
}

const invitesToOneAddress = attemptLimit('invite', 20, 60);

export const mailInvite: Job<{
  kind: (typeof inviteKinds)[number];
  /** The employee, or the row of `admin_invites`. */
  subjectId: string;
  language: Language;
}> = {
  name: 'mail-invite',
  async run(context, { kind, subjectId, language }) {
    const [asked] = await selectInvitee(context, context.db, kind, subjectId);
    if (!asked) return;
    // Past the limit no new link is made, so the last one that was mailed still works.
    await invitesToOneAddress.skipIfOver(context, `${asked.companyId} ${asked.email}`, async () => {
      const token = randomToken();
      const invitee = await context.db.transaction(async (tx) => {
        const [current] = await selectInvitee(context, tx, kind, subjectId);
        if (current) await storeCodes(context, tx, kind, [{ subjectId, code: token }]);
        return current;
      });
      if (!invitee) return;
      await sendLetter(context, { ...invitee, language }, inviteLetter(language, invitee, token));
    });
  },
};

export const describeInvite = (context: Context, client: ClientInfo, token: string) =>
  limitGuesses(context, client, null, async () => {
    const code = await peekCode(context, inviteKinds, token);
    const { invitee, account } = await inviteeOf(context, context.db, code);
    return { ...invitee, code, hasAccount: Boolean(account?.emailProvenAt) };
  });
