import type { agreementEndpoints } from '@prumo/core/contracts/agreements/agreements';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { agreementFaults } from '@prumo/core/rules/agreements/faults';
import { EARLIEST_DATE, laterOf } from '@prumo/core/time/calendar';
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';
import { lockCompany } from '../../data/company-lock';
import { onlyRow, refuseConflicts } from '../../data/errors';
import { agreements, agreementVersions } from '../../models/agreements';
import type { Actor } from '../actor';
import { editEntries, fieldChanges, logChanges } from '../change-log/write';
import type { Context } from '../context';
import { hoursTransaction } from '../hours/change-hours';
import { addChange } from '../timelines/add';
import { readParameters } from './parameters';
import { readAgreement } from './read-agreements';
import { agreementTimeline } from './timelines';

type Endpoints = typeof agreementEndpoints;

const refuseTakenName = refuseConflicts({ agreements_name: ['name_taken', 'name'] });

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
    const [fault] = agreementFaults(rules, await readParameters(tx, actor.companyId, actor.today));
    if (fault) throw new Refusal(fault.code, { field: fault.field });
    await tx
      .insert(agreementVersions)
      .values({ agreementId: id, effectiveFrom: EARLIEST_DATE, value: rules });
    await logChanges(tx, actor, [
      { subject: 'agreement', action: 'created', subjectId: id, subjectName: name },
    ]);
    return readAgreement(tx, actor, id);
  });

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

    await logChanges(
      tx,
      actor,
      editEntries(
        { subject: 'agreement', subjectId: id, subjectName: name },
        fieldChanges(before, { name, active }),
      ),
    );
    await addChange(tx, actor, agreementTimeline, id, {
      from,
      edit: (own) => ({ ...omit(own, inherit), ...rules }),
    });
    return readAgreement(tx, actor, id, laterOf(actor.today, from));
  });
