import { agreementRules } from '@prumo/core/contracts/agreements/agreements';
import { INHERITED } from '@prumo/core/contracts/timelines/timelines';
import { recordOf } from '@prumo/core/record-of';
import { agreementFaults, parameterFaults } from '@prumo/core/rules/agreements/faults';
import type { AgreementRules, WorkParameters } from '@prumo/core/rules/agreements/parameters';
import { byField } from '@prumo/core/rules/timelines/timeline';
import { valueOn } from '@prumo/core/rules/versions';
import { EARLIEST_DATE } from '@prumo/core/time/calendar';
import { and, eq } from 'drizzle-orm';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isAnyOf } from '../../data/bulk';
import { lockCompany } from '../../data/company-lock';
import { agreementOn, parametersOn } from '../../data/dated';
import { agreements, agreementVersions } from '../../models/agreements';
import { companies, parameterVersions } from '../../models/company';
import { peopleAssignedTo } from '../hours/assigned-people';
import type { DatedKind } from '../timelines/kind';
import { spanOf } from '../timelines/revise';
import { inheritedClashFinder } from './inherited-clashes';

export const parameterTimeline: DatedKind<WorkParameters> = {
  subject: 'parameters',
  shape: byField(),
  lock: (tx, { companyId }) => lockCompany(tx, companyId),
  find: (db, { companyId }) =>
    db
      .select({ id: companies.id, first: parametersOn(companyId, EARLIEST_DATE) })
      .from(companies)
      .where(eq(companies.id, companyId)),
  async store(tx, histories) {
    for (const { id: companyId, versions } of histories) {
      await tx.delete(parameterVersions).where(eq(parameterVersions.companyId, companyId));
      await tx.insert(parameterVersions).values(versions.map((one) => ({ ...one, companyId })));
    }
  },
  async faultFinder(db, { companyId }) {
    const clashesOf = await inheritedClashFinder(db, companyId);
    return (difference) => [...parameterFaults(difference.after), ...clashesOf(difference)];
  },
  peopleOf: () => ({}),
};

const allInherited = recordOf(agreementRules.keyof().options, () => INHERITED);

export const agreementTimeline: DatedKind<AgreementRules> = {
  subject: 'agreement',
  // Going back to the parameters is a change too, so a rule that is left out is still a part.
  shape: {
    split: (rules) => ({ ...allInherited, ...rules }),
    join: (parts) => omitBy(parts, (part) => part === INHERITED),
  },
  lock: parameterTimeline.lock,
  find: (db, { companyId }, ids) =>
    db
      .select({
        id: agreements.id,
        name: agreements.name,
        first: agreementOn(agreements.id, EARLIEST_DATE),
      })
      .from(agreements)
      .where(and(isAnyOf(agreements.id, ids), eq(agreements.companyId, companyId))),
  async store(tx, histories) {
    for (const { id: agreementId, versions } of histories) {
      await tx.delete(agreementVersions).where(eq(agreementVersions.agreementId, agreementId));
      await tx.insert(agreementVersions).values(versions.map((one) => ({ ...one, agreementId })));
    }
  },
  async faultFinder(db, { companyId }) {
    const parameters = await db
      .select()
      .from(parameterVersions)
      .where(eq(parameterVersions.companyId, companyId))
      .orderBy(parameterVersions.effectiveFrom);
    return ({ after, from }) => agreementFaults(after, valueOn(parameters, from));
  },
  peopleOf: (tx, _, id, differences) =>
    peopleAssignedTo(tx, 'agreementId', id, spanOf(differences)),
};
