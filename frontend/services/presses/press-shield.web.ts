import { DOUBLE_PRESS_MS, reachOf, type Press } from './double-press';

/** A clear patch takes the second click, so that it also misses fields, links and backdrops. */
export function shieldSpot({ pageX: x, pageY: y, pointerType }: Press): void {
  if (!x || !y) return;
  const reach =
    pointerType === 'mouse' && matchMedia('(pointer: fine)').matches
      ? reachOf.mouse
      : reachOf.finger;
  const patch = document.body.appendChild(document.createElement('div'));
  Object.assign(patch.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${x - scrollX - reach}px`,
    top: `${y - scrollY - reach}px`,
    padding: `${reach}px`,
    borderRadius: '50%',
    cursor: 'pointer',
    touchAction: 'manipulation',
  });
  // The focus stays where the first press put it.
  patch.onmousedown = (event) => event.preventDefault();
  // Unlike a timer, this ends only after the clicks that queued up behind a slow render.
  patch.animate(null, DOUBLE_PRESS_MS).onfinish = () => patch.remove();
}

/** A press that reached a control has missed the patch. */
export const isShielded: (press: Press) => boolean = () => false;
