import type { UploadLimit } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { explainError } from '../../services/api/explain-error';
import { uploadFormOf } from '../../services/files/local-files';
import { useRefreshAll } from '../api/useApi';
import { useRepeatable } from '../api/useRepeatable';
import { useAction } from '../useAction';
import { useOneAtATime } from '../useOneAtATime';

interface FileImport<Options, Report> {
  limit: UploadLimit;
  /** What a newly chosen file is previewed with. */
  firstOptions: Options;
  send: (options: Options, body: FormData, config: AxiosRequestConfig) => Promise<Report>;
}

/** The server keeps nothing between calls, so each preview and the import itself send the file. */
export function useFileImport<Options extends { dryRun: boolean }, Report>({
  limit,
  firstOptions,
  send,
}: FileImport<Options, Report>) {
  type Attempt = { file: DocumentPickerAsset; options: Options };
  const refreshAll = useRefreshAll();
  const start = useOneAtATime();
  const [sentShare, setSentShare] = useState(0);
  const [current, setCurrent] = useState<Attempt & { report: Report }>();

  const upload = useRepeatable(async ({ file, options }: Attempt, config) => {
    const { uri, name, size = 0, mimeType = 'application/octet-stream' } = file;
    if (size > limit.maxBytes) throw new Refusal(limit.tooLarge);
    setSentShare(0);
    return send(options, await uploadFormOf({ uri, name, mimeType }), {
      ...(!options.dryRun && config),
      onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
    });
  });
  const sending = useMutation({
    mutationFn: upload,
    onSuccess: (_, { options }) => options.dryRun || refreshAll(),
  });
  // Given here, the callback runs only for the latest attempt.
  const tryWith = (attempt: Attempt) =>
    start(
      () =>
        sending.mutateAsync(attempt, { onSuccess: (report) => setCurrent({ ...attempt, report }) }),
      attempt,
    );

  // Phones label a text file with many types, so the picker offers every file and the server goes by its bytes.
  const pick = useAction(async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!file) return;
    setCurrent(undefined);
    tryWith({ file, options: firstOptions });
  });

  return {
    current: current && { ...current.options, file: current.file, report: current.report },
    /** The call under way, and how much of the file has gone up, from 0 to 1. */
    progress: sending.isPending
      ? { sentShare, dryRun: sending.variables.options.dryRun }
      : undefined,
    failure: sending.error ? explainError(sending.error) : undefined,
    pickFile: pick.run,
    resend: (change: Partial<Options>) => {
      const underWay = sending.isPending ? sending.variables.options : undefined;
      if (!current || underWay?.dryRun === false) return;
      tryWith({ file: current.file, options: { ...current.options, ...underWay, ...change } });
    },
  };
}
