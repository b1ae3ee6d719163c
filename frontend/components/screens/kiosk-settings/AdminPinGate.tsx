import lockOpen from '@iconify-icons/mdi/lock-open-variant-outline';
import { SECOND_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useIdleTimer } from '../../../hooks/terminal/useIdleTimer';
import { useSpoken } from '../../../hooks/terminal/useSpeech';
import { useAction } from '../../../hooks/useAction';
import { useTexts } from '../../../hooks/useTexts';
import { kioskTexts } from '../../../locales/terminal/kiosk';
import { terminalSettingsTexts } from '../../../locales/terminal/terminal-settings';
import type { Kiosk } from '../../../services/terminal/kiosk';
import { CodeEntry } from '../kiosk/CodeEntry';
import { SpokenCallout } from '../kiosk/KioskNotices';

interface Props {
  kiosk: Kiosk;
  onUnlock: () => void;
  onAbandon: () => void;
}

export function AdminPinGate({ kiosk, onUnlock, onAbandon }: Props) {
  const t = useTexts(terminalSettingsTexts);
  const [pin, setPin] = useState('');
  const [problem, setProblem] = useState<string>();
  useSpoken(t('askAdminPin'));
  useIdleTimer(30 * SECOND_MS, onAbandon, pin);

  const check = useAction(async (typed: string) => {
    if (typed === '') return;
    setPin('');
    setProblem(undefined);
    const result = await kiosk.checkAdminPin(typed);
    if (result.verdict === 'right') onUnlock();
    else if (result.verdict === 'wrong') setProblem(t('wrongPin'));
    else setProblem(kioskTexts.t('lockedHint', { count: result.waitMin }));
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
