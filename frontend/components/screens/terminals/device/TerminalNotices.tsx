import printerOff from '@iconify-icons/mdi/printer-off-outline';
import { MINUTE_MS, SECOND_MS } from '@prumo/core/time/units';
import type { ComponentProps } from 'react';
import { useStore } from 'zustand';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useSpoken } from '../../../../hooks/terminals/useSpeech';
import { inWords, type TerminalPunch } from '../../../../hooks/terminals/useTerminalPunch';
import { useTexts } from '../../../../hooks/useTexts';
import { badgeTexts } from '../../../../locales/employees/badges';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { OUTBOX_CAPACITY, OUTBOX_WARNING_LEVEL } from '../../../../services/outbox/items';
import type { PrintQueue } from '../../../../services/terminals/slips/print-queue';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { UpdateNotice } from '../../../sync/UpdateNotice';

export function SpokenCallout(props: ComponentProps<typeof Callout>) {
  useSpoken(props.text && [props.title, props.text].filter(Boolean).join('. '));
  return <Callout {...props} />;
}

function QueueNotice() {
  const t = useTexts(terminalDeviceTexts);
  const { waitingPunches } = useOutboxStatus();
  if (waitingPunches < OUTBOX_WARNING_LEVEL) return null;
  const full = waitingPunches >= OUTBOX_CAPACITY;
  return (
    <SpokenCallout
      tone={full ? 'danger' : 'warning'}
      text={t(full ? 'queue_full' : 'nearlyFull')}
    />
  );
}

function PrintNotice({ printQueue }: { printQueue: PrintQueue }) {
  const t = useTexts(terminalDeviceTexts);
  const { unprinted, failure } = useStore(printQueue.status);
  // A slip shows a CPF, so it is not offered long after its owner has gone.
  useIdleTimer(5 * MINUTE_MS, printQueue.discard, unprinted.at(-1));
  if (!unprinted[0] || !failure) return null;
  return (
    <SpokenCallout
      tone="warning"
      icon={printerOff}
      title={t('unprinted', { count: unprinted.length, name: unprinted[0].name })}
      text={`${t('punchStands')} ${t(`printer.${failure}`)}`}
    >
      <Button
        mode="outlined"
        tone="warning"
        label={t('printAgain')}
        onPress={() => void printQueue.printAgain()}
      />
      <Button mode="text" tone="warning" label={t('dismiss')} onPress={printQueue.discard} />
    </SpokenCallout>
  );
}

function OvertakenNotice({ overtaken, clearOvertaken }: TerminalPunch) {
  const t = useTexts(terminalDeviceTexts);
  useIdleTimer(15 * SECOND_MS, clearOvertaken, overtaken);
  if (!overtaken) return null;
  return (
    <SpokenCallout
      tone={overtaken.signal === 'success' ? 'success' : 'warning'}
      title={t('previousPerson')}
      text={inWords({ ...overtaken, hint: undefined })}
    />
  );
}

interface Props {
  punch: TerminalPunch;
  printQueue: PrintQueue;
  nfcOff: boolean;
}

export function TerminalNotices({ punch, printQueue, nfcOff }: Props) {
  const t = useTexts(badgeTexts);
  return (
    <>
      <OvertakenNotice {...punch} />
      <UpdateNotice />
      <QueueNotice />
      {nfcOff && <SpokenCallout tone="warning" text={t('nfcOff')} />}
      <PrintNotice printQueue={printQueue} />
    </>
  );
}
