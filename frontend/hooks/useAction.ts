import { useMutation } from '@tanstack/react-query';
import { explainError } from '../services/api/explain-error';
import { notify } from '../stores/notices';
import { useOneAtATime } from './useOneAtATime';

/** For a button outside any form or dialog: runs the work, and reports how it went in the snackbar. */
export function useAction<Input = void>(
  work: (input: Input) => Promise<unknown>,
  success?: string,
) {
  const start = useOneAtATime();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => work(input),
    onSuccess: () => success && notify(success),
    onError: (error) => notify(explainError(error), 'danger'),
  });
  return { run: (input: Input) => start(() => mutateAsync(input), input), busy: isPending };
}
