import { sql } from 'drizzle-orm';
import { text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const randomId = () => uuid().primaryKey().defaultRandom();

/** Milliseconds, as in JavaScript, so that a stored time hashes as it was sent. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });

const ACCENTED = 'ÁÀÂÃÄÉÈÊËÍÌÎÏÓÒÔÕÖÚÙÛÜÇÑ';
const PLAIN = 'aaaaaeeeeiiiiooooouuuucn';

/** The arguments of SQL's `translate` that take accents off, in any database locale. */
export const WITHOUT_ACCENTS = `'${ACCENTED}${ACCENTED.toLowerCase()}', '${PLAIN}${PLAIN}'`;

/** A copy of a name without case or accents, so that "joao" finds João and Álvaro sorts under A. */
export const foldedCopyOf = (column: string) =>
  text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`lower(translate(${column}, ${WITHOUT_ACCENTS}))`));
