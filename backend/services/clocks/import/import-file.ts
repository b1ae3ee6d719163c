import type { HardwareClock } from '@prumo/core/contracts/clocks/clocks';
import type { ClockImportOptions, ClockImportReport } from '@prumo/core/contracts/clocks/import';
import { Refusal } from '@prumo/core/contracts/refusal';
import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import { taxIdOf } from '@prumo/core/rules/tax-ids';
import { isWithin } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { closedMonthsOf } from '../../../data/closed-periods';
import type { Transaction } from '../../../data/database';
import { employerColumns } from '../../../data/employer';
import { onlyRow } from '../../../data/errors';
import { companies } from '../../../models/company';
import type { Actor } from '../../actor';
import type { LoggedChange } from '../../change-log/write';
import type { Context } from '../../context';
import { publish } from '../../events';
import { changeHours, hoursTransaction } from '../../hours/change-hours';
import { storeClockPunches } from '../../ledger/clock-punches';
import { readOutline, type Section } from '../afd/outline';
import { readLines } from '../afd/read-lines';
import { paddedSerial } from '../afd/records';
import { aboutClock, readClock } from '../clocks';
import { loadDirectory } from './directory';
import { keepNewPunches, readPunches, type ClockImport, type ReadPunch } from './sift';
import { awaitOtherImports, findNearClosedMonths, noteRead } from './statements';
import { startTally } from './tally';
import { entryOfStart, startTracking } from './tracking';

const loadCompany = async (tx: Transaction, companyId: string) =>
  onlyRow(
    await tx
      .select({ ...employerColumns, closedMonths: closedMonthsOf(companyId) })
      .from(companies)
      .where(eq(companies.id, companyId)),
  );

/** Clocks pad an employer's CPF with zeros or with spaces. */
function whyQuestioned({ employerId, serial }: Section, clock: HardwareClock, taxId: string) {
  if (employerId.padStart(14, '0') !== taxId.padStart(14, '0')) return 'other_employer' as const;
  return serial === paddedSerial(clock.serial) ? undefined : ('other_clock' as const);
}

/** Stores the file's new punches a batch at a time, and gives each person's earliest. */
async function addPunches(importing: ClockImport, path: string, closedMonths: DateRange[]) {
  const { tx, actor, clock, sections, options, tally } = importing;
  const nearClosed = closedMonths.map(datesReachedBy);
  const ownSerial = paddedSerial(clock.serial);
  const earliest = new Map<string, ReadPunch>();
  const reaches = sections
    .filter(({ serial, cause }) => serial === ownSerial && (!cause || options.acceptOthers))
    .map(({ reachesTo }) => reachesTo ?? 0);
  let [readUntil, isSoftware] = [Math.max(0, ...reaches), false];

  for await (const lines of readLines(path)) {
    const read = readPunches(importing, lines);
    if (read.length === 0) continue;
    for (const { at, fromSoftware } of read.filter(
      ({ clockSerial }) => clockSerial === ownSerial,
    )) {
      readUntil = Math.max(readUntil, at);
      isSoftware ||= fromSoftware;
    }
    const kept = await keepNewPunches(importing, read);
    const ids = await storeClockPunches(tx, actor, clock.id, kept);
    tally.counts.added += ids.length;
    for (const punch of kept) {
      if (punch.at < (earliest.get(punch.employeeId)?.at ?? Infinity))
        earliest.set(punch.employeeId, punch);
    }
    if (!kept.some(({ date }) => nearClosed.some((dates) => isWithin(date, dates)))) continue;
    const late = await findNearClosedMonths(tx, actor.zone, ids);
    tally.counts.inClosedMonths += late.filter(({ isInside }) => isInside).length;
    await publish(tx, 'punchImportedLate', late);
  }
  if (readUntil > 0) await noteRead(tx, clock.id, Math.min(readUntil, actor.now), isSoftware);
  return earliest;
}

/** The audit adds these up, and compares them with the punches that are stored. */
const entryOfImport = (clock: HardwareClock, added: number): LoggedChange => ({
  ...aboutClock(clock),
  action: 'imported',
  changes: { addedPunches: { from: null, to: added } },
});

export const importFile = (
  context: Context,
  actor: Actor,
  clockId: string,
  path: string,
  options: ClockImportOptions,
): Promise<ClockImportReport> =>
  hoursTransaction(context, actor, async (tx) => {
    const clock = await readClock(tx, actor, clockId);
    if (!clock.active) throw new Refusal('clock_inactive');
    const outline = await readOutline(path, actor.zone);
    await awaitOtherImports(tx, actor.companyId);
    const { closedMonths, ...employer } = await loadCompany(tx, actor.companyId);
    const sections = outline.sections.map((one) => ({
      ...one,
      cause: whyQuestioned(one, clock, taxIdOf(employer)),
    }));
    const [directory, tally] = [await loadDirectory(tx, actor), startTally(outline.names)];

    const importing = { tx, actor, clock, options, sections, directory, tally };
    const earliest = await addPunches(importing, path, Object.values(closedMonths));
    const tracking = await startTracking(tx, actor, earliest);
    const { added } = tally.counts;
    await changeHours(tx, actor, {
      // A punch is never refused over its day, and the clock recorded the sender's own like any other.
      days: [...earliest].map(([id, { date }]) => ({
        employeeIds: [id],
        from: date,
        closedMonths: 'skip',
        ownAllowed: true,
      })),
      log: added > 0 ? [entryOfImport(clock, added), ...tracking.started.map(entryOfStart)] : [],
    });

    const questions = sections.flatMap(({ cause, ...section }) =>
      cause ? { ...section, cause } : [],
    );
    return { ...tally.report(), ...tracking, questions };
  });
