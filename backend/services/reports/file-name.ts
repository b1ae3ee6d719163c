import type { Language } from '@prumo/core/contracts/language';
import type { Report } from '@prumo/core/contracts/reports/reports';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { teams } from '../../models/employees';
import { slugOf } from '../../plumbing/download';
import type { Actor } from '../actor';
import { readCompany } from '../company/companies';
import { teamInReach } from '../reach';

const PROVISIONAL = { pt: 'provisorio', en: 'provisional' };
const INCOMPLETE = { pt: 'incompleto', en: 'incomplete' };

/** Whose figures a file holds. No teams means the whole company. */
export async function readFileScope(db: Queryable, actor: Actor, teamId?: string) {
  const isCovered = teamId ? eq(teams.id, teamId) : teamInReach(actor, teams.id);
  const covered = isCovered
    ? await db
        .select({ name: teams.name })
        .from(teams)
        .where(and(eq(teams.companyId, actor.companyId), isCovered))
        .orderBy(teams.foldedName)
    : [];
  return {
    company: await readCompany(db, actor.companyId),
    teamNames: covered.map(({ name }) => name).join(', '),
  };
}

/** `horas-extras-padaria-sol-balcao-2027-03-provisorio`. No payroll layout has room for the marks. */
export const fileNameOf = (
  title: string,
  { company, teamNames }: Awaited<ReturnType<typeof readFileScope>>,
  { month, provisional, leftOut }: Pick<Report, 'month' | 'provisional' | 'leftOut'>,
  language: Language,
) =>
  [
    ...[title, company.name, teamNames, month].map(slugOf),
    provisional && PROVISIONAL[language],
    leftOut.length > 0 && INCOMPLETE[language],
  ]
    .filter(Boolean)
    .join('-');
