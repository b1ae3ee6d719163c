import { onlyRow } from '@prumo/backend/data/errors';
import { migrateDatabase } from '@prumo/backend/data/migrate';
import { companies } from '@prumo/backend/models/company';
import { createServer } from '@prumo/backend/server';
import type { Adapters, Context } from '@prumo/backend/services/context';
import type { Settings } from '@prumo/backend/settings';
import { addDays, addMonths, monthOf } from '@prumo/core/time/calendar';
import { instantOf, localDateOf } from '@prumo/core/time/zone';
import { eq, sql } from 'drizzle-orm';
import { databaseName, dropDatabase, ensureDatabase } from '../databases';
import { createMovableClock, type MovableClock } from '../movable-clock';
import { cast, emailOf, SAMPLE_PASSWORD, sampleCompany } from './cast';
import { agreementsChapter } from './chapters/agreements';
import { deputiesChapter } from './chapters/deputies';
import { clocksChapter } from './chapters/clocks';
import { hoursChapter } from './chapters/hours';
import { onboardingChapter } from './chapters/onboarding';
import { payrollChapter } from './chapters/payroll';
import { requestsChapter } from './chapters/requests';
import { rostersChapter } from './chapters/rosters';
import { schedulesChapter } from './chapters/schedules';
import { terminalsChapter } from './chapters/terminals';
import { vacationsChapter } from './chapters/vacations';
import { playPunches } from './punches';
import { hireStaff } from './staff';
import { holdsOnlyUnfinishedSample, markedUnfinished } from './unfinished';

const chapters = [
  schedulesChapter,
  vacationsChapter,
  agreementsChapter,
  hoursChapter,
  terminalsChapter,
  clocksChapter,
  requestsChapter,
  deputiesChapter,
  payrollChapter,
  onboardingChapter,
  rostersChapter,
];

const findSampleCompany = ({ db }: Context) =>
  db.select().from(companies).where(eq(companies.cnpj, sampleCompany.cnpj));

async function buildSample(context: Context, clock: MovableClock, origin: string) {
  const today = localDateOf(Date.now(), sampleCompany.timezone);
  const firstDay = `${addMonths(monthOf(today), -2)}-01`;
  clock.moveTo(instantOf(addDays(firstDay, -1), '10:00', sampleCompany.timezone));
  const sample = {
    context,
    clock,
    firstDay,
    today,
    ...(await hireStaff(context, origin, firstDay)),
  };

  for (const chapter of chapters) await chapter.beforePunches?.(sample);
  await playPunches(sample);
  // Months of receipts would bury the mail that a developer is looking for.
  await context.db.execute(
    sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
  );
  for (const chapter of chapters) {
    clock.moveTo(Date.now());
    await chapter.afterPunches?.(sample);
  }
}

/** Builds it through the API of a short-lived server whose clock can be set back. */
export async function ensureSampleCompany(settings: Settings, adapters: Adapters): Promise<void> {
  await migrateDatabase(settings.DATABASE_URL);
  const clock = createMovableClock();
  const { app, context } = await createServer(settings, { ...adapters, clock });
  if (await holdsOnlyUnfinishedSample(context)) {
    // The ledger refuses deletes, so the only way back is an empty database.
    await app.close();
    await dropDatabase(databaseName);
    await ensureDatabase(databaseName);
    return ensureSampleCompany(settings, adapters);
  }
  if ((await findSampleCompany(context)).length === 0) {
    const origin = await app.listen({ host: '127.0.0.1', port: 0 });
    await markedUnfinished(context, () => buildSample(context, clock, origin));
  }
  await app.close();
}

export async function sampleLogins(context: Context): Promise<string[]> {
  const company = onlyRow(await findSampleCompany(context));
  const lines = [
    `Admin          ${emailOf(cast.helena.login)}`,
    `Manager        ${emailOf(cast.marcos.login)}`,
    `Employee       ${emailOf(cast.ana.login)}`,
    `Night guard    ${emailOf(cast.sebastiao.login)}`,
    `Password       ${SAMPLE_PASSWORD}`,
  ];
  for (const chapter of chapters) lines.push(...((await chapter.logins?.(context, company)) ?? []));
  return lines;
}
