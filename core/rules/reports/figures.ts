import type { Language } from '../../contracts/language';
import { formatBalance, formatDuration } from '../../time/minutes';

/** A `balance` is minutes with a sign. A `ratio` runs from 0 to 1, and is null with no days to judge. */
export type FigureUnit = 'count' | 'minutes' | 'balance' | 'ratio';

export const NO_FIGURE = '–';

export function figureText(
  value: number | null | undefined,
  unit: FigureUnit,
  number: (value: number, decimals?: number) => string,
): string {
  if (value == null) return NO_FIGURE;
  if (unit === 'count') return number(value);
  if (unit === 'ratio') return `${number(value * 100, 1)}%`;
  const time = unit === 'minutes' ? formatDuration(value) : formatBalance(value);
  return time.replace(/\d{4,}/, (hours) => number(Number(hours)));
}

const figure = (unit: FigureUnit, pt: string, en: string) => ({
  unit,
  name: { pt, en } satisfies Record<Language, string>,
});

/** What the reports can show. The screen and the spreadsheets take their headings from here. */
export const figures = {
  plannedDays: figure('count', 'Dias previstos', 'Planned days'),
  workedDays: figure('count', 'Dias trabalhados', 'Days worked'),
  attendedDays: figure('count', 'Presenças', 'Days attended'),
  absentDays: figure('count', 'Faltas', 'Absences'),
  incompleteDays: figure('count', 'Dias incompletos', 'Incomplete days'),
  expectedMin: figure('minutes', 'Horas previstas', 'Expected hours'),
  workedMin: figure('minutes', 'Horas trabalhadas', 'Hours worked'),
  balanceMin: figure('balance', 'Saldo', 'Balance'),
  attendanceRate: figure('ratio', 'Frequência', 'Attendance'),

  overtimeMin: figure('minutes', 'Total de extras', 'Total overtime'),
  payrollOvertimeMin: figure('minutes', 'Extras para a folha', 'Overtime to payroll'),
  nightMin: figure('minutes', 'Horas noturnas', 'Night hours'),

  absenceMin: figure('minutes', 'Horas de falta', 'Hours absent'),
  excusedDays: figure('count', 'Dias com abono', 'Days excused'),
  excusedMin: figure('minutes', 'Horas abonadas', 'Hours excused'),
  bankLeaveMin: figure('minutes', 'Folgas do banco', 'Time off from the bank'),
  vacationDays: figure('count', 'Dias de férias', 'Vacation days'),
  payrollAbsenceDays: figure('count', 'Dias descontados', 'Days deducted'),
  payrollDeficitMin: figure('minutes', 'Horas descontadas', 'Hours deducted'),

  openingMin: figure('balance', 'Saldo anterior', 'Opening balance'),
  revisedMin: figure('balance', 'Revisão de meses anteriores', 'Changes to earlier months'),
  creditMin: figure('minutes', 'Créditos no banco', 'Bank credits'),
  debitMin: figure('minutes', 'Débitos no banco', 'Bank debits'),
  adjustedMin: figure('balance', 'Ajustes', 'Adjustments'),
  paidMin: figure('minutes', 'Pago', 'Paid out'),
  dueMin: figure('minutes', 'Vencido, a pagar', 'Due for payout'),
  expiringSoonMin: figure('minutes', 'Vence em 30 dias', 'Due within 30 days'),

  onTimeDays: figure('count', 'Dias no horário', 'Days on time'),
  lateDays: figure('count', 'Dias com atraso', 'Days late'),
  lateMin: figure('minutes', 'Tempo de atraso', 'Time late'),
  punctualityRate: figure('ratio', 'Pontualidade', 'Punctuality'),
  missingBreakMin: figure('minutes', 'Intervalo suprimido', 'Missing break'),
  missingRestMin: figure('minutes', 'Interjornada suprimida', 'Missing rest'),
  warnings: figure('count', 'Alertas legais', 'Legal warnings'),
};

export type Figure = keyof typeof figures;

export type Figures = Partial<Record<Figure, number | null>>;
