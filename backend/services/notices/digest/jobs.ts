import { reachOf } from '@prumo/core/rules/access';
import { isoOf } from '@prumo/core/time/zone';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { accounts, memberships } from '../../../models/auth';
import { companies } from '../../../models/company';
import { digests } from '../../../models/notices';
import { sendLetter } from '../../../plumbing/mail/letter';
import type { Actor } from '../../actor';
import { actingRoleAt } from '../../auth/acting-role';
import { companyAt } from '../../company-now';
import type { Context } from '../../context';
import { enqueue, type Job } from '../../job-queue';
import { digestLetter } from './letter';
import { findWaiting } from './waiting';

/** On the company's clock. */
const MAILED_FROM = '07:00';

type Digest = Pick<typeof digests.$inferSelect, 'membershipId' | 'date'>;

/** One that an outage held up until the next day's is no longer found. */
const selectUnmailed = ({ db, clock }: Context, { membershipId, date }: Digest) =>
  db
    .select({
      membership: { ...getTableColumns(memberships), role: actingRoleAt(isoOf(clock.now())) },
      account: accounts,
      company: companies,
    })
    .from(digests)
    .innerJoin(memberships, eq(memberships.id, digests.membershipId))
    .innerJoin(accounts, eq(accounts.id, memberships.accountId))
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(and(eq(memberships.id, membershipId), eq(digests.date, date), isNull(digests.mailedAt)));

const mailDigest: Job<Digest> = {
  name: 'mail-digest',
  priority: 20,
  async run(context, digest) {
    const [unmailed] = await selectUnmailed(context, digest);
    if (!unmailed) return;
    const { membership, account, company } = unmailed;
    const { name, email, language } = account;
    const reach = reachOf(membership.role, 'hours:change');
    if (!reach || !email) return;
    const present = companyAt(company.id, company.timezone, context.clock.now());
    const actor: Actor = { kind: 'member', ...membership, ...present, name, language, reach };
    const letter = digestLetter(language, company.name, await findWaiting(context.db, actor));
    if (!letter) return;
    await sendLetter(context, { name, email, language }, letter);
    await context.db
      .update(digests)
      .set({ mailedAt: new Date(actor.now) })
      .where(eq(digests.membershipId, membership.id));
  },
};

/** Answers the managers, deputies and admins whose morning has come, once a day each. */
const claimTodaysDigests = (now: string) => sql`insert into ${digests} (membership_id, date)
  select memberships.id, local_time::date from ${memberships}
  join ${companies} on companies.id = company_id
  cross join lateral timezone(companies.timezone, ${now}::timestamptz) local_time
  where ${actingRoleAt(now)} in ('manager', 'admin') and coalesce(ends_at > ${now}, true)
    and local_time::time >= ${MAILED_FROM}
  on conflict (membership_id) do update set date = excluded.date, mailed_at = null
  where digests.date <> excluded.date
  returning membership_id as "membershipId", date::text`;

const queueDigests: Job = {
  name: 'queue-digests',
  schedule: '0 * * * *',
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const { rows } = await tx.execute<Digest>(claimTodaysDigests(isoOf(clock.now())));
      await enqueue(tx, mailDigest, rows);
    }),
};

export const digestJobs = [queueDigests, mailDigest];
