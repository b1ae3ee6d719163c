import cloudAlert from '@iconify-icons/mdi/cloud-alert';
import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import cloud from '@iconify-icons/mdi/cloud-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import { syncTexts } from '../../locales/punches/sync';
import { waitingIn } from '../../services/outbox/status';
import { useTexts } from '../useTexts';
import { useOtherOwners, useOutboxStatus } from './useOutbox';

/** The outbox in an icon and a few words. */
export function useSyncSummary() {
  const t = useTexts(syncTexts);
  const status = useOutboxStatus();
  const others = useOtherOwners();
  const count = status.refused || waitingIn(status) + others.unsent;
  if (!status.counted)
    return { count: 0, icon: cloud, tone: 'neutral', label: t('reading') } as const;
  if (count === 0)
    return { count, icon: cloudCheck, tone: 'success', label: t('allSent') } as const;
  return status.refused
    ? ({ count, icon: cloudAlert, tone: 'danger', label: t('refused', { count }) } as const)
    : ({ count, icon: cloudUpload, tone: 'warning', label: t('waiting', { count }) } as const);
}
