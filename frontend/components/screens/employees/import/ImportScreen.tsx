import { useEmployeeImport } from '../../../../hooks/employees/useEmployeeImport';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';

export function ImportScreen() {
  const importing = useEmployeeImport();
  const { current } = importing;
  // The key starts the result afresh, without the preview's filter.
  return current ? (
    <ImportReview key={String(current.dryRun)} importing={importing} current={current} />
  ) : (
    <ImportStart importing={importing} />
  );
}
