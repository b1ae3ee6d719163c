import type { Language } from '@prumo/core/contracts/language';
import {
  shiftTimesOnWeekday,
  timesOf,
  type ShiftPattern,
} from '@prumo/core/rules/hours/plan/shift-times';
import { formatDuty } from '@prumo/core/rules/schedules/shift-text';
import { dayAndMonth, dayFirst } from '@prumo/core/time/calendar';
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
    off: 'Folga',
    extra: ' (trabalho extra na folga)',
    shiftTitle: 'Sua escala mudou',
    from: 'A partir de',
    noShift: 'sem escala',
    weekdays: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
    cycle: (work: number, rest: number) => `trabalha ${work}, folga ${rest}`,
    rotating: 'folgas em revezamento',
    monthLink: 'Ver meus horários',
  },
  en: {
    dayTitle: (date: string) => `Your plan for ${date} changed`,
    duty: (duty: string) => `That day’s times: ${duty}.`,
    dayOff: 'That is a day off.',
    onCall: (times: string) => ` On call: ${times}.`,
    dayLink: 'See the day',
    daysTitle: 'Your schedule changed',
    off: 'Day off',
    extra: ' (extra work on a day off)',
    shiftTitle: 'Your shift changed',
    from: 'From',
    noShift: 'no shift',
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    cycle: (work: number, rest: number) => `${work} on, ${rest} off`,
    rotating: 'days off in rotation',
    monthLink: 'See my times',
  },
};

interface ChangedDay {
  date: LocalDate;
  /** Null is a day off. */
  duty: string | null;
  onCall: string | null;
  extra?: true;
}

export const planChanged: NoticeKind<ChangedDay> = {
  topicOf: ({ date }) => `plan ${date}`,
  word({ date, duty, onCall, extra }, language, employeeId) {
    const words = wording[language];
    return {
      tone: 'primary',
      title: words.dayTitle(dayFirst(date)),
      text:
        (duty ? words.duty(duty + (extra ? words.extra : '')) : words.dayOff) +
        (onCall ? words.onCall(onCall) : ''),
      link: { label: words.dayLink, path: extra ? '/my-schedule' : `/days/${employeeId}/${date}` },
    };
  },
  holds: () => sql`not exists (select from ${vacations}
    where ${vacations.employeeId} = ${notices.employeeId} and ${vacations.active}
      and ${vacations.status} = 'approved'
      and ${fact('date', 'date')} between ${vacations.start} and ${vacations.end})`,
};

/** Many of a person's days, changed at once. */
export const plansChanged: NoticeKind<
  DateRange & { month: Month; days: ChangedDay[]; isAhead: boolean }
> = {
  topicOf: ({ from, to }) => `plans ${from} ${to}`,
  word(facts, language) {
    const words = wording[language];
    const alike = groupBy(facts.days, ({ duty, onCall, extra }) => `${duty} ${onCall} ${extra}`);
    const lines = Object.values(alike).flatMap((days) =>
      days.slice(0, 1).map(({ duty, onCall, extra }) => {
        const dates = days.map(({ date }) => dayAndMonth(date)).join(', ');
        const plan = (duty ?? words.off) + (extra ? words.extra : '');
        return `${plan}: ${dates}.${onCall ? words.onCall(onCall) : ''}`;
      }),
    );
    return {
      tone: 'primary',
      title: words.daysTitle,
      text: lines.join('\n'),
      link: {
        label: words.monthLink,
        path: facts.isAhead ? '/my-schedule' : `/mirror?month=${facts.month}`,
      },
    };
  },
};

/** `Mon, Tue 08:00–17:00; Sat 08:00–12:00`. */
function patternText(shift: ShiftPattern, language: Language) {
  const { weekdays, cycle, rotating } = wording[language];
  const { dailyMin } = shift;
  if (shift.cycle) {
    const duty = formatDuty({ times: timesOf(shift), dailyMin });
    return `${cycle(shift.cycle.workDays, shift.cycle.restDays)}; ${duty}`;
  }
  const dutyOn = (day: number) =>
    formatDuty({ times: shiftTimesOnWeekday(shift, day), dailyMin }) ?? '';
  return Object.entries(groupBy(shift.weekDays, dutyOn))
    .map(([duty, days]) => `${days.map((day) => weekdays[day]).join(', ')} ${duty}`)
    .concat(shift.rotation ? rotating : [])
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
