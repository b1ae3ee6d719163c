import { requestDraft, type RequestType } from '@prumo/core/contracts/requests/requests';
import type { ReasonCode } from '@prumo/core/rules/requests/reasons';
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
  reasonCode: ReasonCode | '';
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
    reasonCode: values.reasonCode as ReasonCode,
    docFileId: document?.id,
  };
}

const schema = z.transform(draftOf).pipe(requestDraft);

/** The fields whose meaning differs between a correction and the other types. */
export const blanksFor = (
  type: RequestType,
): Pick<RequestValues, 'times' | 'annulPunchIds' | 'reasonCode'> => ({
  times: type === 'correction' ? [''] : [],
  annulPunchIds: [],
  reasonCode: type === 'correction' ? 'forgot_punch' : '',
});

export function useRequestForm(defaultValues: RequestValues) {
  const send = useSendRequest();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema,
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
