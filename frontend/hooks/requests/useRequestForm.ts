import { requestDraft, type RequestType } from '@prumo/core/contracts/requests/requests';
import { problem } from '@prumo/core/contracts/refusal';
import type { Reason } from '@prumo/core/rules/requests/reason-settings';
import * as z from 'zod';
import { newRequestTexts } from '../../locales/requests/new-request';
import type { PickedDocument } from '../../services/files/pick-document';
import { notify } from '../../stores/notices';
import { useSchemaForm } from '../useSchemaForm';
import { useGoBack } from '../useScreens';
import { useSendRequest } from './useSendRequest';

export interface RequestValues {
  id: string;
  employeeId: string;
  type: RequestType;
  date: string;
  endDate: string;
  times: string[];
  annulPunchIds: string[];
  reasonCode: string;
  text: string;
  document: PickedDocument | null;
}

/** Leaves out what the form shows but the person did not use. */
function draftOf({ document, ...values }: RequestValues): z.input<typeof requestDraft> {
  const times = [...values.times];
  const fewest = values.type === 'correction' ? 0 : 1;
  while (times.length > fewest && times.at(-1) === '') times.pop();
  return {
    ...values,
    times,
    endDate: values.type === 'absence' ? values.endDate : null,
    docFileId: document?.id,
  };
}

/** The company's settings hold for absences and justifications, and not for corrections. */
export const reasonOf = (
  reasons: Reason[],
  { type, reasonCode }: Pick<RequestValues, 'type' | 'reasonCode'>,
) => reasons.find(({ id }) => type !== 'correction' && id === reasonCode);

const schemaWith = (reasons: Reason[]) =>
  z
    .transform(draftOf)
    .pipe(
      requestDraft.refine(
        (draft) => Boolean(draft.docFileId) || !reasonOf(reasons, draft)?.needsDocument,
        problem('document_required', 'document'),
      ),
    );

/** The fields whose meaning differs between a correction and the other types. */
export const blanksFor = (
  type: RequestType,
): Pick<RequestValues, 'times' | 'annulPunchIds' | 'reasonCode'> => ({
  times: type === 'correction' ? [''] : [],
  annulPunchIds: [],
  reasonCode: type === 'correction' ? 'forgot_punch' : '',
});

export function useRequestForm(defaultValues: RequestValues, reasons: Reason[]) {
  const send = useSendRequest();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: schemaWith(reasons),
    defaultValues,
    async onSubmit(draft): Promise<void> {
      const { id, content } = form.getValues('document') ?? {};
      notify(newRequestTexts.t(await send(draft, id && content ? { id, content } : undefined)));
      goBack();
    },
  });
  return form;
}

export type RequestForm = ReturnType<typeof useRequestForm>;
