import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { pino } from 'pino';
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

const MOST_UNWRITTEN_BYTES = 1024 * 1024;

/**
 * Drops the lines that cannot be written, since punches matter more than the log. Pino's own
 * output waits for a full disk or a stuck reader, and the whole thread with it.
 */
export const logOutput = {
  write: (lines: string | Buffer) => {
    if (process.stdout.writableLength < MOST_UNWRITTEN_BYTES) process.stdout.write(lines);
  },
};

export const createLogger = (settings: Settings): FastifyBaseLogger =>
  pino(
    {
      level: settings.LOG_LEVEL,
      serializers: {
        err: describeError,
        req: ({ method }: FastifyRequest) => ({ method }),
        res: ({ statusCode }: FastifyReply) => ({ statusCode }),
      },
    },
    logOutput,
  );
