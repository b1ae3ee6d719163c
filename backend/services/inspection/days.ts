import { loadStoredDays } from '../hours/stored-days';
import { treatDays } from '../hours/treated-days';
import type { SettledOrder } from './export-order';

export async function loadTreatedDays(
  { db, actor, range }: SettledOrder,
  people: { id: string }[],
) {
  const ids = people.map(({ id }) => id);
  return treatDays(db, actor, range, await loadStoredDays(db, ids, range));
}
