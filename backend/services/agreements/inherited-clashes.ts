import { agreementFaults } from '@prumo/core/rules/agreements/faults';
import type { WorkParameters } from '@prumo/core/rules/agreements/parameters';
import type { Difference } from '@prumo/core/rules/timelines/timeline';
import { valueOn } from '@prumo/core/rules/versions';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { groupBy } from 'es-toolkit/array/groupBy';
import type { Queryable } from '../../data/database';
import { agreements, agreementVersions } from '../../models/agreements';

/** An agreement inherits what it leaves out, so new parameters can contradict what it does set. */
export async function inheritedClashFinder(db: Queryable, companyId: string) {
  const rows = await db
    .select({ name: agreements.name, ...getTableColumns(agreementVersions) })
    .from(agreementVersions)
    .innerJoin(agreements, eq(agreements.id, agreementVersions.agreementId))
    .where(and(eq(agreements.companyId, companyId), eq(agreements.active, true)))
    .orderBy(agreementVersions.effectiveFrom);
  const versionsByName = Object.entries(groupBy(rows, ({ name }) => name));

  return ({ after, from, to }: Difference<WorkParameters>) =>
    versionsByName.flatMap(([name, versions]) => {
      const later = versions.filter(
        ({ effectiveFrom }) => effectiveFrom > from && effectiveFrom <= to,
      );
      return [valueOn(versions, from), ...later.map(({ value }) => value)]
        .flatMap((own) => agreementFaults(own, after))
        .map(({ field }) => ({ code: 'clashes_with_agreement' as const, field, name }));
    });
}
