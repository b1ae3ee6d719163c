import { isDeepStrictEqual } from 'node:util';
import type { ChangeAction, FieldChanges } from '@prumo/core/contracts/change-log/change-log';
import { insertMany } from '../../data/bulk';
import type { Transaction } from '../../data/database';
import { changeLog } from '../../models/change-log';
import type { Actor } from '../actor';
import { ownAmong } from '../reach';

export type LoggedChange = Pick<
  typeof changeLog.$inferInsert,
  | 'subject'
  | 'action'
  | 'subjectId'
  | 'subjectName'
  | 'employeeId'
  | 'from'
  | 'to'
  | 'changes'
  | 'reason'
>;

/** Someone at a terminal has no account. */
export type LogAuthor = Pick<Actor, 'companyId' | 'name' | 'now'> & { accountId: string | null };

/** For entries that change nobody's hours. Any other goes through `logChanges`. */
export const appendToLog = (
  tx: Transaction,
  { companyId, accountId, name, now }: LogAuthor,
  changes: (LoggedChange & { ownHours?: boolean })[],
) =>
  insertMany(
    tx,
    changeLog,
    changes.map((change) => ({
      ownHours: false,
      ...change,
      companyId,
      accountId,
      authorName: name,
      at: new Date(now),
    })),
  );

export async function logChanges(tx: Transaction, actor: Actor, changes: LoggedChange[]) {
  const own = await ownAmong(
    tx,
    actor,
    changes.filter(altersHours).flatMap(({ employeeId }) => employeeId ?? []),
  );
  await appendToLog(
    tx,
    actor,
    changes.map((change) => ({
      ...change,
      ownHours: altersHours(change) && own.some((id) => id === change.employeeId),
    })),
  );
}

/** Filing, cancelling and signing are things that everyone does for themself. */
function altersHours({ subject, action, from, changes }: LoggedChange) {
  if (!from) return Boolean(changes?.trackedFrom ?? changes?.hiredOn);
  if (subject === 'request') return action !== 'created' && action !== 'cancelled';
  if (subject === 'vacation') return action !== 'cancelled' && changes?.status?.to !== 'requested';
  if (subject === 'period') return action === 'accepted';
  return subject !== 'signature';
}

/** The given fields whose values differ from the record's. */
export function fieldChanges<Fields extends object>(before: Fields, given: Partial<Fields>) {
  const changes: FieldChanges = {};
  for (const [name, to] of Object.entries(given)) {
    const from = before[name as keyof Fields];
    if (to !== undefined && !isDeepStrictEqual(from, to)) changes[name] = { from, to };
  }
  return changes;
}

/** The entry for an edit, or none when it changed nothing. */
export function editEntries(
  entry: Omit<LoggedChange, 'action'>,
  changes: FieldChanges,
): LoggedChange[] {
  if (Object.keys(changes).length === 0) return [];
  const { active, ...others } = changes;
  const switched: ChangeAction = active?.to ? 'reactivated' : 'deactivated';
  return [{ ...entry, action: active ? switched : 'changed', changes: others }];
}
