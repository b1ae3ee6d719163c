import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ChangeLine } from '../../contracts/timelines/timelines';
import type { Parts } from './timeline';

/**
 * Changed parts as people read them. Those named `field.weekday` that changed alike share a line,
 * and stand in for the part named `field` alone.
 */
export function linesOf(changed: Parts, before: Parts, after: Parts): ChangeLine[] {
  const isByWeekday = (field: string) =>
    Object.keys(after).some((name) => name.startsWith(`${field}.`));
  const lines: ChangeLine[] = [];
  for (const [name, to] of Object.entries(changed)) {
    const [field = name, weekday] = name.split('.');
    const from = before[name] ?? null;
    if (weekday ? !(name in before) && to === null : isByWeekday(field)) continue;
    const weekdays = weekday ? [Number(weekday)] : [];
    const alike = lines.find(
      (line) => line.field === field && isEqual([line.from, line.to], [from, to]),
    );
    if (alike) alike.weekdays.push(...weekdays);
    else lines.push({ field, weekdays, from, to });
  }
  return lines;
}
