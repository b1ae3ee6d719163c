import table from '@iconify-icons/mdi/file-table-outline';
import download from '@iconify-icons/mdi/tray-arrow-down';
import { downloadImportTemplate } from '@prumo/core/contracts/employees/import';
import type { SpreadsheetFormat } from '@prumo/core/contracts/spreadsheets';
import { useDownload } from '../../../../hooks/api/useDownload';
import type { EmployeeImport } from '../../../../hooks/employees/useEmployeeImport';
import { useMember } from '../../../../hooks/useMember';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { Button } from '../../../common/Button';
import { ChooseFileCard, ImportTip } from '../../../files/ImportParts';
import { FormSection } from '../../../layouts/FormSection';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';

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
  return (
    <Page intro={t('intro')}>
      <ChooseFileCard
        importing={importing}
        texts={importTexts}
        icon={table}
        title={t('sheetOf', { company: branchName })}
        detail={t('limits')}
      />
      <FormSection legend={t('howTo')}>
        {tips.map((tip) => (
          <ImportTip key={tip} text={t(`tip.${tip}`)} />
        ))}
        <Row wrap>
          <TemplateButton format="xlsx" />
          <TemplateButton format="csv" />
        </Row>
      </FormSection>
    </Page>
  );
}
