import type { AlarmClock } from './alarm-clock';

/** A closed page can be woken only by a push service. */
export const alarmClock: AlarmClock | null = null;
