import { useMutation } from '@tanstack/react-query';
import type { Tone } from '../../constants/theme';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { explainError } from '../../services/api/explain-error';
import { Text } from '../common/Text';
import { Dialog, type DialogProps } from './Dialog';

type Props = Pick<DialogProps, 'title' | 'onClose' | 'closeLabel' | 'children'> & {
  text: string;
  confirmLabel: string;
  tone?: Tone;
  /** The dialog closes when this succeeds, and shows why when it does not. */
  onConfirm: () => unknown;
};

export function ConfirmDialog({ text, confirmLabel, tone, onConfirm, children, ...dialog }: Props) {
  const start = useOneAtATime();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: async () => await onConfirm(),
    onSuccess: () => dialog.onClose(),
  });
  return (
    <Dialog
      {...dialog}
      action={{ label: confirmLabel, tone, busy: isPending, onPress: () => start(mutateAsync) }}
      failure={error ? explainError(error) : undefined}
    >
      <Text variant="bodyLarge">{text}</Text>
      {children}
    </Dialog>
  );
}
