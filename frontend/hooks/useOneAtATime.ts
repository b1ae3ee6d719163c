import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

/**
 * Starts work unless the same is under way. A busy flag cannot do this: it reaches the button only
 * with the next render, and a second press can come first. The work reports its own failure.
 */
export function useOneAtATime() {
  const [underWay] = useState(() => new Set<unknown>());
  return (work: () => Promise<unknown>, input?: unknown): void => {
    if ([...underWay].some((other) => isEqual(other, input))) return;
    underWay.add(input);
    void Promise.allSettled([work()]).then(() => underWay.delete(input));
  };
}
