import type { LocalDate } from '@prumo/core/time/units';
import { omitBy } from 'es-toolkit/object/omitBy';
import type { Actor } from '../actor';
import type { HoursTransaction } from '../hours/change-hours';
import { addChanges } from '../timelines/add';
import { placementTimeline, type Placement } from './placements';

/** What is left out stays as it is. */
type Move = Partial<Placement>;

export const moved = (placement: Placement, move: Move = {}): Placement => ({
  ...placement,
  ...omitBy(move, (value) => value === undefined),
});

/**
 * Changes people's team, shift, agreement or regime, by id, from a date on. The caller has checked
 * that those can be chosen. Returns how many people it changed.
 */
export const moveEmployees = (
  tx: HoursTransaction,
  actor: Actor,
  moves: Map<string, Move>,
  from: LocalDate,
  reason?: string | null,
) =>
  addChanges(tx, actor, placementTimeline, [...moves.keys()], {
    from,
    reason,
    edit: (placement, id) => moved(placement, moves.get(id)),
  });
