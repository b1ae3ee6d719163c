import { Refusal } from '@prumo/core/contracts/refusal';
import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { companyReasonOf } from '@prumo/core/rules/requests/reason-settings';
import type { Queryable } from '../../../data/database';
import type { Actor } from '../../actor';
import { readReason } from './read';

/** Checks that a new request may give this reason, and answers the columns in which it is stored. */
export async function chooseReason(
  db: Queryable,
  actor: Actor,
  { type, reasonCode, docFileId }: Pick<RequestDraft, 'type' | 'reasonCode' | 'docFileId'>,
) {
  if (type === 'correction') return { reasonCode, companyReason: null };
  const reason = await readReason(db, actor, reasonCode);
  if (!reason.active) throw new Refusal('inactive_choice', { field: 'reasonCode' });
  if (reason.needsDocument && !docFileId)
    throw new Refusal('document_required', { field: 'docFileId' });
  return { reasonCode, companyReason: companyReasonOf(reason) };
}
