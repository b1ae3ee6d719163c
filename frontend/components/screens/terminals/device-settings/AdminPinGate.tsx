import lockOpen from '@iconify-icons/mdi/lock-open-variant-outline';
import { SECOND_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useSpoken } from '../../../../hooks/terminals/useSpeech';
import { useAction } from '../../../../hooks/useAction';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { CodeEntry } from '../device/CodeEntry';
import { SpokenCallout } from '../device/TerminalNotices';

interface Props {
  runtime: TerminalRuntime;
  onUnlock: () => void;
  onAbandon: () => void;
}

export function AdminPinGate({ runtime, onUnlock, onAbandon }: Props) {
  const t = useTexts(terminalSettingsTexts);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState<string>();
  useSpoken(t('askAdminPin'));
  useIdleTimer(30 * SECOND_MS, onAbandon, pin);

  const check = useAction(async (typed: string) => {
    if (typed === '') return;
    setPin('');
    setProblem(undefined);
    const result = await runtime.checkAdminPin(typed);
    if (result.verdict === 'right') onUnlock();
    else if (result.verdict === 'wrong') setProblem(t('wrongPin'));
    else setProblem(terminalDeviceTexts.t('lockedHint', { count: result.waitMin }));
  });

  return (
    <>
      <SpokenCallout tone="danger" text={problem} />
      <CodeEntry
        kind="pin"
        prompt={t('askAdminPin')}
        label={t('adminPin')}
        value={pin}
        onChange={setPin}
        submit={{ label: t('unlock'), icon: lockOpen, onPress: () => check.run(pin) }}
      />
    </>
  );
}
