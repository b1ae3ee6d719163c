import compass from '@iconify-icons/mdi/compass-off-outline';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { PageMessage, GoHomeButton } from '../layouts/States';

export function UnknownAddressScreen() {
  return (
    <PageMessage icon={compass} tone="neutral" title={useTexts(commonTexts)('notFound')}>
      <GoHomeButton />
    </PageMessage>
  );
}
