import check from '@iconify-icons/mdi/check';
import upload from '@iconify-icons/mdi/tray-arrow-up';
import type { ReactNode } from 'react';
import type { useFileImport } from '../../hooks/files/useFileImport';
import { useTexts } from '../../hooks/useTexts';
import { uploadTexts } from '../../locales/files/upload';
import type { Texts } from '../../locales/texts';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Icon, type Glyph } from '../common/Icon';
import { Heading, Text } from '../common/Text';
import { ActionBar } from '../layouts/ActionBar';
import { Row, Stack } from '../layouts/Stack';
import { UploadProgress } from './UploadProgress';

type Importing = Pick<ReturnType<typeof useFileImport>, 'progress' | 'failure' | 'pickFile'>;

interface HeadProps {
  importing: Importing;
  icon: Glyph;
  title: string;
  detail: string | undefined;
}

interface WorkProps {
  importing: Importing;
  /** They say what the server is doing with the file. */
  texts: Texts<'checking' | 'saving'>;
  children?: ReactNode;
}

/** Its buttons give way to the progress while a file is being sent or read. */
function UnlessWorking({ importing: { progress }, texts, children }: WorkProps) {
  const t = useTexts(texts);
  if (!progress) return children;
  const workLabel = t(progress.dryRun ? 'checking' : 'saving');
  return <UploadProgress sentShare={progress.sentShare} workLabel={workLabel} />;
}

export function ChooseFileCard({
  icon,
  title,
  detail,
  secondary,
  children,
  ...work
}: HeadProps & WorkProps & { secondary?: ReactNode }) {
  const t = useTexts(uploadTexts);
  return (
    <>
      <Card style={{ alignItems: 'center', gap: 12, paddingVertical: 28 }}>
        <Avatar icon={icon} size={72} />
        <Stack gap={2} style={{ alignSelf: 'stretch' }}>
          <Heading center>{title}</Heading>
          <Text center tone="neutral">
            {detail}
          </Text>
        </Stack>
        {children}
        <UnlessWorking {...work}>
          <Row wrap justify="center" style={{ alignSelf: 'stretch' }}>
            <Button icon={upload} label={t('pick')} onPress={work.importing.pickFile} />
            {secondary}
          </Row>
        </UnlessWorking>
      </Card>
      <Callout tone="danger" text={work.importing.failure} />
    </>
  );
}

export const ImportTip = ({ text }: { text: string }) => (
  <Row align="flex-start">
    <Icon icon={check} size={20} tone="success" />
    <Text fill>{text}</Text>
  </Row>
);

export function ChosenFile({ importing, icon, title, detail }: HeadProps) {
  const t = useTexts(uploadTexts);
  return (
    <Row wrap justify="flex-end" gap={0} style={{ columnGap: 12 }}>
      <Avatar icon={icon} />
      <Stack fill gap={0} style={{ minWidth: 200 }}>
        <Heading>{title}</Heading>
        {detail ? <Text tone="neutral">{detail}</Text> : null}
      </Stack>
      <Button
        mode="text"
        label={t('pickAnother')}
        disabled={Boolean(importing.progress)}
        onPress={importing.pickFile}
      />
    </Row>
  );
}

export const ImportBar = ({ children, ...work }: WorkProps) => (
  <ActionBar>
    <Callout tone="danger" text={work.importing.failure} />
    <UnlessWorking {...work}>
      <Row wrap>{children}</Row>
    </UnlessWorking>
  </ActionBar>
);
