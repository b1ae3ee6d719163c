import camera from '@iconify-icons/mdi/camera-outline';
import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import shieldLock from '@iconify-icons/mdi/shield-lock-outline';
import { useMember } from '../../../hooks/useMember';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Heading, Text } from '../../common/Text';
import { Page } from '../../layouts/Page';
import { Row } from '../../layouts/Stack';

const points = [
  ['noticePhoto', camera],
  ['noticePosition', mapMarker],
  ['noticeAudience', shieldLock],
] as const;

export function PrivacyNotice({ onContinue }: { onContinue: () => void }) {
  const t = useTexts(punchTexts);
  const company = useMember().companyName;
  return (
    <Page width="narrow">
      <Heading variant="headlineSmall">{t('noticeTitle')}</Heading>
      {points.map(([point, icon]) => (
        <Row key={point} gap={16}>
          <Avatar icon={icon} />
          <Text variant="bodyLarge" fill>
            {t(point, { company })}
          </Text>
        </Row>
      ))}
      <Text tone="neutral">{t('noticeNext')}</Text>
      <Button label={t('noticeContinue')} onPress={onContinue} />
    </Page>
  );
}
