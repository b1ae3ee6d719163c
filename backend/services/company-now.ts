import type { Instant, Zone } from '@prumo/core/time/units';
import { localDateOf } from '@prumo/core/time/zone';
import type { Actor } from './actor';

/** A company at one moment. An `Actor` is one. */
export type CompanyNow = Pick<Actor, 'companyId' | 'zone' | 'now' | 'today'>;

export const companyAt = (companyId: string, zone: Zone, now: Instant): CompanyNow => ({
  companyId,
  zone,
  now,
  today: localDateOf(now, zone),
});
