import { limitOn, type Reason } from '@prumo/core/rules/requests/reason-settings';
import { reasonTexts } from '../../locales/requests/reasons';
import { useCurrentDate } from '../time/useCurrentDate';
import { useTexts } from '../useTexts';

/** A reason's terms in words. */
export function useReasonTerms() {
  const t = useTexts(reasonTexts);
  const today = useCurrentDate();
  function limit(reason: Reason) {
    const found = limitOn(reason, today);
    return found && t('upTo', { limit: t(`limit.${found.per}`, { count: found.days }) });
  }
  const all = (reason: Reason) =>
    [t(`effect.${reason.effect}`), limit(reason), reason.needsDocument && t('needsDocument')]
      .filter(Boolean)
      .join(' · ');
  return { limit, all };
}
