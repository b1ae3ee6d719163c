import type { CallInput, Endpoint } from '@prumo/core/contracts/endpoint';
import { useMutation } from '@tanstack/react-query';
import { parse } from 'content-disposition';
import { useRef, useState } from 'react';
import { send } from '../../services/api/client';
import { Unreachable } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { handOverFile } from '../../services/files/local-files';
import { notify } from '../../stores/notices';
import { useOneAtATime } from '../useOneAtATime';

/**
 * Saves a file in a browser, and opens the share sheet on a phone. A failure goes to the snackbar,
 * unless the screen shows `error` itself.
 */
export function useDownload<E extends Endpoint>(
  endpoint: E,
  { showsError = false, handOver = handOverFile } = {},
) {
  const [receivedBytes, setReceivedBytes] = useState(0);
  const running = useRef<AbortController>(null);
  const start = useOneAtATime();
  const { mutateAsync, isPending, error, reset } = useMutation({
    async mutationFn(input: CallInput<E>) {
      setReceivedBytes(0);
      running.current = new AbortController();
      const { data, headers } = await send(endpoint, input, {
        signal: running.current.signal,
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded }) => setReceivedBytes(loaded),
      });
      const name = parse(String(headers['content-disposition'])).parameters.filename;
      if (!name) throw new Unreachable('The answer is not ours');
      await handOver({
        name,
        mimeType: String(headers['content-type']),
        content: data as ArrayBuffer,
      });
    },
    onError: (failure) => showsError || notify(explainError(failure), 'danger'),
  });
  return {
    start: (input: CallInput<E>) => start(() => mutateAsync(input), input),
    busy: isPending,
    receivedBytes,
    error,
    cancel: () => {
      running.current?.abort();
      reset();
    },
  };
}
