import { dayFirst } from '@prumo/core/time/calendar';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../data/database';
import { onlyRow } from '../../data/errors';
import { memberships } from '../../models/auth';
import type { companies } from '../../models/company';
import { attemptLimit } from '../attempts';
import { enqueue, type Job } from '../job-queue';
import { sendLetter } from '../../plumbing/mail/letter';
import { findAccountRecipient } from '../../plumbing/mail/recipients';
import { latePunchLetter, type LatePunchNotice } from './letters';

const MOST_EXAMPLES = 20;

interface LatePunch {
  name: string;
  at: Date;
  period: { month: string };
}

/** A long queue can arrive one punch at a time. The closing screen lists them all. */
const noticesToOneAdmin = attemptLimit('late punches', 20, 60);

export const mailLatePunches: Job<LatePunchNotice & { accountId: string }> = {
  name: 'mail-late-punches',
  async run(context, { accountId, ...notice }) {
    const admin = await findAccountRecipient(context.db, accountId);
    if (!admin) return;
    await noticesToOneAdmin.skipIfOver(context, `${accountId} ${notice.companyName}`, () =>
      sendLetter(context, admin, latePunchLetter(admin.language, notice)),
    );
  },
};

export async function tellAdmins(
  tx: Transaction,
  company: typeof companies.$inferSelect,
  late: LatePunch[],
) {
  const zone = company.timezone;
  const notice: LatePunchNotice = {
    companyName: company.name,
    month: onlyRow(late).period.month,
    count: late.length,
    examples: late
      .slice(0, MOST_EXAMPLES)
      .map(({ name, at }) => [
        name,
        `${dayFirst(localDateOf(at.getTime(), zone))} ${localTimeOf(at.getTime(), zone)}`,
      ]),
  };
  const admins = await tx
    .select({ accountId: memberships.accountId })
    .from(memberships)
    .where(
      and(
        eq(memberships.companyId, company.id),
        eq(memberships.role, 'admin'),
        isNull(memberships.endsAt),
      ),
    );
  await enqueue(
    tx,
    mailLatePunches,
    admins.map((admin) => ({ ...admin, ...notice })),
  );
}
