/** A plain value can be given where one of these is wanted, but one kind never passes as another. */
type Kind<Base, Name extends string> = Base & { readonly timeKind?: Name };

/** A moment on the world's timeline, in milliseconds since 1970 UTC. */
export type Instant = Kind<number, 'instant'>;

/** A length of time in whole minutes. Balances may be negative. */
export type Minutes = Kind<number, 'minutes'>;

/** A date on the company's calendar, as `YYYY-MM-DD`. Text order is date order. */
export type LocalDate = Kind<string, 'date'>;

/** A time on the company's wall clock, as `HH:mm`. */
export type LocalTime = Kind<string, 'time'>;

/** A month, as `YYYY-MM`. It also names the pay period that ends in it. */
export type Month = Kind<string, 'month'>;

/** An IANA name, or a fixed offset such as `-03:00` for phones, which carry no zone rules. */
export type Zone = Kind<string, 'zone'>;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Clock {
  now(): Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MIN = 24 * 60;
