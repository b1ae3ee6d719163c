import cloudCheck from '@iconify-icons/mdi/cloud-check-outline';
import { useOtherOwners, useOutboxStatus, useStorageState } from '../../hooks/sync/useOutbox';
import { useOutboxItems } from '../../hooks/sync/useOutboxItems';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import type { ItemState, OutboxItem } from '../../services/outbox/items';
import { waitingIn } from '../../services/outbox/status';
import { Heading, Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { PageMessage, Loading } from '../layouts/States';
import { OtherOwners } from './OtherOwners';
import { QueuedItem, type QueueOptions } from './QueuedItem';
import { StorageNotice } from './StorageNotice';
import { WaitingSummary } from './WaitingSummary';

const REFUSED: ItemState[] = ['refused'];
const WAITING: ItemState[] = ['waiting'];
const HELD_OR_WAITING: ItemState[] = ['held', 'waiting'];

/** Of each kind. A terminal may hold thousands, which nobody reads through. */
const MOST_SHOWN = 20;

/** What the server refused and why, and what still waits to be sent. */
export function SyncQueue(options: QueueOptions) {
  const t = useTexts(syncTexts);
  const status = useOutboxStatus();
  const others = useOtherOwners();
  const storage = useStorageState();
  const refused = [
    ...useOutboxItems('punch', REFUSED, MOST_SHOWN),
    ...useOutboxItems('request', REFUSED, MOST_SHOWN),
    ...useOutboxItems('photo', REFUSED, MOST_SHOWN),
  ];
  const waiting = [
    ...useOutboxItems('punch', WAITING, MOST_SHOWN),
    ...useOutboxItems('request', HELD_OR_WAITING, MOST_SHOWN),
  ];

  if (storage === 'in_other_tab' || storage === 'unavailable') return <StorageNotice />;
  if (!status.counted) return <Loading />;
  if (status.refused + waitingIn(status) + others.unsent === 0) {
    return (
      <PageMessage icon={cloudCheck} tone="success" title={t('allSent')} text={t('allSentHint')} />
    );
  }

  const cardsOf = (items: OutboxItem[], total: number) => (
    <>
      {items.map((item) => (
        <QueuedItem key={item.id} item={item} {...options} />
      ))}
      {items.length >= MOST_SHOWN && total > items.length && (
        <Text center tone="neutral">
          {t('more', { count: total - items.length })}
        </Text>
      )}
    </>
  );
  return (
    <Stack>
      {status.refused > 0 && <Heading>{t('refused', { count: status.refused })}</Heading>}
      {cardsOf(refused, status.refused)}
      {waitingIn(status) > 0 && (
        <>
          <Heading>{t('waiting', { count: waitingIn(status) })}</Heading>
          <WaitingSummary zone={options.zone} />
          {cardsOf(waiting, status.waitingPunches + status.waitingRequests)}
        </>
      )}
      <OtherOwners />
    </Stack>
  );
}
