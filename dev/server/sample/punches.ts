import { hash, randomUUID } from 'node:crypto';
import { uploadFile } from '@prumo/core/contracts/files/files';
import { createPunch } from '@prumo/core/contracts/punches/punches';
import type { Page } from '@prumo/core/contracts/paging';
import {
  addDays,
  addMonthsToDate,
  datesIn,
  daysBetween,
  weekdayOf,
} from '@prumo/core/time/calendar';
import { MINUTE_MS, type Instant, type LocalDate } from '@prumo/core/time/units';
import { instantOf, isoOf } from '@prumo/core/time/zone';
import { formWith } from '../api-client';
import { sampleCompany, sampleShifts } from './cast';
import { drawPortrait } from './portraits';
import type { Sample, SamplePerson } from './sample';

/** From 0 to 1, and the same for the same words, so that every developer sees the same history. */
const luck = (...words: unknown[]) =>
  hash('sha256', words.join(), 'buffer').readUInt16BE() / 2 ** 16;

/** A Wednesday in the middle of last month, on which João does not come. */
export function missedDayOf(firstDay: LocalDate) {
  const lastMonth = addMonthsToDate(firstDay, 1);
  return addDays(lastMonth, 17 - weekdayOf(lastMonth));
}

async function loadDaysOff({ admin, people, firstDay }: Sample) {
  const holidays = await admin.get<Page<{ date: string }>>('/holidays');
  const vacations =
    await admin.get<Page<Record<'employeeId' | 'start' | 'end', string>>>('/vacations');
  return ({ employee, shift }: SamplePerson, date: LocalDate) =>
    (employee.id === people.joao.employee.id && date === missedDayOf(firstDay)) ||
    (shift !== 'guard' && holidays.items.some((holiday) => holiday.date === date)) ||
    vacations.items.some(
      ({ employeeId, start, end }) => employeeId === employee.id && start <= date && date <= end,
    );
}

/** Mostly on time; now and then late, absent, staying on, or forgetting a punch. */
function punchTimes({ firstDay, today }: Sample, person: SamplePerson, date: LocalDate): Instant[] {
  const { weekDays, start, breakStart, breakEnd, end } = sampleShifts[person.shift];
  const chance = (what: string | number) =>
    luck(person.employee.name, daysBetween(date, today), what);
  const works = weekDays?.includes(weekdayOf(date)) ?? daysBetween(firstDay, date) % 2 === 0;
  if (!works || chance('absent') < 0.012) return [];

  const lateMin = chance('late') < 0.1 ? 8 + chance('how late') * 25 : 0;
  const extraMin = chance('stays') < 0.2 ? 20 + chance('how long') * 80 : 0;
  return [start, breakStart, breakEnd, end]
    .map((time, index) => {
      const planned = instantOf(
        time < start ? addDays(date, 1) : date,
        time,
        sampleCompany.timezone,
      );
      const offMin = chance(index) * 4 - 1.5 + ([lateMin, 0, 0, extraMin][index] ?? 0);
      return planned + Math.round(offMin * MINUTE_MS);
    })
    .filter((_, index) => index !== 1 || chance('forgets') > 0.02);
}

function phonePosition(at: Instant) {
  const { siteLat, siteLng } = sampleShifts.office;
  const away = luck(at, 'away') < 0.03;
  return {
    method: 'gps' as const,
    lat: siteLat + (away ? 0.006 : (luck(at, 'lat') - 0.5) / 1000),
    lng: siteLng + (luck(at, 'lng') - 0.5) / 1000,
    accuracyM: luck(at, 'signal') < 0.03 ? 180 : 12,
    address: away ? 'Rua Oscar Freire, 2100, São Paulo' : 'Rua dos Pinheiros, 870, São Paulo',
  };
}

interface ScriptedPunch {
  at: Instant;
  person: SamplePerson;
  photoFileId: string;
}

/** Short enough that the first punch of a wave still counts as received online. */
const WAVE_MS = 1.5 * MINUTE_MS;

function inWaves(script: ScriptedPunch[]) {
  const waves: { from: Instant; until: Instant; punches: ScriptedPunch[] }[] = [];
  for (const punch of script.toSorted((a, b) => a.at - b.at)) {
    const wave = waves.at(-1);
    if (wave && punch.at - wave.from < WAVE_MS) {
      wave.punches.push(punch);
      wave.until = punch.at;
    } else {
      waves.push({ from: punch.at, until: punch.at, punches: [punch] });
    }
  }
  return waves;
}

function send({ terminal }: Sample, { at, person, photoFileId }: ScriptedPunch) {
  const how =
    person.client === terminal.client
      ? { method: 'nfc' as const, employeeId: person.employee.id }
      : phonePosition(at);
  return person.client.call(createPunch, {
    body: { id: randomUUID(), at: isoOf(at), photoFileId, ...how },
  });
}

/** Plays every punch from the first day to the present. Those close in time arrive together. */
export async function playPunches(sample: Sample): Promise<void> {
  const isOff = await loadDaysOff(sample);
  const dates = datesIn({ from: sample.firstDay, to: sample.today });
  const script = [];
  for (const [number, person] of Object.values(sample.people).entries()) {
    const photo = await person.client.call(uploadFile, {
      query: {},
      body: formWith(await drawPortrait(number)),
    });
    const times = dates
      .filter((date) => !isOff(person, date))
      .flatMap((date) => punchTimes(sample, person, date));
    script.push(
      ...times.filter((at) => at < Date.now()).map((at) => ({ at, person, photoFileId: photo.id })),
    );
  }

  // A token from the present has not expired at any time in the past.
  sample.clock.moveTo(Date.now());
  for (const client of new Set(script.map(({ person }) => person.client))) await client.renew();

  for (const { until, punches } of inWaves(script)) {
    sample.clock.moveTo(until);
    await Promise.all(punches.map((punch) => send(sample, punch)));
  }
}
