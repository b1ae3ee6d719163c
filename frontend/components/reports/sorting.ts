import type { Sort } from '@prumo/core/contracts/paging';
import type { PersonFigures } from './figure-column';

export const BY_NAME = 'name';

/** `people` come in name order, which also settles ties. Those with no figure go last either way. */
export function sortPeople(people: readonly PersonFigures[], { key, descending }: Sort) {
  if (key === BY_NAME) return descending ? [...people].reverse() : people;
  const rankOf = ({ figures }: PersonFigures) => {
    const value = figures[key];
    return value == null ? Number.MAX_VALUE : value * (descending ? -1 : 1);
  };
  return [...people].sort((a, b) => rankOf(a) - rankOf(b));
}
