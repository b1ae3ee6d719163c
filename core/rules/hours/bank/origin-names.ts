import type { Language } from '../../../contracts/language';
import type { BankOrigin } from './movements';

export const originNames: Record<Exclude<BankOrigin, 'daily'>, Record<Language, string>> = {
  adjustment: { pt: 'Ajuste', en: 'Adjustment' },
  opening: { pt: 'Saldo inicial', en: 'Opening balance' },
  payout: { pt: 'Pagamento', en: 'Payout' },
  deduction: { pt: 'Desconto em folha', en: 'Deduction from pay' },
  transfer: { pt: 'Transferência', en: 'Transfer' },
  forgiveness: { pt: 'Horas perdoadas', en: 'Debt forgiven' },
};
