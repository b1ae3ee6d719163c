import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import type { Zone } from '@prumo/core/time/units';
import { useState, type ReactNode } from 'react';
import { useOutbox } from '../../hooks/sync/useOutbox';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import type { OutboxItem } from '../../services/outbox/items';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { ConfirmDialog } from '../modals/ConfirmDialog';

export interface QueueOptions {
  /** The company's, on a screen outside the drawer. */
  zone?: Zone;
  /** Whoever is looking may not dismiss anything. */
  readOnly?: boolean;
  /** What can be done about a refused item. */
  remedyFor?: (item: OutboxItem) => ReactNode;
}

type Props = QueueOptions & { item: OutboxItem; onDismissed?: () => void };

function DismissButton({ item, onDismissed }: Props) {
  const t = useTexts(syncTexts);
  const outbox = useOutbox();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button mode="text" label={t('dismiss')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('dismissTitle')}
          text={t('dismissText')}
          confirmLabel={t('dismiss')}
          tone="danger"
          onConfirm={() => outbox?.dismiss(item.id).then(onDismissed)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function QueuedItem({ item, zone, remedyFor, readOnly, onDismissed }: Props) {
  const t = useTexts(syncTexts);
  const format = useFormat(zone);
  const refusal = item.state === 'refused' ? item.lastError : null;
  const date = format.longDate(
    item.kind === 'request' ? item.payload.date : format.dateOf(item.at),
  );
  const name = item.kind === 'punch' ? item.payload.employeeName : undefined;
  return (
    <Card stripe={refusal ? 'danger' : 'warning'}>
      <Stack gap={2}>
        <Text variant="titleMedium">{t(`item.${item.kind}`, { time: format.time(item.at) })}</Text>
        <Text tone="neutral">{name ? `${name} · ${date}` : date}</Text>
      </Stack>
      {item.kind === 'request' && <Text selectable>{item.payload.text}</Text>}
      {refusal && (
        <>
          <Fact
            icon={alertCircle}
            tone="danger"
            text={Object.values(refusal.fields ?? {})[0] ?? refusal.message}
          />
          {item.kind === 'photo' && <Text>{t('punchStands')}</Text>}
          <Row wrap>
            {remedyFor?.(item)}
            {!readOnly && <DismissButton item={item} onDismissed={onDismissed} />}
          </Row>
        </>
      )}
    </Card>
  );
}
