import { companies } from '@prumo/backend/models/company';
import type { Context } from '@prumo/backend/services/context';
import { notLike, sql } from 'drizzle-orm';
import { sampleCompany } from './cast';

/** A company and its branches share these characters. */
const SAMPLE_CNPJ_ROOT = sampleCompany.cnpj.slice(0, 8);

/** The mark stays in the database if the work is interrupted or fails. */
export async function markedUnfinished({ db }: Context, work: () => Promise<void>): Promise<void> {
  await db.execute(sql`create schema if not exists unfinished_sample`);
  await work();
  await db.execute(sql`drop schema unfinished_sample`);
}

/** True when starting over would lose no company but a half-built sample. */
export async function holdsOnlyUnfinishedSample({ db }: Context): Promise<boolean> {
  const marks = await db.execute(sql`select from pg_namespace where nspname = 'unfinished_sample'`);
  const others = await db.$count(companies, notLike(companies.cnpj, `${SAMPLE_CNPJ_ROOT}%`));
  return marks.rowCount === 1 && others === 0;
}
