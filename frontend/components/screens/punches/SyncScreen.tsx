import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { syncTexts } from '../../../locales/punches/sync';
import type { OutboxItem } from '../../../services/outbox/items';
import { Button } from '../../common/Button';
import { Page } from '../../layouts/Page';
import { CorrectionButton } from '../../sync/CorrectionButton';
import { SyncQueue } from '../../sync/SyncQueue';

export function SyncScreen() {
  const t = useTexts(syncTexts);
  const screens = useScreens();

  function remedyFor(item: OutboxItem) {
    if (item.kind === 'punch') return <CorrectionButton at={item.at} />;
    if (item.kind !== 'request') return null;
    return (
      <Button
        mode="outlined"
        label={t('askAgain')}
        onPress={() => screens.navigate('NewRequest', { draftId: item.id })}
      />
    );
  }

  return (
    <Page intro={t('intro')}>
      <SyncQueue remedyFor={remedyFor} />
    </Page>
  );
}
