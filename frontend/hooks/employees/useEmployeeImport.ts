import { MAX_FILE_BYTES } from '@prumo/core/contracts/files/files';
import {
  importEmployees,
  writeColumnChoices,
  type ImportOptions,
  type ImportReport,
} from '@prumo/core/contracts/employees/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { call } from '../../services/api/client';
import { explainError } from '../../services/api/explain-error';
import { uploadFormOf } from '../../services/files/local-files';
import { useRefreshAll } from '../api/useApi';
import { useRepeatable } from '../api/useRepeatable';
import { useAction } from '../useAction';
import { useOneAtATime } from '../useOneAtATime';

/** What the admin has said about the file. */
export type ImportAnswers = Omit<ImportOptions, 'dryRun' | 'invite'>;

interface Attempt extends ImportOptions {
  file: DocumentPickerAsset;
}

/** The server keeps nothing between calls, so each preview and the import itself send the file. */
export function useEmployeeImport() {
  const refreshAll = useRefreshAll();
  const start = useOneAtATime();
  const [sentShare, setSentShare] = useState(0);
  const [current, setCurrent] = useState<Attempt & { report: ImportReport }>();

  const upload = useRepeatable(async ({ file, mapping = {}, ...options }: Attempt, config) => {
    const { uri, name, size = 0, mimeType = 'application/octet-stream' } = file;
    if (size > MAX_FILE_BYTES) throw new Refusal('file_too_large');
    setSentShare(0);
    return call(
      importEmployees,
      {
        query: { ...options, mapping: writeColumnChoices(mapping) },
        body: await uploadFormOf({ uri, name, mimeType }),
      },
      {
        ...(!options.dryRun && config),
        onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
      },
    );
  });
  const sending = useMutation({
    mutationFn: upload,
    onSuccess: ({ dryRun }) => dryRun || refreshAll(),
  });
  // Given here, the callback runs only for the latest attempt.
  const send = (attempt: Attempt) =>
    start(
      () =>
        sending.mutateAsync(attempt, { onSuccess: (report) => setCurrent({ ...attempt, report }) }),
      attempt,
    );

  // Phones label a CSV with many types, so the picker offers every file and the server goes by its bytes.
  const pick = useAction(async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    setCurrent(undefined);
    send({ file, dryRun: true, invite: false });
  });

  const resend = (change: Partial<ImportOptions>) => {
    const underWay = sending.isPending ? sending.variables : undefined;
    if (!current || underWay?.dryRun === false) return;
    const { report, ...attempt } = current;
    send({ ...attempt, ...underWay, ...change });
  };

  return {
    current,
    /** The call under way, and how much of the file has gone up, from 0 to 1. */
    progress: sending.isPending ? { sentShare, dryRun: sending.variables.dryRun } : undefined,
    failure: sending.error ? explainError(sending.error) : undefined,
    pickFile: pick.run,
    answer: (answers: ImportAnswers) => resend(answers),
    apply: (invite: boolean) => resend({ dryRun: false, invite }),
  };
}

export type EmployeeImport = ReturnType<typeof useEmployeeImport>;

export type ReadFile = NonNullable<EmployeeImport['current']>;
