import { sql, type SQL } from 'drizzle-orm';

/**
 * A subquery to select. In a query with no join Drizzle drops the table name from the columns at
 * the top of a selected expression, which would silently point them at the inner table; nesting
 * keeps it.
 */
export const subquery = <Value>(strings: TemplateStringsArray, ...values: unknown[]): SQL<Value> =>
  sql<Value>`(${sql(strings, ...values)})`;
