import type { Language } from '@prumo/core/contracts/language';
import { sql } from 'drizzle-orm';
import { notices } from '../../../models/notices';
import type { Settled } from '../../hours/settled-days';
import { dayIncomplete } from './days';
import type { NoticeKind } from './kind';
import { monthToSign, signatureVoided } from './months';
import { planRequestMoved } from './plan-requests';
import { planChanged, plansChanged, shiftChanged } from './plans';
import { dayQuestioned } from './questions';
import { leaveShortened, requestDecided } from './requests';
import { vacationDecided } from './vacations';

/** By the name that is stored and that the API gives. */
export const noticeKinds = {
  request_decided: requestDecided,
  leave_shortened: leaveShortened,
  vacation_decided: vacationDecided,
  plan_changed: planChanged,
  plans_changed: plansChanged,
  plan_request_moved: planRequestMoved,
  shift_changed: shiftChanged,
  day_incomplete: dayIncomplete,
  day_questioned: dayQuestioned,
  month_to_sign: monthToSign,
  signature_voided: signatureVoided,
};

type Kinds = typeof noticeKinds;

export type NewNotice = {
  [Name in keyof Kinds]: {
    employeeId: string;
    kind: Name;
    facts: Parameters<Kinds[Name]['word']>[0];
  };
}[keyof Kinds];

const byName: Record<string, NoticeKind> = noticeKinds;

export function stillHolds(db: Settled) {
  const cases = Object.entries(byName).map(
    ([name, kind]) => sql`when ${name} then ${kind.holds?.(db) ?? sql`true`}`,
  );
  return sql`case ${notices.kind} ${sql.join(cases, sql` `)} end`;
}

export function wordNotice(notice: typeof notices.$inferSelect, language: Language) {
  const kind = byName[notice.kind];
  if (!kind) throw new Error(`No kind of notice is named ${notice.kind}`);
  return kind.word(notice.facts, language, notice.employeeId);
}
