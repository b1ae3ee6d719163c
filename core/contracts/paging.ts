import * as z from 'zod';
import * as field from './fields';

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(500).default(100),
  cursor: z.string().max(2000).optional(),
});

export type PageQuery = z.output<typeof pageQuery>;

/** What every admin list takes. Without `active`, deactivated records are listed too. */
export const searchQuery = pageQuery.extend({
  search: field.clearable(field.line(100)),
  active: field.flag.optional(),
});

export type SearchQuery = z.output<typeof searchQuery>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
