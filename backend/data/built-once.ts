import { sql, type SQL } from 'drizzle-orm';
import type { QueryResultRow } from 'pg';
import type { Queryable } from './database';
import { prepared } from './prepared';

/** The placeholders that most queries about people's days take. */
export const asked = {
  companyId: sql.placeholder('companyId'),
  zone: sql.placeholder('zone'),
  today: sql.placeholder('today'),
  employeeId: sql.placeholder('employeeId'),
  employeeIds: sql.placeholder('employeeIds'),
  from: sql.placeholder('from'),
  to: sql.placeholder('to'),
};

interface Executable<Result> {
  execute(given: Record<string, unknown>): Promise<Result>;
}

/**
 * For a frequent query with `sql.placeholder`s, since building one can cost more than running it.
 * Unlike a `prepared` one it has no name, so it is planned for its values: one person or thousands.
 */
export function builtOnce<Result, Db extends Queryable = Queryable>(
  build: (db: Db) => { prepare(name: string): Executable<Result> },
) {
  const built = new WeakMap<Db, Executable<Result>>();
  return (db: Db, given: Record<string, unknown>) => {
    const query = built.get(db) ?? build(db).prepare('');
    built.set(db, query);
    return query.execute(given);
  };
}

/** The same for a statement that is written in SQL. */
export const sqlBuiltOnce = <Row extends QueryResultRow>(statement: SQL) =>
  prepared<Row>('', statement);
