import { getPunch } from '@prumo/core/contracts/punches/punches';
import { getReceipt } from '@prumo/core/contracts/receipts/receipts';
import { useApiQuery } from '../api/useApi';
import { useOutboxItem } from '../sync/useOutboxItems';

/** A punch as this device holds it and, once the server has it, as the server does. */
export function useReceipt(id: string) {
  const item = useOutboxItem(id);
  const local = item?.kind === 'punch' ? item : null;
  const enabled = item !== undefined && (!local || local.state === 'sent');
  return {
    local,
    receipt: useApiQuery(getReceipt, { params: { id } }, { enabled }),
    punch: useApiQuery(getPunch, { params: { id } }, { enabled }).data,
  };
}
