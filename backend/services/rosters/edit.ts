import type { BodyOf } from '@prumo/core/contracts/endpoint';
import { Refusal } from '@prumo/core/contracts/refusal';
import type { editRoster, putRoster, RosterKey } from '@prumo/core/contracts/rosters/rosters';
import { rowOf, type RosterRow } from '@prumo/core/rules/rosters/rows';
import { isSameWork, usualDutyOn } from '@prumo/core/rules/schedules/dated-plans';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memoize } from 'es-toolkit/function/memoize';
import { foundOrDenied } from '../../data/errors';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { ownersOf } from '../schedules/people';
import { planIdOf } from '../schedules/read-plans';
import { loadMonthFor } from './month';
import { readRoster, selectPositions } from './read';
import { openDraft, reviseRoster, storeCells } from './store';

export const saveSettings = (
  { db }: Context,
  actor: Actor,
  key: RosterKey,
  { needs: given, ...rules }: BodyOf<typeof putRoster>,
) =>
  db.transaction(async (tx) => {
    const { settings } = await openDraft(tx, actor, key);
    const needs = given?.map((need) => ({ ...need, positionId: need.positionId ?? null }));
    const known = [null, ...(await selectPositions(tx, actor)).map(({ id }) => id)];
    if (needs?.some(({ positionId }) => !known.includes(positionId))) {
      throw new Refusal('access_denied', { field: 'needs' });
    }
    await reviseRoster(tx, key, { settings: { ...settings, ...rules, ...(needs && { needs }) } });
    return readRoster(tx, actor, key);
  });

type Edits = BodyOf<typeof editRoster>['cells'];

function cellAfter({ member, days }: RosterRow, { date, from, to, pinned }: Edits[number]) {
  const { employeeId, name, timesheet } = member;
  const day = days.find((each) => each.date === date);
  if (!day || day.lock) throw new Refusal('roster_cell_locked', { name, date });
  const plan = to === 'usual' ? usualDutyOn(timesheet, date) : to;
  // A cell that already has the wanted plan loses nothing, so a repeated edit passes.
  if (![from, plan].some((seen) => isSameWork(seen, day.plan))) {
    throw new Refusal('roster_cell_changed', { name, date });
  }
  return { employeeId, date, plan, base: day.published, pinned };
}

export const editCells = ({ db }: Context, actor: Actor, key: RosterKey, edits: Edits) =>
  db.transaction(async (tx) => {
    const month = await loadMonthFor(tx, actor, await openDraft(tx, actor, key), ownersOf(edits));
    const rowFor = memoize((id: string) =>
      rowOf(month, foundOrDenied(month.members.filter(({ employeeId }) => employeeId === id))),
    );
    const cells = uniqBy(edits, planIdOf).map((edit) => ({
      ...cellAfter(rowFor(edit.employeeId), edit),
      teamId: key.teamId,
      authorName: actor.name,
    }));
    await storeCells(tx, cells);
    await reviseRoster(tx, key, {});
    return readRoster(tx, actor, key);
  });
