import { useStorageState } from '../../hooks/sync/useOutbox';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import { Callout } from '../common/Callout';

/** Says why nothing can be queued here, when that is so. */
export function StorageNotice() {
  const t = useTexts(syncTexts);
  const state = useStorageState();
  if (state === 'open' || state === 'opening') return null;
  return <Callout tone="warning" title={t(`storage.${state}`)} text={t(`storage.${state}.why`)} />;
}
