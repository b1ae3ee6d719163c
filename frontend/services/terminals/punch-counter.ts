import { createSerialQueue } from '../serial-queue';
import type { TerminalDependencies } from './dependencies';

/** The terminal's own running number, which tells provisional slips apart before they have an NSR. */
export async function openPunchCounter({ database, owner }: TerminalDependencies) {
  const [stored] = await database.all<{ value: number }>(
    'select value from punch_counters where owner = ?',
    [owner],
  );
  let last = stored?.value ?? 0;
  const inTurn = createSerialQueue();

  async function store(value: number) {
    await database.run('insert or replace into punch_counters values (?, ?)', [owner, value]);
    last = value;
  }

  return {
    last: () => last,
    raiseTo: (value: number) => inTurn(async () => (value > last ? store(value) : undefined)),

    /** The number is stored first, so a crash may skip one but never repeats one. */
    withNext: (record: (number: number) => Promise<void>) =>
      inTurn(async () => {
        const number = last + 1;
        await store(number);
        await record(number).catch(async (error: unknown) => {
          await store(number - 1);
          throw error;
        });
        return number;
      }),
  };
}

export type PunchCounter = Awaited<ReturnType<typeof openPunchCounter>>;
