import arrowRight from '@iconify-icons/mdi/arrow-right';
import check from '@iconify-icons/mdi/check-bold';
import { SECOND_MS } from '@prumo/core/time/units';
import { useState } from 'react';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useSpeech } from '../../../../hooks/terminals/useSpeech';
import { useTerminalLayout } from '../../../../hooks/terminals/useTerminalLayout';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import type { PinClaim } from '../../../../services/terminals/identify';
import { CodeEntry } from './CodeEntry';

/** What somebody left half typed must not become the start of the next person's number. */
const ABANDONED_AFTER_MS = 10 * SECOND_MS;

interface Props {
  offersLetters: boolean;
  /** Asks for the registration, and so says what it is for. */
  invitation: string;
  submitLabel: string;
  onTyping: () => void;
  onClaim: (claim: PinClaim) => void;
}

export function RegistrationEntry({
  offersLetters,
  invitation,
  submitLabel,
  onTyping,
  onClaim,
}: Props) {
  const t = useTexts(terminalDeviceTexts);
  const say = useSpeech();
  const { tight } = useTerminalLayout();
  const [registration, setRegistration] = useState<string | null>(null);
  const [typed, setTyped] = useState('');

  function moveTo(next: string | null) {
    setRegistration(next);
    setTyped('');
  }
  useIdleTimer(ABANDONED_AFTER_MS, () => moveTo(null), typed);

  function onChange(text: string) {
    setTyped(text);
    onTyping();
  }

  function takeRegistration() {
    const given = typed.trim();
    say(given ? t('askPin', { registration: given }) : invitation);
    moveTo(given || null);
  }

  if (registration === null) {
    return (
      <CodeEntry
        key="registration"
        kind="registration"
        prompt={tight ? t('registration') : invitation}
        label={t('registration')}
        value={typed}
        onChange={onChange}
        offersLetters={offersLetters}
        submit={{ label: t('next'), icon: arrowRight, onPress: takeRegistration }}
      />
    );
  }

  const prompt = t('askPin', { registration });
  const takePin = () => {
    // A double tap on "next" lands here, and must not cost a try.
    if (typed === '') return say(prompt);
    onClaim({ method: 'registration', value: registration, pin: typed });
    moveTo(null);
  };
  return (
    <CodeEntry
      key="pin"
      kind="pin"
      prompt={tight ? t('askPinBriefly', { registration }) : prompt}
      label={t('pin')}
      value={typed}
      onChange={onChange}
      onBack={() => moveTo(null)}
      submit={{ label: submitLabel, icon: check, onPress: takePin }}
    />
  );
}
