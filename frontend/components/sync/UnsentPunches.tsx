import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import { useOutboxStatus } from '../../hooks/sync/useOutbox';
import { useOutboxItems } from '../../hooks/sync/useOutboxItems';
import { useFormat } from '../../hooks/useFormat';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import type { ItemState } from '../../services/outbox/items';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

const WAITING: ItemState[] = ['waiting'];
const MOST_NAMED = 6;

/** For a screen that shows a person's punches as the server has them. */
export function UnsentPunches({ employeeId }: { employeeId: string | null | undefined }) {
  const t = useTexts(syncTexts);
  const format = useFormat();
  const screens = useScreens();
  const count = useOutboxStatus().waitingPunches;
  const times = useOutboxItems('punch', WAITING, MOST_NAMED).map(({ at }) => format.dateTime(at));
  if (useMember().employeeId !== employeeId || times.length === 0) return null;
  return (
    <Callout
      tone="warning"
      icon={cloudUpload}
      title={t('onlyHere', { count })}
      text={times.join(' · ') + (count > MOST_NAMED ? ' …' : '')}
    >
      <Button mode="outlined" label={t('seeQueue')} onPress={() => screens.navigate('Sync')} />
    </Callout>
  );
}
