import check from '@iconify-icons/mdi/check';
import table from '@iconify-icons/mdi/file-table-outline';
import download from '@iconify-icons/mdi/tray-arrow-down';
import upload from '@iconify-icons/mdi/tray-arrow-up';
import { downloadImportTemplate } from '@prumo/core/contracts/employees/import';
import type { SpreadsheetFormat } from '@prumo/core/contracts/spreadsheets';
import { useDownload } from '../../../../hooks/api/useDownload';
import type { EmployeeImport } from '../../../../hooks/employees/useEmployeeImport';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Heading, Text } from '../../../common/Text';
import { FormSection } from '../../../layouts/FormSection';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { ImportProgress } from './ImportProgress';

const tips = ['needed', 'optional', 'created', 'again'] as const;

function TemplateButton({ format }: { format: SpreadsheetFormat }) {
  const t = useTexts(importTexts);
  const template = useDownload(downloadImportTemplate);
  return (
    <Button
      mode="outlined"
      icon={download}
      label={t(`template.${format}`)}
      busy={template.busy}
      onPress={() => template.start({ query: { format } })}
    />
  );
}

export function ImportStart({ importing }: { importing: EmployeeImport }) {
  const t = useTexts(importTexts);
  const { branchName } = useMember();
  const { progress, failure, pickFile } = importing;
  return (
    <Page intro={t('intro')}>
      <Card style={{ alignItems: 'center', gap: 12, paddingVertical: 28 }}>
        <Avatar icon={table} size={72} />
        <Stack gap={2}>
          <Heading center>{t('sheetOf', { company: branchName })}</Heading>
          <Text center tone="neutral">
            {t('limits')}
          </Text>
        </Stack>
        {progress ? (
          <ImportProgress {...progress} />
        ) : (
          <Button icon={upload} label={t('pick')} onPress={pickFile} />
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
        <Row wrap>
          <TemplateButton format="xlsx" />
          <TemplateButton format="csv" />
        </Row>
      </FormSection>
    </Page>
  );
}
