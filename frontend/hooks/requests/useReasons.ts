import { reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { reasonNameOf } from '@prumo/core/rules/requests/reason-names';
import {
  defaultReason,
  isOfferedForLeave,
  type Reason,
} from '@prumo/core/rules/requests/reason-settings';
import { builtInReasons } from '@prumo/core/rules/requests/reasons';
import { useLanguage } from '../../stores/preferences';
import { useKeptQuery } from '../sync/useKeptQuery';

export const useKeptReasons = () => useKeptQuery(reasonEndpoints.list, { query: { limit: 500 } });

/** The company's reasons for leave as this device last heard them, or else the built-in ones. */
export function useReasons(): Reason[] {
  const language = useLanguage();
  const { data } = useKeptReasons();
  if (!data)
    return builtInReasons.map((id) => defaultReason(id, language)).filter(isOfferedForLeave);
  // The language may have changed since they were kept.
  return data.items.map((reason) => ({
    ...reason,
    name: reasonNameOf(reason.id, reason.name, language),
  }));
}
