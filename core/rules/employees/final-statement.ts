import type { Language } from '../../contracts/language';
import type { FinalStatement } from '../../contracts/employees/leavers';
import { dayFirst } from '../../time/calendar';
import { formatBalance, formatDuration } from '../../time/minutes';

const pt = {
  hours: (from: string, to: string) => `Horas de ${from} a ${to}`,
  worked: 'Trabalhadas',
  expected: 'Previstas',
  night: 'Noturnas',
  overtime50: 'Extras a 50% para a folha',
  overtime100: 'Extras a 100% para a folha',
  deficit: 'Atrasos a descontar',
  absence: 'Faltas a descontar',
  bank: 'Banco de horas',
  balance: 'Saldo final',
  payable50: 'Crédito a pagar a 50%',
  payable100: 'Crédito a pagar a 100%',
  provisional: 'O último dia ainda não terminou: os valores podem mudar.',
  incomplete: 'Dias com marcação faltando, fora do saldo',
  pending: 'Solicitações ainda sem resposta',
};

const en: typeof pt = {
  hours: (from, to) => `Hours from ${from} to ${to}`,
  worked: 'Worked',
  expected: 'Expected',
  night: 'At night',
  overtime50: 'Overtime at 50% for payroll',
  overtime100: 'Overtime at 100% for payroll',
  deficit: 'Lateness to deduct',
  absence: 'Absence to deduct',
  bank: 'Time bank',
  balance: 'Final balance',
  payable50: 'Credit to pay at 50%',
  payable100: 'Credit to pay at 100%',
  provisional: 'The last day is not over yet, so these figures can change.',
  incomplete: 'Days with a missing punch, left out of the balance',
  pending: 'Requests still to be answered',
};

export interface StatementSection {
  title: string;
  lines: [label: string, value: string][];
}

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
        [words.overtime50, formatDuration(hours.payrollOvertime50Min)],
        [words.overtime100, formatDuration(hours.payrollOvertime100Min)],
        [words.deficit, formatDuration(hours.payrollDeficitMin)],
        [words.absence, formatDuration(hours.payrollAbsenceMin)],
      ],
    },
    {
      title: words.bank,
      lines: [
        [words.balance, formatBalance(bank.balanceMin)],
        [words.payable50, formatDuration(bank.payable50Min)],
        [words.payable100, formatDuration(bank.payable100Min)],
      ],
    },
  ];
  const cautions = [
    provisional && words.provisional,
    hours.incompleteDays > 0 && `${words.incomplete}: ${hours.incompleteDays}.`,
    pendingRequests > 0 && `${words.pending}: ${pendingRequests}.`,
  ].filter((caution) => caution !== false);
  return { sections, cautions };
}
