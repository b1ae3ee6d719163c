import { periodIdOf } from '../../data/period-ids';
import { factsOf } from '../requests/log-entries';
import type { DatedScope } from './scope';
import type { Member, Signature } from './signing/signers';

/** About a whole team, by its name, or about one of its people. */
export const periodEntry = (
  { month, from, to }: DatedScope,
  { teamId, name, employeeId }: { teamId: string; name?: string; employeeId?: string },
) => ({
  subject: 'period' as const,
  subjectId: periodIdOf(teamId, month),
  subjectName: name,
  employeeId,
  from,
  to,
});

/** It holds the whole signature, which the audit checks against it. */
export const signatureEntry = (
  { firstDay, lastDay }: Member,
  { id, employeeId, signedAt, mirrorHash, objection, method }: Signature,
) => ({
  subject: 'signature' as const,
  subjectId: id,
  employeeId,
  from: firstDay,
  to: lastDay,
  changes: factsOf({
    signedAt: signedAt.toISOString(),
    signingMethod: method,
    mirrorHash,
    objection,
  }),
});
