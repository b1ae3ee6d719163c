import type { TerminalConfig } from '@prumo/core/contracts/terminals/device';
import { useStore } from 'zustand';
import { useOutboxStatus } from '../../../../hooks/sync/useOutbox';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { SyncQueue } from '../../../sync/SyncQueue';

interface Props {
  runtime: TerminalRuntime;
  config: TerminalConfig;
  /** Anyone may see what was refused, but only an admin may take it out of view. */
  readOnly?: boolean;
}

export function SyncDetails({ runtime, config, ...options }: Props) {
  const t = useTexts(terminalDeviceTexts);
  const format = useFormat(config.utcOffset);
  const { peopleList } = useStore(runtime.status);
  const { refused } = useOutboxStatus();
  return (
    <>
      {peopleList && (
        <>
          <LabelledValue label={t('knownPeople')} value={format.number(peopleList.size)} />
          <LabelledValue label={t('peopleUpdated')} value={format.dateTime(peopleList.fetchedAt)} />
        </>
      )}
      {refused > 0 && <Callout text={t('refusedHint')} />}
      <SyncQueue {...options} zone={config.utcOffset} />
    </>
  );
}
