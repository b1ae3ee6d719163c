import type { Language } from '@prumo/core/contracts/language';
import { plainName } from '@prumo/core/rules/payroll/cells';

const PROVISIONAL = { pt: 'provisorio', en: 'provisional' };

/** `horas-extras-2027-03-provisorio`. No payroll layout has room for the mark, so the name carries it. */
export function fileNameOf(
  title: string,
  { month, provisional }: { month: string; provisional: boolean },
  language: Language,
): string {
  const words = `${plainName(title)} ${month} ${provisional ? PROVISIONAL[language] : ''}`;
  return words.toLowerCase().split(/\W+/).filter(Boolean).join('-');
}
