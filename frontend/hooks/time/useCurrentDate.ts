import { MINUTE_MS, type LocalDate } from '@prumo/core/time/units';
import { useFormat } from '../useFormat';
import { useNow } from './useNow';

/** Today on the company's calendar. */
export const useCurrentDate = (): LocalDate => useFormat().dateOf(useNow(MINUTE_MS));
