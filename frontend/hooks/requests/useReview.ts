import { reviewRequests, type Review } from '@prumo/core/contracts/requests/requests';
import { MINUTE_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { approvalTexts } from '../../locales/requests/approvals';
import { notify } from '../../stores/notices';
import { useApiMutation } from '../api/useApi';

/** Decides one request or many, and remembers why the server refused any of them. */
export function useReview() {
  const { mutateAsync } = useApiMutation(reviewRequests, { timeout: 2 * MINUTE_MS });
  const [refusals, setRefusals] = useState<Record<string, string>>({});

  async function decide(ids: string[], review: Review) {
    const { t } = approvalTexts;
    const { reviewedIds, refused } = await mutateAsync({ body: { ids, ...review } });
    setRefusals((earlier) => ({
      ...earlier,
      ...Object.fromEntries(refused.map(({ id, message }) => [id, message])),
    }));
    const reason = refused[0]?.message;
    const total = ids.length;
    if (!reason) notify(t(review.decision, { count: total }));
    else
      notify(
        total > 1 ? t('someRefused', { done: reviewedIds.length, total, reason }) : reason,
        'danger',
      );
  }

  return { decide, refusals };
}

export type Reviewing = ReturnType<typeof useReview>;
