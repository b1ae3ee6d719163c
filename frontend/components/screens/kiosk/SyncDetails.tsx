import type { Station } from '@prumo/core/contracts/clock/station';
import { useStore } from 'zustand';
import { useOutboxStatus } from '../../../hooks/sync/useOutbox';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import type { Kiosk } from '../../../services/terminal/kiosk';
import { Callout } from '../../common/Callout';
import { LabelledValue } from '../../common/Fact';
import { SyncQueue } from '../../sync/SyncQueue';

interface Props {
  kiosk: Kiosk;
  station: Station;
  /** Anyone may see what was refused, but only an admin may take it out of view. */
  readOnly?: boolean;
}

export function SyncDetails({ kiosk, station, ...options }: Props) {
  const t = useTexts(kioskTexts);
  const format = useFormat(station.utcOffset);
  const { roster } = useStore(kiosk.status);
  const { refused } = useOutboxStatus();
  return (
    <>
      {roster && (
        <>
          <LabelledValue label={t('knownPeople')} value={format.number(roster.size)} />
          <LabelledValue label={t('rosterUpdated')} value={format.dateTime(roster.fetchedAt)} />
        </>
      )}
      {refused > 0 && <Callout text={t('refusedHint')} />}
      <SyncQueue {...options} zone={station.utcOffset} nameOf={kiosk.nameOf} />
    </>
  );
}
