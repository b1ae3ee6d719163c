import type { MessageCode } from '@prumo/core/contracts/messages/index';
import { Refusal } from '@prumo/core/contracts/refusal';
import pg from 'pg';

/** Drizzle wraps the driver's error. */
export function databaseErrorOf(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? databaseErrorOf(error.cause) : undefined;
}

/**
 * For `.catch`: turns a broken constraint into a refusal at its field. Leaving the check to the
 * database also covers two people saving the same value at once.
 */
export const refuseConflicts =
  (conflicts: Record<string, [code: MessageCode, field?: string]>) =>
  (error: unknown): never => {
    const [code, field] = conflicts[databaseErrorOf(error)?.constraint ?? ''] ?? [];
    throw code ? new Refusal(code, field ? { field } : {}) : error;
  };

/** A record that does not exist is refused like one out of reach, so ids reveal nothing. */
export function foundOrDenied<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Refusal('access_denied');
  return row;
}

/** For a statement that always yields a row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}
