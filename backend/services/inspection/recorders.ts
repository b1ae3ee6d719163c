import { datesReachedBy } from '@prumo/core/rules/hours/plan/workday-reach';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../data/bulk';
import { fallsOn } from '../../data/local-days';
import { clocks } from '../../models/clocks';
import { punches } from '../../models/ledger';
import type { SettledOrder } from './export-order';

const serial = sql<string>`${punches.clockSerial}`;

const isClockPunchOf = ({ actor, range }: SettledOrder) =>
  and(isNotNull(punches.clockSerial), fallsOn(punches.at, datesReachedBy(range), actor.zone));

/** The hardware clocks whose punches can be in the range's workdays. */
export async function findClocksInUse(order: SettledOrder) {
  const { db, actor } = order;
  if ((await db.$count(clocks, eq(clocks.companyId, actor.companyId))) === 0) return [];
  return db
    .selectDistinctOn([serial], { serial, kind: clocks.kind, name: clocks.name })
    .from(punches)
    .innerJoin(clocks, eq(clocks.id, punches.clockId))
    .where(and(eq(punches.companyId, actor.companyId), isClockPunchOf(order)))
    .orderBy(serial);
}

/** An AEJ's recorders, numbered from 1: this server, then each hardware clock. */
export async function loadRecorders(order: SettledOrder) {
  const hardware = await findClocksInUse(order);
  const list = [{ kind: 'rep_p' as const, serial: order.facts.inpiNumber }, ...hardware];

  /** Gives the number of the recorder that made a punch of one of these people. */
  async function forPunchesOf(employeeIds: string[]) {
    const imported =
      hardware.length === 0
        ? []
        : await order.db
            .select({ id: punches.id, serial })
            .from(punches)
            .where(and(isAnyOf(punches.employeeId, employeeIds), isClockPunchOf(order)));
    const numbers = new Map(
      imported.map((punch) => [
        punch.id,
        hardware.findIndex((one) => one.serial === punch.serial) + 2,
      ]),
    );
    return (punchId: string | null) => numbers.get(punchId ?? '') ?? 1;
  }
  return { list, forPunchesOf };
}

export type Recorders = Awaited<ReturnType<typeof loadRecorders>>;
