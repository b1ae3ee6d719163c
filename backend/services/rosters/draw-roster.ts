import type { Language } from '@prumo/core/contracts/language';
import type { Roster, RosterDay, RosterPerson } from '@prumo/core/contracts/rosters/rosters';
import { workOf } from '@prumo/core/rules/schedules/dated-plans';
import { formatDuty, formatOnCall } from '@prumo/core/rules/schedules/shift-text';
import { calendarMonth, datesIn, dayFirst, weekdayOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { chunk } from 'es-toolkit/array/chunk';
import { drawPdf, ink, mm, type Pdf } from '../../plumbing/pdf/document';

const wording = {
  pt: {
    locale: 'pt-BR',
    title: 'Escala',
    draft: 'RASCUNHO: ainda não publicada',
    printed: 'Impressa em',
    weekdays: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
    off: ['F', 'folga'],
    away: ['A', 'ausente'],
    onCall: 'sobreaviso',
    extra: 'extra',
  },
  en: {
    locale: 'en-GB',
    title: 'Roster',
    draft: 'DRAFT: not published yet',
    printed: 'Printed on',
    weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    off: ['O', 'day off'],
    away: ['A', 'away'],
    onCall: 'on call',
    extra: 'extra',
  },
} as const;

type Words = (typeof wording)[Language];

interface Sheet {
  roster: Roster;
  companyName: string;
  language: Language;
  today: LocalDate;
}

const MARGIN = mm(10);
const WIDTH = mm(277);
const NAME_WIDTH = mm(52);
const TOP = mm(36);
const ROW_HEIGHT = 17;
const ROWS_A_PAGE = 22;

/** What a numbered cell stands for. Null for one that has a letter. */
function dutyTextOf({ kind, plan }: RosterDay, words: Words) {
  if (!['work', 'rest', 'free', 'holiday'].includes(kind)) return null;
  const [work, onCall] = [workOf(plan), formatOnCall(plan)];
  const parts = [
    work && `${formatDuty(work)}${plan.extra ? ` (${words.extra})` : ''}`,
    onCall && `${words.onCall} ${onCall}`,
  ];
  return parts.filter(Boolean).join(' + ') || null;
}

/** The wall does not say who is ill, so a vacation and a leave look alike. */
function letterOf({ kind }: RosterDay, words: Words) {
  if (kind === 'untracked' || kind === 'no_shift') return '';
  return kind === 'vacation' || kind === 'leave' ? words.away[0] : words.off[0];
}

function drawGrid(pdf: Pdf, { roster, language }: Sheet, people: RosterPerson[], duties: string[]) {
  const words = wording[language];
  const dates = datesIn(calendarMonth(roster.month));
  const width = (WIDTH - NAME_WIDTH) / dates.length;
  const centred = { width, align: 'center', lineBreak: false } as const;
  const leftOf = (column: number) => MARGIN + NAME_WIDTH + column * width;
  pdf.lineWidth(0.5);

  for (const [column, date] of dates.entries()) {
    const isPrized = weekdayOf(date) === 0 || date in roster.holidays;
    pdf.rect(leftOf(column), TOP - 24, width, 24);
    pdf.fillAndStroke(isPrized ? ink.brand : ink.tint, ink.rule);
    pdf.fillColor(isPrized ? ink.paper : ink.text).font('regular', 6.5);
    pdf.text(words.weekdays[weekdayOf(date)] ?? '', leftOf(column), TOP - 22, centred);
    pdf.font('bold', 9).text(String(column + 1), leftOf(column), TOP - 14, centred);
  }
  for (const [row, { name, days }] of people.entries()) {
    const y = TOP + row * ROW_HEIGHT;
    pdf.rect(MARGIN, y, NAME_WIDTH, ROW_HEIGHT).stroke(ink.rule);
    pdf.fillColor(ink.text).font('bold', 8.5);
    pdf.text(name, MARGIN + 4, y + 3, { width: NAME_WIDTH - 8, height: 12, ellipsis: true });
    for (const [column, day] of days.entries()) {
      const duty = dutyTextOf(day, words);
      const code = duty ? String(duties.indexOf(duty) + 1) : letterOf(day, words);
      pdf.rect(leftOf(column), y, width, ROW_HEIGHT);
      pdf.fillAndStroke(code === words.off[0] ? ink.rule : duty ? ink.paper : ink.tint, ink.rule);
      pdf.fillColor(ink.text).font(duty ? 'regular' : 'bold', 9);
      pdf.text(code, leftOf(column), y + 2.5, centred);
    }
  }
}

function drawHeading(pdf: Pdf, { roster, companyName, language, today }: Sheet, title: string) {
  const words = wording[language];
  const line = { width: WIDTH - mm(70), ellipsis: true };
  const right = { width: WIDTH, align: 'right' } as const;
  pdf.fillColor(ink.brand).font('bold', 17);
  pdf.text(title, MARGIN, MARGIN, { ...line, height: 24 });
  pdf.fillColor(ink.muted).font('regular', 10);
  pdf.text(companyName, MARGIN, MARGIN + 24, { ...line, height: 14 });
  pdf.text(`${words.printed} ${dayFirst(today)}`, MARGIN, MARGIN + 24, right);
  if (roster.status === 'published') return;
  pdf.fillColor(ink.alert).font('bold', 11);
  pdf.text(words.draft, MARGIN, MARGIN + 5, right);
}

export function drawRoster(sheet: Sheet) {
  const { roster, language } = sheet;
  const words = wording[language];
  const month = new Date(roster.month).toLocaleDateString(words.locale, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const title = `${words.title} · ${month} · ${roster.teamName}`;
  const people = roster.groups.flatMap(({ positionId }) =>
    roster.people.filter(({ groupId }) => groupId === positionId),
  );
  const options = {
    title,
    lang: words.locale,
    size: 'A4',
    layout: 'landscape',
    margin: 0,
  } as const;
  return drawPdf(options, (pdf) => {
    drawHeading(pdf, sheet, title);
    for (const [page, some] of chunk(people, ROWS_A_PAGE).entries()) {
      if (page > 0) drawHeading(pdf.addPage(), sheet, title);
      const days = some.flatMap((person) => person.days);
      const duties = [...new Set(days.flatMap((day) => dutyTextOf(day, words) ?? []))].sort();
      drawGrid(pdf, sheet, some, duties);
      const legend = [...duties.map((duty, index) => [index + 1, duty]), words.off, words.away];
      const text = legend
        .map((entry) => entry.join(' = ').replaceAll(' ', '\u00a0'))
        .join('      ');
      pdf.fillColor(ink.text).font('regular', 9);
      pdf.text(text, MARGIN, TOP + some.length * ROW_HEIGHT + 10, { width: WIDTH });
    }
  });
}
