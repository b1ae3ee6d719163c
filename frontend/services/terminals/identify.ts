import {
  lookUpPerson,
  type TerminalPerson,
  type TerminalMethod,
} from '@prumo/core/contracts/terminals/device';
import { badgeHashInput } from '@prumo/core/rules/employees/badges';
import { orNullAfter } from '../timeout';
import { guardPin, type Locked } from './pin-guard';
import type { PeopleCache } from './people/people-cache';
import type { TerminalDependencies } from './dependencies';

/** How somebody says who they are. */
export type Claim =
  { method: 'nfc' | 'qr'; value: string } | { method: 'registration'; value: string; pin: string };

export type Identification =
  { verdict: 'right'; holder: TerminalPerson } | { verdict: 'wrong' } | Locked;

const LOOK_UP_PATIENCE_MS = 3000;

/** Answers from the cache, and asks the server only before saying no. */
export function createIdentifier(dependencies: TerminalDependencies, cache: PeopleCache) {
  async function askServer(method: TerminalMethod, value: string) {
    const asking = dependencies.call(lookUpPerson, { body: { method, value } });
    const person = (await orNullAfter(LOOK_UP_PATIENCE_MS, asking))?.person ?? null;
    if (person) cache.index.put(person);
    return person;
  }

  function findEmployed(method: TerminalMethod, key: string) {
    const person = cache.index.find(method, key);
    const hasLeft = person?.endsAt && Date.parse(person.endsAt) <= dependencies.clock.now();
    return hasLeft ? undefined : person;
  }

  async function byBadge(method: 'nfc' | 'qr', value: string): Promise<Identification> {
    const hash = await cache.hash(badgeHashInput[method](value));
    const holder = findEmployed(method, hash) ?? (await askServer(method, value));
    return holder ? { verdict: 'right', holder } : { verdict: 'wrong' };
  }

  async function byPin(typed: string, pin: string): Promise<Identification> {
    const cached = findEmployed('registration', typed);
    const person = cached ?? (await askServer('registration', typed));
    if (!person) return { verdict: 'wrong' };

    const ifPinMatches = async (entry: TerminalPerson | null) =>
      entry && entry.pinHash === (await cache.hash(badgeHashInput.pin(entry.id, pin)))
        ? entry
        : null;
    return guardPin(dependencies, person.id, async () => {
      const holder = await ifPinMatches(person);
      if (holder || !cached) return holder;
      // The PIN may have been changed since the cache was filled.
      return ifPinMatches(await askServer('registration', person.registration));
    });
  }

  return (claim: Claim) =>
    claim.method === 'registration'
      ? byPin(claim.value.trim(), claim.pin)
      : byBadge(claim.method, claim.value);
}
