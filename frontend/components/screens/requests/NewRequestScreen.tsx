import * as field from '@prumo/core/contracts/fields';
import {
  REQUEST_TEXT_LENGTH,
  requestTypes,
  type RequestDraft,
  type RequestType,
} from '@prumo/core/contracts/requests/requests';
import type { Reason } from '@prumo/core/rules/requests/reason-settings';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useReasons } from '../../../hooks/requests/useReasons';
import {
  blanksFor,
  reasonOf,
  useRequestForm,
  type RequestForm,
  type RequestValues,
} from '../../../hooks/requests/useRequestForm';
import { isAboutDocument } from '../../../hooks/requests/useSendRequest';
import { useOutboxItem } from '../../../hooks/sync/useOutboxItems';
import { useMember } from '../../../hooks/useMember';
import { useParams } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { newRequestTexts } from '../../../locales/requests/new-request';
import { requestTexts } from '../../../locales/requests/requests';
import { Segments } from '../../choices/Segments';
import { RecordField } from '../../forms/fields';
import { FreeTextField } from '../../forms/FreeTextField';
import { FormPage } from '../../forms/FormPage';
import { FormSection } from '../../layouts/FormSection';
import { Loading } from '../../layouts/States';
import { ReasonField } from '../../requests/ReasonField';
import { AbsenceFields } from './AbsenceFields';
import { CorrectionFields } from './CorrectionFields';
import { DraftWarnings } from './DraftWarnings';
import { DocumentField } from '../../files/DocumentField';

function ReasonFields({ form, reason }: { form: RequestForm; reason?: Reason }) {
  const t = useTexts(newRequestTexts);
  const [type, text, employeeId] = form.watch(['type', 'text', 'employeeId']);
  const isOwn = employeeId === useMember().employeeId;
  return (
    <>
      <ReasonField form={form} name="reasonCode" label={t('reason')} type={type} isOwn={isOwn} />
      {reason && <DraftWarnings form={form} reason={reason} />}
      <FreeTextField
        form={form}
        name="text"
        readers="person"
        label={t('text')}
        hint={t('textHint', { ...REQUEST_TEXT_LENGTH, length: text.trim().length })}
      />
    </>
  );
}

function RequestEditor({ given }: { given: Partial<RequestValues> & { type: RequestType } }) {
  const t = useTexts(newRequestTexts);
  const common = useTexts(commonTexts);
  const requests = useTexts(requestTexts);
  const member = useMember();
  const [id] = useState(randomUUID);
  const blank = {
    id,
    employeeId: member.employeeId ?? '',
    date: '',
    endDate: '',
    text: '',
    document: null,
  };
  const reasons = useReasons();
  const form = useRequestForm({ ...blank, ...blanksFor(given.type), ...given }, reasons);
  const [type, reasonCode] = form.watch(['type', 'reasonCode']);
  const reason = reasonOf(reasons, { type, reasonCode });

  function changeType(next: RequestType) {
    const blanks = (next === 'correction') === (type === 'correction') ? {} : blanksFor(next);
    form.reset({ ...form.getValues(), ...blanks, type: next }, { keepDefaultValues: true });
  }

  return (
    <FormPage form={form} submitLabel={t('send')}>
      <Segments
        label={t('type')}
        hint={t(`about.${type}`)}
        options={requestTypes.map((value) => ({ value, label: requests(`type.${value}`) }))}
        value={type}
        onChange={changeType}
      />
      {member.can('hours:change') && (
        <RecordField
          form={form}
          name="employeeId"
          kind="employee"
          withInactive
          label={common('employee')}
          hint={t('forSomeone')}
        />
      )}
      <FormSection legend={t('when')}>
        {type === 'correction' ? <CorrectionFields form={form} /> : <AbsenceFields form={form} />}
      </FormSection>
      <FormSection legend={t('why')}>
        <ReasonFields form={form} reason={reason} />
      </FormSection>
      <FormSection legend={t(reason?.needsDocument ? 'documentNeeded' : 'document')}>
        <DocumentField form={form} name="document" hint={t('documentHint')} />
      </FormSection>
    </FormPage>
  );
}

/** A queued request that the server refused, as it was typed. */
function RefusedRequestEditor({ draftId }: { draftId: string }) {
  const item = useOutboxItem(draftId);
  if (item === undefined) return <Loading />;
  if (item?.kind !== 'request' || item.state !== 'refused')
    return <RequestEditor given={{ type: 'correction' }} />;
  const { docFileId, employeeId, endDate, ...draft } = item.payload as RequestDraft;
  const isUploaded = docFileId && !(item.lastError && isAboutDocument(item.lastError));
  const document = isUploaded ? { id: docFileId } : null;
  return (
    <RequestEditor
      given={{ ...draft, employeeId: employeeId ?? '', endDate: endDate ?? '', document }}
    />
  );
}

export function NewRequestScreen() {
  const params = useParams<'NewRequest'>();
  const t = useTexts(newRequestTexts);
  const { draftId, time, employeeId } = params;
  const forgot = field.time.safeParse(params.forgot).data;
  if (draftId) return <RefusedRequestEditor key={draftId} draftId={draftId} />;
  const given = {
    type: requestTypes.find((type) => type === params.type) ?? 'correction',
    date: field.date.safeParse(params.date).data ?? '',
    ...(time && { times: time.split(',') }),
    ...(forgot && { times: [forgot], text: t('forgotText') }),
    ...(employeeId !== undefined && { employeeId }),
  };
  return <RequestEditor key={JSON.stringify(given)} given={given} />;
}
