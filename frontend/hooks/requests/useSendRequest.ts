import { createRequest, type RequestDraft } from '@prumo/core/contracts/requests/requests';
import type { RefusalBody } from '@prumo/core/contracts/refusal';
import { SECOND_MS } from '@prumo/core/time/units';
import { call } from '../../services/api/client';
import { ApiRefusal } from '../../services/api/errors';
import type { KeyedWork } from '../../services/api/repeatable';
import { uploadDocument } from '../../services/files/upload-document';
import type { Attachment } from '../../services/outbox/add-items';
import type { Outbox } from '../../services/outbox/outbox';
import { useRefreshAll } from '../api/useApi';
import { useRepeatable } from '../api/useRepeatable';
import { useOutbox } from '../sync/useOutbox';

/** After this the form lets go, and the outbox carries on by itself. */
const ANSWER_WAIT_MS = 10 * SECOND_MS;

export const isAboutDocument = ({ code }: RefusalBody) =>
  code === 'not_a_document' || code === 'file_too_large' || code === 'document_required';

async function sendThrough(outbox: Outbox, draft: RequestDraft, document?: Attachment) {
  const wasQueued = await outbox.find(draft.id);
  await outbox.addRequest(draft, document);
  const item = await outbox.outcomeOf(draft.id, ANSWER_WAIT_MS);
  if (item?.state !== 'refused' || !item.lastError)
    return item?.state === 'sent' ? 'sent' : 'queued';
  // A new draft lives on in the form. One that came from the outbox stays until it is discarded.
  if (!wasQueued) await outbox.dismiss(draft.id);
  throw new ApiRefusal(422, item.lastError);
}

/** A second browser tab has no outbox. */
const sendDirectly: KeyedWork<{ draft: RequestDraft; document?: Attachment }, 'sent'> = async (
  { draft, document },
  config,
) => {
  if (document) await uploadDocument(document.id, document.content);
  await call(createRequest, { body: draft }, config);
  return 'sent';
};

/** Resolves once the request is sent or safely queued, and throws the server's refusal. */
export function useSendRequest() {
  const outbox = useOutbox();
  const refreshAll = useRefreshAll();
  const sendNow = useRepeatable(sendDirectly);
  return async (draft: RequestDraft, document?: Attachment) => {
    try {
      return await (outbox
        ? sendThrough(outbox, draft, document)
        : sendNow({ draft, document }).finally(refreshAll));
    } catch (error) {
      if (error instanceof ApiRefusal && isAboutDocument(error))
        error.fields.document = error.message;
      throw error;
    }
  };
}
