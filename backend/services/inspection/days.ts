import { loadStoredDays } from '../hours/stored-days';
import { treatDays } from '../hours/treated-days';
import type { ExportOrder } from './export-order';

export const loadDays = ({ context, range }: ExportOrder, people: { id: string }[]) =>
  loadStoredDays(
    context.db,
    people.map(({ id }) => id),
    range,
  );

export const loadTreatedDays = async (order: ExportOrder, people: { id: string }[]) =>
  treatDays(order.context.db, order.actor, order.range, await loadDays(order, people));
