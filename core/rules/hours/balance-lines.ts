import type { Language } from '../../contracts/language';
import { formatBalance, formatDuration } from '../../time/minutes';
import type { DayTotals, setAsideIn } from './totals';

const names = {
  worked: { pt: 'Trabalhado', en: 'Worked' },
  expected: { pt: 'Previsto', en: 'Expected' },
  tolerance: { pt: 'Tolerância', en: 'Tolerance' },
  incomplete: { pt: 'Dias incompletos', en: 'Incomplete days' },
  noBalance: { pt: 'Dias sem saldo', en: 'Days with no balance' },
};

type Line = [label: string, value: string];

/** The terms that add up to some days' balance: the same on the mirror, its PDF and a final statement. */
export const balanceLinesOf = (
  totals: DayTotals,
  setAside: ReturnType<typeof setAsideIn>,
  language: Language,
): Line[] => [
  [names.worked[language], formatDuration(totals.workedMin)],
  [names.expected[language], formatBalance(-totals.expectedMin)],
  ...(['tolerance', 'incomplete', 'noBalance'] as const)
    .filter((cause) => setAside[cause] !== 0)
    .map((cause): Line => [names[cause][language], formatBalance(setAside[cause])]),
];
