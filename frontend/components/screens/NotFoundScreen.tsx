import compass from '@iconify-icons/mdi/compass-off-outline';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { EmptyState, GoHomeButton } from '../layouts/States';

export function NotFoundScreen() {
  return (
    <EmptyState icon={compass} tone="neutral" title={useTexts(commonTexts)('notFound')}>
      <GoHomeButton />
    </EmptyState>
  );
}
