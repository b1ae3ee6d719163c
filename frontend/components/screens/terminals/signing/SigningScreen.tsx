import { SECOND_MS, type Zone } from '@prumo/core/time/units';
import { useReducer } from 'react';
import { useStore } from 'zustand';
import { useTerminalSigning } from '../../../../hooks/closing/useTerminalSigning';
import { useIdleTimer } from '../../../../hooks/terminals/useIdleTimer';
import { useSpoken } from '../../../../hooks/terminals/useSpeech';
import { useIsCutOff } from '../../../../hooks/terminals/useTerminalRuntime';
import { ZoneContext } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalSigningTexts } from '../../../../locales/closing/terminal-signing';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import type { TerminalRuntime } from '../../../../services/terminals/runtime';
import { periodLooks } from '../../../closing/period-looks';
import { Button } from '../../../common/Button';
import { Page } from '../../../layouts/Page';
import { Loading, PageMessage } from '../../../layouts/States';
import { DevicePage } from '../device/DevicePage';
import { RegistrationEntry } from '../device/RegistrationEntry';
import { SpokenCallout } from '../device/TerminalNotices';
import { MonthToSign } from './MonthToSign';

interface Props {
  runtime: TerminalRuntime;
  onClose: () => void;
}

type Signing = ReturnType<typeof useTerminalSigning>;

function WhoIsThere({ runtime, signing, onClose }: Props & { signing: Signing }) {
  const t = useTexts(terminalSigningTexts);
  const hasLetters = useStore(runtime.status, ({ peopleList }) => peopleList?.hasLetters ?? false);
  const isCutOff = useIsCutOff(runtime);
  const [keys, countKey] = useReducer((count: number) => count + 1, 0);
  useIdleTimer(30 * SECOND_MS, onClose, keys);
  return (
    <Page width="narrow">
      <SpokenCallout tone="danger" text={signing.problem} />
      {isCutOff && !signing.problem && <SpokenCallout tone="warning" text={t('needsNetwork')} />}
      {signing.busy ? (
        <Loading />
      ) : (
        <RegistrationEntry
          offersLetters={hasLetters}
          invitation={t('askRegistration')}
          submitLabel={t('show')}
          onTyping={countKey}
          onClaim={signing.identify}
        />
      )}
    </Page>
  );
}

function Finished({ outcome, onClose }: { outcome: 'signed' | 'nothing'; onClose: () => void }) {
  const t = useTexts(terminalSigningTexts);
  useSpoken(t(`${outcome}Title`));
  useIdleTimer(8 * SECOND_MS, onClose);
  return (
    <PageMessage {...periodLooks.signed} title={t(`${outcome}Title`)} text={t(outcome)}>
      <Button label={useTexts(terminalSettingsTexts)('backToClock')} onPress={onClose} />
    </PageMessage>
  );
}

/** Every step closes by itself, since a screen left open would stop the queue and be anyone's. */
export function SigningScreen({ runtime, zone, onClose }: Props & { zone: Zone }) {
  const signing = useTerminalSigning(runtime);
  const { visit } = signing;
  return (
    <ZoneContext value={zone}>
      <DevicePage title={useTexts(terminalSigningTexts)('title')} onClose={onClose}>
        {!visit && <WhoIsThere runtime={runtime} signing={signing} onClose={onClose} />}
        {visit?.unsigned && (
          <MonthToSign
            key={visit.unsigned.member.mirrorHash}
            mirror={visit.unsigned.mirror}
            follows={visit.hasSigned}
            onSign={signing.sign}
            onClose={onClose}
          />
        )}
        {visit && !visit.unsigned && (
          <Finished outcome={visit.hasSigned ? 'signed' : 'nothing'} onClose={onClose} />
        )}
      </DevicePage>
    </ZoneContext>
  );
}
