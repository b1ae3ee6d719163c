import type { agreementEndpoints } from '@prumo/core/contracts/agreements/agreements';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { agreementFaults } from '@prumo/core/rules/agreements/faults';
import type { AgreementRules } from '@prumo/core/rules/agreements/parameters';
import { valueOn, type Version } from '@prumo/core/rules/versions';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { eq } from 'drizzle-orm';
import { omitBy } from 'es-toolkit/object/omitBy';
import { lockCompany } from '../../data/company-lock';
import type { Transaction } from '../../data/database';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { agreements, agreementVersions } from '../../models/agreements';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';
import { daysAssignedTo } from '../hours/assigned-days';
import { changeHours, hoursTransaction } from '../hours/change-hours';
import { assertPossible, revise } from '../change-log/revise';
import { loadParameterVersions } from './parameters';
import { readAgreement } from './read-agreements';

type Endpoints = typeof agreementEndpoints;

const refuseTakenName = refuseConflicts({ agreements_name: ['name_taken', 'name'] });

const versionsOf = (id: string) => eq(agreementVersions.agreementId, id);

async function storeVersions(
  tx: Transaction,
  actor: Actor,
  agreementId: string,
  versions: Version<AgreementRules>[],
  from: LocalDate,
) {
  const parameters = await loadParameterVersions(tx, actor.companyId);
  assertPossible(versions, from, (rules, date) =>
    agreementFaults(rules, valueOn(parameters, date)),
  );
  await tx.delete(agreementVersions).where(versionsOf(agreementId));
  await tx
    .insert(agreementVersions)
    .values(versions.map((version) => ({ ...version, agreementId })));
}

export const addAgreement = (
  { db }: Context,
  actor: Actor,
  { name, ...rules }: BodyOf<Endpoints['create']>,
) =>
  db.transaction(async (tx) => {
    const { id } = onlyRow(
      await tx
        .insert(agreements)
        .values({ companyId: actor.companyId, name })
        .returning()
        .catch(refuseTakenName),
    );
    await storeVersions(
      tx,
      actor,
      id,
      [{ effectiveFrom: EARLIEST_DATE, value: rules }],
      actor.today,
    );
    await logChanges(tx, actor, [
      { subject: 'agreement', action: 'created', subjectId: id, subjectName: name },
    ]);
    return readAgreement(tx, actor, id);
  });

/** A rule that is given as undefined goes back to following the parameters. */
const changedRules = (rules: AgreementRules, given: AgreementRules): AgreementRules =>
  omitBy({ ...rules, ...given }, (value) => value === undefined);

/** Answers the agreement as it will be once the change is in force. */
export const changeAgreement = (
  context: Context,
  actor: Actor,
  id: string,
  change: BodyOf<Endpoints['update']>,
) =>
  hoursTransaction(context, actor, async (tx) => {
    await lockCompany(tx, actor.companyId);
    const before = await readAgreement(tx, actor, id);
    const {
      name = before.name,
      active = before.active,
      effectiveFrom: from = actor.today,
      inherit = [],
      ...rules
    } = change;
    if (change.active === false && before.headcount > 0) {
      throw new Refusal('agreement_in_use', { count: before.headcount });
    }
    await tx
      .update(agreements)
      .set({ name, active })
      .where(eq(agreements.id, id))
      .catch(refuseTakenName);

    const stored = await tx
      .select()
      .from(agreementVersions)
      .where(versionsOf(id))
      .orderBy(agreementVersions.effectiveFrom);
    const inherited = Object.fromEntries(inherit.map((rule) => [rule, undefined]));
    const { changed, changes, versions } = revise(
      stored,
      from,
      { ...inherited, ...rules },
      changedRules,
    );
    if (changed) await storeVersions(tx, actor, id, versions, from);
    await changeHours(tx, actor, {
      days: changed ? [await daysAssignedTo(tx, 'agreementId', id, from)] : [],
      log: editEntries(
        { subject: 'agreement', subjectId: id, subjectName: name, from: changed ? from : null },
        { ...fieldChanges(before, { name, active }), ...changes },
      ),
    });
    return readAgreement(tx, actor, id, laterOf(actor.today, from));
  });
