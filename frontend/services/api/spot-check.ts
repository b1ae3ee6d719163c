import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import type { ZodType } from 'zod';

const ITEMS_CHECKED = 100;

const isLongList = (value: unknown) => Array.isArray(value) && value.length > ITEMS_CHECKED;

/**
 * Like `safeParse`, but a long list passes if its first items do, and is kept as it came. Checking a
 * report of 10,000 people would take longer than fetching it.
 */
export function spotCheck(schema: ZodType, answer: unknown) {
  if (!isPlainObject(answer)) return schema.safeParse(answer);
  const lists = pickBy(answer, isLongList) as Record<string, unknown[]>;
  const starts = mapValues(lists, (list) => list.slice(0, ITEMS_CHECKED));
  const checked = schema.safeParse({ ...answer, ...starts });
  return checked.success
    ? { ...checked, data: { ...(checked.data as object), ...lists } }
    : checked;
}
