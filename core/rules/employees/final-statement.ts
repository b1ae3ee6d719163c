import type { Language } from '../../contracts/language';
import type { FinalStatement } from '../../contracts/employees/leavers';
import { dayFirst } from '../../time/calendar';
import { formatBalance, formatDuration } from '../../time/minutes';
import type { Minutes } from '../../time/units';
import { balanceLinesOf } from '../hours/balance-lines';
import { payLinesOf } from '../hours/payroll-lines';
import { percentText } from '../hours/rates';

const pt = {
  hours: (from: string, to: string) => `Horas de ${from} a ${to}`,
  hoursBalance: 'Saldo do período',
  opening: 'Saldo anterior',
  days: 'Movimento dos dias',
  posted: 'Ajustes e pagamentos',
  payroll: 'Para a folha de pagamento',
  bank: 'Banco de horas',
  balance: 'Saldo final',
  payable: 'Crédito a pagar a',
  debt: 'Saldo devedor',
  provisional: 'O último dia ainda não terminou: os valores podem mudar.',
  incomplete: 'Dias com marcação faltando, fora do saldo',
  pending: 'Solicitações ainda sem resposta',
};

const en: typeof pt = {
  hours: (from, to) => `Hours from ${from} to ${to}`,
  hoursBalance: 'Balance of the period',
  opening: 'Opening balance',
  days: 'From the days',
  posted: 'Adjustments and payouts',
  payroll: 'For payroll',
  bank: 'Time bank',
  balance: 'Final balance',
  payable: 'Credit to pay at',
  debt: 'Hours owed',
  provisional: 'The last day is not over yet, so these figures can change.',
  incomplete: 'Days with a missing punch, left out of the balance',
  pending: 'Requests still to be answered',
};

export interface StatementSection {
  title: string;
  lines: [label: string, value: string][];
}

const lasting = (label: string, minutes: Minutes): [string, string] => [
  label,
  formatDuration(minutes),
];

/** A leaver's statement in words, the same on the screen and on paper. */
export function describeFinalStatement(statement: FinalStatement, language: Language) {
  const words = { pt, en }[language];
  const { hours, bank, provisional, pendingRequests } = statement;
  const sections: StatementSection[] = [
    {
      title: words.hours(dayFirst(statement.from), dayFirst(statement.to)),
      lines: [
        ...balanceLinesOf(hours, statement.setAside, language),
        [words.hoursBalance, formatBalance(hours.balanceMin)],
      ],
    },
    {
      title: words.payroll,
      lines: payLinesOf(hours, statement.pay, language),
    },
    {
      title: words.bank,
      lines: [
        [words.opening, formatBalance(bank.openingMin)],
        [words.days, formatBalance(hours.bankMin)],
        [words.posted, formatBalance(bank.balanceMin - bank.openingMin - hours.bankMin)],
        [words.balance, formatBalance(bank.balanceMin)],
        ...bank.payable.map(({ percent, minutes }) =>
          lasting(`${words.payable} ${percentText(percent, language)}`, minutes),
        ),
        ...(bank.debtMin > 0 ? [lasting(words.debt, bank.debtMin)] : []),
      ],
    },
  ];
  const cautions = [
    provisional && words.provisional,
    hours.incompleteDays > 0 && `${words.incomplete}: ${hours.incompleteDays}.`,
    pendingRequests > 0 && `${words.pending}: ${pendingRequests}.`,
  ].filter((caution) => caution !== false);
  return { sections: sections.filter(({ lines }) => lines.length > 0), cautions };
}
