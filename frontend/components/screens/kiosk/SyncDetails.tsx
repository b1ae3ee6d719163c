import refresh from '@iconify-icons/mdi/refresh';
import type { Station } from '@prumo/core/contracts/station';
import { useStore } from 'zustand';
import { useOutboxStatus } from '../../../hooks/sync/useOutbox';
import { useCheckIn, useIsCutOff } from '../../../hooks/terminal/useKiosk';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/kiosk';
import { OUTBOX_CAPACITY } from '../../../services/outbox/items';
import type { Kiosk } from '../../../services/terminal/kiosk';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import { RefusedPunches } from './RefusedPunches';

export interface SyncDetailsProps {
  kiosk: Kiosk;
  station: Station;
  /** Anyone may see what was refused, but only an admin may take it out of view. */
  canDismiss?: boolean;
}

export function SyncDetails(props: SyncDetailsProps) {
  const { kiosk, station } = props;
  const t = useTexts(kioskTexts);
  const format = useFormat(station.utcOffset);
  const { roster } = useStore(kiosk.status);
  const { waitingPunches, waitingFiles, refused } = useOutboxStatus();
  const checkIn = useCheckIn(kiosk);
  const cutOff = useIsCutOff(kiosk);
  return (
    <>
      {cutOff && <Callout tone="warning" text={t('keptOffline')} />}
      <LabelledValue label={t('waitingPunches')} value={format.number(waitingPunches)} />
      {waitingPunches > 0 && (
        <LabelledValue label={t('room')} value={format.number(OUTBOX_CAPACITY - waitingPunches)} />
      )}
      <LabelledValue label={t('waitingPhotos')} value={format.number(waitingFiles)} />
      {roster && <LabelledValue label={t('knownPeople')} value={format.number(roster.size)} />}
      {roster && (
        <LabelledValue label={t('rosterUpdated')} value={format.dateTime(roster.fetchedAt)} />
      )}
      <Button
        mode="tonal"
        icon={refresh}
        label={t('syncNow')}
        busy={checkIn.isFetching}
        onPress={() => {
          kiosk.surroundings.outbox.retryNow();
          void checkIn.refetch();
        }}
      />
      {refused > 0 && <RefusedPunches {...props} />}
    </>
  );
}
