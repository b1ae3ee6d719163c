import type { Language } from '../../contracts/language';
import type { FinalStatement } from '../../contracts/employees/leavers';
import { dayFirst } from '../../time/calendar';
import { formatBalance, formatDuration } from '../../time/minutes';
import type { Minutes } from '../../time/units';
import { payrollLinesOf } from '../hours/payroll-lines';
import { percentText } from '../hours/rates';

const pt = {
  hours: (from: string, to: string) => `Horas de ${from} a ${to}`,
  worked: 'Trabalhadas',
  expected: 'Previstas',
  night: 'Noturnas',
  payroll: 'Para a folha de pagamento',
  bank: 'Banco de horas',
  balance: 'Saldo final',
  payable: 'Crédito a pagar a',
  debt: 'Horas devidas',
  provisional: 'O último dia ainda não terminou: os valores podem mudar.',
  incomplete: 'Dias com marcação faltando, fora do saldo',
  pending: 'Solicitações ainda sem resposta',
};

const en: typeof pt = {
  hours: (from, to) => `Hours from ${from} to ${to}`,
  worked: 'Worked',
  expected: 'Expected',
  night: 'At night',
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
        [words.worked, formatDuration(hours.workedMin)],
        [words.expected, formatDuration(hours.expectedMin)],
        [words.night, formatDuration(hours.nightMin)],
      ],
    },
    {
      title: words.payroll,
      lines: payrollLinesOf(hours, language).map(({ label, minutes }) => lasting(label, minutes)),
    },
    {
      title: words.bank,
      lines: [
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
