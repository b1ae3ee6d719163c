import type { Bank } from '@prumo/core/contracts/hours/bank';
import { useTexts } from '../../../../hooks/useTexts';
import { bankTexts } from '../../../../locales/hours/bank';
import { HoursBanner } from '../../../hours/HoursBanner';

export function BankBanner({ bank: { employee, balanceMin } }: { bank: Bank }) {
  const t = useTexts(bankTexts);
  return (
    <HoursBanner
      title={employee.name}
      subtitle={t('registration', employee)}
      balanceLabel={t('balance')}
      balanceMin={balanceMin}
    />
  );
}
