import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const createQueue = () => createStore(() => ({ ids: [] as string[] }));

/** The overlays opened from the same place: the page, or another overlay. */
export const OverlayQueue = createContext(createQueue());

/** iOS shows a modal inside another, but refuses one beside another. So that one waits its turn. */
export function useOverlayTurn() {
  const id = useId();
  const queue = use(OverlayQueue);
  const [innerQueue] = useState(createQueue);
  useLayoutEffect(() => {
    queue.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => queue.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [queue, id]);
  return {
    hasTurn: useStore(queue, ({ ids }) => ids[0] === id),
    isCovered: useStore(innerQueue, ({ ids }) => ids.length > 0),
    innerQueue,
  };
}
