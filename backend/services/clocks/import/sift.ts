import type { HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import type { ClockImportOptions, HeaderQuestion } from '@prumo/core/contracts/clocks/import';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import type { Transaction } from '../../../data/database';
import type { Actor } from '../../actor';
import { CLOCK_TOLERANCE_MS } from '../../clock-check';
import { tooEarlyStart } from '../../employees/employment-dates';
import { findKnownPunches, type ClockPunch } from '../../ledger/clock-punches';
import type { Section } from '../afd/outline';
import type { NumberedLine } from '../afd/read-lines';
import { hasWrongChecksum, paddedSerial, parseRecord } from '../afd/records';
import type { Directory, Employment } from './directory';
import { loadWhyNotEmployed } from './not-employed';
import type { Tally } from './tally';

/** What every step of one import works from. */
export interface ClockImport {
  tx: Transaction;
  actor: Actor;
  clock: HardwareClock;
  options: ClockImportOptions;
  sections: (Section & { cause?: HeaderQuestion['cause'] })[];
  directory: Directory;
  tally: Tally;
}

export interface ReadPunch extends NumberedLine, Omit<ClockPunch, 'employeeId'> {
  date: LocalDate;
  workerId: string;
  fromSoftware: boolean;
  person: Employment | undefined;
  employeeId: string | undefined;
}

/** The punches of these lines that can be believed, whoever made them. */
export function readPunches(importing: ClockImport, lines: NumberedLine[]) {
  const { actor, clock, options, sections, directory, tally } = importing;
  const oldest = tooEarlyStart(actor.today, { trackedFrom: EARLIEST_DATE })?.earliest ?? '';
  const ownSerial = paddedSerial(clock.serial);
  const punches: ReadPunch[] = [];

  for (const { line, text } of lines) {
    const record = parseRecord(text, actor.zone);
    if (record.type === 'damaged') tally.refuse('damaged_line', { line, text });
    if (record.type !== 'punch') continue;
    const { at, workerId, fromSoftware, nsr: clockNsr } = record;
    if (at === null) {
      tally.refuse('impossible_date', { line, text });
      continue;
    }
    const date = localDateOf(at, actor.zone);
    const section = sections.find((one) => one.firstLine <= line && line <= one.lastLine);
    const clockSerial = section?.serial ?? ownSerial;
    const person = directory.find(workerId, date);
    const employeeId = person?.id;
    const punch = {
      line,
      text,
      at,
      date,
      workerId,
      fromSoftware,
      clockSerial,
      clockNsr,
      person,
      employeeId,
    };

    if (options.from && date < options.from) tally.counts.skipped += 1;
    else if (section?.cause && !options.acceptOthers) tally.refuse(section.cause, punch);
    else if (at > actor.now + CLOCK_TOLERANCE_MS) tally.refuse('future_date', punch);
    else if (date < oldest) tally.refuse('too_old', punch);
    else punches.push(punch);
  }
  return punches;
}

/** Those that are new, and by someone whom the company employed at the time. */
export async function keepNewPunches(importing: ClockImport, punches: ReadPunch[]) {
  const { tx, actor, tally } = importing;
  const stored = await findKnownPunches(tx, actor.companyId, punches);
  const whyNotEmployed = await loadWhyNotEmployed(tx, actor, punches);
  const [minutes, numbers] = [new Set<string>(), new Set<string>()];
  const kept: (ReadPunch & ClockPunch)[] = [];

  for (const [place, punch] of punches.entries()) {
    const { person, at } = punch;
    const [minute, number] = [`${person?.id} ${at}`, `${punch.clockSerial} ${punch.clockNsr}`];
    const notEmployed = whyNotEmployed(punch);
    if (stored.get(place)?.isRepeat || minutes.has(minute)) tally.counts.repeated += 1;
    else if (!person) tally.leaveUnmatched(punch);
    else if (notEmployed) tally.refuse(notEmployed, punch);
    else {
      if (hasWrongChecksum(punch.text)) tally.warn('wrong_checksum', punch);
      else if (stored.has(place) || numbers.has(number)) tally.warn('reused_nsr', punch);
      minutes.add(minute);
      numbers.add(number);
      kept.push({ ...punch, employeeId: person.id });
    }
  }
  return kept;
}
