import { SECOND_MS } from '@prumo/core/time/units';
import { useIsFocused } from '@react-navigation/native';

const EVERY_MS = 30 * SECOND_MS;

/** Query options that keep a screen current while it is the one in view. */
export const useLive = () => ({
  enabled: useIsFocused(),
  refetchInterval: EVERY_MS,
  keepPrevious: true,
});
