import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { memberships } from '../../models/auth';
import { companies } from '../../models/company';
import { employees } from '../../models/employees';
import { notices } from '../../models/notices';
import { sendLetter } from '../../plumbing/mail/letter';
import { findAccountRecipient, findRecipients } from '../../plumbing/mail/recipients';
import { companyAt } from '../company-now';
import { ensureSettled } from '../hours/settlement/ensure-settled';
import type { Job } from '../job-queue';
import { stillHolds, wordNotice } from './kinds/index';

const COMMENT = { pt: 'Comentário', en: 'Comment' };

const selectUnmailed = (db: Queryable, id: string) =>
  db
    .select({ notice: notices, company: companies, accountId: memberships.accountId })
    .from(notices)
    .innerJoin(employees, eq(employees.id, notices.employeeId))
    .innerJoin(companies, eq(companies.id, employees.companyId))
    .leftJoin(memberships, eq(memberships.employeeId, employees.id))
    .where(and(eq(notices.id, id), isNull(notices.mailedAt)));

export const mailNotice: Job<{ noticeId: string }> = {
  name: 'mail-notice',
  async run(context, { noticeId }) {
    const [unmailed] = await selectUnmailed(context.db, noticeId);
    if (!unmailed) return;
    const { notice, company, accountId } = unmailed;
    const present = companyAt(company.id, company.timezone, context.clock.now());
    const db = await ensureSettled(context.db, present, [notice.employeeId]);
    const isThisNotice = eq(notices.id, noticeId);
    if ((await db.$count(notices, and(isThisNotice, stillHolds(db)))) === 0) return;

    const own = accountId ? await findAccountRecipient(db, accountId) : undefined;
    const recipient = own ?? (await findRecipients(db, [notice.employeeId])).get(notice.employeeId);
    if (!recipient) return;
    const { title, text, comment, link } = wordNotice(notice, recipient.language);
    await sendLetter(context, recipient, {
      subject: title,
      paragraphs: text.split('\n'),
      // An address that only an admin typed may be a colleague's, or a shared one.
      facts: own && comment ? [[COMMENT[own.language], comment]] : [],
      link,
    });
    await db
      .update(notices)
      .set({ mailedAt: new Date(present.now) })
      .where(isThisNotice);
  },
};
