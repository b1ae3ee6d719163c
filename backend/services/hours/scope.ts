import type { Instant, Zone } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import type { Actor } from '../actor';

/** A company at one moment. An `Actor` is one. */
export type Scope = Pick<Actor, 'companyId' | 'zone' | 'now' | 'today'>;

export const scopeAt = (companyId: string, zone: Zone, now: Instant): Scope => ({
  companyId,
  zone,
  now,
  today: localDateOf(now, zone),
});
