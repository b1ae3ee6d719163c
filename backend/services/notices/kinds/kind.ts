import type { Language } from '@prumo/core/contracts/language';
import type { Notice } from '@prumo/core/contracts/notices/notices';
import { sql, type SQL } from 'drizzle-orm';
import { notices } from '../../../models/notices';
import type { Settled } from '../../hours/settled-days';

export type Wording = Pick<Notice, 'tone' | 'title' | 'text' | 'link'> &
  Partial<Pick<Notice, 'comment'>>;

/** `Facts` are stored as JSON, so their shape must outlast a release. */
export interface NoticeKind<Facts = unknown> {
  /** A person has one notice on each topic, whatever its kind. */
  topicOf(facts: Facts): string;
  word(facts: Facts, language: Language, employeeId: string): Wording;
  /** A condition on the notice's row. While it fails, the notice is neither shown nor mailed. */
  holds?(db: Settled): SQL;
  /** Its subject sends a mail of its own. */
  inboxOnly?: true;
}

/** One of the row's facts, for `holds`. */
export const fact = (name: string, type: 'uuid' | 'date' | 'text' | 'int') =>
  sql`(${notices.facts} ->> ${name})::${sql.raw(type)}`;
