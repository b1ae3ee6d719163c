import {
  cancelChange,
  redateChange,
  type TimelineChange,
} from '@prumo/core/contracts/timelines/timelines';
import { timelineTexts } from '../../locales/timelines/timelines';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';
import { usePreview } from '../previews/usePreview';
import { useFormat } from '../useFormat';
import { useSchemaForm } from '../useSchemaForm';
import { useTexts } from '../useTexts';

export interface Correction {
  kind: 'redate' | 'cancel';
  change: TimelineChange;
}

/** The form that re-dates or cancels a change, and the preview of what it holds. */
export function useCorrection({ kind, change }: Correction, onDone: () => void) {
  const t = useTexts(timelineTexts);
  const format = useFormat();
  const endpoint = kind === 'redate' ? redateChange : cancelChange;
  const correct = useApiMutation(endpoint);
  const params = { id: change.id };
  const form = useSchemaForm({
    schema: redateChange.body,
    defaultValues: { effectiveFrom: change.effectiveFrom, reason: '' },
    async onSubmit(body) {
      await correct.mutateAsync({ params, body });
      onDone();
      notify(t(`${kind}Done`, { date: format.date(body.effectiveFrom) }));
    },
  });

  const { data: body } = redateChange.body.safeParse({
    effectiveFrom: form.watch('effectiveFrom'),
  });
  const differs = body && (kind === 'cancel' || body.effectiveFrom !== change.effectiveFrom);
  // Once it is sent, a preview would tell of the timeline that it left.
  const isSent = form.busy || form.isRepeating();
  const preview = usePreview(endpoint, differs && !isSent ? { params, body } : undefined);
  return {
    form,
    preview: differs && !isSent ? preview : undefined,
    isReady: isSent || preview.isSuccess,
  };
}
