import type { EmployeeImport } from '../../../../hooks/employees/useEmployeeImport';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { UploadProgress } from '../../../files/UploadProgress';

export function ImportProgress({ sentShare, dryRun }: NonNullable<EmployeeImport['progress']>) {
  const t = useTexts(importTexts);
  return <UploadProgress sentShare={sentShare} workLabel={t(dryRun ? 'checking' : 'saving')} />;
}
