import { hash, randomUUID } from 'node:crypto';
import { uploadFile } from '@prumo/core/contracts/files';
import type { Page } from '@prumo/core/contracts/paging';
import { createPunch } from '@prumo/core/contracts/punches';
import { addDays, datesIn, daysBetween, weekdayOf } from '@prumo/core/time/calendar';
import { MINUTE_MS, type Instant, type LocalDate } from '@prumo/core/time/units';
import { instantOf, isoOf } from '@prumo/core/time/zone';
import { formWith } from '../api-client';
import { sampleCompany, sampleShifts } from './cast';
import { drawPortrait } from './portraits';
import type { Sample, SamplePerson } from './sample';

/** From 0 to 1, and the same for the same words, so that every developer sees the same history. */
const luck = (...words: unknown[]) =>
  hash('sha256', words.join(), 'buffer').readUInt16BE() / 2 ** 16;

async function loadDaysOff({ admin }: Sample) {
  const holidays = await admin.get<Page<{ date: string }>>('/holidays');
  const vacations =
    await admin.get<Page<Record<'employeeId' | 'start' | 'end', string>>>('/vacations');
  return ({ employee, shift }: SamplePerson, date: LocalDate) =>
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

/** Plays every punch from the first day to the present, in order, with the clock at each. */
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

  for (const { at, person, photoFileId } of script.sort((a, b) => a.at - b.at)) {
    sample.clock.moveTo(at);
    const how =
      person.client === sample.terminal.client
        ? { method: 'nfc' as const, employeeId: person.employee.id }
        : phonePosition(at);
    await person.client.call(createPunch, {
      body: { id: randomUUID(), at: isoOf(at), photoFileId, ...how },
    });
  }
}
