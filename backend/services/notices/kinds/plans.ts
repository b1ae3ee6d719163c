import type { Language } from '@prumo/core/contracts/language';
import {
  shiftTimesOnWeekday,
  timesOf,
  type ShiftPattern,
} from '@prumo/core/rules/hours/plan/shift-times';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { dayFirst, rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Month } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import { notices } from '../../../models/notices';
import { vacations } from '../../../models/vacations';
import { fact, type NoticeKind } from './kind';

const wording = {
  pt: {
    dayTitle: (date: string) => `Seu horário de ${date} mudou`,
    duty: (duty: string) => `Horário desse dia: ${duty}.`,
    dayOff: 'Esse dia é de folga.',
    onCall: (times: string) => ` Sobreaviso: ${times}.`,
    dayLink: 'Ver o dia',
    daysTitle: 'Seus horários mudaram',
    days: (count: number, dates: string) => `Confira o horário de ${count} dias: ${dates}.`,
    shiftTitle: 'Sua escala mudou',
    from: 'A partir de',
    noShift: 'sem escala',
    weekdays: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
    cycle: (work: number, rest: number) => `trabalha ${work}, folga ${rest}`,
    monthLink: 'Ver meus horários',
  },
  en: {
    dayTitle: (date: string) => `Your plan for ${date} changed`,
    duty: (duty: string) => `That day’s times: ${duty}.`,
    dayOff: 'That is a day off.',
    onCall: (times: string) => ` On call: ${times}.`,
    dayLink: 'See the day',
    daysTitle: 'Your schedule changed',
    days: (count: number, dates: string) => `Check the plan of ${count} days: ${dates}.`,
    shiftTitle: 'Your shift changed',
    from: 'From',
    noShift: 'no shift',
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    cycle: (work: number, rest: number) => `${work} on, ${rest} off`,
    monthLink: 'See my times',
  },
};

interface ChangedDay {
  date: LocalDate;
  /** Null is a day off. */
  duty: string | null;
  onCall: string | null;
}

export const planChanged: NoticeKind<ChangedDay> = {
  topicOf: ({ date }) => `plan ${date}`,
  word({ date, duty, onCall }, language, employeeId) {
    const words = wording[language];
    return {
      tone: 'primary',
      title: words.dayTitle(dayFirst(date)),
      text: (duty ? words.duty(duty) : words.dayOff) + (onCall ? words.onCall(onCall) : ''),
      link: { label: words.dayLink, path: `/days/${employeeId}/${date}` },
    };
  },
  holds: () => sql`not exists (select from ${vacations}
    where ${vacations.employeeId} = ${notices.employeeId} and ${vacations.active}
      and ${vacations.status} = 'approved'
      and ${fact('date', 'date')} between ${vacations.start} and ${vacations.end})`,
};

/** Many of a person's days, changed at once. */
export const plansChanged: NoticeKind<DateRange & { month: Month; days: ChangedDay[] }> = {
  topicOf: ({ from, to }) => `plans ${from} ${to}`,
  word(facts, language) {
    const words = wording[language];
    return {
      tone: 'primary',
      title: words.daysTitle,
      text: words.days(facts.days.length, rangeText(facts)),
      link: { label: words.monthLink, path: `/mirror?month=${facts.month}` },
    };
  },
};

/** `Mon, Tue 08:00–17:00; Sat 08:00–12:00`. */
function patternText(shift: ShiftPattern, language: Language) {
  const { weekdays, cycle } = wording[language];
  const { dailyMin } = shift;
  if (shift.cycle) {
    const duty = formatDuty({ times: timesOf(shift), dailyMin });
    return `${cycle(shift.cycle.workDays, shift.cycle.restDays)}; ${duty}`;
  }
  const dutyOn = (day: number) =>
    formatDuty({ times: shiftTimesOnWeekday(shift, day), dailyMin }) ?? '';
  return Object.entries(groupBy(shift.weekDays, dutyOn))
    .map(([duty, days]) => `${days.map((day) => weekdays[day]).join(', ')} ${duty}`)
    .join('; ');
}

export interface ShiftStep {
  from: LocalDate;
  shift: (ShiftPattern & { name: string }) | null;
}

/** It tells all that lies ahead, so one that follows a cancelled change can replace it. */
export const shiftChanged: NoticeKind<{ steps: ShiftStep[]; month: Month }> = {
  topicOf: () => 'shift',
  word({ steps, month }, language) {
    const words = wording[language];
    const lines = steps.map(({ from, shift }) => {
      const times = shift ? `${shift.name} (${patternText(shift, language)})` : words.noShift;
      return `${words.from} ${dayFirst(from)}: ${times}.`;
    });
    return {
      tone: 'primary',
      title: words.shiftTitle,
      text: lines.join('\n'),
      link: { label: words.monthLink, path: `/mirror?month=${month}` },
    };
  },
};
