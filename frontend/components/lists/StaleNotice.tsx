import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import { isoOf } from '@prumo/core/time/zone';
import { useRecentTime } from '../../hooks/oversight/useRecentTime';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { explainError } from '../../services/api/explain-error';
import { deviceClock } from '../../services/clock/device-clock';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

interface Props {
  error: unknown;
  /** On the device's own clock, as a query gives it. */
  updatedAt: number;
  onRetry: () => unknown;
}

/** Over a list that stays in view although it could not be fetched again. */
export function StaleNotice({ error, updatedAt, onRetry }: Props) {
  const t = useTexts(commonTexts);
  const time = useRecentTime()(isoOf(updatedAt + deviceClock.now() - Date.now()));
  return (
    <Callout
      tone="warning"
      icon={cloudOff}
      title={t('staleSince', { time })}
      text={explainError(error)}
    >
      <Button mode="outlined" label={t('retry')} onPress={onRetry} />
    </Callout>
  );
}
