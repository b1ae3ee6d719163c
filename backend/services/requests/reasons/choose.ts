import { Refusal } from '@prumo/core/contracts/refusal';
import type { RequestDraft } from '@prumo/core/contracts/requests/requests';
import { companyReasonOf } from '@prumo/core/rules/requests/reason-settings';
import { memoize } from 'es-toolkit/function/memoize';
import type { Queryable } from '../../../data/database';
import type { Actor } from '../../actor';
import { readReason } from './read';

/** Checks that new requests may give their reasons, and adds what is stored of a company's own. */
export async function withReasons<Draft extends RequestDraft>(
  db: Queryable,
  actor: Actor,
  drafts: Draft[],
) {
  const reasonOf = memoize((code: string) => readReason(db, actor, code));
  const checked = [];
  for (const draft of drafts) {
    const reason = draft.type === 'correction' ? null : await reasonOf(draft.reasonCode);
    if (reason?.active === false) throw new Refusal('inactive_choice', { field: 'reasonCode' });
    if (reason?.needsDocument && !draft.docFileId)
      throw new Refusal('document_required', { field: 'docFileId' });
    checked.push({ ...draft, companyReason: reason && companyReasonOf(reason) });
  }
  return checked;
}
