import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import type { Zone } from '@prumo/core/time/units';
import { localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { useOutbox, useOutboxStatus } from '../../hooks/sync/useOutbox';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import { OUTBOX_CAPACITY, OUTBOX_WARNING_LEVEL } from '../../services/outbox/items';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { LabelledValue } from '../common/Fact';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';

export function WaitingSummary({ zone }: { zone?: Zone }) {
  const t = useTexts(syncTexts);
  const format = useFormat(zone);
  const outbox = useOutbox();
  const { waitingPunches, waitingRequests, waitingFiles, failure, nextTryAt, sending } =
    useOutboxStatus();
  const counts = [
    ['punches', waitingPunches],
    ['requests', waitingRequests],
    ['files', waitingFiles],
  ] as const;
  const fullness = {
    held: format.number(waitingPunches),
    capacity: format.number(OUTBOX_CAPACITY),
  };
  return (
    <Card>
      {waitingPunches >= OUTBOX_WARNING_LEVEL && (
        <Callout tone="danger" text={t('nearlyFull', fullness)} />
      )}
      {failure && <Text>{t(`failure.${failure}`)}</Text>}
      {counts.map(
        ([kind, count]) =>
          count > 0 && <LabelledValue key={kind} label={t(kind)} value={format.number(count)} />,
      )}
      {nextTryAt !== null && (
        <LabelledValue
          label={t('nextTry')}
          value={localTimeWithSecondsOf(nextTryAt, format.zone)}
        />
      )}
      <Row>
        <Button
          icon={cloudUpload}
          label={t('sendNow')}
          busy={sending}
          onPress={() => outbox?.retryNow()}
        />
      </Row>
    </Card>
  );
}
