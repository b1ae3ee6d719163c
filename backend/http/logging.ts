import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyServerOptions } from 'fastify';
import pg from 'pg';
import type { Settings } from '../settings';

/** Drizzle's message lists the query's values, and PostgreSQL's may quote one. */
function safeMessageOf(error: unknown): string {
  if (error instanceof DrizzleQueryError) return safeMessageOf(error.cause);
  if (error instanceof pg.DatabaseError) {
    return `SQLSTATE ${error.code} ${error.code?.startsWith('22') ? error.routine : error.message}`;
  }
  return error instanceof Error ? error.message : String(error);
}

/** An error as it may be logged: what failed and where, with none of the data it failed on. */
export function describeError(error: unknown) {
  const lines = error instanceof Error ? (error.stack ?? '').split('\n') : [];
  return {
    type: error instanceof Error ? error.name : typeof error,
    message: safeMessageOf(error),
    stack: lines.filter((line) => /^\s+at .+\d\)?$/.test(line)).join('\n'),
  };
}

/** Requests are not logged: their URLs carry signatures and searches. The proxy can count them. */
export const loggingOptions = (settings: Settings) =>
  ({
    logController: new LogController({ disableRequestLogging: true }),
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
  }) satisfies FastifyServerOptions;
