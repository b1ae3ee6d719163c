import { useStrandedPunches } from '../../../../hooks/terminals/useStrandedPunches';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalDeviceTexts } from '../../../../locales/terminals/device';
import { useSession } from '../../../../stores/session';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { WelcomeLayout } from '../../../layouts/WelcomeLayout';
import { StorageNotice } from '../../../sync/StorageNotice';

const stopBeingTerminal = () => useSession.setState({ revokedTerminal: null, expired: false });

export function RevokedScreen() {
  const t = useTexts(terminalDeviceTexts);
  const screens = useScreens();
  const count = useStrandedPunches();
  return (
    <WelcomeLayout
      title={t('revoked')}
      intro={t('revokedIntro')}
      footer={<Button mode="text" label={t('usePersonally')} onPress={stopBeingTerminal} />}
    >
      <StorageNotice />
      {count === 0 && <Callout tone="success" text={t('noneStranded')} />}
      {count ? (
        <Callout tone="warning" title={t('stranded', { count })} text={t('howToSend')} />
      ) : null}
      <Button label={t('enrolAgain')} onPress={() => screens.navigate('TerminalEnrolment')} />
    </WelcomeLayout>
  );
}
