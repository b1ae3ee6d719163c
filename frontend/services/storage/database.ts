import { createSerialQueue } from '../serial-queue';

export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: SqlValue[]): Promise<unknown>;
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
}

export interface DeviceDatabase extends Sql {
  /** Use only `tx` inside: every other call waits until the transaction ends. */
  transaction<Result>(work: (tx: Sql) => Promise<Result>): Promise<Result>;
}

/** Callers take turns on the one connection, so nobody's write is undone by another's rollback. */
export function databaseOn(connection: Sql): DeviceDatabase {
  const inTurn = createSerialQueue();
  return {
    all: (statement, params) => inTurn(() => connection.all(statement, params)),
    run: (statement, params) => inTurn(() => connection.run(statement, params)),
    exec: (script) => inTurn(() => connection.exec(script)),
    transaction: (work) =>
      inTurn(async () => {
        await connection.exec('begin immediate');
        try {
          const result = await work(connection);
          await connection.exec('commit');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and says so with an error of its own.
          await connection.exec('rollback').catch(() => undefined);
          throw error;
        }
      }),
  };
}
