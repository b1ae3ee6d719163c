import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

type Values = Record<string, unknown>;

const isSameValue = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Lays what was `typed` since the form `opened` over the `latest` stored values. Where both changed
 * a value, the stored one stays and its path is among the `clashes`. A list is one value.
 */
export function mergeEdits(opened: Values, typed: Values, latest: Values) {
  const merged: Values = {};
  const clashes: string[] = [];
  for (const name of Object.keys({ ...latest, ...typed })) {
    const [before, mine, theirs] = [opened[name], typed[name], latest[name]];
    if (isSameValue(before, theirs)) {
      merged[name] = mine;
    } else if (isPlainObject(before) && isPlainObject(mine) && isPlainObject(theirs)) {
      const inner = mergeEdits(before, mine, theirs);
      merged[name] = inner.merged;
      clashes.push(...inner.clashes.map((path) => `${name}.${path}`));
    } else {
      merged[name] = theirs;
      if (!isSameValue(mine, before) && !isSameValue(mine, theirs)) clashes.push(name);
    }
  }
  return { merged, clashes };
}

/** Only what was edited is sent, so that a save undoes neither a scheduled change nor a colleague's. */
export const editedPart = <Parsed extends object>(parsed: Parsed, typed: Values, stored: Values) =>
  Object.fromEntries(
    Object.entries(parsed).filter(
      ([name]) => name === 'effectiveFrom' || !isSameValue(typed[name], stored[name]),
    ),
  ) as Partial<Parsed>;

/** A date says when the other edits apply. Alone it saves nothing, though it looks like re-dating a change. */
export const changesOnlyItsDate = ({ effectiveFrom, reason, ...typed }: Values, stored: Values) =>
  effectiveFrom !== stored.effectiveFrom &&
  Object.keys(typed).every((name) => isSameValue(typed[name], stored[name]));
