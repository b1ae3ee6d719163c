import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { ConfirmDialog } from '../modals/ConfirmDialog';

/** Asks before the screen is left with something typed and not saved. */
export function UnsavedGuard({ unsaved }: { unsaved: boolean }) {
  const t = useTexts(commonTexts);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      title={t('discardTitle')}
      text={t('discardText')}
      tone="danger"
      confirmLabel={t('discard')}
      closeLabel={t('keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
