import copy from '@iconify-icons/mdi/content-copy';
import { terminalEndpoints, type IssuedTerminal } from '@prumo/core/contracts/terminals/terminals';
import { SECOND_MS } from '@prumo/core/time/units';
import { setStringAsync } from 'expo-clipboard';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useAction } from '../../../hooks/useAction';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { terminalTexts } from '../../../locales/terminals/terminals';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { QrCode } from '../../common/QrCode';
import { Heading, Text } from '../../common/Text';

/** Shows a credential until a device has used it. */
export function CredentialCard({ issued }: { issued: IssuedTerminal }) {
  const { id, credential, credentialExpiresAt } = issued;
  const t = useTexts(terminalTexts);
  const format = useFormat();
  const copying = useAction(() => setStringAsync(credential), t('copied'));
  const { data: latest } = useApiQuery(
    terminalEndpoints.get,
    { params: { id } },
    { refetchInterval: 3 * SECOND_MS },
  );

  if ((latest?.lastSeenAt ?? '') > (issued.lastSeenAt ?? '') && latest?.state !== 'waiting') {
    return <Callout tone="success" text={t('enrolled')} />;
  }
  return (
    <Card style={{ alignItems: 'center', gap: 12 }}>
      <Heading center>{t('credential')}</Heading>
      <Text center tone="neutral">
        {t('credentialSteps')}
      </Text>
      <QrCode text={credential} label={t('credentialQr')} size={200} />
      <Text selectable center variant="titleLarge">
        {credential}
      </Text>
      <Button mode="tonal" icon={copy} label={t('copy')} onPress={copying.run} />
      <Text center variant="bodySmall" tone="neutral">
        {t('shownOnce', { when: format.dateTime(credentialExpiresAt) })}
      </Text>
    </Card>
  );
}
