import {
  MOST_LISTED,
  type ClockImportReport,
  type RefusalCause,
  type UnmatchedId,
  type WarningCause,
} from '@prumo/core/contracts/clocks/import';
import { earlierOf, laterOf } from '@prumo/core/time/calendar';
import type { Instant, LocalDate } from '@prumo/core/time/units';
import { isoOf } from '@prumo/core/time/zone';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { NumberedLine } from '../afd/read-lines';

const SHOWN_CHARACTERS = 50;

type Noted = NumberedLine & { at?: Instant; person?: { name: string } };

/** What became of a file's lines. It counts them all, and lists the first of each cause. */
export function startTally(names: ReadonlyMap<string, string>) {
  const counts = { added: 0, repeated: 0, unmatched: 0, refused: 0, skipped: 0, inClosedMonths: 0 };
  const causes: ClockImportReport['causes'] = {};
  const refusals: ClockImportReport['refusals'] = [];
  const warnings: ClockImportReport['warnings'] = [];
  const unmatched = new Map<string, UnmatchedId>();

  function note<Cause extends keyof typeof causes>(
    cause: Cause,
    { line, text, at, person }: Noted,
  ) {
    const count = (causes[cause] ?? 0) + 1;
    causes[cause] = count;
    if (count > MOST_LISTED) return [];
    const known = { at: at === undefined ? null : isoOf(at), employeeName: person?.name ?? null };
    return [{ line, cause, text: text.slice(0, SHOWN_CHARACTERS), ...known }];
  }

  return {
    counts,
    refuse(cause: RefusalCause, line: Noted) {
      counts.refused += 1;
      refusals.push(...note(cause, line));
    },
    warn(cause: WarningCause, line: Noted) {
      warnings.push(...note(cause, line));
    },
    leaveUnmatched({ workerId, line, date }: { workerId: string; line: number; date: LocalDate }) {
      counts.unmatched += 1;
      const name = names.get(workerId) ?? null;
      const id = unmatched.get(workerId) ?? {
        workerId,
        name,
        line,
        punches: 0,
        from: date,
        to: date,
      };
      id.punches += 1;
      [id.from, id.to] = [earlierOf(id.from, date), laterOf(id.to, date)];
      if (unmatched.size < MOST_LISTED) unmatched.set(workerId, id);
    },
    report: () => ({
      ...counts,
      causes,
      refusals: sortBy(refusals, ['line']),
      warnings,
      unmatchedIds: [...unmatched.values()].sort((a, b) => b.punches - a.punches),
    }),
  };
}

export type Tally = ReturnType<typeof startTally>;
