import type { Language } from '../../contracts/language';
import type { Figure } from './figures';

export const reportKinds = ['attendance', 'overtime', 'absences', 'bank', 'performance'] as const;
export type ReportKind = (typeof reportKinds)[number];

interface ReportOutline {
  name: Record<Language, string>;
  /** The first is the one that a phone shows beside the name. */
  columns: [Figure, ...Figure[]];
  /** Four of the columns, for everyone together. */
  headline: Figure[];
  /** What the chart draws for each date. */
  series: [Figure, Figure];
}

export const reportOutlines: Record<ReportKind, ReportOutline> = {
  attendance: {
    name: { pt: 'Frequência', en: 'Attendance' },
    columns: [
      'attendanceRate',
      'plannedDays',
      'workedDays',
      'absentDays',
      'incompleteDays',
      'expectedMin',
      'workedMin',
      'balanceMin',
    ],
    headline: ['attendanceRate', 'workedMin', 'absentDays', 'incompleteDays'],
    series: ['attendedDays', 'absentDays'],
  },
  overtime: {
    name: { pt: 'Horas extras', en: 'Overtime' },
    columns: ['overtimeMin', 'creditMin', 'payrollOvertimeMin', 'nightMin'],
    headline: ['overtimeMin', 'creditMin', 'payrollOvertimeMin', 'nightMin'],
    series: ['payrollOvertimeMin', 'creditMin'],
  },
  absences: {
    name: { pt: 'Ausências', en: 'Absences' },
    columns: [
      'absentDays',
      'absenceMin',
      'excusedDays',
      'excusedMin',
      'bankLeaveMin',
      'vacationDays',
      'payrollAbsenceDays',
      'payrollDeficitMin',
    ],
    headline: ['absentDays', 'absenceMin', 'excusedMin', 'vacationDays'],
    series: ['excusedDays', 'absentDays'],
  },
  bank: {
    name: { pt: 'Banco de horas', en: 'Time bank' },
    columns: [
      'balanceMin',
      'dueMin',
      'expiringSoonMin',
      'openingMin',
      'revisedMin',
      'creditMin',
      'debitMin',
      'adjustedMin',
      'paidMin',
    ],
    headline: ['balanceMin', 'dueMin', 'expiringSoonMin', 'paidMin'],
    series: ['creditMin', 'debitMin'],
  },
  performance: {
    name: { pt: 'Desempenho', en: 'Performance' },
    columns: [
      'punctualityRate',
      'attendedDays',
      'onTimeDays',
      'lateDays',
      'lateMin',
      'missingBreakMin',
      'missingRestMin',
      'warnings',
    ],
    headline: ['punctualityRate', 'lateDays', 'lateMin', 'warnings'],
    series: ['onTimeDays', 'lateDays'],
  },
};
