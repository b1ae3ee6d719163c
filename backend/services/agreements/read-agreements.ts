import type { Agreement } from '@prumo/core/contracts/agreements/agreements';
import type { SearchQuery } from '@prumo/core/contracts/paging';
import type { LocalDate } from '@prumo/core/time/units';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../data/database';
import { agreementOn, nextChangeAfter } from '../../data/dated';
import { foundOrDenied } from '../../data/errors';
import { headcountWhere } from '../../data/headcount';
import { keysetByName, NO_CURSOR } from '../../data/paging';
import { agreements, agreementVersions } from '../../models/agreements';
import { assignments } from '../../models/employees';
import type { Actor } from '../actor';
import type { Context } from '../context';

const selectAgreements = (db: Queryable, { today }: Actor, asOf: LocalDate, cursor = NO_CURSOR) =>
  db
    .select({
      ...getTableColumns(agreements),
      rules: agreementOn(agreements.id, asOf),
      headcount: headcountWhere(eq(assignments.agreementId, agreements.id), today),
      nextChangeOn: nextChangeAfter(
        asOf,
        agreementVersions,
        eq(agreementVersions.agreementId, agreements.id),
      ),
      cursor,
    })
    .from(agreements);

type AgreementRow = Awaited<ReturnType<typeof selectAgreements>>[number];

const present = ({ rules, ...row }: AgreementRow): Agreement => ({ ...row, ...rules });

export async function findAgreements({ db }: Context, actor: Actor, query: SearchQuery) {
  const page = keysetByName(agreements, actor.companyId, query);
  const { items, nextCursor } = page.pageOf(
    await selectAgreements(db, actor, actor.today, page.cursor)
      .where(page.where)
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
  return { items: items.map(present), nextCursor };
}

export const readAgreement = async (db: Queryable, actor: Actor, id: string, asOf = actor.today) =>
  present(
    foundOrDenied(
      await selectAgreements(db, actor, asOf).where(
        and(eq(agreements.id, id), eq(agreements.companyId, actor.companyId)),
      ),
    ),
  );
