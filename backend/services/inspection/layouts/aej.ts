import { SERIAL_DIGITS, type ClockKind } from '@prumo/core/contracts/clocks/clocks';
import { fiscalDateTime } from '@prumo/core/rules/punches/chains';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import type { LocalDate, Minutes, Zone } from '@prumo/core/time/units';
import type { CodedSchedule } from '../schedule-codes';
import type { TreatedMark } from '../../hours/treated-days';
import { digits, hhmm, latin1Text, taxIdKind, type FileFacts } from './fields';
import { reasonOf } from './mark-reasons';

// The records of AEJ layout 002. `person` is a number that stands for an employment in one file.

const recorderKinds = { rep_c: 1, rep_a: 2, rep_p: 3 };
const sourceLetters = { recorder: 'O', manual: 'I', preassigned: 'P' };

const record = (...fields: (string | number)[]) => fields.join('|');

/** The layout has no escape for its separator. */
const text = (value: string, longest: number) =>
  latin1Text(value).replace(/[| ]+/g, ' ').trim().slice(0, longest).trimEnd() || '?';

export const header = ({ employer, from, to, madeAt, zone }: FileFacts) =>
  record(
    '01',
    taxIdKind(taxIdOf(employer)),
    taxIdOf(employer),
    employer.caepf ?? '',
    employer.cno ?? '',
    text(employer.name, 150),
    from,
    to,
    fiscalDateTime(madeAt, zone),
    '002',
  );

export const recorder = (number: number, { kind, serial }: { kind: ClockKind; serial: string }) =>
  record('02', number, recorderKinds[kind], digits(serial, SERIAL_DIGITS));

export const employment = (person: number, { cpf, name }: { cpf: string; name: string }) =>
  record('03', person, cpf, text(name, 150));

/** A day's first mark must name a schedule, so a day with no plan gets one of zero length. */
export function schedule({ code, plannedMin, times }: CodedSchedule) {
  const [firstIn = '0000', firstOut = '0000', secondIn = '', secondOut = ''] = times.map(hhmm);
  return record('04', code, plannedMin, firstIn, firstOut, secondIn, secondOut);
}

/** `recorderOf` gives the number of a punch's record 02. */
export function workday(
  person: number,
  marks: TreatedMark[],
  scheduleCode: string,
  zone: Zone,
  recorderOf: (punchId: string | null) => number,
) {
  const counted = marks.filter(({ disregarded }) => !disregarded);
  return marks.map((mark) => {
    const place = counted.indexOf(mark);
    const reason = reasonOf(mark);
    const direction = place % 2 === 0 ? 'E' : 'S';
    return record(
      '05',
      person,
      fiscalDateTime(mark.at, zone),
      mark.source === 'recorder' ? recorderOf(mark.punchId) : '',
      mark.disregarded ? 'D' : direction,
      digits(mark.disregarded ? 0 : Math.floor(place / 2) + 1, 3),
      sourceLetters[mark.source],
      place === 0 ? scheduleCode : '',
      reason === null ? '' : text(reason, 150),
    );
  });
}

export const registration = (person: number, value: string) =>
  record('06', person, text(value, 30));

export const weeklyRest = (person: number, date: LocalDate) =>
  record('07', person, 1, date, '', '');

export const absence = (person: number, date: LocalDate) => record('07', person, 2, date, '', '');

export const dayInLieu = (person: number, date: LocalDate) => record('07', person, 4, date, '', '');

export const bankMovement = (person: number, date: LocalDate, minutes: Minutes) =>
  record('07', person, 3, date, Math.abs(minutes), minutes > 0 ? 1 : 2);

export const program = ({ programVersion, developer: { taxId, name, email } }: FileFacts) =>
  record('08', 'Prumo', programVersion, taxIdKind(taxId), taxId, text(name, 150), text(email, 50));

export const trailer = (counts: ReadonlyMap<string, number>) =>
  record(
    '99',
    ...['01', '02', '03', '04', '05', '06', '07', '08'].map((type) => counts.get(type) ?? 0),
  );
