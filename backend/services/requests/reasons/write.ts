import { randomUUID } from 'node:crypto';
import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import { MOST_COMPANY_REASONS, type reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { folded } from '@prumo/core/folded';
import { reasonNames } from '@prumo/core/rules/requests/reason-names';
import { refuseConflicts } from '../../../data/errors';
import { reasons } from '../../../models/reasons';
import type { Actor } from '../../actor';
import { editEntries, fieldChanges, logChanges } from '../../change-log/write';
import type { Context } from '../../context';
import { factsOf } from '../log-entries';
import { loadReasons, readReason } from './read';

const refuseTakenName = refuseConflicts({ reasons_name: ['name_taken', 'name'] });

const builtInNames = Object.values(reasonNames).flatMap(({ pt, en }) => [pt, en].map(folded));

function assertOwnName(name: string) {
  if (builtInNames.includes(folded(name))) throw new Refusal('name_taken', { field: 'name' });
}

export const addReason = (
  { db }: Context,
  actor: Actor,
  fields: BodyOf<typeof reasonEndpoints.create>,
) =>
  db.transaction(async (tx) => {
    const { name, effect } = fields;
    assertOwnName(name);
    const own = (await loadReasons(tx, actor)).filter(({ builtIn }) => !builtIn);
    if (own.length >= MOST_COMPANY_REASONS)
      throw new Refusal('too_many_reasons', { limit: MOST_COMPANY_REASONS });
    const id = randomUUID();
    await tx
      .insert(reasons)
      .values({ ...fields, id, companyId: actor.companyId })
      .catch(refuseTakenName);
    const changes = factsOf({ effect });
    await logChanges(tx, actor, [
      { subject: 'reason', action: 'created', subjectId: id, subjectName: name, changes },
    ]);
    return readReason(tx, actor, id);
  });

export const changeReason = (
  { db }: Context,
  actor: Actor,
  id: string,
  change: BodyOf<typeof reasonEndpoints.update>,
) =>
  db.transaction(async (tx) => {
    const before = await readReason(tx, actor, id);
    const changes = fieldChanges(before, change);
    if (Object.keys(changes).length === 0) return before;
    const field = ['name', 'effect'].find((fixed) => before.builtIn && changes[fixed]);
    if (field) throw new Refusal('reason_is_built_in', { field });
    const { name = before.name, effect = before.effect } = change;
    if (changes.name) assertOwnName(name);
    await tx
      .insert(reasons)
      .values({ ...change, name, effect, id, companyId: actor.companyId })
      .onConflictDoUpdate({ target: [reasons.companyId, reasons.id], set: change })
      .catch(refuseTakenName);
    const subjectId = before.builtIn ? null : id;
    await logChanges(
      tx,
      actor,
      editEntries({ subject: 'reason', subjectId, subjectName: name }, changes),
    );
    return readReason(tx, actor, id);
  });
