import check from '@iconify-icons/mdi/check';
import pencil from '@iconify-icons/mdi/pencil-outline';
import upload from '@iconify-icons/mdi/tray-arrow-up';
import { clockEndpoints, type HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import { hardwareClockIcon } from '../../../constants/screen-icons';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useClockImport, type ClockImport } from '../../../hooks/clocks/useClockImport';
import { useMember } from '../../../hooks/useMember';
import { useParams, useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { clockImportTexts } from '../../../locales/clocks/import';
import { Avatar } from '../../common/Avatar';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Heading, Text } from '../../common/Text';
import { UploadProgress } from '../../files/UploadProgress';
import { FormSection } from '../../layouts/FormSection';
import { Page } from '../../layouts/Page';
import { Row, Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { ClockFacts } from './ClockFacts';
import { ClockLinks } from './ClockLinks';
import { FileReview } from './review/FileReview';

const tips = ['export', 'people', 'preview', 'again'] as const;

function ChooseFile({ clock, importing }: { clock: HardwareClock; importing: ClockImport }) {
  const t = useTexts(clockImportTexts);
  const screens = useScreens();
  const { progress, failure, pickFile } = importing;
  return (
    <Page>
      <Card style={{ alignItems: 'center', gap: 12, paddingVertical: 28 }}>
        <Avatar icon={hardwareClockIcon} size={72} />
        <Stack gap={2} style={{ alignSelf: 'stretch' }}>
          <Heading center>{clock.name}</Heading>
          <Text center tone="neutral">
            {useMember().branchName}
          </Text>
        </Stack>
        <Row wrap justify="center" style={{ alignSelf: 'stretch', columnGap: 16, rowGap: 4 }}>
          <ClockFacts clock={clock} />
        </Row>
        {progress ? (
          <UploadProgress sentShare={progress.sentShare} workLabel={t('checking')} />
        ) : (
          <Row wrap justify="center" style={{ alignSelf: 'stretch' }}>
            <Button icon={upload} label={t('pick')} onPress={pickFile} />
            <Button
              mode="text"
              icon={pencil}
              label={t('edit')}
              onPress={() => screens.navigate('ClockEditor', { id: clock.id })}
            />
          </Row>
        )}
      </Card>
      <Callout tone="danger" text={failure} />
      <FormSection legend={t('howTo')}>
        {tips.map((tip) => (
          <Row key={tip} align="flex-start">
            <Icon icon={check} size={20} tone="success" />
            <Text fill>{t(`tip.${tip}`)}</Text>
          </Row>
        ))}
      </FormSection>
      <ClockLinks />
    </Page>
  );
}

function Import({ clock }: { clock: HardwareClock }) {
  const importing = useClockImport(clock.id);
  const { current } = importing;
  // The key brings the result into view from its top.
  return current ? (
    <FileReview key={String(current.dryRun)} importing={importing} current={current} />
  ) : (
    <ChooseFile clock={clock} importing={importing} />
  );
}

export function ClockImportScreen() {
  const { id } = useParams<'ClockImport'>();
  const query = useApiQuery(clockEndpoints.get, { params: { id } });
  return <Loaded query={query}>{(clock) => <Import key={id} clock={clock} />}</Loaded>;
}
