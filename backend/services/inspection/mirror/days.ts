import {
  setAsideIn,
  totalledFigures,
  totalsOf,
  type DayTotals,
} from '@prumo/core/rules/hours/totals';
import { datesIn, dayFirst, weekdayOf } from '@prumo/core/time/calendar';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import type { DateRange, Zone } from '@prumo/core/time/units';
import type { SealedMonth } from '../../../data/closings';
import type { StoredDay } from '../../hours/stored-days';
import type { TreatedDay, TreatedMark } from '../../hours/treated-days';
import { createScheduleCodes } from '../schedule-codes';
import { markText, notesOn, situationOf, weekdays } from './wording';

export const mirroredFields = [
  ...totalledFigures,
  'kind',
  'times',
  'holidayName',
  'marks',
  'provisional',
  'incomplete',
  'absent',
  'plannedMin',
  'lateMin',
  'unpaidMin',
  'unexcusedMin',
  'bankLeaveMin',
  'overtime',
  'warnings',
] as const;

export type MirrorDay = TreatedDay<Pick<StoredDay, (typeof mirroredFields)[number]>>;

type Figures = Pick<DayTotals, 'expectedMin' | 'workedMin' | 'nightMin' | 'balanceMin' | 'bankMin'>;

export const figureCells = (
  { expectedMin, workedMin, nightMin, balanceMin, bankMin }: Figures,
  isTolerated = false,
) => [
  formatDuration(expectedMin),
  formatDuration(workedMin),
  nightMin === 0 ? '' : formatDuration(nightMin),
  (isTolerated ? 'T ' : '') + formatBalance(balanceMin),
  bankMin === 0 ? '' : formatBalance(bankMin),
];

function cellsOf(day: MirrorDay, scheduleCode: string, zone: Zone) {
  const { date, settled, marks } = day;
  const hasFigures = settled && (settled.plannedMin > 0 || settled.workedMin > 0);
  const cellOf = (some: TreatedMark[]) => some.map((mark) => markText(mark, zone)).join('  ');
  return [
    `${dayFirst(date).slice(0, 5)} ${weekdays[weekdayOf(date)]}`,
    cellOf(marks.filter(({ source }) => source === 'recorder')),
    cellOf(marks.filter(({ disregarded }) => !disregarded)),
    `${scheduleCode} ${situationOf(day)}`.trim(),
    ...(hasFigures ? figureCells(settled, setAsideIn([settled]).tolerance !== 0) : []),
  ];
}

/** What a sheet prints of its days. The days themselves would cost more to hand to a thread than to draw. */
export function describeDays(
  range: DateRange,
  days: MirrorDay[],
  closing: SealedMonth,
  zone: Zone,
) {
  const schedules = createScheduleCodes();
  const byDate = new Map(days.map((day) => [day.date, day]));
  const rows = datesIn(range).map((date) => {
    const day = byDate.get(date) ?? { date, settled: null, marks: [] };
    const { settled } = day;
    return {
      cells: cellsOf(day, settled?.plannedMin ? schedules.codeOf(settled) : '', zone),
      note: notesOn(day, closing, zone).join('  ·  '),
      isAmiss: Boolean(settled?.absent || settled?.incomplete),
      isWorkday: settled?.kind === 'work',
    };
  });
  const settled = days.flatMap((day) => day.settled ?? []);
  return {
    rows,
    schedules: schedules.list(),
    totals: totalsOf(settled),
    setAside: setAsideIn(settled),
    disregarded: days.flatMap(({ marks }) => marks.filter((mark) => mark.disregarded)),
  };
}

export type DescribedDays = ReturnType<typeof describeDays>;
