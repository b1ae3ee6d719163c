import type { Clock } from '@prumo/core/time/units';

export const systemClock: Clock = { now: () => Date.now() };
