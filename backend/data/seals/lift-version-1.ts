import type { DayExplanation, OvertimePart, SettledDay } from '@prumo/core/rules/hours/settled-day';
import type { SealSummary } from './format';
import type { Day, Summary } from './version-1';

// These follow today's shapes. A lifted day must equal what the migrations make of its row in
// `settled_days`, since the audit compares the two.

export function liftSummary(summary: Summary): SealSummary {
  const { due50Min, due100Min, ...bank } = summary.bank;
  const due = [
    { percent: 50, minutes: due50Min },
    { percent: 100, minutes: due100Min },
  ].filter(({ minutes }) => minutes > 0);
  return { ...summary, bank: { ...bank, due, debtMin: bank.payableMin - bank.balanceMin } };
}

function overtimeOf({ kind, overtimeClass: percent, bankMin, explanation }: Day, paidMin: number) {
  const day = kind === 'work' || kind === 'holiday' ? kind : 'rest';
  const band: OvertimePart['band'] = { days: [day], per: 'day', afterMin: 0, inherited: true };
  const shared = { nightMin: 0, day, percent, factor: 1, band } as const;
  const paidBecause = explanation.bankLimitMin === null ? 'bank_off' : 'long_day';
  const parts: OvertimePart[] = [
    { ...shared, minutes: bankMin, to: 'bank', bankMin, paidBecause: null },
    { ...shared, minutes: paidMin, to: 'payroll', bankMin: 0, paidBecause },
  ];
  return parts.filter(({ minutes }) => minutes > 0);
}

function explanationOf(day: Day) {
  const explanation: DayExplanation = { ...day.explanation, agreementId: null };
  if (day.nightMin > 0) {
    explanation.night = {
      nightStart: '22:00',
      nightEnd: '05:00',
      nightReduced: true,
      ranOn: false,
    };
  }
  if (day.payrollDeficitMin + day.payrollAbsenceMin > day.unpaidMin) {
    explanation.deductedBecause = 'bank_off';
  }
  return explanation;
}

export function liftDay(day: Day): SettledDay {
  const { overtimeClass, payrollOvertime50Min, payrollOvertime100Min, ...kept } = day;
  const payrollOvertimeMin = payrollOvertime50Min + payrollOvertime100Min;
  return {
    ...kept,
    overtime: overtimeOf(day, payrollOvertimeMin),
    explanation: explanationOf(day),
    payrollOvertimeMin,
    payrollNightMin: day.nightMin,
    payrollNightCountedMin: day.nightMin + day.workedMin - day.explanation.clockMin,
    // That release set any credit against any debit, and its months keep the bank that this left.
    offsetsRestCredit: true,
    inverted: false,
    unexcusedMin: 0,
    missingRestMin: 0,
    onCallMin: 0,
  };
}
