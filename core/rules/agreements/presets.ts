import type { Language } from '../../contracts/language';
import { ordinaryBand, restDayBand } from './overtime-bands';
import { legalRules, type AgreementRules } from './parameters';

export const agreementPresetIds = ['clt', 'rural_crops', 'rural_livestock', 'tiered'] as const;
export type AgreementPresetId = (typeof agreementPresetIds)[number];

interface AgreementPreset {
  name: Record<Language, string>;
  rules: AgreementRules;
}

/** What a new agreement can start from. The rural nights are those of Lei 5.889 art. 7. */
export const agreementPresets: Record<AgreementPresetId, AgreementPreset> = {
  clt: { name: { pt: 'CLT', en: 'CLT' }, rules: legalRules },
  rural_crops: {
    name: { pt: 'Rural: lavoura', en: 'Rural: crops' },
    rules: { nightStart: '21:00', nightEnd: '05:00', nightReduced: false },
  },
  rural_livestock: {
    name: { pt: 'Rural: pecuária', en: 'Rural: livestock' },
    rules: { nightStart: '20:00', nightEnd: '04:00', nightReduced: false },
  },
  tiered: {
    name: { pt: 'Horas extras por faixas', en: 'Tiered overtime' },
    rules: {
      overtime: [
        { ...ordinaryBand, percent: 60, to: 'payroll' },
        { ...ordinaryBand, afterMin: 120, percent: 100, to: 'payroll' },
        { ...restDayBand, to: 'payroll' },
      ],
    },
  },
};
