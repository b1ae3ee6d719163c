import type { Instant } from '@prumo/core/time/units';
import { useWorkdayAt } from '../../hooks/punches/useToday';
import { useFormat } from '../../hooks/useFormat';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import { Button } from '../common/Button';

/** Opens a request for the punch that could not be recorded at that moment. */
export function CorrectionButton({ at }: { at: Instant }) {
  const t = useTexts(syncTexts);
  const screens = useScreens();
  const request = { type: 'correction', date: useWorkdayAt(at), time: useFormat().time(at) };
  return (
    <Button
      mode="outlined"
      label={t('askCorrection')}
      onPress={() => screens.navigate('NewRequest', request)}
    />
  );
}
