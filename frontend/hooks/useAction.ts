import { useMutation } from '@tanstack/react-query';
import { explainError } from '../services/api/explain-error';
import { clearNotice, notify } from '../stores/notices';
import { useOneAtATime } from './useOneAtATime';

/** For a button outside any form or dialog: runs the work, and reports how it went in the snackbar. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  success?: string,
) {
  const start = useOneAtATime();
  const { mutateAsync, isPending, isError } = useMutation({
    mutationFn: (input: Input) => work(input),
    onSuccess: () => success && notify(success),
    onError: (error) => notify(explainError(error), 'danger'),
  });
  function run(input: Input) {
    // The last try's failure must not stay on show over this one's success.
    if (isError) clearNotice();
    start(() => mutateAsync(input), input);
  }
  return { run, busy: isPending };
}
