import { sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { insertFromJson } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { notices } from '../../models/notices';
import { findRecipients } from '../../plumbing/mail/recipients';
import type { Context } from '../context';
import { enqueue } from '../job-queue';
import { noticeKinds, type NewNotice } from './kinds/index';
import type { NoticeKind } from './kinds/kind';
import { mailNotice } from './mail-notice';

function withTopic(notice: NewNotice) {
  const kind: NoticeKind = noticeKinds[notice.kind];
  return { ...notice, topic: kind.topicOf(notice.facts) };
}

const keyOf = ({ employeeId, topic }: ReturnType<typeof withTopic>) => `${employeeId} ${topic}`;

/** Answers those that are news. A replaced notice changes its id, so its waiting mail is dropped. */
async function storeNotices(tx: Transaction, given: NewNotice[], createdAt: Date) {
  // In one order, so that two jobs never wait for each other's rows.
  const sorted = uniqBy(given.map(withTopic), keyOf).sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
  const json = JSON.stringify(sorted.map((notice) => ({ ...notice, createdAt })));
  const { rows } = await tx.execute<Omit<NewNotice, 'facts'> & { noticeId: string }>(sql`
    ${insertFromJson(notices, ['employeeId', 'topic', 'kind', 'facts', 'createdAt'], json)}
    on conflict (employee_id, topic) do update set id = excluded.id, kind = excluded.kind,
      facts = excluded.facts, created_at = excluded.created_at, read_at = null, mailed_at = null
    where (notices.kind, notices.facts) <> (excluded.kind, excluded.facts)
    returning id as "noticeId", employee_id as "employeeId", kind`);
  return rows;
}

/** Puts notices in people's inboxes and mails them. Facts that a person already has change nothing. */
export async function postNotices({ db, clock }: Context, given: NewNotice[]) {
  if (given.length === 0) return;
  await db.transaction(async (tx) => {
    const news = await storeNotices(tx, given, new Date(clock.now()));
    const toMail = news.filter(({ kind }) => !noticeKinds[kind].inboxOnly);
    const recipients = await findRecipients(
      tx,
      toMail.map(({ employeeId }) => employeeId),
    );
    await enqueue(
      tx,
      mailNotice,
      toMail.flatMap(({ employeeId, noticeId }) =>
        recipients.has(employeeId) ? { noticeId } : [],
      ),
    );
  });
}

/** Removes what people have on the topics of these notices. */
export async function withdrawNotices({ db }: Context, given: NewNotice[]) {
  if (given.length === 0) return;
  await db.execute(sql`delete from ${notices} where (employee_id, topic) in (
    select * from json_to_recordset(${JSON.stringify(given.map(withTopic))}::json)
      as given("employeeId" uuid, topic text))`);
}
