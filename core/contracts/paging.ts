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

/** An admin list that can be ordered, over all its pages, by one of `keys`. */
export const sortableQuery = <const Keys extends readonly string[]>(keys: Keys) =>
  searchQuery.extend({ sort: z.enum(keys).optional(), descending: field.flag.optional() });

export interface Sort<Key extends string = string> {
  key: Key;
  descending: boolean;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
