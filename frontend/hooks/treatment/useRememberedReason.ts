import type { StepReason } from '@prumo/core/contracts/treatment/treatment';
import { treatmentTexts } from '../../locales/treatment/treatment';
import { remember, useTreatmentMemory, type ReasonUse } from '../../stores/treatment-memory';
import { useTexts } from '../useTexts';
import { useMemoryOwner } from './useSheet';

const usualCodes = {
  correct: 'forgot_punch',
  excuse: 'employer_excused',
  deduct: 'unexcused',
  bank: 'bank_time_off',
  ask: 'other',
} as const;

/** The reason last given for one kind of step, or a usual one. */
export function useRememberedReason(use: ReasonUse) {
  const t = useTexts(treatmentTexts);
  const owner = useMemoryOwner();
  const usual: StepReason = { reasonCode: usualCodes[use], text: t(`usualText.${use}`) };
  return {
    reason: useTreatmentMemory((all) => all[owner]?.[use]) ?? usual,
    keep: (reason: StepReason) => remember(owner, { [use]: reason }),
  };
}
