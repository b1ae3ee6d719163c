import { regimeNames } from '@prumo/core/rules/employees/regime-names';
import { describeRewrites } from '@prumo/core/rules/hours/plan/rewrite-text';
import { startingAt } from '@prumo/core/rules/schedules/rotation';
import type { ShiftDefinition } from '@prumo/core/rules/schedules/shift-definition';
import { formatDayTimes, formatDuty, formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { dayFirst, mondayOf, monthOf, rangeText } from '@prumo/core/time/calendar';
import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { weekdays } from '../../mirror/wording';
import type { List } from '../draw-list';
import { stamp, type Chapter, type Dossier } from './chapter';

const breakNotes = {
  fixed: '',
  flexible: 'Intervalo flexível',
  preassigned: 'Intervalo pré-assinalado',
};

function shiftLines({ start, end, cycle, weekDays, weekdayTimes, ...shift }: ShiftDefinition) {
  const usualDays = weekDays.filter((day) => !weekdayTimes.some(({ weekday }) => weekday === day));
  return [
    cycle
      ? `Trabalha ${cycle.workDays}, folga ${cycle.restDays}, desde ${dayFirst(cycle.startsOn)}`
      : usualDays.map((day) => weekdays[day]).join(', '),
    formatDuty({ ...shift, times: start && end ? { ...shift, start, end } : null }),
    ...weekdayTimes.map((times) => `${weekdays[times.weekday]}: ${formatDayTimes(times)}`),
    breakNotes[shift.breakMode],
  ];
}

function rotationLines({ rotation }: ShiftDefinition, startingWeek: number) {
  if (!rotation) return [];
  const { startsOn, daysOff } = startingAt(rotation, startingWeek);
  return [
    `Folgas em revezamento, desde ${dayFirst(mondayOf(startsOn))}:`,
    ...daysOff.map(
      (days, index) =>
        `Semana ${index + 1}: ${days.map((day) => weekdays[day]).join(', ') || 'nenhuma'}`,
    ),
  ];
}

const stretches = (dossier: Dossier): List => ({
  title: 'Escalas, equipes e acordos',
  columns: [
    ['Vigência', 4],
    ['Escala', 5],
    ['Equipe', 2.8],
    ['Regras', 3],
    ['Alterado por', 3],
  ],
  rows: dossier.stretches.map(({ shift, shiftName, agreementName, regime, ...stretch }) => ({
    cells: [
      rangeText(stretch),
      shift
        ? compact([
            shiftName,
            ...shiftLines(shift),
            ...rotationLines(shift, stretch.startingWeek),
          ]).join('\n')
        : 'Sem escala',
      stretch.teamName,
      compact([
        agreementName ?? 'Da empresa',
        regime !== 'standard' && regimeNames[regime].pt,
      ]).join('\n'),
      stretch.authorNames ?? '',
    ],
  })),
});

const planText = (plan: Dossier['datedPlans'][number]) =>
  compact([
    plan.extra ? `Trabalho na folga: ${formatDuty(plan.extra)}` : (formatDuty(plan) ?? 'Folga'),
    plan.onCall && `sobreaviso ${formatOnCall(plan)}`,
    plan.swapId && 'por troca',
  ]).join('; ');

/** A roster plans every date, so a month's dates that are alike share a row. */
const datedPlans = (dossier: Dossier): List => ({
  title: 'Dias com horário próprio',
  columns: [
    ['Mês', 1],
    ['Dias', 4],
    ['Horário', 4],
  ],
  rows: Object.entries(groupBy(dossier.datedPlans, ({ date }) => monthOf(date))).flatMap(
    ([month, plans]) =>
      Object.entries(groupBy(plans, planText)).map(([text, alike]) => ({
        cells: [dayFirst(month), alike.map(({ date }) => date.slice(-2)).join(', '), text],
      })),
  ),
});

const rewrites = (dossier: Dossier): List => ({
  title: 'Jornadas alteradas retroativamente',
  columns: [
    ['Dias', 1],
    ['Era', 1],
    ['Passou a', 1],
    ['Alterado por', 1],
  ],
  rows: dossier.sheets
    .flatMap(({ planRewrites }) => describeRewrites(planRewrites, 'pt'))
    .map(({ dates, before, after, why, authorName, at }) => ({
      cells: [dates.map(dayFirst).join(', '), before, after, stamp(dossier, authorName, at)],
      notes: dossier.withOwnWords ? [why] : [],
    })),
});

export const schedulesChapter = (dossier: Dossier): Chapter => ({
  title: 'Escalas e suas mudanças',
  intro: 'A jornada prevista em cada data. Um dia com horário próprio prevalece sobre a escala.',
  lists: [stretches(dossier), datedPlans(dossier), rewrites(dossier)],
});
