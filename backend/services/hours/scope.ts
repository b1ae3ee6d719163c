import type { Actor } from '../actor';

/** A company at one moment. An `Actor` is one. */
export type Scope = Pick<Actor, 'companyId' | 'zone' | 'now' | 'today'>;
