import { loadStoredDays } from '../hours/stored-days';
import { treatDays } from '../hours/treated-days';
import type { SettledOrder } from './export-order';

export const loadDays = ({ db, range }: SettledOrder, people: { id: string }[]) =>
  loadStoredDays(
    db,
    people.map(({ id }) => id),
    range,
  );

export const loadTreatedDays = async (order: SettledOrder, people: { id: string }[]) =>
  treatDays(order.db, order.actor, order.range, await loadDays(order, people));
